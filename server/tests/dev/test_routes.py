import pytest
from httpx import ASGITransport

from dev.__main__ import create_dev_app
from tests.support.accounts import EMAIL
from tests.support.api_client import ApiClient


@pytest.fixture
async def dev_client(resources):
    app = create_dev_app(resources.settings)
    yield ApiClient(transport=ASGITransport(app), base_url="http://localhost")
    await app.state.resources.engine.dispose()


async def test_mail_route_lists_the_magic_link(dev_client):
    await dev_client.post("/auth/magic", json={"email": EMAIL})

    [mail] = await dev_client.get_json("/dev/mail")

    assert mail["to"] == EMAIL
    assert "/auth/magic?token=" in mail["text"]


async def test_login_route_includes_a_moderator(dev_client):
    logins = await dev_client.get_json("/dev/logins")

    assert "moderator" in [login["role"] for login in logins]


@pytest.mark.parametrize(
    ("origin", "is_allowed"),
    [("http://localhost:5173", True), ("http://localhost.example.com", False)],
)
async def test_cors_allows_only_localhost_origins(dev_client, origin, is_allowed):
    response = await dev_client.get("/dev/logins", headers={"Origin": origin})

    assert ("Access-Control-Allow-Origin" in response.headers) is is_allowed


async def test_release_app_has_no_dev_routes(anonymous_client):
    assert (await anonymous_client.get("/dev/logins")).status_code == 404
