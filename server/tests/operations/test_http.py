import pytest
from httpx import ASGITransport, AsyncClient

from framewalk.app import MAX_BODY_BYTES
from tests.support.api_client import read_error

JSON_HEADERS = {"Content-Type": "application/json"}


async def generate_chunks(content):
    yield content


@pytest.mark.parametrize("wrap_content", [bytes, generate_chunks], ids=["declared", "chunked"])
async def test_oversized_body_gets_the_standard_error(anonymous_client, wrap_content):
    content = wrap_content(b" " * (MAX_BODY_BYTES + 1))

    response = await anonymous_client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert read_error(response) == (413, "payload_too_large")


async def test_oversized_upload_gets_the_standard_error(client):
    response = await client.post("/media", files={"file": ("photo.jpg", bytes(6_000_000))})

    assert read_error(response) == (413, "payload_too_large")


async def test_unknown_route_gets_the_standard_error(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert read_error(response) == (404, "not_found")


async def test_unexpected_exception_answers_a_json_500_without_details(app):
    @app.get("/failure")
    async def raise_error():
        raise ValueError("internal detail")

    client = AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False))

    response = await client.get("https://framewalk.test/failure")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "unexpected error"}


async def test_large_json_is_compressed(anonymous_client):
    response = await anonymous_client.get("/openapi.json")

    assert response.headers["Content-Encoding"] == "gzip"


async def test_each_response_has_its_own_request_id(anonymous_client):
    responses = [await anonymous_client.get("/health") for _ in range(2)]

    assert len({response.headers["X-Request-ID"] for response in responses}) == 2
