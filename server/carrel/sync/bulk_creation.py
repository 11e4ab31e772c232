"""The fast path of imports: new items cannot conflict, so they are inserted together."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from carrel.accounts.models import User
from carrel.auth.models import AuthScope
from carrel.errors import CarrelError
from carrel.library.lookups import look_up_rows
from carrel.library.models import Chat, Item, Tombstone
from carrel.library.schemas import ChatRecord, ItemRecord
from carrel.library.tombstones import hash_conversation
from carrel.search.index import index_new_items
from carrel.sync.chats import build_chat
from carrel.sync.contexts import resolve_item_context
from carrel.sync.item_writes import assign_to_user, require_item_capacity
from carrel.sync.items import build_item
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import Outcome
from carrel.sync.schemas import CaptureChat, CreateItem
from carrel.sync.scopes import require_permission

Creation = CreateItem | CaptureChat
# What makes an item unique: its id, and for a chat also the hash of its conversation.
ItemKey = UUID | bytes


def create_new_items(
    db_session: Session, *, user: User, scope: AuthScope, creations: Sequence[Creation]
) -> dict[UUID, Outcome]:
    """Apply the creations of new items, and return their outcomes by mutation id.

    Every other creation is left untouched, for the caller to apply or refuse on its own.
    """
    used_keys = load_used_keys(db_session, user=user, records=[c.item for c in creations])
    items: dict[UUID, Item] = {}
    for creation in creations:
        record = creation.item
        keys = set(get_keys([record]))
        if keys.isdisjoint(used_keys) and creation.mutation_id not in items:
            with suppress(CarrelError):
                require_permission(db_session, user=user, scope=scope, mutation=creation)
                require_item_capacity(user)
                item = (
                    build_chat(record, user=user)
                    if isinstance(record, ChatRecord)
                    else build_item(record)
                )
                assign_to_user(item, user=user)
                items[creation.mutation_id] = item
        used_keys |= keys
    insert_items(db_session, user=user, items=list(items.values()))
    return {key: Outcome(MutationStatus.APPLIED, item.id) for key, item in items.items()}


def get_keys(records: Iterable[ItemRecord]) -> Iterator[ItemKey]:
    for record in records:
        yield record.id
        if isinstance(record, ChatRecord):
            yield hash_conversation(site=record.site, conversation_id=record.conversation_id)


def load_used_keys(
    db_session: Session, *, user: User, records: Sequence[ItemRecord]
) -> set[ItemKey]:
    """Return the keys of records that belong to a stored or a purged item."""

    def find_keys(
        column: InstrumentedAttribute[Any], keys: Sequence[object], *conditions: ColumnElement[bool]
    ) -> list[Any]:
        query = select(column).where(*conditions)
        return [key for (key,) in look_up_rows(db_session, query, column=column, keys=keys)]

    is_own_item, is_own_tombstone = Item.user_id == user.id, Tombstone.user_id == user.id
    item_ids = [record.id for record in records]
    chats = [record for record in records if isinstance(record, ChatRecord)]
    hashes = [key for key in get_keys(chats) if isinstance(key, bytes)]
    used_keys = {
        *find_keys(Item.id, item_ids, is_own_item),
        *find_keys(Tombstone.id, item_ids, is_own_tombstone),
        *find_keys(Tombstone.conversation_hash, hashes, is_own_tombstone),
    }
    for site in {chat.site for chat in chats}:
        conversation_ids = [chat.conversation_id for chat in chats if chat.site == site]
        used_keys.update(
            hash_conversation(site=site, conversation_id=conversation_id)
            for conversation_id in find_keys(
                Chat.conversation_id, conversation_ids, is_own_item, Chat.site == site
            )
        )
    return used_keys


def insert_items(db_session: Session, *, user: User, items: Sequence[Item]) -> None:
    context_ids = {
        context_id: resolve_item_context(db_session, user=user, context_id=context_id)
        for context_id in {item.context_id for item in items}
    }
    for item in items:
        item.context_id = context_ids[item.context_id]
    # Consecutive rows of one type share an INSERT statement.
    db_session.add_all(sorted(items, key=lambda item: item.type))
    index_new_items(db_session, items=items)
