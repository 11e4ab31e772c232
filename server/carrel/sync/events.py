"""The `changed` events of one device."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import suppress

from anyio import CapacityLimiter, to_thread
from sqlalchemy.orm import Session, sessionmaker
from sse_starlette import ServerSentEvent

from carrel.auth.models import AuthSession
from carrel.errors import DATABASE_OUTAGE_ERRORS
from carrel.sync.listener import ChangeListener

REVOCATION_CHECK_INTERVAL_SECONDS = 60
# A reconnecting listener wakes every stream at once, which must not drain the pool.
MAX_CONCURRENT_REVOCATION_CHECKS = 2


class ChangeStreams:
    def __init__(self, *, listener: ChangeListener, session_factory: sessionmaker[Session]) -> None:
        self._listener = listener
        self._session_factory = session_factory
        self._limiter = CapacityLimiter(MAX_CONCURRENT_REVOCATION_CHECKS)

    async def stream_events(self, auth_session: AuthSession) -> AsyncIterator[ServerSentEvent]:
        """Yield an event at once and after each change, until auth_session is revoked."""
        with self._listener.subscribe(auth_session.user_id) as change:
            change.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(change.wait(), REVOCATION_CHECK_INTERVAL_SECONDS)
                if change.is_set():
                    change.clear()
                    # Also for a revoked device, whose next pull then tells it why.
                    yield ServerSentEvent(event="changed", data="{}")
                if await to_thread.run_sync(self._is_revoked, auth_session, limiter=self._limiter):
                    return

    def _is_revoked(self, auth_session: AuthSession) -> bool:
        try:
            with self._session_factory() as db_session:
                return db_session.get(AuthSession, (auth_session.user_id, auth_session.id)) is None
        except DATABASE_OUTAGE_ERRORS:
            # The listener wakes this stream again when the database is back.
            return False
