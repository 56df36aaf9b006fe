"""Fan-out of PostgreSQL change notifications to this worker's WebSocket connections."""

import asyncio
import logging
from collections import defaultdict
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager, suppress
from uuid import UUID

import psycopg

CHANGE_CHANNEL = "studio_changes"
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


class ChangeListener:
    def __init__(self, database_url: str) -> None:
        self.database_url = database_url
        self.subscribers: defaultdict[str, set[asyncio.Event]] = defaultdict(set)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self.listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            with suppress(asyncio.CancelledError):
                await task

    @contextmanager
    def subscribe_to_studio(self, studio_id: UUID) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the studio's records change."""
        key = str(studio_id)
        change_event = asyncio.Event()
        self.subscribers[key].add(change_event)
        try:
            yield change_event
        finally:
            self.subscribers[key].remove(change_event)
            if not self.subscribers[key]:
                del self.subscribers[key]

    async def listen_with_reconnect(self) -> None:
        while True:
            try:
                await self.dispatch_notifications()
            except psycopg.OperationalError as error:
                logger.warning("LISTEN connection failed and will be reopened: %s", error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def dispatch_notifications(self) -> None:
        connection = await psycopg.AsyncConnection.connect(
            self.database_url, autocommit=True, connect_timeout=5, keepalives_idle=30
        )
        async with connection:
            await connection.execute(f"LISTEN {CHANGE_CHANNEL}")
            # PostgreSQL does not queue notifications for a disconnected listener.
            for studio_id in self.subscribers:
                self.notify_subscribers(studio_id)
            async for notification in connection.notifies():
                self.notify_subscribers(notification.payload)

    def notify_subscribers(self, studio_id: str) -> None:
        for change_event in self.subscribers.get(studio_id, ()):
            change_event.set()
