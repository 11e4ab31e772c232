"""Queries whose cost must not depend on how large PostgreSQL believes a library to be.

Its statistics describe the average user, and lag behind an import. For a library that it takes to
be small, it reads all of the user's rows to find a few.
"""

from collections.abc import Collection
from typing import Any

from sqlalchemy import ARRAY, Row, Select, func, literal, select, true
from sqlalchemy.orm import InstrumentedAttribute, Session


def look_up_rows(
    db_session: Session,
    query: Select[*tuple[Any, ...]],
    *,
    column: InstrumentedAttribute[Any],
    keys: Collection[object],
) -> list[Row[*tuple[Any, ...]]]:
    """Return the row of query for each of keys that has one, with one index probe per key."""
    if not keys:
        return []
    key_array = literal(list(keys), ARRAY(column.type))
    key_table = func.unnest(key_array).table_valued("key").render_derived()
    # LIMIT keeps the planner from flattening the subquery into a join.
    match = query.where(column == key_table.c.key).limit(1).lateral()
    return list(db_session.execute(select(match).select_from(key_table).join(match, true())))


def prefer_ordered_scans(db_session: Session) -> None:
    """Make this transaction read a page in index order, instead of sorting all later rows."""
    db_session.execute(select(func.set_config("enable_bitmapscan", "off", True)))
