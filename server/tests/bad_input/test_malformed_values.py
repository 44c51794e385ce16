"""Values that a JSON schema cannot describe, or that a short random run would miss."""

import json
from base64 import urlsafe_b64encode

import pytest

from framewalk.users.models import Role
from tests.support.api_client import MONACO

ID = "5b0f6f0e-3c55-4d0b-9a55-0d6a3f1c2e77"
CREDENTIALS = {"email": "maya@example.com", "password": "long enough"}
BODIES = {
    "POST /auth/signup": CREDENTIALS,
    "POST /auth/login": CREDENTIALS,
    "POST /auth/magic": {"email": "maya@example.com"},
    "PATCH /me": {"handle": "maya", "displayName": "Maya", "avatarPath": "a.jpg"},
    "PUT /me/password": {"currentPassword": "long enough", "newPassword": "long enough"},
    "PUT /notifications/token": {"token": "device-1"},
    "POST /framies": {
        "id": ID,
        "title": "Harbour steps",
        "description": "Steep",
        "category": "art",
        "coverPath": "a.jpg",
        **MONACO,
    },
    f"PATCH /framies/{ID}": {"title": "Harbour steps", "description": "Steep", **MONACO},
    "POST /adventures": {"id": ID, "title": "Harbour morning", "framieIds": []},
    f"PATCH /adventures/{ID}": {"title": "Harbour morning"},
    "POST /matches": {
        "id": ID,
        "framieId": ID,
        "photoPath": "a.jpg",
        "takenLat": 43.7,
        "takenLng": 7.4,
        "accuracyM": 10.0,
        "takenAt": "2027-01-06T11:00:00+01:00",
    },
    "POST /collections": {"id": ID, "title": "Riviera", "matchIds": [ID], "visibility": "public"},
    f"PATCH /collections/{ID}": {"title": "Riviera"},
    "POST /reports": {"id": ID, "targetType": "framie", "targetId": ID, "reason": "Spam"},
}
MALFORMED_VALUES = {
    str: ["nul\0character@example.com", "lone\ud800surrogate@example.com", "x" * 5000],
    float: [float("nan"), float("inf"), -181, 10**400],
    list: [[ID] * 101, ["\0"]],
}


def encode_base64(text):
    return urlsafe_b64encode(text.encode()).decode()


MALFORMED_CURSORS = [
    "\0",
    "é",
    "not base64!",
    encode_base64("{}"),
    encode_base64(f'["0001-01-01T00:00:00+23:00","{ID}"]'),
    encode_base64(f'["2027-01-06T11:00:00","{ID}"]'),
]


@pytest.fixture
async def caller(create_client):
    return await create_client(role=Role.MODERATOR)


async def send_json(client, route, body):
    """json.dumps, unlike the client's own encoder, writes NaN and escapes lone surrogates."""
    headers = {"Content-Type": "application/json"}
    return await client.request(*route.split(), content=json.dumps(body), headers=headers)


@pytest.mark.parametrize("route", BODIES, ids=lambda route: route.replace(ID, "{id}"))
async def test_malformed_field_is_refused_by_name(caller, route):
    for name, valid_value in BODIES[route].items():
        for value in MALFORMED_VALUES[type(valid_value)]:
            response = await send_json(caller, route, BODIES[route] | {name: value})

            refused_names = {field.split(".")[0] for field in response.json().get("fields", {})}
            assert (response.status_code, refused_names) == (422, {name}), repr(value)[:40]


@pytest.mark.parametrize(
    "content", [b"", b"{", b"\xff\xfe\xfd", b"[" * 50_000, b'{"\\ud800": 1}'], ids=range(5)
)
async def test_malformed_json_is_refused(anonymous_client, content):
    headers = {"Content-Type": "application/json"}

    response = await anonymous_client.post("/auth/login", content=content, headers=headers)

    assert (response.is_client_error, response.json()["code"]) == (True, "invalid_request")


@pytest.mark.parametrize(
    "url",
    [
        "/places/label?lat=nan&lng=0",
        "/places/label?lat=90.1&lng=0",
        "/places/label?lat=0&lng=-180.1",
        "/framies?bbox=nan,0,1,1",
        "/framies?bbox=0,-91,1,1",
        "/framies?bbox=0,0,1",
        "/framies/duplicates?title=a%00b&lat=0&lng=0",
        "/matches?countryCode=%00A",
        "/matches?limit=101",
        "/search/adventures?q=a%00b",
        "/search/collections?q=a%00b",
        "/search/framies?q=a%00b",
        "/search/places?q=a%00b",
        "/search/users?q=a%00b",
        "/collections/by-slug/a%00b",
        "/media/a%00b.jpg",
        "/c/a%00b",
        "/f/a%00b",
        "/static/a%00b",
    ],
)
async def test_malformed_url_is_refused(caller, url):
    assert (await caller.get(url)).status_code in (400, 404, 422)


@pytest.mark.parametrize("cursor", MALFORMED_CURSORS, ids=range(len(MALFORMED_CURSORS)))
async def test_every_paginated_route_refuses_a_malformed_cursor(app, caller, cursor):
    paths = [
        path.format(user_id=caller.user_id)
        for path, operations in app.openapi()["paths"].items()
        if any(item["name"] == "cursor" for item in operations.get("get", {}).get("parameters", []))
    ]

    responses = {
        path: await caller.get(path, params={"cursor": cursor, "q": "a"}) for path in paths
    }

    codes = {path: response.json().get("code") for path, response in responses.items()}
    assert paths
    assert codes == dict.fromkeys(paths, "invalid_cursor")


@pytest.mark.parametrize("token", [b"", b"a.b.c", b"\xff\xfe", b"e30." * 2])
async def test_malformed_token_is_refused(anonymous_client, token):
    response = await anonymous_client.get("/me", headers={b"Authorization": b"Bearer " + token})

    assert response.status_code == 401
