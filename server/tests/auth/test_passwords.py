import asyncio

import pytest
from sqlalchemy import select

from framewalk.users.models import User
from tests.support.accounts import (
    EMAIL,
    is_session_valid,
    post_sign_in,
    post_sign_up,
    sign_in_by_magic_link,
    sign_up,
)
from tests.support.api_client import read_error


async def test_sign_up_returns_a_traveller_without_a_profile(anonymous_client):
    response = await post_sign_up(anonymous_client)

    expected = {"email": EMAIL, "handle": None, "role": "traveller", "hasPassword": True}
    assert response.status_code == 201
    assert response.json()["user"].items() >= expected.items()


async def test_sign_in_returns_a_valid_token(anonymous_client):
    await sign_up(anonymous_client)

    response = await post_sign_in(anonymous_client)

    assert await is_session_valid(anonymous_client, response.json()["token"])


async def test_email_is_trimmed_and_case_insensitive(anonymous_client):
    await sign_up(anonymous_client, email=" Maya@Example.COM ")

    response = await post_sign_in(anonymous_client, email="MAYA@example.com\n")

    assert response.json()["user"]["email"] == EMAIL


async def test_sign_up_refuses_a_taken_email(anonymous_client):
    await sign_up(anonymous_client)

    response = await post_sign_up(anonymous_client, email=EMAIL.upper())

    assert read_error(response) == (409, "email_taken")


async def test_concurrent_sign_ups_create_one_account(anonymous_client):
    responses = await asyncio.gather(*(post_sign_up(anonymous_client) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


@pytest.mark.parametrize(
    ("length", "expected_status"), [(7, 422), (8, 201), (128, 201), (129, 422)]
)
async def test_password_has_8_to_128_characters(anonymous_client, length, expected_status):
    response = await post_sign_up(anonymous_client, password="é" * length)

    assert response.status_code == expected_status


async def test_password_matches_in_either_unicode_form(anonymous_client):
    await sign_up(anonymous_client, password="caf\u00e9 au lait")

    response = await post_sign_in(anonymous_client, password="cafe\u0301 au lait")

    assert response.status_code == 200


async def test_password_is_stored_as_an_argon2id_hash(anonymous_client, engine):
    await sign_up(anonymous_client)

    async with engine.connect() as connection:
        assert (await connection.scalar(select(User.password_hash))).startswith("$argon2id$")


async def test_wrong_password_is_refused(anonymous_client):
    await sign_up(anonymous_client)

    response = await post_sign_in(anonymous_client, password="wrong password")

    assert read_error(response) == (401, "invalid_credentials")


async def test_unknown_email_is_refused_like_a_wrong_password(anonymous_client):
    await sign_up(anonymous_client)

    wrong_password = await post_sign_in(anonymous_client, password="wrong password")
    unknown_email = await post_sign_in(anonymous_client, email="nobody@example.com")

    assert unknown_email.json() == wrong_password.json()


async def test_account_without_a_password_accepts_none(anonymous_client, mailer):
    await sign_in_by_magic_link(anonymous_client, mailer)

    response = await post_sign_in(anonymous_client)

    assert response.status_code == 401


async def test_sign_up_cannot_choose_a_role(anonymous_client):
    body = {"email": EMAIL, "password": "long enough", "role": "moderator"}

    response = await anonymous_client.post("/auth/signup", json=body)

    assert response.json()["user"]["role"] == "traveller"
