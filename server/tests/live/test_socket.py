import pytest
from sqlalchemy import delete, text

from framewalk.auth.models import AuthSession
from framewalk.auth.sessions import create_session_token
from framewalk.live.events import LiveEventKind, publish_event
from framewalk.transaction import open_transaction
from tests.support.accounts import build_authorization
from tests.support.servers import (
    connect_live_socket,
    receive_kinds_until,
    serve_app,
    subscribe_to_events,
    wait_for_close_code,
)

TERMINATE_LISTENER = text(
    "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = 'framewalk_listener'"
)


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"live_broadcast_interval_s": 0.01})


@pytest.fixture
async def base_url(app):
    async with serve_app(app) as url:
        yield url


@pytest.fixture
async def live_socket(base_url, client):
    async with subscribe_to_events(base_url, client.token) as live_socket:
        yield live_socket


async def publish_and_commit(resources, kind, user_id):
    async with open_transaction(resources) as transaction:
        await publish_event(transaction.session, kind, user_id=user_id)


async def receive_pending_kinds(live_socket, resources, user_id):
    """Events arrive in commit order, so a marker event ends the wait for earlier ones."""
    await publish_and_commit(resources, LiveEventKind.NOTIFICATION_CREATED, user_id)
    return await receive_kinds_until(live_socket, "notification_created")


async def test_earning_points_reaches_the_users_socket(live_socket, client, resources):
    await client.create_framie()

    assert "points_changed" in await receive_pending_kinds(live_socket, resources, client.user_id)


async def test_another_users_event_is_not_delivered(live_socket, client, other_client, resources):
    await other_client.create_framie()

    kinds = await receive_pending_kinds(live_socket, resources, client.user_id)

    assert "points_changed" not in kinds


async def test_broadcast_reaches_every_user(live_socket, resources):
    await publish_and_commit(resources, LiveEventKind.MODERATION_CHANGED, None)

    assert "moderation_changed" in await receive_kinds_until(live_socket, "moderation_changed")


@pytest.mark.parametrize("first_message", ["not a token", b"\xff"])
async def test_invalid_token_closes_the_socket(base_url, first_message):
    async with connect_live_socket(base_url) as live_socket:
        await live_socket.send(first_message)

        assert await wait_for_close_code(live_socket) == 4401


async def test_sign_out_closes_the_socket(live_socket, client):
    await client.post("/auth/logout")

    assert await wait_for_close_code(live_socket) == 4401


async def test_account_deletion_closes_the_socket(live_socket, client):
    await client.delete("/me")

    assert await wait_for_close_code(live_socket) == 4401


async def test_sign_out_of_another_session_keeps_the_socket(live_socket, client, resources):
    async with open_transaction(resources) as transaction:
        other_token = await create_session_token(transaction, client.user_id)

    await client.post("/auth/logout", headers=build_authorization(other_token))

    assert await receive_pending_kinds(live_socket, resources, client.user_id)


async def test_listener_reconnects_and_makes_clients_refetch(live_socket, client, resources):
    async with resources.engine.begin() as connection:
        await connection.execute(TERMINATE_LISTENER)

    await receive_kinds_until(live_socket, "subscribed")

    assert await receive_pending_kinds(live_socket, resources, client.user_id)


async def test_revocation_missed_by_the_listener_closes_the_socket(live_socket, engine):
    async with engine.begin() as connection:
        await connection.execute(delete(AuthSession))
        await connection.execute(TERMINATE_LISTENER)

    assert await wait_for_close_code(live_socket) == 4401


async def test_openapi_describes_the_messages(app):
    assert "LiveMessage" in app.openapi()["components"]["schemas"]
