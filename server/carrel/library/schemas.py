from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from carrel import limits
from carrel.library.fields import (
    CapturedTitle,
    ClientTime,
    Colour,
    ContextName,
    Description,
    DurationSeconds,
    ExternalId,
    FaviconDataUrl,
    NormalizedUrl,
    NoteBody,
    SessionNote,
    Timestamp,
    Title,
    Transcript,
    WebUrl,
    WeekKey,
)
from carrel.library.models import ChatSite, ItemType, TabSessionSource, UploadState
from carrel.schemas import ApiModel, CleanText


class ContextRecord(ApiModel):
    id: UUID
    name: ContextName
    colour: Colour
    is_excluded_from_ai: bool
    updated_at: ClientTime
    deleted_at: ClientTime | None = None


class Tab(ApiModel):
    id: UUID
    url: WebUrl
    norm_url: NormalizedUrl
    title: CapturedTitle
    position: int = Field(ge=0, lt=2**31)
    favicon_data_url: FaviconDataUrl | None = None


class Turn(ApiModel):
    id: ExternalId
    role: Literal["user", "assistant"]
    markdown: CleanText
    created_at: Timestamp | None = None


class BaseItemRecord(ApiModel):
    id: UUID
    title: Title
    context_id: UUID | None = None
    created_at: ClientTime
    updated_at: ClientTime
    deleted_at: ClientTime | None = None


class NoteRecord(BaseItemRecord):
    type: Literal[ItemType.NOTE]
    body: NoteBody
    conflict_of_id: UUID | None = None


class BookmarkRecord(BaseItemRecord):
    type: Literal[ItemType.BOOKMARK]
    title: CapturedTitle
    url: WebUrl
    norm_url: NormalizedUrl
    description: Description | None = None


class TabSessionRecord(BaseItemRecord):
    type: Literal[ItemType.SESSION]
    note: SessionNote
    source: TabSessionSource
    week_key: WeekKey | None = None
    tabs: list[Tab] = Field(max_length=limits.MAX_TAB_COUNT)


class ChatRecord(BaseItemRecord):
    type: Literal[ItemType.CHAT]
    title: CapturedTitle
    site: ChatSite
    conversation_id: ExternalId
    source_url: WebUrl
    source_updated_at: Timestamp | None = None
    model_label: CapturedTitle | None = None
    full_text_stored: bool
    is_partial: bool
    turns: list[Turn] = Field(max_length=limits.MAX_TURN_COUNT)


class VoiceNoteRecord(BaseItemRecord):
    type: Literal[ItemType.VOICE]
    duration_sec: DurationSeconds
    audio_key: CleanText | None = None
    transcript: Transcript
    summary: CleanText | None = None
    upload_state: UploadState


ItemRecord = Annotated[
    NoteRecord | BookmarkRecord | TabSessionRecord | ChatRecord | VoiceNoteRecord,
    Field(discriminator="type"),
]
