"""One page of changes, in the form of schemas.PullResponse."""

import json
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    Select,
    bindparam,
    false,
    func,
    literal,
    select,
    true,
    union_all,
)
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import build_account
from carrel.ask.models import AskQuery
from carrel.ask.schemas import AskQueryRecord
from carrel.auth.models import AuthScope
from carrel.library.lookups import prefer_ordered_scans
from carrel.library.models import Context, Item, Tombstone
from carrel.library.paging import MAX_PAGE_ROW_COUNT, count_page_rows
from carrel.library.records import CONTEXT_JSON, render_json_array, render_json_object
from carrel.sync.scopes import build_item_filter, build_tombstone_filter, get_item_json

VersionedModel = type[Item | Context | AskQuery | Tombstone]

MODELS_BY_LIST_NAME: dict[str, VersionedModel] = {
    "items": Item,
    "contexts": Context,
    "askQueries": AskQuery,
    "purgedIds": Tombstone,
}


def render_pull_response(db_session: Session, *, user: User, scope: AuthScope, since: int) -> str:
    """Unless since equals user.sync_version, the caller read user in the current snapshot."""
    if since > user.sync_version:
        # The database was restored from a backup, so the cursor is no position in its history.
        since = 0
    record_lists = dict.fromkeys(MODELS_BY_LIST_NAME, "[]")
    cursor = user.sync_version
    if since < cursor:
        prefer_ordered_scans(db_session)
        parameters = {"user_id": user.id, "since": since}
        changes = db_session.execute(build_changes_query(scope), parameters).all()
        page = changes[: count_page_rows([change.byte_count for change in changes])]
        if len(page) < len(changes):
            cursor = page[-1].version
        for list_name in {change.list_name for change in page}:
            query = build_records_query(MODELS_BY_LIST_NAME[list_name], scope)
            records = db_session.scalars(query, parameters | {"until": cursor}).all()
            record_lists[list_name] = render_json_array(map(render_record, records))
    return render_json_object(
        **record_lists,
        account=build_account(user).model_dump_json(),
        cursor=json.dumps(cursor),
        hasMore=json.dumps(cursor < user.sync_version),
    )


def render_record(record: str | UUID | AskQuery) -> str:
    match record:
        case str():
            return record
        case UUID():
            return f'"{record}"'
        case AskQuery():
            return AskQueryRecord.model_validate(record).model_dump_json()


def select_changed(model: VersionedModel, scope: AuthScope, *columns: Any) -> Select[Any]:
    is_readable: dict[VersionedModel, ColumnElement[bool]] = {
        Item: build_item_filter(scope),
        Context: true(),
        AskQuery: true() if scope is AuthScope.APP else false(),
        Tombstone: build_tombstone_filter(scope),
    }
    return (
        select(*columns)
        .where(model.user_id == bindparam("user_id"), model.version > bindparam("since"))
        .where(is_readable[model])
        .order_by(model.version)
    )


# Both queries are cached, because building them takes longer than running them.
@cache
def build_changes_query(scope: AuthScope) -> Executable:
    """Select the list name, version and size of one more change than a page can hold."""
    byte_counts: dict[VersionedModel, ColumnElement[int]] = {
        Item: Item.content_byte_count.expression,
        AskQuery: func.octet_length(AskQuery.answer),
    }
    changes = union_all(
        *(
            select_changed(
                model,
                scope,
                literal(list_name).label("list_name"),
                model.version,
                byte_counts.get(model, literal(0)).label("byte_count"),
            ).limit(MAX_PAGE_ROW_COUNT + 1)
            for list_name, model in MODELS_BY_LIST_NAME.items()
        )
    )
    return changes.order_by("version").limit(MAX_PAGE_ROW_COUNT + 1)


@cache
def build_records_query(model: VersionedModel, scope: AuthScope) -> Executable:
    records = {
        Item: get_item_json(scope),
        Context: CONTEXT_JSON,
        AskQuery: AskQuery,
        Tombstone: Tombstone.id,
    }
    return select_changed(model, scope, records[model]).where(model.version <= bindparam("until"))
