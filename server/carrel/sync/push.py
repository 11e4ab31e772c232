"""Applying a batch of mutations: in order, at most once each, and independently of failures."""

import logging
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import insert, select
from sqlalchemy.exc import DataError, IntegrityError
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import notify_change
from carrel.auth.models import AuthScope
from carrel.errors import CarrelError, describe_validation_errors
from carrel.library.lookups import look_up_rows
from carrel.schemas import ApiModel, ErrorBody
from carrel.sync import chats, contexts, items, schemas, tabs
from carrel.sync.account_settings import update_account
from carrel.sync.bulk_creation import Creation, create_new_items
from carrel.sync.item_updates import update_item
from carrel.sync.models import IdempotencyRecord, MutationStatus
from carrel.sync.outcomes import InvalidMutationError, ItemLimitError, Outcome
from carrel.sync.schemas import Mutation
from carrel.sync.scopes import require_permission

MUTATION_ADAPTER: TypeAdapter[Mutation] = TypeAdapter(Mutation)
# Caused by a mutation's values, so a retry would fail again and block the device's other changes.
REFUSED_ROW_ERRORS = (DataError, IntegrityError)

logger = logging.getLogger(__name__)


class MutationIdentity(ApiModel):
    mutation_id: UUID


@dataclass(frozen=True)
class MalformedMutation:
    mutation_id: UUID | None
    error: ErrorBody


ParsedMutation = Mutation | MalformedMutation


def parse_mutation(raw_mutation: object) -> ParsedMutation:
    try:
        return MUTATION_ADAPTER.validate_python(raw_mutation)
    except ValidationError as error:
        message = describe_validation_errors(error.errors())
        body = ErrorBody(code=InvalidMutationError.code, message=message)
        return MalformedMutation(parse_mutation_id(raw_mutation), body)


def parse_mutation_id(raw_mutation: object) -> UUID | None:
    try:
        return MutationIdentity.model_validate(raw_mutation).mutation_id
    except ValidationError:
        return None


def get_item_id(mutation: ParsedMutation) -> UUID | None:
    if isinstance(mutation, Creation):
        return mutation.item.id
    return mutation.item_id if isinstance(mutation, schemas.ItemMutation) else None


def get_leading_creations(mutations: Sequence[ParsedMutation]) -> Iterator[Creation]:
    """Yield the creations that no other kind of mutation precedes, and so none can affect."""
    for mutation in mutations:
        if isinstance(mutation, Creation):
            yield mutation
        elif not isinstance(mutation, MalformedMutation):
            return


def apply_mutations(
    db_session: Session, *, user: User, scope: AuthScope, mutations: Sequence[ParsedMutation]
) -> list[Outcome]:
    """Return one outcome per mutation. The caller holds the lock on user."""
    stored_outcomes = load_outcomes(db_session, user=user, mutations=mutations)
    creations = [
        m for m in get_leading_creations(mutations) if m.mutation_id not in stored_outcomes
    ]
    new_outcomes = try_bulk_creation(db_session, user=user, scope=scope, creations=creations)
    rejections: dict[UUID | None, Outcome] = {}
    outcomes = []
    for mutation in mutations:
        if isinstance(mutation, MalformedMutation):
            outcomes.append(Outcome(MutationStatus.INVALID, error=mutation.error))
            continue
        outcome = (
            stored_outcomes.get(mutation.mutation_id)
            or new_outcomes.get(mutation.mutation_id)
            # An item's later mutations wait behind its rejected one, so that their order holds.
            or rejections.get(get_item_id(mutation))
        )
        if outcome is None:
            outcome = try_mutation(db_session, user=user, scope=scope, mutation=mutation)
            if outcome.status is MutationStatus.LIMIT_EXCEEDED:
                rejections[outcome.record_id] = outcome
            elif outcome.status is not MutationStatus.INVALID:
                new_outcomes[mutation.mutation_id] = outcome
        outcomes.append(outcome)
    if new_outcomes:
        store_outcomes(db_session, user=user, outcomes=new_outcomes)
    if any(outcome.status is not MutationStatus.IGNORED for outcome in new_outcomes.values()):
        notify_change(db_session, user_id=user.id)
    return outcomes


