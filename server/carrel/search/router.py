from fastapi import APIRouter

from carrel.auth.dependencies import CurrentUser
from carrel.database import DbSession
from carrel.search.postings import limit_statements
from carrel.search.results import find_results
from carrel.search.schemas import SearchRequest, SearchResponse
from carrel.search.spelling import suggest_query

PAGE_SIZE = 20

router = APIRouter(tags=["search"])


@router.post("/search")
def search_items(
    request: SearchRequest, user: CurrentUser, db_session: DbSession
) -> SearchResponse:
    with limit_statements(db_session):
        results = find_results(db_session, user_id=user.id, request=request, limit=PAGE_SIZE + 1)
        suggestion = None
        if not results and request.offset == 0:
            suggestion = suggest_query(db_session, user_id=user.id, request=request)
    # A rollback would make psycopg discard the connection's prepared statements.
    db_session.commit()
    return SearchResponse(
        results=results[:PAGE_SIZE], has_more=len(results) > PAGE_SIZE, suggestion=suggestion
    )
