from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, model_validator

from carrel.ask.models import Preset
from carrel.limits import MAX_QUESTION_LENGTH
from carrel.schemas import CLEAN_TEXT, ApiModel
from carrel.search.models import AuthorRole

SOURCE_WORD_BUDGET = 2_000


class QuestionRequest(ApiModel):
    question: Annotated[str, Field(max_length=MAX_QUESTION_LENGTH), CLEAN_TEXT]
    preset: Preset | None = None
    context_id: UUID | None = None
    item_ids: list[UUID] | None = Field(default=None, max_length=100)
    asked_at: AwareDatetime | None = None
    previous_ask_id: UUID | None = None


class SourcesRequest(QuestionRequest):
    max_word_count: int = Field(default=SOURCE_WORD_BUDGET, ge=1, le=10_000)


class AskRequest(QuestionRequest):
    ask_id: UUID
    ai_consent: bool

    @model_validator(mode="after")
    def require_question_or_preset(self) -> Self:
        if not self.question.strip() and self.preset is None:
            raise ValueError("question is blank and preset is missing")
        return self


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


StreamEvent = TokenEvent | Citation | DoneEvent | ErrorEvent


class AskQueryRecord(ApiModel):
    id: UUID
    question: str
    preset: Preset | None
    context_id: UUID | None
    item_ids: list[UUID] | None
    previous_ask_id: UUID | None
    answer: str
    citations: list[Citation]
    credits_used: int
    created_at: datetime
