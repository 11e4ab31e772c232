from datetime import datetime
from enum import StrEnum
from typing import NotRequired, TypedDict
from uuid import UUID

from sqlalchemy import BigInteger, Index, text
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


class Context(UserRecord):
    __tablename__ = "contexts"
    __table_args__ = (Index(None, "user_id", "version"),)

    name: Mapped[str]
    colour: Mapped[str]
    is_excluded_from_ai: Mapped[bool]
    updated_at: Mapped[datetime]
    deleted_at: Mapped[datetime | None]
    version: Mapped[int] = mapped_column(BigInteger)


class Item(UserRecord):
    """One row per item of any type. An item travels whole, so tabs and turns are stored in it."""

    __tablename__ = "items"
    __table_args__ = (Index(None, "user_id", "version"),)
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


class VoiceNote(Item):
    __mapper_args__ = {"polymorphic_identity": ItemType.VOICE}

    duration_sec: Mapped[int] = mapped_column(nullable=True)
    audio_key: Mapped[str | None]
    transcript: Mapped[str] = mapped_column(nullable=True)
    summary: Mapped[str | None]
    upload_state: Mapped[UploadState] = mapped_column(nullable=True)


Index(
    None,
    Chat.user_id,
    Chat.site,
    Chat.conversation_id,
    unique=True,
    postgresql_where=text("conversation_id IS NOT NULL"),
)
