"""The updateItem mutation."""

from collections.abc import Mapping
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.library.fields import get_server_time
from carrel.library.models import Item, ItemType, Note, Tombstone
from carrel.search.index import index_item
from carrel.sync.conflict_copies import save_losing_text
from carrel.sync.contexts import (
    find_context,
    get_canonical_context_id,
    move_items,
    resolve_item_context,
)
from carrel.sync.field_merge import FieldMerge, merge_fields
from carrel.sync.item_writes import get_item_or_tombstone, mark_edited, restore_from_trash
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import InvalidMutationError, Outcome
from carrel.sync.schemas import UpdateItem

EDITABLE_FIELDS = {
    ItemType.NOTE: {"title", "context_id", "body", "conflict_of_id"},
    ItemType.BOOKMARK: {"title", "context_id", "url", "norm_url", "description"},
    ItemType.SESSION: {"title", "context_id", "note"},
    ItemType.CHAT: {"title", "context_id"},
    ItemType.VOICE: {"title", "context_id", "duration_sec", "transcript"},
}
NULLABLE_FIELDS = {"context_id", "conflict_of_id", "description"}
UNINDEXED_FIELDS = {"context_id", "conflict_of_id", "duration_sec"}


def update_item(db_session: Session, *, user: User, mutation: UpdateItem) -> Outcome:
    stored = get_item_or_tombstone(db_session, user=user, item_id=mutation.item_id)
    changes = mutation.changes.model_dump(by_alias=False, exclude_unset=True)
    if isinstance(stored, Tombstone):
        require_editable_fields(stored.item_type, changes)
        context_id = mutation.changes.context_id or stored.context_id
        has_copy = save_losing_text(
            db_session, user=user, mutation=mutation, values=changes, context_id=context_id
        )
        return Outcome(MutationStatus.CONFLICT if has_copy else MutationStatus.IGNORED, stored.id)

    item = stored
    require_editable_fields(item.type, changes)
    is_later = mutation.updated_at >= item.updated_at
    if item.deleted_at is not None and mutation.updated_at > item.updated_at:
        restore_from_trash(db_session, user=user, item=item, edited_at=mutation.updated_at)
    merge = merge_fields(
        item,
        base_values=mutation.base_values.model_dump(by_alias=False),
        changes={name: value for name, value in changes.items() if name != "context_id"},
        is_later=is_later,
    )
    if "context_id" in changes:
        merge_context(
            db_session, user=user, item=item, mutation=mutation, merge=merge, is_later=is_later
        )
    if merge.changed_field_names:
        mark_edited(item, user=user, edited_at=mutation.updated_at)
        if item.deleted_at is not None:
            # The edit lost to the deletion, and gets the whole retention period in Trash.
            item.deleted_at = get_server_time()
    if merge.changed_field_names - UNINDEXED_FIELDS:
        index_item(db_session, item=item)
    save_losing_text(
        db_session,
        user=user,
        mutation=mutation,
        values={"title": item.title, **merge.losing_values},
        context_id=item.context_id,
    )
    status = MutationStatus.CONFLICT if merge.losing_values else MutationStatus.APPLIED
    return Outcome(status, item.id)


def require_editable_fields(item_type: ItemType | None, changes: Mapping[str, object]) -> None:
    for field_name, value in changes.items():
        if item_type is None or field_name not in EDITABLE_FIELDS[item_type]:
            raise InvalidMutationError(
                f"changes.{to_camel(field_name)} is not editable for type={item_type}"
            )
        if value is None and field_name not in NULLABLE_FIELDS:
            raise InvalidMutationError(f"changes.{to_camel(field_name)} must not be null")


def merge_context(
    db_session: Session,
    *,
    user: User,
    item: Item,
    mutation: UpdateItem,
    merge: FieldMerge,
    is_later: bool,
) -> None:
    """Move item as mutation asks. Of two concurrent moves, one that excludes it from AI wins."""

    def is_excluded(context_id: UUID | None) -> bool:
        context = find_context(db_session, user=user, context_id=context_id)
        return context is not None and context.is_excluded_from_ai

    stored_id = item.context_id
    base_id, new_id = (
        get_canonical_context_id(db_session, user=user, context_id=fields.context_id)
        for fields in (mutation.base_values, mutation.changes)
    )
    if new_id == stored_id:
        return
    if base_id != stored_id:
        is_winner = (is_excluded(new_id), is_later) > (is_excluded(stored_id), False)
        merge.losing_values["context_id"] = stored_id if is_winner else new_id
        if not is_winner:
            return
    item.context_id = resolve_item_context(db_session, user=user, context_id=new_id)
    merge.changed_field_names.add("context_id")
    if is_excluded(item.context_id):
        # A conflict copy holds nearly the same text as its original.
        move_items(
            db_session,
            user=user,
            condition=Note.conflict_of_id == item.id,
            context_id=item.context_id,
        )
