from dataclasses import replace

import pytest
from httpx import ASGITransport
from sqlalchemy.ext.asyncio import create_async_engine

from framewalk.app import create_app
from framewalk.database import create_engine
from tests.support.api_client import ApiClient, read_error
from tests.support.images import create_jpeg
from tests.support.servers import (
    DatabaseProxy,
    connect_live_socket,
    receive_kinds_until,
    serve_app,
    subscribe_to_events,
    wait_for_close_code,
)

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
async def proxy(database_url):
    proxy = DatabaseProxy(database_url)
    await proxy.accept_connections()
    yield proxy
    proxy.cut_connections()


@pytest.fixture
async def proxied_app(resources, proxy):
    settings = resources.settings.model_copy(update={"database_url": proxy.url})
    engine = create_engine(settings)
    yield create_app(replace(resources, settings=settings, engine=engine))
    await engine.dispose()


@pytest.fixture
async def proxied_client(proxied_app, client):
    """The same user as `client`, served through the proxy, with one pooled connection open."""
    proxied_client = ApiClient(transport=ASGITransport(proxied_app), base_url=client.base_url)
    proxied_client.sign_in(user_id=client.user_id, token=client.token)
    await proxied_client.get_json("/me")
    return proxied_client


@pytest.mark.parametrize("url", ["/health", "/me"])
async def test_cut_and_refused_connections_answer_503(proxied_client, proxy, url):
    proxy.cut_connections()

    responses = [await proxied_client.get(url) for _ in range(2)]

    assert [read_error(response) for response in responses] == [UNAVAILABLE] * 2


async def test_server_recovers_when_the_database_returns(proxied_client, proxy):
    proxy.cut_connections()
    await proxied_client.get("/me")

    await proxy.accept_connections()

    assert (await proxied_client.get("/me")).status_code == 200


@pytest.mark.parametrize("cut_marker", [b"INSERT INTO point_event", b"COMMIT"])
async def test_cut_inside_a_transaction_writes_nothing(proxied_client, client, proxy, cut_marker):
    framie = await client.create_framie()
    photo_path = await client.upload_photo()
    proxy.cut_marker = cut_marker

    response = await proxied_client.post_match(framie, photoPath=photo_path)

    assert read_error(response) == UNAVAILABLE
    assert (await client.get_json("/matches"))["items"] == []
    assert await client.get_points_total() == 10


async def test_exhausted_pool_answers_503(resources):
    engine = create_async_engine(
        resources.engine.url, pool_size=1, max_overflow=0, pool_timeout=0.05
    )
    app = create_app(replace(resources, engine=engine))
    client = ApiClient(transport=ASGITransport(app), base_url="https://framewalk.test")

    async with engine.connect():
        exhausted_response = await client.get("/health")
    recovered_response = await client.get("/health")
    await engine.dispose()

    assert read_error(exhausted_response) == UNAVAILABLE
    assert recovered_response.status_code == 200


async def test_open_socket_resumes_after_a_database_outage(proxied_app, proxy, client):
    async with serve_app(proxied_app) as url, subscribe_to_events(url, client.token) as live_socket:
        proxy.cut_connections()
        await proxy.accept_connections()

        assert await receive_kinds_until(live_socket, "subscribed")


async def test_new_socket_is_told_to_retry_during_an_outage(proxied_app, proxy, client):
    proxy.cut_connections()

    async with serve_app(proxied_app) as url, connect_live_socket(url) as live_socket:
        await live_socket.send(client.token)

        assert await wait_for_close_code(live_socket) == 1013


async def test_failing_media_storage_answers_503_until_it_recovers(client, settings):
    files = {"file": ("photo.jpg", create_jpeg(), "image/jpeg")}
    # A file in place of the directory makes every write fail.
    settings.media_directory.touch()

    failed_response = await client.post("/media", files=files)
    settings.media_directory.unlink()
    recovered_response = await client.post("/media", files=files)

    assert read_error(failed_response) == UNAVAILABLE
    assert recovered_response.status_code == 201
