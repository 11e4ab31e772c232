"""Reads a library page by page, each in its own session, so a slow download holds no connection.

Pages follow the primary key, which no edit changes, so each record is read exactly once.
"""

from collections.abc import Iterator
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, select, true
from sqlalchemy.orm import Session, sessionmaker

from carrel.ask.models import AskQuery
from carrel.ask.schemas import AskQueryRecord
from carrel.library.lookups import prefer_ordered_scans
from carrel.library.models import Context, Item
from carrel.library.paging import MAX_PAGE_ROW_COUNT, count_page_rows
from carrel.library.records import CONTEXT_JSON, ITEM_JSON

ANSWER_PAGE_ROW_COUNT = 100


@dataclass(frozen=True)
class ExportedContext:
    id: UUID
    name: str
    record_json: str


@dataclass(frozen=True)
class LibraryReader:
    session_factory: sessionmaker[Session]
    user_id: UUID
    # None reads the whole account, Trash included.
    context_id: UUID | None

    def read_contexts(self) -> list[ExportedContext]:
        query = select(Context.id, Context.name, CONTEXT_JSON).where(
            Context.user_id == self.user_id, Context.deleted_at.is_(None)
        )
        if self.context_id is not None:
            query = query.where(Context.id == self.context_id)
        with self.session_factory() as db_session:
            rows = db_session.execute(query.order_by(Context.name))
            return [ExportedContext(*row) for row in rows]

    def read_items(self) -> Iterator[str]:
        """Yield each item as JSON."""
        is_exported = Item.user_id == self.user_id
        if self.context_id is not None:
            is_exported &= (Item.context_id == self.context_id) & Item.deleted_at.is_(None)
        is_unread: ColumnElement[bool] = true()
        while True:
            with self.session_factory() as db_session:
                prefer_ordered_scans(db_session)
                rows = db_session.execute(
                    select(Item.id, Item.content_byte_count)
                    .where(is_exported, is_unread)
                    .order_by(Item.id)
                    .limit(MAX_PAGE_ROW_COUNT)
                ).all()
                if not rows:
                    return
                last_id = rows[count_page_rows([byte_count for _, byte_count in rows]) - 1].id
                page = db_session.scalars(
                    select(ITEM_JSON)
                    .where(is_exported, is_unread, Item.id <= last_id)
                    .order_by(Item.id)
                ).all()
            yield from page
            is_unread = Item.id > last_id

    def read_answers(self) -> Iterator[AskQueryRecord]:
        query = select(AskQuery).where(AskQuery.user_id == self.user_id)
        if self.context_id is not None:
            query = query.where(AskQuery.context_id == self.context_id)
        query = query.order_by(AskQuery.id).limit(ANSWER_PAGE_ROW_COUNT)
        is_unread: ColumnElement[bool] = true()
        while True:
            with self.session_factory() as db_session:
                page = db_session.scalars(query.where(is_unread)).all()
            if not page:
                return
            yield from map(AskQueryRecord.model_validate, page)
            is_unread = AskQuery.id > page[-1].id
