"""The steps that all item mutations share. The caller holds the lock on the user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Session

from carrel.accounts.models import Plan, User
from carrel.accounts.versions import allocate_sync_version
from carrel.errors import NotFoundError
from carrel.library.models import Item, Tombstone
from carrel.limits import FREE_ITEM_LIMIT
from carrel.search.index import index_item
from carrel.sync.contexts import resolve_item_context
from carrel.sync.outcomes import ItemLimitError


def find_item_or_tombstone(
    db_session: Session, *, user: User, item_id: UUID
) -> Item | Tombstone | None:
    key = (user.id, item_id)
    return db_session.get(Item, key) or db_session.get(Tombstone, key)


def get_item_or_tombstone(db_session: Session, *, user: User, item_id: UUID) -> Item | Tombstone:
    stored = find_item_or_tombstone(db_session, user=user, item_id=item_id)
    if stored is None:
        raise NotFoundError(f"item_id={item_id} does not exist")
    return stored


def require_item_capacity(user: User) -> None:
    if user.plan is Plan.FREE and user.item_count >= FREE_ITEM_LIMIT:
        raise ItemLimitError(f"item_count={user.item_count} reached limit={FREE_ITEM_LIMIT}")


def assign_to_user(item: Item, *, user: User) -> None:
    item.user_id = user.id
    item.version = allocate_sync_version(user)
    if item.deleted_at is None:
        user.item_count += 1


def insert_item(db_session: Session, *, user: User, item: Item) -> None:
    item.context_id = resolve_item_context(db_session, user=user, context_id=item.context_id)
    assign_to_user(item, user=user)
    db_session.add(item)
    index_item(db_session, item=item)


def mark_edited(item: Item, *, user: User, edited_at: datetime) -> None:
    item.updated_at = max(item.updated_at, edited_at)
    item.version = allocate_sync_version(user)


def restore_from_trash(db_session: Session, *, user: User, item: Item, edited_at: datetime) -> None:
    require_item_capacity(user)
    item.context_id = resolve_item_context(db_session, user=user, context_id=item.context_id)
    item.deleted_at = None
    user.item_count += 1
    mark_edited(item, user=user, edited_at=edited_at)
