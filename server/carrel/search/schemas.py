from typing import Annotated
from uuid import UUID

from pydantic import Field

from carrel.library.models import ItemType
from carrel.limits import MAX_SEARCH_QUERY_LENGTH
from carrel.schemas import CLEAN_TEXT, ApiModel


class SearchRequest(ApiModel):
    query: Annotated[str, Field(max_length=MAX_SEARCH_QUERY_LENGTH), CLEAN_TEXT]
    types: list[ItemType] | None = None
    context_id: UUID | None = None
    offset: int = Field(default=0, ge=0, le=1_000_000)


class SearchResult(ApiModel):
    item_id: UUID
    type: ItemType
    title: str
    snippet: str
    highlights: list[tuple[int, int]] = Field(
        description="[start, end) ranges of snippet, in UTF-16 code units"
    )
    turn_id: str | None


class SearchResponse(ApiModel):
    results: list[SearchResult]
    has_more: bool
    suggestion: str | None
