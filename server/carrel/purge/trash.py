"""Purging the items that have been in Trash for the whole retention period."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session, load_only, sessionmaker

from carrel.accounts.versions import lock_user, notify_change
from carrel.errors import UnauthorizedError
from carrel.library.models import Item
from carrel.limits import TRASH_RETENTION_DAYS
from carrel.purge.items import purge_items

# Bounds how long the purge keeps a user's devices from pushing.
PURGE_BATCH_SIZE = 100
IS_EXPIRED = Item.deleted_at <= func.now() - timedelta(days=TRASH_RETENTION_DAYS)


def purge_expired_items(session_factory: sessionmaker[Session]) -> None:
    with session_factory() as db_session:
        user_ids = db_session.scalars(select(Item.user_id).where(IS_EXPIRED).distinct()).all()
    for user_id in user_ids:
        has_more = True
        while has_more:
            with session_factory.begin() as db_session:
                has_more = purge_expired_batch(db_session, user_id=user_id) == PURGE_BATCH_SIZE


def purge_expired_batch(db_session: Session, *, user_id: UUID) -> int:
    """Purge up to PURGE_BATCH_SIZE of the user's expired items, and return their count."""
    try:
        user = lock_user(db_session, user_id=user_id)
    except UnauthorizedError:
        # The account was deleted after it was listed.
        return 0
    # Read under the lock: an item may have been restored in the meantime.
    items = db_session.scalars(
        select(Item)
        .where(Item.user_id == user_id, IS_EXPIRED)
        .options(load_only(Item.type, Item.context_id))
        .limit(PURGE_BATCH_SIZE)
    ).all()
    purge_items(db_session, user=user, items=items)
    notify_change(db_session, user_id=user_id)
    return len(items)
