"""Runs model calls apart from their HTTP connection, and charges only once they succeed."""

import asyncio
import logging
from collections.abc import AsyncIterator, Callable, Sequence
from contextlib import aclosing
from dataclasses import dataclass
from datetime import timedelta
from typing import Protocol

from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session, sessionmaker

from carrel.accounts.credits import take_credit
from carrel.accounts.models import User
from carrel.accounts.versions import lock_user, notify_change
from carrel.ask.language_model import (
    LanguageModel,
    LanguageModelError,
    LanguageModelTimeoutError,
    Message,
)
from carrel.ask.marks import MarkRewriter
from carrel.ask.models import CreditReservation
from carrel.ask.reservations import RENEWAL_INTERVAL, release_reservation, renew_reservation
from carrel.ask.schemas import Citation, DoneEvent, ErrorEvent, StreamEvent, TokenEvent
from carrel.errors import DATABASE_OUTAGE_ERRORS, CarrelError, UnavailableError
from carrel.limits import MAX_NOTE_BODY_LENGTH
from carrel.schemas import UNSTORABLE_CHARACTERS

logger = logging.getLogger(__name__)

CREDITS_PER_GENERATION = 1
# Applies to each model call of a job.
GENERATION_TIMEOUT = timedelta(minutes=3)
# An answer can be saved as a note.
MAX_ANSWER_LENGTH = MAX_NOTE_BODY_LENGTH


class ModelNotConfiguredError(CarrelError):
    status_code = 503
    code = "model_not_configured"


@dataclass(frozen=True)
class GeneratedText:
    text: str
    cited_source_indexes: list[int]


class StoreText(Protocol):
    def __call__(
        self, db_session: Session, *, user: User, generated: GeneratedText
    ) -> Sequence[Citation]:
        """Store generated under the lock on user, and return its citations."""
        ...


class BuildMessages(Protocol):
    def __call__(self, db_session: Session, *, user: User, previous_text: str) -> Sequence[Message]:
        """Return the next prompt under the lock on user, or raise if it may no longer be sent."""
        ...


@dataclass(frozen=True)
class GenerationJob:
    reservation: CreditReservation
    language_model: LanguageModel
    messages: Sequence[Message]
    source_count: int
    store_text: StoreText
    # Each adds a model call after the first. Only the last call's text is streamed and stored.
    continuations: Sequence[BuildMessages] = ()


def require_language_model(language_model: LanguageModel | None) -> LanguageModel:
    if language_model is None:
        raise ModelNotConfiguredError("LLM_BASE_URL is not set")
    return language_model


