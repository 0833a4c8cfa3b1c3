"""Routes user events from PostgreSQL LISTEN/NOTIFY to this process's sockets."""

import asyncio
import json
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import Any
from uuid import UUID

import structlog

from dealerlane.core.database import CONNECT_TIMEOUT_SECONDS, Database, connect_database
from dealerlane.core.database_errors import DATABASE_ERRORS
from dealerlane.core.user_events import USER_EVENT_CHANNEL

logger = structlog.get_logger()

CONNECTION_CHECK_INTERVAL_SECONDS = 1
# A socket that falls this far behind misses pushes; their messages stay in the inbox.
MAX_QUEUED_EVENT_COUNT = 100

EventQueue = asyncio.Queue[dict[str, Any] | None]


class PushHub:
    def __init__(self, database: Database) -> None:
        self.is_listening = asyncio.Event()
        self._database = database
        self._queues: defaultdict[str, set[EventQueue]] = defaultdict(set)

    @contextmanager
    def subscribe_user(self, user_id: UUID) -> Iterator[EventQueue]:
        queue: EventQueue = asyncio.Queue(MAX_QUEUED_EVENT_COUNT)
        key = str(user_id)
        self._queues[key].add(queue)
        try:
            yield queue
        finally:
            self._queues[key].discard(queue)
            if not self._queues[key]:
                del self._queues[key]

    async def run_listener(self) -> None:
        """Listen until cancelled, reconnecting whenever the database goes away."""
        while True:
            try:
                await self._listen_until_disconnected()
            except DATABASE_ERRORS as error:
                logger.warning("push_listener_disconnected", cause=type(error).__name__)
            if self.is_listening.is_set():
                self.is_listening.clear()
                # The pooled connections died with this one; later requests should not meet them.
                await self._database.close_connections()
            else:
                self._database.is_reachable = False
                await asyncio.sleep(CONNECTION_CHECK_INTERVAL_SECONDS)

    async def _listen_until_disconnected(self) -> None:
        connection = await connect_database()
        is_closed = asyncio.Event()
        connection.add_termination_listener(lambda _: is_closed.set())
        try:
            async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                await connection.add_listener(USER_EVENT_CHANNEL, self._dispatch_event)
            self._database.is_reachable = True
            self.is_listening.set()
            while True:
                with suppress(TimeoutError):
                    await asyncio.wait_for(is_closed.wait(), CONNECTION_CHECK_INTERVAL_SECONDS)
                await connection.execute("SELECT 1", timeout=CONNECT_TIMEOUT_SECONDS)
        finally:
            connection.terminate()

    def _dispatch_event(self, _connection: object, _pid: int, _channel: str, payload: Any) -> None:
        event = json.loads(payload)
        for queue in self._queues.get(event["userId"], ()):
            with suppress(asyncio.QueueFull):
                queue.put_nowait(event["message"])
