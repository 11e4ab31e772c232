from sqlalchemy import delete, func
from sqlalchemy.orm import Session

from carrel.auth.models import PairingCode, RateLimitCounter, SignInRequest


def delete_expired_auth_records(db_session: Session) -> None:
    db_session.execute(delete(SignInRequest).where(SignInRequest.expires_at <= func.now()))
    db_session.execute(delete(PairingCode).where(PairingCode.expires_at <= func.now()))
    db_session.execute(delete(RateLimitCounter).where(RateLimitCounter.expires_at <= func.now()))
