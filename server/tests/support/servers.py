"""Real servers on loopback, for what the in-memory transport cannot show."""

import asyncio
import json
import socket
from contextlib import asynccontextmanager, suppress

import uvicorn
from sqlalchemy import make_url
from websockets.asyncio.client import connect

TIMEOUT_S = 60


async def wait_until(check_condition):
    async with asyncio.timeout(TIMEOUT_S):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.02)


@asynccontextmanager
async def serve_app(app, *, lifespan="on"):
    """Run `app` and yield its base URL."""
    server = uvicorn.Server(uvicorn.Config(app, lifespan=lifespan, log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        task = asyncio.create_task(server.serve([listener]))

        async def is_started():
            return server.started

        await wait_until(is_started)
        try:
            yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        finally:
            server.should_exit = True
            await task


def connect_live_socket(base_url):
    return connect(f"{base_url.replace('http', 'ws', 1)}/live", proxy=None)


@asynccontextmanager
async def subscribe_to_events(base_url, token):
    async with connect_live_socket(base_url) as live_socket:
        await live_socket.send(token)
        await receive_kinds_until(live_socket, "subscribed")
        yield live_socket


async def receive_kinds_until(live_socket, last_kind):
    kinds = []
    async with asyncio.timeout(TIMEOUT_S):
        while last_kind not in kinds:
            kinds.append(json.loads(await live_socket.recv())["kind"])
    return kinds


async def wait_for_close_code(live_socket):
    await asyncio.wait_for(live_socket.wait_closed(), TIMEOUT_S)
    return live_socket.close_code


class DatabaseProxy:
    """Forwards a loopback port to the test database until `cut_connections` is called."""

    def __init__(self, database_url):
        self._target_url = make_url(database_url)
        self._writers = []
        self._port = 0
        self.cut_marker = None
        """When the client sends these bytes, the connections are cut instead."""

    @property
    def url(self):
        proxy_url = self._target_url.set(host="127.0.0.1", port=self._port)
        # Without TLS, so that `cut_marker` is readable.
        return proxy_url.set(query={"sslmode": "disable"}).render_as_string(hide_password=False)

    async def accept_connections(self):
        self._server = await asyncio.start_server(self._forward_connection, "127.0.0.1", self._port)
        self._port = self._server.sockets[0].getsockname()[1]

    def cut_connections(self):
        self._server.close()
        for writer in self._writers:
            writer.transport.abort()

    async def _forward_connection(self, client_reader, client_writer):
        server_reader, server_writer = await asyncio.open_connection(
            self._target_url.host or "localhost", self._target_url.port or 5432
        )
        self._writers += [client_writer, server_writer]
        await asyncio.gather(
            self._copy_stream(client_reader, server_writer),
            self._copy_stream(server_reader, client_writer),
        )

    async def _copy_stream(self, reader, writer):
        with suppress(ConnectionError):
            while chunk := await reader.read(65536):
                if self.cut_marker and self.cut_marker in chunk:
                    self.cut_connections()
                    break
                writer.write(chunk)
        writer.close()
