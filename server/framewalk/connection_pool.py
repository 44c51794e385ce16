import asyncio
from functools import cached_property

from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.util import await_


class FairConnectionPool(AsyncAdaptedQueuePool):
    """Hands out connections in order of arrival.

    In the default pool, a new caller can take a connection that was freed for a waiting one, which
    then waits at the back again. Under load, some callers lose until they time out.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()

    async def _acquire_checkout_lock(self) -> None:
        async with asyncio.timeout(self.timeout()):
            await self._checkout_lock.acquire()
