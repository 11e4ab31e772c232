from uuid import UUID

from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import create_missing_user_error


def begin_snapshot(db_session: Session, *, user_id: UUID) -> User:
    """Replace the current transaction with one whose reads all see one moment."""
    db_session.rollback()
    db_session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    user = db_session.get(User, user_id, populate_existing=True)
    if user is None:
        raise create_missing_user_error(db_session, user_id=user_id)
    return user
