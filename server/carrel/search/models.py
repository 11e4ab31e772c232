from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from carrel.database import Base


class AuthorRole(StrEnum):
    USER = "user"
    ASSISTANT = "assistant"
    PAGE = "page"


def create_item_foreign_key() -> ForeignKeyConstraint:
    return ForeignKeyConstraint(
        ["user_id", "item_id"], ["items.user_id", "items.id"], ondelete="CASCADE"
    )


class Passage(Base):
    """A verbatim part of one text field or chat turn. Position 0 is the item's title."""

    __tablename__ = "passages"
    __table_args__ = (create_item_foreign_key(),)

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    author_role: Mapped[AuthorRole]
    turn_id: Mapped[str | None]
    created_at: Mapped[datetime]
    # True if the previous passage holds the preceding text of the same field or turn.
    is_continuation: Mapped[bool]
    # 0 for a title that only labels the body: it is searched, but is never a source for Ask.
    word_count: Mapped[int]
    text: Mapped[str]
    terms: Mapped[str] = mapped_column(TSVECTOR)


class ItemTerms(Base):
    """The index keys of an item (see postings.py), in several rows if one tsvector is too small."""

    __tablename__ = "item_terms"
    __table_args__ = (
        create_item_foreign_key(),
        Index(None, "keys", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    shard_index: Mapped[int] = mapped_column(primary_key=True)
    passage_count: Mapped[int]
    first_created_at: Mapped[datetime]
    last_created_at: Mapped[datetime]
    keys: Mapped[str] = mapped_column(TSVECTOR)
