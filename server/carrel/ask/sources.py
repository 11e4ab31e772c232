"""Selects the passages and earlier answers that a question gives to the model."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, or_, select
from sqlalchemy.orm import Session

from carrel.ask.models import AskQuery
from carrel.ask.privacy import build_ai_item_filter
from carrel.ask.schemas import QuestionRequest
from carrel.errors import NotFoundError
from carrel.library.models import Context, Item
from carrel.search.models import Passage
from carrel.search.retrieval import (
    RetrievedPassage,
    count_item_words,
    fill_budget,
    read_passages,
    retrieve_passages,
    select_passages,
)

MAX_EARLIER_QUERY_COUNT = 3
# A request that has no search terms gives each of the newest items an equal part of the budget.
WORDS_PER_NEWEST_ITEM = 200


@dataclass(frozen=True)
class PromptSources:
    passages: list[RetrievedPassage]
    # Oldest first.
    earlier_queries: list[AskQuery]
    asked_at: datetime

    @property
    def item_ids(self) -> set[UUID]:
        """The items whose text is in the prompt, directly or through an earlier answer."""
        return {passage.item_id for passage in self.passages}.union(
            *(query.source_item_ids for query in self.earlier_queries)
        )


def select_sources(
    db_session: Session, *, user_id: UUID, request: QuestionRequest, max_word_count: int
) -> PromptSources:
    require_own_scope(db_session, user_id=user_id, request=request)
    item_filter = build_ai_item_filter(
        user_id=user_id, context_id=request.context_id, item_ids=request.item_ids
    )
    selector = SourceSelector(db_session, user_id, item_filter, max_word_count)
    asked_at = request.asked_at or datetime.now(UTC)
    earlier_queries = selector.load_earlier_queries(request.previous_ask_id)

    passages = selector.read_whole_items() if request.item_ids else []
    if not passages:
        passages = selector.find_passages(request.question, earlier_queries, asked_at=asked_at)
    # "Explain this" and "keep it friendly" match nothing, yet their scope says what they are about.
    is_scope_the_subject = request.item_ids or (request.preset and request.context_id)
    if not passages and (is_scope_the_subject or not request.question.strip()):
        passages = selector.read_newest_items()
    return PromptSources(passages, earlier_queries, asked_at)


def require_own_scope(db_session: Session, *, user_id: UUID, request: QuestionRequest) -> None:
    if request.context_id and db_session.get(Context, (user_id, request.context_id)) is None:
        raise NotFoundError(f"contextId={request.context_id} does not exist")
    if request.item_ids and not do_all_items_match(
        db_session, item_ids=request.item_ids, item_filter=Item.user_id == user_id
    ):
        raise NotFoundError("itemIds names an item that does not exist")


def do_all_items_match(
    db_session: Session, *, item_ids: Collection[UUID], item_filter: ColumnElement[bool]
) -> bool:
    match_count = db_session.scalar(
        select(func.count()).select_from(Item).where(item_filter, Item.id.in_(item_ids))
    )
    return match_count == len(set(item_ids))


@dataclass(frozen=True)
class SourceSelector:
    """Every method returns only text from items that match item_filter."""

    db_session: Session
    user_id: UUID
    item_filter: ColumnElement[bool]
    max_word_count: int

    def load_earlier_queries(self, previous_ask_id: UUID | None) -> list[AskQuery]:
        """Return the latest exchanges, without any that drew on an item now filtered out."""
        queries: list[AskQuery] = []
        ask_id = previous_ask_id
        while ask_id is not None and len(queries) < MAX_EARLIER_QUERY_COUNT:
            query = self.db_session.get(AskQuery, (self.user_id, ask_id))
            if query is None:
                break
            queries.append(query)
            ask_id = query.previous_ask_id
        if previous_ask_id is not None and not queries:
            raise NotFoundError(f"previousAskId={previous_ask_id} does not exist")
        return [
            query
            for query in reversed(queries)
            if do_all_items_match(
                self.db_session, item_ids=query.source_item_ids, item_filter=self.item_filter
            )
        ]

    def read_whole_items(self) -> list[RetrievedPassage]:
        """Return every passage in scope, or none if they exceed the budget."""
        item_ids = self.db_session.scalars(self._select_newest_ids()).all()
        word_count = count_item_words(self.db_session, user_id=self.user_id, item_ids=item_ids)
        if word_count > self.max_word_count:
            return []
        return self._read_items(item_ids, max_word_count=self.max_word_count)

    def read_newest_items(self) -> list[RetrievedPassage]:
        max_item_count = max(1, self.max_word_count // WORDS_PER_NEWEST_ITEM)
        item_ids = self.db_session.scalars(self._select_newest_ids().limit(max_item_count)).all()
        passages: list[RetrievedPassage] = []
        for index, item_id in enumerate(item_ids):
            remaining_word_count = self.max_word_count - count_words(passages)
            item_word_count = remaining_word_count // (len(item_ids) - index)
            item_passages = self._read_items([item_id], max_word_count=item_word_count)
            if not item_passages:
                # One passage of a script without spaces can exceed item_word_count.
                item_passages = self._read_items([item_id], max_word_count=remaining_word_count)[:1]
            passages += item_passages
        return passages

    def find_passages(
        self, question: str, earlier_queries: Sequence[AskQuery], *, asked_at: datetime
    ) -> list[RetrievedPassage]:
        """Return the passages that match question, and those that the last answer cited."""
        cited_passages = self._find_cited_passages(earlier_queries[-1]) if earlier_queries else []
        # A follow-up such as "and the price?" names its subject only in the question before it.
        search_text = " ".join([question, *(query.question for query in earlier_queries[-1:])])
        matching_passages = retrieve_passages(
            self.db_session,
            user_id=self.user_id,
            question=search_text,
            asked_at=asked_at,
            item_filter=self.item_filter,
            max_word_count=self.max_word_count - count_words(cited_passages),
        )
        return list(dict.fromkeys([*matching_passages, *cited_passages]))

    def _find_cited_passages(self, query: AskQuery) -> list[RetrievedPassage]:
        citation_filters = [
            (Passage.item_id == UUID(citation["itemId"]))
            & Passage.text.contains(citation["snippet"], autoescape=True)
            for citation in query.citations
        ]
        if not citation_filters:
            return []
        rows = self.db_session.execute(
            select_passages(self.user_id)
            .where(self.item_filter, or_(*citation_filters))
            .order_by(Passage.item_id, Passage.position)
        )
        return fill_budget((RetrievedPassage(*row) for row in rows), self.max_word_count // 2)

    def _select_newest_ids(self) -> Select[UUID]:
        return select(Item.id).where(self.item_filter).order_by(Item.updated_at.desc(), Item.id)

    def _read_items(
        self, item_ids: Sequence[UUID], *, max_word_count: int
    ) -> list[RetrievedPassage]:
        return read_passages(
            self.db_session, user_id=self.user_id, item_ids=item_ids, max_word_count=max_word_count
        )


def count_words(passages: Sequence[RetrievedPassage]) -> int:
    return sum(passage.word_count for passage in passages)
