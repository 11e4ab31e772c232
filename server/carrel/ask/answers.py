"""Turns a question into a generation job, and its result into a stored answer."""

from datetime import UTC, datetime
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import allocate_sync_version, lock_user
from carrel.ask.citations import build_citations
from carrel.ask.generation import (
    CREDITS_PER_GENERATION,
    GeneratedText,
    GenerationJob,
    require_language_model,
)
from carrel.ask.language_model import LanguageModel
from carrel.ask.models import AskQuery
from carrel.ask.privacy import require_consent
from carrel.ask.prompts import build_answer_messages
from carrel.ask.reservations import release_reservation, reserve_credit
from carrel.ask.schemas import (
    SOURCE_WORD_BUDGET,
    AskRequest,
    Citation,
    DoneEvent,
    StreamEvent,
    TokenEvent,
)
from carrel.ask.sources import PromptSources, select_sources
from carrel.errors import NotFoundError
from carrel.library.models import Item, Tombstone


def prepare_answer(
    db_session: Session, *, user_id: UUID, request: AskRequest, language_model: LanguageModel | None
) -> GenerationJob | list[StreamEvent]:
    """Return a job that holds a credit, or the events of a free response that needs no model."""
    # Sources are selected under the lock, so no exclusion or withdrawal can commit unseen.
    user = lock_user(db_session, user_id=user_id)
    require_consent(user, request_consent=request.ai_consent)
    free_done_event = DoneEvent(ask_id=request.ask_id, credits_used=0)

    stored_query = db_session.get(AskQuery, (user.id, request.ask_id))
    if stored_query is not None:
        citations = map(Citation.model_validate, stored_query.citations)
        return [TokenEvent(text=stored_query.answer), *citations, free_done_event]
    if db_session.get(Tombstone, (user.id, request.ask_id)) is not None:
        raise NotFoundError(f"askId={request.ask_id} was deleted")

    language_model = require_language_model(language_model)
    reservation = reserve_credit(db_session, user=user, ask_id=request.ask_id)
    sources = select_sources(
        db_session, user_id=user.id, request=request, max_word_count=SOURCE_WORD_BUDGET
    )
    if not sources.passages:
        release_reservation(db_session, reservation=reservation)
        return [free_done_event]

    messages = build_answer_messages(
        question=request.question,
        preset=request.preset,
        asked_at=sources.asked_at,
        passages=sources.passages,
        earlier_queries=sources.earlier_queries,
    )
    return GenerationJob(
        reservation=reservation,
        language_model=language_model,
        messages=messages,
        source_count=len(sources.passages),
        store_text=partial(store_answer, request=request, sources=sources),
    )


def store_answer(
    db_session: Session,
    *,
    user: User,
    generated: GeneratedText,
    request: AskRequest,
    sources: PromptSources,
) -> list[Citation]:
    cited_passages = [sources.passages[index] for index in generated.cited_source_indexes]
    citations = build_citations(generated.text, cited_passages)
    # An item that was purged while the model wrote leaves no quotation behind.
    existing_item_ids = db_session.scalars(
        select(Item.id).where(Item.user_id == user.id, Item.id.in_(sources.item_ids))
    ).all()
    for citation in citations:
        if citation.item_id not in existing_item_ids:
            citation.snippet = ""

    db_session.add(
        AskQuery(
            user_id=user.id,
            id=request.ask_id,
            question=request.question,
            preset=request.preset,
            context_id=request.context_id,
            item_ids=request.item_ids,
            previous_ask_id=request.previous_ask_id,
            answer=generated.text,
            citations=[citation.model_dump(mode="json") for citation in citations],
            source_item_ids=sorted(sources.item_ids),
            credits_used=CREDITS_PER_GENERATION,
            created_at=datetime.now(UTC),
            version=allocate_sync_version(user),
        )
    )
    return citations
