from datetime import datetime
from enum import StrEnum
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, Computed, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from carrel.accounts.models import UserRecord


class ItemType(StrEnum):
    CHAT = "chat"
    SESSION = "session"
    BOOKMARK = "bookmark"
    NOTE = "note"
    VOICE = "voice"


class ChatSite(StrEnum):
    CHATGPT = "chatgpt"
    CLAUDE = "claude"
    GEMINI = "gemini"
    PERPLEXITY = "perplexity"
    DEEPSEEK = "deepseek"
    GROK = "grok"


class TabSessionSource(StrEnum):
    SAFARI = "safari"
    EXTENSION = "extension"
    MANUAL = "manual"


class UploadState(StrEnum):
    PENDING = "pending"
    UPLOADED = "uploaded"
    FAILED = "failed"


class StoredTab(TypedDict):
    """A tab in the JSON form of schemas.Tab."""

    id: str
    url: str
    normUrl: str
    title: str
    position: int
    faviconDataUrl: NotRequired[str | None]


class StoredTurn(TypedDict):
    """A chat turn in the JSON form of schemas.Turn."""

    id: str
    role: str
    markdown: str
    createdAt: str | None


def create_version_index() -> Index:
    # The condition is always true, but only queries on version imply it. Without it, PostgreSQL
    # serves key lookups from this index until it has statistics, and a first import is quadratic.
    return Index(None, "user_id", "version", postgresql_where=text("version IS NOT NULL"))


class Context(UserRecord):
    __tablename__ = "contexts"
    __table_args__ = (create_version_index(),)

    name: Mapped[str]
    colour: Mapped[str]
    is_excluded_from_ai: Mapped[bool]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    # Set, with deleted_at, on a duplicate whose id is an alias of another context.
    merged_into_id: Mapped[UUID | None]
    version: Mapped[int] = mapped_column(BigInteger)


LARGE_COLUMNS = ("body", "url", "description", "tabs", "turns", "transcript", "summary")
CONTENT_BYTE_COUNT = " + ".join(
    f"coalesce(octet_length({column}::text), 0)" for column in LARGE_COLUMNS
)


class Item(UserRecord):
    """One row per item of any type. An item travels whole, so tabs and turns are stored in it."""

    __tablename__ = "items"
    __table_args__ = (create_version_index(),)
    __mapper_args__ = {
        "polymorphic_on": "type",
        "polymorphic_abstract": True,
        "with_polymorphic": "*",
    }

    type: Mapped[ItemType]
    title: Mapped[str]
    context_id: Mapped[UUID | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(BigInteger)
    # Lets a reader size a page without decompressing its rows.
    content_byte_count: Mapped[int] = mapped_column(Computed(CONTENT_BYTE_COUNT, persisted=True))


class Note(Item):
    __mapper_args__ = {"polymorphic_identity": ItemType.NOTE}

    body: Mapped[str] = mapped_column(nullable=True)
    conflict_of_id: Mapped[UUID | None]


class Bookmark(Item):
    __mapper_args__ = {"polymorphic_identity": ItemType.BOOKMARK}

    url: Mapped[str] = mapped_column(nullable=True)
    norm_url: Mapped[str] = mapped_column(nullable=True)
    description: Mapped[str | None]


class TabSession(Item):
    __mapper_args__ = {"polymorphic_identity": ItemType.SESSION}

    note: Mapped[str] = mapped_column(nullable=True)
    source: Mapped[TabSessionSource] = mapped_column(nullable=True)
    week_key: Mapped[str | None]
    tabs: Mapped[list[StoredTab]] = mapped_column(JSONB(none_as_null=True), nullable=True)


class Chat(Item):
    __mapper_args__ = {"polymorphic_identity": ItemType.CHAT}

    site: Mapped[ChatSite] = mapped_column(nullable=True)
    conversation_id: Mapped[str] = mapped_column(nullable=True)
    source_url: Mapped[str] = mapped_column(nullable=True)
    source_updated_at: Mapped[datetime | None]
    model_label: Mapped[str | None]
    full_text_stored: Mapped[bool] = mapped_column(nullable=True)
    is_partial: Mapped[bool] = mapped_column(nullable=True)
    turns: Mapped[list[StoredTurn]] = mapped_column(JSONB(none_as_null=True), nullable=True)
    # The site's title. It differs from title once the user has renamed the chat.
    captured_title: Mapped[str | None]
    # When a partial capture last added turns, which source_updated_at does not cover.
    partially_captured_at: Mapped[datetime | None]


class VoiceNote(Item):
    __mapper_args__ = {"polymorphic_identity": ItemType.VOICE}

    duration_sec: Mapped[int] = mapped_column(nullable=True)
    audio_key: Mapped[str | None]
    transcript: Mapped[str] = mapped_column(nullable=True)
    summary: Mapped[str | None]
    upload_state: Mapped[UploadState] = mapped_column(nullable=True)


class Tombstone(UserRecord):
    """What remains of a purged item or a deleted answer: ids, and no content."""

    __tablename__ = "tombstones"
    __table_args__ = (
        create_version_index(),
        Index(
            None,
            "user_id",
            "conversation_hash",
            postgresql_where=text("conversation_hash IS NOT NULL"),
        ),
    )

    # None for an answer.
    item_type: Mapped[ItemType | None]
    # A late edit becomes a note in this context, which may be excluded from AI.
    context_id: Mapped[UUID | None]
    conversation_hash: Mapped[bytes | None]
    version: Mapped[int] = mapped_column(BigInteger)


Index(None, Item.deleted_at, postgresql_where=text("deleted_at IS NOT NULL"))
Index(None, Note.user_id, Note.conflict_of_id, postgresql_where=text("conflict_of_id IS NOT NULL"))
Index(None, TabSession.user_id, TabSession.week_key, postgresql_where=text("week_key IS NOT NULL"))
Index(
    None,
    Chat.user_id,
    Chat.site,
    Chat.conversation_id,
    unique=True,
    postgresql_where=text("conversation_id IS NOT NULL"),
)
