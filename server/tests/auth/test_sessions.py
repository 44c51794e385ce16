from datetime import timedelta

import jwt

from framewalk.auth.sessions import SESSION_LIFETIME
from tests.support.accounts import build_authorization, is_session_valid, post_sign_in, sign_up
from tests.support.api_client import read_error


async def test_sign_out_revokes_the_token(client):
    await client.post("/auth/logout")

    assert not await is_session_valid(client, client.token)


async def test_sign_out_keeps_other_sessions(anonymous_client):
    first_token = await sign_up(anonymous_client)
    second_token = (await post_sign_in(anonymous_client)).json()["token"]

    await anonymous_client.post("/auth/logout", headers=build_authorization(first_token))

    assert await is_session_valid(anonymous_client, second_token)


async def test_unused_session_expires(client, clock):
    clock.advance_time(SESSION_LIFETIME)

    assert not await is_session_valid(client, client.token)


async def test_session_renews_with_use(client, clock):
    clock.advance_time(SESSION_LIFETIME - timedelta(days=1))
    await client.get_json("/me")

    clock.advance_time(SESSION_LIFETIME - timedelta(days=1))

    assert await is_session_valid(client, client.token)


async def test_token_signed_with_another_secret_is_refused(client):
    claims = jwt.decode(client.token, options={"verify_signature": False})

    forged_token = jwt.encode(claims, jwt.Key.load("another-secret" * 3, "HS256"), "HS256")

    assert not await is_session_valid(client, forged_token)


async def test_request_without_a_token_is_refused(anonymous_client):
    response = await anonymous_client.get("/me")

    assert read_error(response) == (401, "unauthenticated")
