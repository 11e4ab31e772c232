"""Turns a voice note into a generation job, and its result into the note's summary."""

from functools import partial
from uuid import UUID

from sqlalchemy.orm import Session

from carrel.accounts.models import User
from carrel.accounts.versions import allocate_sync_version, lock_user
from carrel.ask.generation import GeneratedText, GenerationJob, require_language_model
from carrel.ask.language_model import LanguageModel, Message
from carrel.ask.models import CompletedSummary
from carrel.ask.privacy import build_ai_item_filter, require_consent
from carrel.ask.prompts import build_summary_messages
from carrel.ask.reservations import reserve_credit
from carrel.ask.schemas import (
    SOURCE_WORD_BUDGET,
    Citation,
    DoneEvent,
    StreamEvent,
    SummariseRequest,
    TokenEvent,
)
from carrel.ask.sources import do_all_items_match
from carrel.errors import ForbiddenError, NotFoundError
from carrel.library.models import Item, VoiceNote
from carrel.search.index import index_item
from carrel.search.passages import count_words, split_text


class ExcludedFromAiError(ForbiddenError):
    code = "excluded_from_ai"


def prepare_summary(
    db_session: Session,
    *,
    user_id: UUID,
    request: SummariseRequest,
    language_model: LanguageModel | None,
) -> GenerationJob | list[StreamEvent]:
    """Return a job that holds a credit, or the events of a free response that needs no model."""
    user = lock_user(db_session, user_id=user_id)
    require_consent(user, request_consent=request.ai_consent)
    free_done_event = DoneEvent(ask_id=request.ask_id, credits_used=0)

    completed = db_session.get(CompletedSummary, (user.id, request.ask_id))
    if completed is not None:
        voice_note = get_live_voice_note(db_session, user_id=user.id, item_id=completed.item_id)
        return [TokenEvent(text=voice_note.summary or ""), free_done_event]

    voice_note = get_allowed_voice_note(db_session, user_id=user.id, item_id=request.item_id)
    if not voice_note.transcript.strip():
        return [free_done_event]

    first_part, *later_parts = split_transcript(voice_note.transcript)
    return GenerationJob(
        language_model=require_language_model(language_model),
        reservation=reserve_credit(db_session, user=user, ask_id=request.ask_id),
        messages=build_summary_messages(title=voice_note.title, transcript=first_part),
        source_count=0,
        store_text=partial(store_summary, request=request),
        continuations=[
            partial(build_part_messages, request=request, transcript_part=part)
            for part in later_parts
        ],
    )


def split_transcript(transcript: str) -> list[str]:
    """Split transcript into parts that need no larger a model context than a question does."""
    parts: list[list[str]] = [[]]
    part_word_count = 0
    for passage in split_text(transcript):
        word_count = count_words(passage)
        if part_word_count + word_count > SOURCE_WORD_BUDGET:
            parts.append([])
            part_word_count = 0
        parts[-1].append(passage)
        part_word_count += word_count
    return [" ".join(passages) for passages in parts]


def build_part_messages(
    db_session: Session,
    *,
    user: User,
    previous_text: str,
    request: SummariseRequest,
    transcript_part: str,
) -> list[Message]:
    # A withdrawal, exclusion or deletion since the previous part stops the remaining parts.
    require_consent(user, request_consent=request.ai_consent)
    voice_note = get_allowed_voice_note(db_session, user_id=user.id, item_id=request.item_id)
    return build_summary_messages(
        title=voice_note.title, transcript=transcript_part, earlier_summary=previous_text
    )


def store_summary(
    db_session: Session, *, user: User, generated: GeneratedText, request: SummariseRequest
) -> list[Citation]:
    # The client has received the text, so a note that was deleted meanwhile is still charged.
    db_session.add(CompletedSummary(user_id=user.id, id=request.ask_id, item_id=request.item_id))
    voice_note = db_session.get(Item, (user.id, request.item_id))
    if isinstance(voice_note, VoiceNote):
        voice_note.summary = generated.text
        voice_note.version = allocate_sync_version(user)
        index_item(db_session, item=voice_note)
    return []


def get_allowed_voice_note(db_session: Session, *, user_id: UUID, item_id: UUID) -> VoiceNote:
    """Return the voice note if it may reach the model."""
    voice_note = get_live_voice_note(db_session, user_id=user_id, item_id=item_id)
    item_filter = build_ai_item_filter(user_id=user_id)
    if not do_all_items_match(db_session, item_ids=[item_id], item_filter=item_filter):
        raise ExcludedFromAiError(f"itemId={item_id} is in an excluded context")
    return voice_note


def get_live_voice_note(db_session: Session, *, user_id: UUID, item_id: UUID) -> VoiceNote:
    item = db_session.get(Item, (user_id, item_id))
    if not isinstance(item, VoiceNote) or item.deleted_at is not None:
        raise NotFoundError(f"itemId={item_id} is not a live voice note")
    return item
