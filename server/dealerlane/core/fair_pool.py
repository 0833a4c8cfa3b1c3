import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in the order of the requests.

    The default pool lets a new request take a connection before the waiter that was woken for it,
    so under load some waiters time out while most never wait.
    """

    @cached_property
    def _queue_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        if self.checkedout() < self.size() and not self._queue_lock.locked():
            return super().connect()
        await_(self._queue_lock.acquire())
        try:
            return super().connect()
        finally:
            self._queue_lock.release()
