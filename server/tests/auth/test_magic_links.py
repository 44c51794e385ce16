import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from framewalk.auth.models import MagicLink
from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    build_authorization,
    is_session_valid,
    post_magic_token,
    post_sign_in,
    request_magic_token,
    sign_in_by_magic_link,
    sign_up,
)
from tests.support.api_client import read_error


@pytest.fixture
async def magic_token(anonymous_client, mailer):
    return await request_magic_token(anonymous_client, mailer)


@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_mail_holds_the_link(magic_token, mailer, subtype):
    body = mailer.messages[0].get_body([subtype]).get_content()

    assert f"https://framewalk.test/auth/magic?token={magic_token}" in body


async def test_link_for_a_new_email_creates_the_account(anonymous_client, magic_token):
    result = (await post_magic_token(anonymous_client, magic_token)).json()

    assert (result["user"]["email"], result["user"]["hasPassword"]) == (EMAIL, False)
    assert result["isPasswordCleared"] is False


async def test_link_signs_in_to_the_existing_account(client, mailer):
    result = await sign_in_by_magic_link(client, mailer, email=" ALICE@example.com")

    assert result["user"]["id"] == client.user_id


@pytest.mark.usefixtures("client")
async def test_request_answers_the_same_for_known_and_unknown_emails(anonymous_client):
    known = await anonymous_client.post("/auth/magic", json={"email": "alice@example.com"})
    unknown = await anonymous_client.post("/auth/magic", json={"email": "nobody@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_link_works_once(anonymous_client, magic_token):
    responses = await asyncio.gather(
        *(post_magic_token(anonymous_client, magic_token) for _ in range(3))
    )

    assert sorted(response.status_code for response in responses) == [200, 401, 401]


async def test_link_expires_after_15_minutes(anonymous_client, magic_token, clock):
    clock.advance_time(timedelta(minutes=15))

    response = await post_magic_token(anonymous_client, magic_token)

    assert read_error(response) == (401, "magic_link_invalid")


async def test_token_is_stored_hashed(magic_token, engine):
    async with engine.connect() as connection:
        row = (await connection.execute(select(MagicLink))).one()

    assert magic_token not in str(row)


async def test_link_survives_a_mail_scanner(anonymous_client, magic_token):
    for method in ("HEAD", "GET"):
        page = await anonymous_client.request(method, f"/auth/magic?token={magic_token}")
        assert page.status_code == 200

    response = await post_magic_token(anonymous_client, magic_token)

    assert response.status_code == 200


async def test_page_offers_to_open_the_app(anonymous_client, magic_token):
    page = await anonymous_client.get("/auth/magic", params={"token": magic_token})

    assert f'href="framewalk://auth/magic?token={magic_token}"' in page.text


async def test_page_escapes_the_token(anonymous_client):
    page = await anonymous_client.get("/auth/magic", params={"token": '"><script>'})

    assert "<script>" not in page.text


async def test_first_link_revokes_earlier_sessions(anonymous_client, mailer):
    earlier_token = await sign_up(anonymous_client)

    await sign_in_by_magic_link(anonymous_client, mailer)

    assert not await is_session_valid(anonymous_client, earlier_token)


async def test_first_link_clears_the_password(anonymous_client, mailer):
    await sign_up(anonymous_client)

    result = await sign_in_by_magic_link(anonymous_client, mailer)

    assert result["isPasswordCleared"] is True
    assert (await post_sign_in(anonymous_client)).status_code == 401


async def test_later_link_keeps_the_password_and_sessions(anonymous_client, mailer):
    token = (await sign_in_by_magic_link(anonymous_client, mailer))["token"]
    await anonymous_client.put(
        "/me/password", json={"newPassword": PASSWORD}, headers=build_authorization(token)
    )

    result = await sign_in_by_magic_link(anonymous_client, mailer)

    assert (result["isPasswordCleared"], result["user"]["hasPassword"]) == (False, True)
    assert await is_session_valid(anonymous_client, token)
