"""The signed-in devices of a user."""

from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.orm import Session

from carrel.accounts.versions import notify_change
from carrel.auth.models import AuthScope, AuthSession
from carrel.auth.schemas import AuthSessionRecord
from carrel.auth.tokens import Caller
from carrel.errors import ForbiddenError, NotFoundError

# Saves a logged write on most requests.
LAST_USED_RESOLUTION = timedelta(minutes=10)


def record_use(db_session: Session, *, auth_session: AuthSession) -> None:
    now = datetime.now(UTC)
    if now - auth_session.last_used_at >= LAST_USED_RESOLUTION:
        # Unlike a flush, an UPDATE statement tolerates a concurrent sign-out.
        db_session.execute(
            update(AuthSession)
            .where(AuthSession.user_id == auth_session.user_id, AuthSession.id == auth_session.id)
            .values(last_used_at=now)
        )


def list_auth_sessions(db_session: Session, *, caller: Caller) -> list[AuthSessionRecord]:
    auth_sessions = db_session.scalars(
        select(AuthSession)
        .where(AuthSession.user_id == caller.user.id)
        .order_by(AuthSession.last_used_at.desc())
    )
    return [
        AuthSessionRecord(
            id=auth_session.id,
            device_name=auth_session.device_name,
            scope=auth_session.scope,
            created_at=auth_session.created_at,
            last_used_at=auth_session.last_used_at,
            is_current=auth_session.id == caller.auth_session.id,
        )
        for auth_session in auth_sessions
    ]


def revoke_auth_session(db_session: Session, *, caller: Caller, auth_session_id: UUID) -> None:
    if caller.auth_session.scope is not AuthScope.APP and auth_session_id != caller.auth_session.id:
        raise ForbiddenError(f"scope={caller.auth_session.scope} can revoke only its own session")
    deleted_id = db_session.scalar(
        delete(AuthSession)
        .where(AuthSession.user_id == caller.user.id, AuthSession.id == auth_session_id)
        .returning(AuthSession.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"auth_session_id={auth_session_id} does not exist")
    # Ends the revoked device's event stream.
    notify_change(db_session, user_id=caller.user.id)
