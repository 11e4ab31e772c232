from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from carrel.ask.models import Preset
from carrel.limits import MAX_QUESTION_LENGTH
from carrel.schemas import CLEAN_TEXT, ApiModel
from carrel.search.models import AuthorRole


class QuestionRequest(ApiModel):
    question: Annotated[str, Field(max_length=MAX_QUESTION_LENGTH), CLEAN_TEXT]
    preset: Preset | None = None
    context_id: UUID | None = None
    item_ids: list[UUID] | None = Field(default=None, max_length=100)
    asked_at: AwareDatetime | None = None
    previous_ask_id: UUID | None = None


class SourcesRequest(QuestionRequest):
    max_word_count: int = Field(default=2_000, ge=1, le=10_000)


class AskRequest(QuestionRequest):
    ask_id: UUID
    ai_consent: bool


class SummariseRequest(ApiModel):
    ask_id: UUID
    item_id: UUID
    ai_consent: bool


class Source(ApiModel):
    item_id: UUID
    title: str
    author_role: AuthorRole
    source_created_at: datetime
    turn_id: str | None
    text: str


class SourcesResponse(ApiModel):
    sources: list[Source]


class Citation(ApiModel):
    citation_number: int
    item_id: UUID
    snippet: str
    author_role: AuthorRole
    turn_id: str | None


class TokenEvent(ApiModel):
    text: str


class DoneEvent(ApiModel):
    ask_id: UUID
    credits_used: int


class ErrorEvent(ApiModel):
    code: str


class AskQueryRecord(ApiModel):
    id: UUID
    question: str
    preset: Preset | None
    context_id: UUID | None
    previous_ask_id: UUID | None
    answer: str
    citations: list[Citation]
    credits_used: int
    created_at: datetime
