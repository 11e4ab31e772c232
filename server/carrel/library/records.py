"""SQL expressions that render rows as the JSON of library.schemas.

PostgreSQL writes the JSON, so that a page of items is neither parsed nor validated in Python.
"""

from collections.abc import Iterable, Mapping
from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, DateTime, Text, case, cast, func, literal_column

from carrel.library import schemas
from carrel.library.models import Context, Item, ItemType
from carrel.schemas import ApiModel

# The format of JavaScript's toISOString, in which text order is time order.
TIME_FORMAT = literal_column("""'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'""", Text)

RECORD_SCHEMAS: Mapping[ItemType, type[ApiModel]] = {
    ItemType.NOTE: schemas.NoteRecord,
    ItemType.BOOKMARK: schemas.BookmarkRecord,
    ItemType.SESSION: schemas.TabSessionRecord,
    ItemType.CHAT: schemas.ChatRecord,
    ItemType.VOICE: schemas.VoiceNoteRecord,
}

Columns = Mapping[str, ColumnElement[Any]]


def build_record_json(schema: type[ApiModel], columns: Columns) -> ColumnElement[str]:
    arguments: list[ColumnElement[Any]] = []
    for field_name in schema.model_fields:
        value = columns[field_name]
        if isinstance(value.type, DateTime):
            value = func.to_char(value, TIME_FORMAT)
        arguments += [literal_column(f"'{to_camel(field_name)}'"), value]
    return cast(func.json_build_object(*arguments), Text)


def build_item_json(columns: Columns) -> ColumnElement[str]:
    return case(
        *(
            (columns["type"] == item_type, build_record_json(schema, columns))
            for item_type, schema in RECORD_SCHEMAS.items()
        )
    )


ITEM_COLUMNS: Columns = dict(Item.__table__.columns.items())
ITEM_JSON = build_item_json(ITEM_COLUMNS)
ITEM_JSON_WITHOUT_TURNS = build_item_json({**ITEM_COLUMNS, "turns": func.json_build_array()})
CONTEXT_JSON = build_record_json(schemas.ContextRecord, dict(Context.__table__.columns.items()))


def render_json_array(elements: Iterable[str]) -> str:
    """Join elements that are already JSON."""
    return f"[{','.join(elements)}]"


def render_json_object(**members: str) -> str:
    """Join member values that are already JSON."""
    return "{" + ",".join(f'"{name}":{value}' for name, value in members.items()) + "}"
