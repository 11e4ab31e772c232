from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field

from carrel import limits
from carrel.library.models import ChatSite, ItemType, TabSessionSource, UploadState
from carrel.schemas import CLEAN_TEXT, ApiModel, CleanText

Title = Annotated[str, Field(max_length=limits.MAX_TITLE_LENGTH), CLEAN_TEXT]
WebUrl = Annotated[str, Field(max_length=limits.MAX_URL_LENGTH), CLEAN_TEXT]
NoteBody = Annotated[str, Field(max_length=limits.MAX_NOTE_BODY_LENGTH), CLEAN_TEXT]
SessionNote = Annotated[str, Field(max_length=limits.MAX_SESSION_NOTE_LENGTH), CLEAN_TEXT]
Description = Annotated[str, Field(max_length=limits.MAX_DESCRIPTION_LENGTH), CLEAN_TEXT]
Transcript = Annotated[str, Field(max_length=limits.MAX_TRANSCRIPT_LENGTH), CLEAN_TEXT]
DurationSeconds = Annotated[int, Field(ge=0, le=limits.MAX_RECORDING_SECONDS)]
WeekKey = Annotated[str, Field(pattern=r"^\d{4}-W\d{2}$")]
ContextName = Annotated[
    str, Field(min_length=1, max_length=limits.MAX_CONTEXT_NAME_LENGTH), CLEAN_TEXT
]
Colour = Annotated[str, Field(max_length=32), CLEAN_TEXT]


class ContextRecord(ApiModel):
    id: UUID
    name: ContextName
    colour: Colour
    is_excluded_from_ai: bool
    updated_at: AwareDatetime
    deleted_at: AwareDatetime | None = None


class Tab(ApiModel):
    id: UUID
    url: WebUrl
    norm_url: WebUrl
    title: Title
    position: int
    favicon_data_url: CleanText | None = None


class Turn(ApiModel):
    id: CleanText
    role: Literal["user", "assistant"]
    markdown: CleanText
    created_at: AwareDatetime | None = None


class BaseItemRecord(ApiModel):
    id: UUID
    title: Title
    context_id: UUID | None = None
    created_at: AwareDatetime
    updated_at: AwareDatetime
    deleted_at: AwareDatetime | None = None


class NoteRecord(BaseItemRecord):
    type: Literal[ItemType.NOTE]
    body: NoteBody
    conflict_of_id: UUID | None = None


class BookmarkRecord(BaseItemRecord):
    type: Literal[ItemType.BOOKMARK]
    url: WebUrl
    norm_url: WebUrl
    description: Description | None = None


class TabSessionRecord(BaseItemRecord):
    type: Literal[ItemType.SESSION]
    note: SessionNote
    source: TabSessionSource
    week_key: WeekKey | None = None
    tabs: list[Tab] = Field(max_length=limits.MAX_TAB_COUNT)


class ChatRecord(BaseItemRecord):
    type: Literal[ItemType.CHAT]
    site: ChatSite
    conversation_id: CleanText
    source_url: WebUrl
    source_updated_at: AwareDatetime | None = None
    model_label: Title | None = None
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
