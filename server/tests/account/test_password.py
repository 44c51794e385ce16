import pytest

from framewalk.auth.sessions import PASSWORD_RECOVERY_WINDOW
from tests.support.accounts import (
    PASSWORD,
    build_authorization,
    is_session_valid,
    post_sign_in,
    sign_in_by_magic_link,
    sign_up,
)
from tests.support.api_client import read_error

NEW_PASSWORD = "a different password"


async def put_password(client, token, **fields):
    body = {"newPassword": NEW_PASSWORD} | fields
    return await client.put("/me/password", json=body, headers=build_authorization(token))


@pytest.fixture
async def recovery_token(anonymous_client, mailer):
    """A new magic link session of a verified account that has a password."""
    first_token = (await sign_in_by_magic_link(anonymous_client, mailer))["token"]
    await put_password(anonymous_client, first_token, newPassword=PASSWORD)
    return (await sign_in_by_magic_link(anonymous_client, mailer))["token"]


async def test_first_password_needs_no_current_password(client):
    response = await put_password(client, client.token)

    assert response.json()["hasPassword"] is True


async def test_changed_password_replaces_the_previous_one(anonymous_client):
    token = await sign_up(anonymous_client)

    await put_password(anonymous_client, token, currentPassword=PASSWORD)

    assert (await post_sign_in(anonymous_client)).status_code == 401
    assert (await post_sign_in(anonymous_client, password=NEW_PASSWORD)).status_code == 200


@pytest.mark.parametrize("current_password", [None, "wrong password"])
async def test_change_needs_the_current_password(anonymous_client, current_password):
    token = await sign_up(anonymous_client)

    response = await put_password(anonymous_client, token, currentPassword=current_password)

    assert read_error(response) == (403, "wrong_password")


async def test_change_revokes_only_the_other_sessions(anonymous_client):
    token = await sign_up(anonymous_client)
    other_token = (await post_sign_in(anonymous_client)).json()["token"]

    await put_password(anonymous_client, token, currentPassword=PASSWORD)

    assert await is_session_valid(anonymous_client, token)
    assert not await is_session_valid(anonymous_client, other_token)


async def test_magic_link_session_replaces_a_forgotten_password(anonymous_client, recovery_token):
    response = await put_password(anonymous_client, recovery_token)

    assert response.status_code == 200


async def test_password_recovery_expires(anonymous_client, recovery_token, clock):
    clock.advance_time(PASSWORD_RECOVERY_WINDOW)

    response = await put_password(anonymous_client, recovery_token)

    assert response.status_code == 403