def load_outcomes(
    db_session: Session, *, user: User, mutations: Sequence[ParsedMutation]
) -> dict[UUID, Outcome]:
    rows = look_up_rows(
        db_session,
        select(IdempotencyRecord.id, IdempotencyRecord.status, IdempotencyRecord.record_id).where(
            IdempotencyRecord.user_id == user.id
        ),
        column=IdempotencyRecord.id,
        keys={mutation.mutation_id for mutation in mutations},
    )
    return {row.id: Outcome(row.status, row.record_id) for row in rows}


def store_outcomes(db_session: Session, *, user: User, outcomes: dict[UUID, Outcome]) -> None:
    db_session.execute(
        insert(IdempotencyRecord),
        [
            {"user_id": user.id, "id": key, "status": value.status, "record_id": value.record_id}
            for key, value in outcomes.items()
        ],
    )


def try_bulk_creation(
    db_session: Session, *, user: User, scope: AuthScope, creations: Sequence[Creation]
) -> dict[UUID, Outcome]:
    if not creations:
        return {}
    try:
        with db_session.begin_nested():
            return create_new_items(db_session, user=user, scope=scope, creations=creations)
    except REFUSED_ROW_ERRORS:
        # Applying the creations one by one isolates the one that PostgreSQL refuses.
        return {}


def try_mutation(
    db_session: Session, *, user: User, scope: AuthScope, mutation: Mutation
) -> Outcome:
    try:
        with db_session.begin_nested():
            require_permission(db_session, user=user, scope=scope, mutation=mutation)
            return apply_mutation(db_session, user=user, mutation=mutation)
    except ItemLimitError:
        return Outcome(MutationStatus.LIMIT_EXCEEDED, get_item_id(mutation))
    except CarrelError as error:
        return Outcome(MutationStatus.INVALID, error=ErrorBody(code=error.code, message=str(error)))
    except REFUSED_ROW_ERRORS:
        logger.exception("Mutation was refused", extra={"mutation_id": mutation.mutation_id})
        message = f"the database refused mutation_id={mutation.mutation_id}"
        return Outcome(
            MutationStatus.INVALID, error=ErrorBody(code=InvalidMutationError.code, message=message)
        )


def apply_mutation(db_session: Session, *, user: User, mutation: Mutation) -> Outcome:
    match mutation:
        case schemas.CreateItem():
            return items.create_item(db_session, user=user, mutation=mutation)
        case schemas.UpdateItem():
            return update_item(db_session, user=user, mutation=mutation)
        case schemas.DeleteItem():
            return items.delete_item(db_session, user=user, mutation=mutation)
        case schemas.RestoreItem():
            return items.restore_item(db_session, user=user, mutation=mutation)
        case schemas.PurgeItem():
            return items.purge_item(db_session, user=user, mutation=mutation)
        case schemas.AddTabs():
            return tabs.add_tabs(db_session, user=user, mutation=mutation)
        case schemas.RemoveTab():
            return tabs.remove_tab(db_session, user=user, mutation=mutation)
        case schemas.BackUpTabs():
            return tabs.back_up_tabs(db_session, user=user, mutation=mutation)
        case schemas.CaptureChat():
            return chats.capture_chat(db_session, user=user, mutation=mutation)
        case schemas.CreateContext():
            return contexts.create_context(db_session, user=user, mutation=mutation)
        case schemas.UpdateContext():
            return contexts.update_context(db_session, user=user, mutation=mutation)
        case schemas.DeleteContext():
            return contexts.delete_context(db_session, user=user, mutation=mutation)
        case schemas.UpdateAccount():
            return update_account(user=user, mutation=mutation)
