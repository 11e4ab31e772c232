from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated

from anyio import Semaphore
from fastapi import APIRouter, FastAPI, Query, Request, Response, status
from sse_starlette import EventSourceResponse

from carrel.accounts.versions import lock_user
from carrel.auth.dependencies import AnyCaller, AppCaller
from carrel.database import DbSession
from carrel.library.snapshots import begin_snapshot
from carrel.limits import MAX_PUSH_BYTES
from carrel.media.store import AppMediaStore
from carrel.purge.audio import remove_pending_audio
from carrel.sync.events import ChangeStreams
from carrel.sync.listener import ChangeListener
from carrel.sync.pull import render_pull_response
from carrel.sync.push import apply_mutations, get_item_id, parse_mutation
from carrel.sync.push_results import (
    get_rejected_item_ids,
    render_push_response,
    require_bounded_results,
)
from carrel.sync.push_route import MAX_CONCURRENT_LARGE_PUSHES, PushRoute
from carrel.sync.schemas import PullResponse, PurgeItem, PushRequest, PushResponse


@asynccontextmanager
async def provide_change_streams(app: FastAPI) -> AsyncIterator[None]:
    listener = ChangeListener(app.state.settings.database_url)
    app.state.change_streams = ChangeStreams(
        listener=listener, session_factory=app.state.session_factory
    )
    yield
    await listener.close()


@asynccontextmanager
async def provide_large_push_semaphore(app: FastAPI) -> AsyncIterator[None]:
    app.state.large_push_semaphore = Semaphore(MAX_CONCURRENT_LARGE_PUSHES)
    yield


router = APIRouter(prefix="/sync", tags=["sync"], lifespan=provide_change_streams)
push_router = APIRouter(
    prefix="/sync", tags=["sync"], route_class=PushRoute, lifespan=provide_large_push_semaphore
)


@push_router.post(
    "/push",
    response_model=PushResponse,
    responses={402: {"model": PushResponse, "description": "The free item limit refused items"}},
    max_body_size=MAX_PUSH_BYTES,
)
def push_mutations(
    body: PushRequest, caller: AnyCaller, db_session: DbSession, media_store: AppMediaStore
) -> Response:
    scope = caller.auth_session.scope
    mutations = [parse_mutation(raw_mutation) for raw_mutation in body.mutations]
    user = lock_user(db_session, user_id=caller.user.id)
    # Rendering checks this again, for the items that the batch creates or finds by another key.
    require_bounded_results(
        db_session, user=user, scope=scope, item_ids=[*map(get_item_id, mutations)]
    )
    outcomes = apply_mutations(db_session, user=user, scope=scope, mutations=mutations)
    content = render_push_response(
        db_session, user=user, scope=scope, mutations=mutations, outcomes=outcomes
    )
    db_session.commit()
    if any(isinstance(mutation, PurgeItem) for mutation in mutations):
        remove_pending_audio(db_session, media_store=media_store, user_id=user.id)
        db_session.commit()
    is_limited = bool(get_rejected_item_ids(outcomes))
    status_code = status.HTTP_402_PAYMENT_REQUIRED if is_limited else status.HTTP_200_OK
    return Response(content, status_code, media_type="application/json")


@router.get("/pull", response_model=PullResponse)
def pull_changes(
    caller: AnyCaller, db_session: DbSession, since: Annotated[int, Query(ge=0)] = 0
) -> Response:
    user, scope = caller.user, caller.auth_session.scope
    # A pull with no changes reads nothing but the user row, so it needs no snapshot.
    if since != user.sync_version:
        user = begin_snapshot(db_session, user_id=user.id)
    content = render_pull_response(db_session, user=user, scope=scope, since=since)
    return Response(content, media_type="application/json")


@router.get("/events", response_class=EventSourceResponse)
async def stream_changes(request: Request, caller: AppCaller) -> EventSourceResponse:
    """A `changed` event on connecting, and whenever a pull may return something new."""
    change_streams: ChangeStreams = request.app.state.change_streams
    return EventSourceResponse(change_streams.stream_events(caller.auth_session))
