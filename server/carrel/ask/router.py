import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

from anyio import from_thread
from fastapi import APIRouter, Depends, FastAPI, Path, Request
from sse_starlette import EventSourceResponse, ServerSentEvent

from carrel.accounts.versions import lock_user
from carrel.ask.answers import prepare_answer
from carrel.ask.generation import GenerationJob, GenerationRunner
from carrel.ask.history import delete_ask_query
from carrel.ask.language_model import LanguageModel
from carrel.ask.schemas import (
    AskRequest,
    Citation,
    DoneEvent,
    ErrorEvent,
    Source,
    SourcesRequest,
    SourcesResponse,
    StreamEvent,
    SummariseRequest,
    TokenEvent,
)
from carrel.ask.sources import select_sources
from carrel.ask.summaries import prepare_summary
from carrel.auth.dependencies import CurrentUser
from carrel.database import DbSession

EVENT_NAMES = {TokenEvent: "token", Citation: "citation", DoneEvent: "done", ErrorEvent: "error"}


@asynccontextmanager
async def run_generations(app: FastAPI) -> AsyncIterator[None]:
    """Own the generation tasks. Shutdown waits for the answers that are being written."""
    async with asyncio.TaskGroup() as task_group:
        app.state.generation_runner = GenerationRunner(task_group, app.state.session_factory)
        yield


async def get_generation_runner(request: Request) -> GenerationRunner:
    runner: GenerationRunner = request.app.state.generation_runner
    return runner


async def get_language_model(request: Request) -> LanguageModel | None:
    language_model: LanguageModel | None = request.app.state.services.language_model
    return language_model


AppGenerationRunner = Annotated[GenerationRunner, Depends(get_generation_runner)]
AppLanguageModel = Annotated[LanguageModel | None, Depends(get_language_model)]

router = APIRouter(tags=["ask"], lifespan=run_generations)


@router.post("/ask/sources")
def list_sources(body: SourcesRequest, user: CurrentUser, db_session: DbSession) -> SourcesResponse:
    """Return the passages that `/ask` would give to the model. Takes no credit."""
    sources = select_sources(
        db_session, user_id=user.id, request=body, max_word_count=body.max_word_count
    )
    return SourcesResponse(
        sources=[
            Source(
                item_id=passage.item_id,
                title=passage.title,
                author_role=passage.author_role,
                source_created_at=passage.created_at,
                turn_id=passage.turn_id,
                text=passage.text,
            )
            for passage in sources.passages
        ]
    )


@router.post("/ask", response_class=EventSourceResponse, responses={200: {"model": StreamEvent}})
def ask_question(
    body: AskRequest,
    user: CurrentUser,
    db_session: DbSession,
    language_model: AppLanguageModel,
    runner: AppGenerationRunner,
) -> EventSourceResponse:
    """Stream `token`, `citation`, then `done` or `error`. A lone `done` means no source matched."""
    prepared = prepare_answer(
        db_session, user_id=user.id, request=body, language_model=language_model
    )
    db_session.commit()
    return create_event_response(prepared, runner)


@router.post(
    "/summarise",
    response_class=EventSourceResponse,
    responses={200: {"model": TokenEvent | DoneEvent | ErrorEvent}},
)
def summarise_voice_note(
    body: SummariseRequest,
    user: CurrentUser,
    db_session: DbSession,
    language_model: AppLanguageModel,
    runner: AppGenerationRunner,
) -> EventSourceResponse:
    """Stream `token`, then `done` or `error`. A lone `done` means that the transcript is blank."""
    prepared = prepare_summary(
        db_session, user_id=user.id, request=body, language_model=language_model
    )
    db_session.commit()
    return create_event_response(prepared, runner)


@router.delete("/ask/{askId}", status_code=204)
def delete_answer(
    ask_id: Annotated[UUID, Path(alias="askId")], user: CurrentUser, db_session: DbSession
) -> None:
    delete_ask_query(db_session, user=lock_user(db_session, user_id=user.id), ask_id=ask_id)
    db_session.commit()


def create_event_response(
    prepared: GenerationJob | Sequence[StreamEvent], runner: GenerationRunner
) -> EventSourceResponse:
    if isinstance(prepared, GenerationJob):
        events = from_thread.run_sync(runner.start_job, prepared)
        return EventSourceResponse(encode_event(event) async for event in events)
    return EventSourceResponse(map(encode_event, prepared))


def encode_event(event: StreamEvent) -> ServerSentEvent:
    return ServerSentEvent(event.model_dump_json(), event=EVENT_NAMES[type(event)])
