import asyncio
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from httpx import ASGITransport
from sqlalchemy import update
from sqlalchemy.ext.asyncio import create_async_engine

from framewalk.app import create_app
from framewalk.rate_limits import service as limits
from framewalk.rate_limits.dependencies import compute_client_network
from framewalk.rate_limits.models import RateLimitWindow
from tests.support.accounts import EMAIL, post_sign_in, post_sign_up, sign_up
from tests.support.api_client import ApiClient, read_error
from tests.support.images import create_jpeg
from tests.support.social import post_report

MAX_PASSWORD_ATTEMPTS = limits.PASSWORD_ATTEMPTS.max_attempts


async def fail_sign_ins(client, attempt_count):
    return await asyncio.gather(
        *(post_sign_in(client, password="wrong password") for _ in range(attempt_count))
    )


async def set_attempt_counts(engine, attempt_count):
    async with engine.begin() as connection:
        await connection.execute(update(RateLimitWindow).values(attempt_count=attempt_count))


def create_email():
    return f"{uuid4().hex}@example.com"


async def post_new_sign_up(client):
    return await post_sign_up(client, email=create_email())


async def post_new_sign_in(client):
    return await post_sign_in(client, email=create_email())


async def post_new_magic_link(client):
    return await client.post("/auth/magic", json={"email": create_email()})


async def post_repeated_magic_link(client):
    return await client.post("/auth/magic", json={"email": EMAIL})


async def post_upload(client):
    return await client.post("/media", files={"file": ("photo.jpg", create_jpeg(), "image/jpeg")})


async def post_new_report(client):
    return await post_report(client, "framie", {"id": str(uuid4())})


async def put_password(client):
    return await client.put("/me/password", json={"newPassword": "long enough"})


async def get_export(client):
    return await client.get("/me/export")


@pytest.mark.parametrize(
    ("send_request", "limit"),
    [
        (post_new_sign_up, limits.SIGN_UPS_PER_ADDRESS),
        (post_new_sign_in, limits.SIGN_INS_PER_ADDRESS),
        (post_new_magic_link, limits.MAGIC_LINKS_PER_ADDRESS),
        (post_repeated_magic_link, limits.MAGIC_LINKS_PER_EMAIL),
        (put_password, limits.PASSWORD_ATTEMPTS),
        (post_upload, limits.UPLOADS_PER_USER),
        (post_new_report, limits.REPORTS_PER_USER),
        (get_export, limits.EXPORTS_PER_USER),
    ],
)
async def test_route_refuses_the_attempt_after_its_limit(client, engine, send_request, limit):
    await send_request(client)
    await set_attempt_counts(engine, limit.max_attempts - 1)

    last_allowed = await send_request(client)
    refused = await send_request(client)

    assert last_allowed.status_code != 429
    assert read_error(refused) == (429, "rate_limited")


async def test_concurrent_failed_sign_ins_all_count(anonymous_client):
    responses = await fail_sign_ins(anonymous_client, MAX_PASSWORD_ATTEMPTS + 3)

    assert [response.status_code for response in responses].count(429) == 3


async def test_retry_after_is_the_rest_of_the_window(anonymous_client, clock):
    await fail_sign_ins(anonymous_client, MAX_PASSWORD_ATTEMPTS)
    clock.advance_time(limits.PASSWORD_ATTEMPTS.window - timedelta(seconds=90))

    response = await post_sign_in(anonymous_client)

    assert response.headers["Retry-After"] == "90"


async def test_limit_ends_with_its_window(anonymous_client, clock):
    await sign_up(anonymous_client)
    await fail_sign_ins(anonymous_client, MAX_PASSWORD_ATTEMPTS + 1)

    clock.advance_time(limits.PASSWORD_ATTEMPTS.window)

    assert (await post_sign_in(anonymous_client)).status_code == 200


async def test_successful_sign_in_resets_the_failure_count(anonymous_client):
    await sign_up(anonymous_client)
    await fail_sign_ins(anonymous_client, MAX_PASSWORD_ATTEMPTS - 1)
    await post_sign_in(anonymous_client)

    response = await post_sign_in(anonymous_client)

    assert response.status_code == 200


async def test_limited_email_does_not_affect_another_at_the_same_address(anonymous_client):
    await sign_up(anonymous_client, email="guest@example.com")
    await fail_sign_ins(anonymous_client, MAX_PASSWORD_ATTEMPTS + 1)

    response = await post_sign_in(anonymous_client, email="guest@example.com")

    assert response.status_code == 200


async def test_limited_address_does_not_affect_another(app, anonymous_client, engine):
    await post_new_sign_up(anonymous_client)
    await set_attempt_counts(engine, limits.SIGN_UPS_PER_ADDRESS.max_attempts)
    transport = ASGITransport(app, client=("203.0.113.7", 50000))

    response = await post_new_sign_up(ApiClient(transport=transport, base_url="https://x.test"))

    assert response.status_code == 201


async def test_limited_request_needs_only_one_connection(resources):
    engine = create_async_engine(resources.engine.url, pool_size=1, max_overflow=0)
    app = create_app(replace(resources, engine=engine))

    responses = await fail_sign_ins(
        ApiClient(transport=ASGITransport(app), base_url="https://framewalk.test"), 3
    )
    await engine.dispose()

    assert {response.status_code for response in responses} == {401}


@pytest.mark.parametrize(
    ("host", "expected"),
    [
        ("203.0.113.7", "203.0.113.7"),
        ("::ffff:203.0.113.7", "203.0.113.7"),
        ("2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"),
    ],
)
def test_ipv6_addresses_count_per_subscriber_network(host, expected):
    assert compute_client_network(host) == expected
