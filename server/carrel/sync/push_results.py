"""The body of a push response, in the form of schemas.PushResponse."""

import json
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import build_account
from carrel.auth.models import AuthScope
from carrel.errors import PayloadTooLargeError
from carrel.library.lookups import look_up_rows
from carrel.library.models import Context, Item, ItemType
from carrel.library.records import CONTEXT_JSON, render_json_array, render_json_object
from carrel.limits import MAX_PUSH_RESULT_BYTES
from carrel.sync.models import MutationStatus
from carrel.sync.outcomes import Outcome
from carrel.sync.push import ParsedMutation
from carrel.sync.schemas import CreateContext, DeleteContext, UpdateAccount, UpdateContext
from carrel.sync.scopes import build_item_filter, get_item_json


def get_rejected_item_ids(outcomes: Sequence[Outcome]) -> list[str]:
    item_ids = (
        str(outcome.record_id)
        for outcome in outcomes
        if outcome.status is MutationStatus.LIMIT_EXCEEDED
    )
    return list(dict.fromkeys(item_ids))


def require_bounded_results(
    db_session: Session, *, user: User, scope: AuthScope, item_ids: Sequence[UUID | None]
) -> None:
    """Refuse a batch whose results, one per entry of item_ids, are too large. Clients halve it.

    A result carries its whole item, so a small batch can ask for gigabytes.
    """
    if len(item_ids) <= 1:
        return
    query = select(Item.id, Item.content_byte_count).where(Item.user_id == user.id)
    if scope is not AuthScope.APP:
        # The extension's results have no turns.
        query = query.where(Item.type != ItemType.CHAT)
    rows = look_up_rows(db_session, query, column=Item.id, keys=set(item_ids))
    byte_counts = {row.id: row.content_byte_count for row in rows}
    byte_count = sum(byte_counts.get(item_id, 0) for item_id in item_ids)
    if byte_count > MAX_PUSH_RESULT_BYTES:
        raise PayloadTooLargeError(
            f"results of byte_count={byte_count} exceed limit={MAX_PUSH_RESULT_BYTES}"
        )


def render_push_response(
    db_session: Session,
    *,
    user: User,
    scope: AuthScope,
    mutations: Sequence[ParsedMutation],
    outcomes: Sequence[Outcome],
) -> str:
    """Each result carries its record as it is after the whole batch."""
    record_ids = [outcome.record_id for outcome in outcomes]
    require_bounded_results(db_session, user=user, scope=scope, item_ids=record_ids)
    item_rows = look_up_rows(
        db_session,
        select(Item.id, get_item_json(scope).label("record")).where(
            Item.user_id == user.id, build_item_filter(scope)
        ),
        column=Item.id,
        keys=set(record_ids),
    )
    item_json = {row.id: row.record for row in item_rows}
    results = []
    for mutation, outcome in zip(mutations, outcomes, strict=True):
        record: str | None
        match mutation:
            case UpdateAccount() if outcome.error is None:
                record = build_account(user).model_dump_json()
            case CreateContext() | UpdateContext() | DeleteContext():
                record = db_session.scalar(
                    select(CONTEXT_JSON).where(
                        Context.user_id == user.id, Context.id == outcome.record_id
                    )
                )
            case _:
                record = item_json.get(outcome.record_id)
        results.append(
            render_json_object(
                mutationId=json.dumps(mutation.mutation_id, default=str),
                status=json.dumps(outcome.status),
                record=record or "null",
                error=outcome.error.model_dump_json() if outcome.error else "null",
            )
        )
    return render_json_object(
        results=render_json_array(results),
        rejectedItemIds=json.dumps(get_rejected_item_ids(outcomes)),
    )