@dataclass(frozen=True)
class GenerationRunner:
    task_group: asyncio.TaskGroup
    session_factory: sessionmaker[Session]
    timeout: timedelta = GENERATION_TIMEOUT
    renewal_interval: timedelta = RENEWAL_INTERVAL

    def start_job(self, job: GenerationJob) -> AsyncIterator[StreamEvent]:
        """Start job on the running event loop. It finishes even if nobody reads its events."""
        events: asyncio.Queue[StreamEvent] = asyncio.Queue()
        self.task_group.create_task(self._run_job(job, events.put_nowait), name="generation")
        return read_events(events)

    async def _run_job(self, job: GenerationJob, emit_event: Callable[[StreamEvent], None]) -> None:
        ask_id = job.reservation.id
        renewal = asyncio.create_task(self._renew_periodically(job.reservation))
        try:
            messages = await self._build_final_messages(job)
            generated = await self._generate_text(job, messages, emit_event)
            citations = await asyncio.to_thread(self._store_and_charge, job, generated)
        # An exception that left this task would cancel every other job in task_group.
        except Exception as error:
            # Only Carrel's own messages are known to hold no content.
            reason = str(error) if isinstance(error, CarrelError) else None
            logger.exception("Generation failed", extra={"ask_id": ask_id, "reason": reason})
            await asyncio.to_thread(self._release_reservation, job.reservation)
            emit_event(ErrorEvent(code=get_error_code(error)))
            return
        finally:
            renewal.cancel()
        for citation in citations:
            emit_event(citation)
        emit_event(DoneEvent(ask_id=ask_id, credits_used=CREDITS_PER_GENERATION))

    async def _build_final_messages(self, job: GenerationJob) -> Sequence[Message]:
        """Run every model call of job but the last, and return the last one's prompt."""
        messages = job.messages
        for continuation in job.continuations:
            generated = await self._generate_text(job, messages, emit_event=lambda _: None)
            messages = await asyncio.to_thread(self._build_messages, job, continuation, generated)
        return messages

    def _build_messages(
        self, job: GenerationJob, continuation: BuildMessages, generated: GeneratedText
    ) -> Sequence[Message]:
        with self.session_factory.begin() as db_session:
            user = lock_user(db_session, user_id=job.reservation.user_id)
            return continuation(db_session, user=user, previous_text=generated.text)

    async def _generate_text(
        self,
        job: GenerationJob,
        messages: Sequence[Message],
        emit_event: Callable[[StreamEvent], None],
    ) -> GeneratedText:
        rewriter = MarkRewriter(source_count=job.source_count)
        text = ""
        try:
            async with asyncio.timeout(self.timeout.total_seconds()):
                async for token in stream_tokens(job.language_model, messages, rewriter):
                    if token:
                        text += token
                        emit_event(TokenEvent(text=token))
        except TimeoutError:
            raise LanguageModelTimeoutError(f"Generation exceeded timeout={self.timeout}") from None
        if not text.strip():
            raise LanguageModelError("The answer is blank")
        return GeneratedText(text, rewriter.cited_source_indexes)

    def _store_and_charge(self, job: GenerationJob, generated: GeneratedText) -> Sequence[Citation]:
        with self.session_factory.begin() as db_session:
            user = lock_user(db_session, user_id=job.reservation.user_id)
            if not release_reservation(db_session, reservation=job.reservation):
                raise LanguageModelTimeoutError(f"askId={job.reservation.id} lost its reservation")
            take_credit(user)
            citations = job.store_text(db_session, user=user, generated=generated)
            notify_change(db_session, user_id=user.id)
            return citations

    async def _renew_periodically(self, reservation: CreditReservation) -> None:
        while True:
            await asyncio.sleep(self.renewal_interval.total_seconds())
            await asyncio.to_thread(self._renew_reservation, reservation)

    def _renew_reservation(self, reservation: CreditReservation) -> None:
        try:
            with self.session_factory.begin() as db_session:
                renew_reservation(db_session, reservation=reservation)
        except SQLAlchemyError:
            logger.exception("Reservation was not renewed", extra={"ask_id": reservation.id})

    def _release_reservation(self, reservation: CreditReservation) -> None:
        try:
            with self.session_factory.begin() as db_session:
                release_reservation(db_session, reservation=reservation)
        except SQLAlchemyError:
            logger.exception("Reservation is left to expire", extra={"ask_id": reservation.id})


def get_error_code(error: Exception) -> str:
    if isinstance(error, CarrelError):
        return error.code
    return UnavailableError.code if isinstance(error, DATABASE_OUTAGE_ERRORS) else "server_error"


async def stream_tokens(
    language_model: LanguageModel, messages: Sequence[Message], rewriter: MarkRewriter
) -> AsyncIterator[str]:
    received_length = 0
    async with aclosing(language_model.stream_answer(messages)) as chunks:
        async for chunk in chunks:
            received_length += len(chunk)
            if received_length > MAX_ANSWER_LENGTH:
                raise LanguageModelError(f"The answer exceeds max_length={MAX_ANSWER_LENGTH}")
            yield rewriter.rewrite_chunk(UNSTORABLE_CHARACTERS.sub("", chunk))
    yield rewriter.flush_text()


async def read_events(events: asyncio.Queue[StreamEvent]) -> AsyncIterator[StreamEvent]:
    while True:
        event = await events.get()
        yield event
        if isinstance(event, DoneEvent | ErrorEvent):
            return
