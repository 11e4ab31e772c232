"""The body of a push response, in the form of schemas.PushResponse."""

import json
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import build_account
from carrel.auth.models import AuthScope
from carrel.library.lookups import look_up_rows
from carrel.library.models import Context, Item
from carrel.library.records import CONTEXT_JSON, render_json_array, render_json_object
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


def render_push_response(
    db_session: Session,
    *,
    user: User,
    scope: AuthScope,
    mutations: Sequence[ParsedMutation],
    outcomes: Sequence[Outcome],
) -> str:
    """Each result carries its record as it is after the whole batch."""
    item_rows = look_up_rows(
        db_session,
        select(Item.id, get_item_json(scope).label("record")).where(
            Item.user_id == user.id, build_item_filter(scope)
        ),
        column=Item.id,
        keys={outcome.record_id for outcome in outcomes},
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
