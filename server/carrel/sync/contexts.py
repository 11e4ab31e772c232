"""Context mutations, and the aliases that merging leaves behind."""

import unicodedata
from uuid import UUID

from sqlalchemy import ColumnElement, exists, func, select, update
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import allocate_sync_version
from carrel.errors import NotFoundError
from carrel.library.fields import get_server_time
from carrel.library.models import Context, Item
from carrel.sync.field_merge import get_present_values, merge_fields
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import Outcome
from carrel.sync.schemas import CreateContext, DeleteContext, UpdateContext


def find_context(db_session: Session, *, user: User, context_id: UUID | None) -> Context | None:
    """Return the context that context_id names, following aliases."""
    context = db_session.get(Context, (user.id, context_id)) if context_id else None
    while context is not None and context.merged_into_id is not None:
        context = db_session.get(Context, (user.id, context.merged_into_id))
    return context


def get_canonical_context_id(
    db_session: Session, *, user: User, context_id: UUID | None
) -> UUID | None:
    """Return the id that an item of context_id holds after any merge or deletion."""
    context = find_context(db_session, user=user, context_id=context_id)
    if context is None:
        # The context's own creation may still arrive.
        return context_id
    return None if context.deleted_at and not context.is_excluded_from_ai else context.id


def resolve_item_context(
    db_session: Session, *, user: User, context_id: UUID | None
) -> UUID | None:
    """Return the context for an item that is being stored in context_id.

    A deleted context that was excluded from AI is restored, because the user has not agreed to
    make this item available.
    """
    context = find_context(db_session, user=user, context_id=context_id)
    if context is not None and context.deleted_at and context.is_excluded_from_ai:
        context.deleted_at = None
        return save_context(db_session, user=user, context=context).id
    return get_canonical_context_id(db_session, user=user, context_id=context_id)


def create_context(db_session: Session, *, user: User, mutation: CreateContext) -> Outcome:
    stored = find_context(db_session, user=user, context_id=mutation.context.id)
    if stored is not None:
        return Outcome(MutationStatus.IGNORED, stored.id)
    context = Context(user_id=user.id, **mutation.context.model_dump(by_alias=False))
    survivor = save_context(db_session, user=user, context=context)
    status = MutationStatus.APPLIED if survivor is context else MutationStatus.CONFLICT
    return Outcome(status, survivor.id)


def update_context(db_session: Session, *, user: User, mutation: UpdateContext) -> Outcome:
    context = find_context(db_session, user=user, context_id=mutation.context_id)
    if context is None:
        raise NotFoundError(f"context_id={mutation.context_id} does not exist")
    changes = get_present_values(mutation.changes)
    if context.id != mutation.context_id and changes.get("is_excluded_from_ai") is False:
        # The device does not know of the merge, so the user has not seen the other items.
        del changes["is_excluded_from_ai"]
    merge = merge_fields(
        context,
        base_values=mutation.base_values.model_dump(by_alias=False, exclude_unset=True),
        changes=changes,
        is_later=mutation.updated_at >= context.updated_at,
    )
    context.updated_at = max(context.updated_at, mutation.updated_at)
    survivor = save_context(db_session, user=user, context=context)
    has_conflict = merge.losing_values or survivor is not context
    return Outcome(MutationStatus.CONFLICT if has_conflict else MutationStatus.APPLIED, survivor.id)


def delete_context(db_session: Session, *, user: User, mutation: DeleteContext) -> Outcome:
    # Aliases are not followed: deleting a duplicate must not delete the context it merged into.
    context = db_session.get(Context, (user.id, mutation.context_id))
    if context is None or context.deleted_at is not None:
        return Outcome(MutationStatus.IGNORED, mutation.context_id)
    is_released = Item.context_id == context.id
    if context.is_excluded_from_ai:
        # Items in Trash keep the id, so that restoring one also restores its exclusion.
        is_released &= Item.deleted_at.is_(None)
        if mutation.protects_excluded_items and db_session.scalar(
            select(exists().where(Item.user_id == user.id, is_released))
        ):
            return Outcome(MutationStatus.CONFLICT, context.id)
    move_items(db_session, user=user, condition=is_released, context_id=None)
    context.deleted_at = get_server_time()
    context.updated_at = max(context.updated_at, mutation.updated_at)
    context.version = allocate_sync_version(user)
    return Outcome(MutationStatus.APPLIED, context.id)


def get_name_key(name: str) -> str:
    return unicodedata.normalize("NFC", name.casefold())


def save_context(db_session: Session, *, user: User, context: Context) -> Context:
    """Store context, or merge it into the live context of the same name. Return the survivor."""
    context.version = allocate_sync_version(user)
    db_session.add(context)
    if context.deleted_at is not None:
        return context
    other_contexts = db_session.scalars(
        select(Context).where(
            Context.user_id == user.id, Context.id != context.id, Context.deleted_at.is_(None)
        )
    )
    name_key = get_name_key(context.name)
    survivor = next((c for c in other_contexts if get_name_key(c.name) == name_key), None)
    if survivor is None:
        return context
    survivor.is_excluded_from_ai |= context.is_excluded_from_ai
    survivor.version = allocate_sync_version(user)
    context.merged_into_id = survivor.id
    context.deleted_at = get_server_time()
    move_items(
        db_session, user=user, condition=Item.context_id == context.id, context_id=survivor.id
    )
    return survivor


def move_items(
    db_session: Session, *, user: User, condition: ColumnElement[bool], context_id: UUID | None
) -> None:
    """Put the items that match condition in context_id, each with its own new version."""
    numbered = (
        select(Item.id, func.row_number().over(order_by=Item.version).label("row_number"))
        .where(Item.user_id == user.id, condition)
        .subquery()
    )
    moved_ids = db_session.scalars(
        update(Item)
        .where(Item.user_id == user.id, Item.id == numbered.c.id)
        .values(context_id=context_id, version=numbered.c.row_number + user.sync_version)
        .returning(Item.id),
        execution_options={"synchronize_session": "fetch"},
    ).all()
    user.sync_version += len(moved_ids)
