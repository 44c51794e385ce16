from urllib.parse import parse_qs, urlsplit

from dev.fakes import find_link
from tests.support.api_client import read_json

EMAIL = "maya@example.com"
PASSWORD = "correct horse battery"


async def post_sign_up(client, *, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/signup", json={"email": email, "password": password})


async def post_sign_in(client, *, email=EMAIL, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def sign_up(client, **fields):
    return read_json(await post_sign_up(client, **fields))["token"]


async def request_magic_token(client, mailer, *, email=EMAIL):
    response = await client.post("/auth/magic", json={"email": email})
    assert response.status_code == 204, response.text
    return parse_qs(urlsplit(find_link(mailer.messages[-1])).query)["token"][0]


async def post_magic_token(client, token):
    return await client.post("/auth/magic/verify", json={"token": token})


async def sign_in_by_magic_link(client, mailer, *, email=EMAIL):
    token = await request_magic_token(client, mailer, email=email)
    return read_json(await post_magic_token(client, token))


def build_authorization(token):
    return {"Authorization": f"Bearer {token}"}


async def is_session_valid(client, token):
    response = await client.get("/me", headers=build_authorization(token))
    assert response.status_code in (200, 401), response.text
    return response.is_success
