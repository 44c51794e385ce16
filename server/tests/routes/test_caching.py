async def test_api_response_is_not_stored_by_http_caches(client):
    response = await client.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
