import asyncio
from functools import cached_property
from time import monotonic

from sqlalchemy import AsyncAdaptedQueuePool, Pool, PoolProxiedConnection, event
from sqlalchemy.exc import DisconnectionError
from sqlalchemy.pool import ConnectionPoolEntry
from sqlalchemy.util import await_

# A firewall or a NAT gateway can drop a connection without notice after a few idle minutes.
MAX_IDLE_DURATION_S = 180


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


def replace_idle_connections(pool: Pool) -> None:
    """Make `pool` connect again instead of handing out a connection that was idle for too long."""

    @event.listens_for(pool, "checkin", named=True)
    def record_checkin_time(connection_record: ConnectionPoolEntry, **_: object) -> None:
        connection_record.info["checkin_time"] = monotonic()

    @event.listens_for(pool, "checkout", named=True)
    def validate_idle_duration(connection_record: ConnectionPoolEntry, **_: object) -> None:
        now = monotonic()
        if now - connection_record.info.get("checkin_time", now) > MAX_IDLE_DURATION_S:
            raise DisconnectionError(f"connection was idle for more than {MAX_IDLE_DURATION_S=}")
