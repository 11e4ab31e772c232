"""One LISTEN connection per process, outside the pool, shared by all event streams."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from uuid import UUID

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from carrel.accounts.versions import CHANGE_CHANNEL
from carrel.database import CONNECTION_TIMEOUTS

RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        libpq_url = make_url(database_url).set(drivername="postgresql")
        self._conninfo = libpq_url.render_as_string(hide_password=False)
        self._subscriptions: defaultdict[str, set[asyncio.Event]] = defaultdict(set)
        self._task: asyncio.Task[None] | None = None

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the user's data may have changed."""
        if self._task is None:
            self._task = asyncio.create_task(self._listen_with_retries())
        key, change = str(user_id), asyncio.Event()
        self._subscriptions[key].add(change)
        try:
            yield change
        finally:
            self._subscriptions[key].remove(change)
            if not self._subscriptions[key]:
                del self._subscriptions[key]

    async def close(self) -> None:
        if self._task is not None:
            self._task.cancel()
            with suppress(asyncio.CancelledError):
                await self._task

    async def _listen_with_retries(self) -> None:
        while True:
            try:
                await self._listen()
            except psycopg.Error:
                logger.warning("LISTEN connection failed", exc_info=True)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _listen(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self._conninfo, autocommit=True, **CONNECTION_TIMEOUTS
        ) as connection:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(CHANGE_CHANNEL)))
            # Notifications from before this point were not delivered.
            for key in self._subscriptions:
                self._wake_subscribers(key)
            async for notification in connection.notifies():
                self._wake_subscribers(notification.payload)

    def _wake_subscribers(self, key: str) -> None:
        for change in self._subscriptions.get(key, ()):
            change.set()
