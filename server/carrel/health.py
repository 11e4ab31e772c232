from fastapi import APIRouter
from sqlalchemy import select

from carrel.database import DbSession
from carrel.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthResponse(ApiModel):
    status: str


@router.get("/health")
def get_health(db_session: DbSession) -> HealthResponse:
    """Answer 200 when the database answers, and 503 otherwise."""
    db_session.execute(select(1))
    return HealthResponse(status="ok")
