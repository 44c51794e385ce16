"""Feeds the hub with the events that any process publishes through NOTIFY."""

import asyncio
from contextlib import suppress

import asyncpg
import structlog
from sqlalchemy import make_url

from framewalk.live.events import EVENT_CHANNEL, LiveEvent
from framewalk.live.hub import LiveHub
from framewalk.resources import Resources

HEARTBEAT_INTERVAL_S = 15
HEARTBEAT_TIMEOUT_S = 5
RECONNECT_DELAY_S = 1
CONNECTION_ERRORS = (
    OSError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    asyncpg.InternalClientError,
)

logger = structlog.get_logger()


async def listen_for_events(resources: Resources, hub: LiveHub) -> None:
    """Run until cancelled, on a connection outside the pool. asyncpg never reconnects by itself."""
    settings = resources.settings
    url = make_url(settings.database_url).set(drivername="postgresql")
    while True:
        try:
            connection = await asyncpg.connect(
                url.render_as_string(hide_password=False),
                timeout=settings.database_timeout_s,
                server_settings={"application_name": "framewalk_listener"},
            )
            try:
                await _forward_events(connection, hub)
            except CONNECTION_ERRORS:
                # The pool's idle connections are lost too, and would fail the next request.
                await resources.engine.dispose()
                raise
            finally:
                hub.set_listening(False)
                connection.terminate()
        except CONNECTION_ERRORS as error:
            logger.warning("live_listener_disconnected", error_type=type(error).__name__)
        await asyncio.sleep(RECONNECT_DELAY_S)


async def _forward_events(connection: asyncpg.Connection, hub: LiveHub) -> None:
    """Raise when the connection is lost."""
    is_terminated = asyncio.Event()
    connection.add_termination_listener(lambda _: is_terminated.set())
    await connection.add_listener(
        EVENT_CHANNEL,
        lambda _connection, _pid, _channel, payload: hub.dispatch_event(
            LiveEvent.model_validate_json(str(payload))
        ),
    )
    hub.set_listening(True)
    while True:
        with suppress(TimeoutError):
            await asyncio.wait_for(is_terminated.wait(), HEARTBEAT_INTERVAL_S)
        # A network that drops packets closes nothing, so only a query reveals the loss.
        await connection.execute("SELECT 1", timeout=HEARTBEAT_TIMEOUT_S)
