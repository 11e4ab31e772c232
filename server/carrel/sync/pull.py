"""One page of changes, in the form of schemas.PullResponse."""

import json
from typing import Any

from sqlalchemy import ColumnElement, Select, false, func, literal, select, true, union_all
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.users import build_account
from carrel.ask.models import AskQuery
from carrel.ask.schemas import AskQueryRecord
from carrel.auth.models import AuthScope
from carrel.library.models import Context, Item, Tombstone
from carrel.library.paging import MAX_PAGE_ROW_COUNT, count_page_rows
from carrel.library.records import CONTEXT_JSON, render_json_array, render_json_object
from carrel.sync.scopes import build_item_filter, build_tombstone_filter, get_item_json

VersionedModel = type[Item | Context | AskQuery | Tombstone]


def render_pull_response(db_session: Session, *, user: User, scope: AuthScope, since: int) -> str:
    """The caller read user in this transaction, which is REPEATABLE READ."""
    if since > user.sync_version:
        # The database was restored from a backup, so the cursor is no position in its history.
        since = 0
    records = dict.fromkeys(("items", "contexts", "askQueries", "purgedIds"), "[]")
    cursor = user.sync_version
    if since < cursor:
        cursor = find_page_end(db_session, user=user, scope=scope, since=since)
        records = render_records(db_session, user=user, scope=scope, since=since, until=cursor)
    return render_json_object(
        **records,
        account=build_account(user).model_dump_json(),
        cursor=json.dumps(cursor),
        hasMore=json.dumps(cursor < user.sync_version),
    )


def build_change_filter(
    model: VersionedModel, *, user: User, scope: AuthScope, since: int
) -> ColumnElement[bool]:
    scope_filters: dict[VersionedModel, ColumnElement[bool]] = {
        Item: build_item_filter(scope),
        Context: true(),
        AskQuery: true() if scope is AuthScope.APP else false(),
        Tombstone: build_tombstone_filter(scope),
    }
    return (model.user_id == user.id) & (model.version > since) & scope_filters[model]


def find_page_end(db_session: Session, *, user: User, scope: AuthScope, since: int) -> int:
    """Return the last version of the page after since. A page has at least one record."""
    byte_counts: dict[VersionedModel, ColumnElement[int]] = {
        Item: Item.content_byte_count.expression,
        Context: literal(0),
        AskQuery: func.octet_length(AskQuery.answer),
        Tombstone: literal(0),
    }
    changes = union_all(
        *(
            select(model.version, byte_count)
            .where(build_change_filter(model, user=user, scope=scope, since=since))
            .order_by(model.version)
            .limit(MAX_PAGE_ROW_COUNT + 1)
            for model, byte_count in byte_counts.items()
        )
    )
    rows = db_session.execute(changes.order_by("version").limit(MAX_PAGE_ROW_COUNT + 1)).all()
    row_count = count_page_rows([byte_count for _, byte_count in rows])
    return int(rows[row_count - 1].version) if row_count < len(rows) else user.sync_version


def render_records(
    db_session: Session, *, user: User, scope: AuthScope, since: int, until: int
) -> dict[str, str]:
    def read_page(model: VersionedModel, query: Select[Any]) -> list[Any]:
        is_changed = build_change_filter(model, user=user, scope=scope, since=since)
        query = query.where(is_changed, model.version <= until).order_by(model.version)
        return list(db_session.scalars(query).all())

    return {
        "items": render_json_array(read_page(Item, select(get_item_json(scope)))),
        "contexts": render_json_array(read_page(Context, select(CONTEXT_JSON))),
        "askQueries": render_json_array(
            AskQueryRecord.model_validate(ask_query).model_dump_json()
            for ask_query in read_page(AskQuery, select(AskQuery))
        ),
        "purgedIds": json.dumps(read_page(Tombstone, select(Tombstone.id)), default=str),
    }
