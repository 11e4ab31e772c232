"""Write ordering for one user's data.

Writers lock the user row and then take versions from it, so version order equals commit order
and a pull cursor cannot pass an uncommitted change.
"""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import create_missing_user_error

CHANGE_CHANNEL = "user_changes"


def lock_user(db_session: Session, *, user_id: UUID) -> User:
    """Lock the user row until the transaction ends, and return its current values."""
    user = db_session.get(User, user_id, with_for_update=True, populate_existing=True)
    if user is None:
        raise create_missing_user_error(db_session, user_id=user_id)
    return user


def allocate_sync_version(user: User) -> int:
    """Return the version for one changed record. The caller holds the lock on user."""
    user.sync_version += 1
    return user.sync_version


def notify_change(db_session: Session, *, user_id: UUID) -> None:
    """Send a `changed` event to the user's devices when the transaction commits."""
    db_session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(user_id))))
