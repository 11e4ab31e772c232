"""The fast path of imports: new items cannot conflict, so they are inserted together."""

from collections.abc import Iterable, Iterator, Sequence
from contextlib import suppress
from uuid import UUID

from sqlalchemy import select, union_all
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.auth.models import AuthScope
from carrel.errors import CarrelError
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
) -> set[ItemKey | None]:
    """Return the keys of records that belong to a stored or a purged item."""
    item_ids = [record.id for record in records]
    used_keys: set[ItemKey | None] = set(
        db_session.scalars(
            union_all(
                select(Item.id).where(Item.user_id == user.id, Item.id.in_(item_ids)),
                select(Tombstone.id).where(
                    Tombstone.user_id == user.id, Tombstone.id.in_(item_ids)
                ),
            )
        )
    )
    chats = [record for record in records if isinstance(record, ChatRecord)]
    if not chats:
        return used_keys
    stored_chats = db_session.execute(
        select(Chat.site, Chat.conversation_id).where(
            Chat.user_id == user.id,
            Chat.site.in_({chat.site for chat in chats}),
            Chat.conversation_id.in_([chat.conversation_id for chat in chats]),
        )
    )
    used_keys.update(hash_conversation(**row._asdict()) for row in stored_chats)
    hashes = [key for key in get_keys(chats) if isinstance(key, bytes)]
    return used_keys.union(
        db_session.scalars(
            select(Tombstone.conversation_hash).where(
                Tombstone.user_id == user.id, Tombstone.conversation_hash.in_(hashes)
            )
        )
    )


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
