async def test_health_answers_when_the_database_does(anonymous_client):
    response = await anonymous_client.get("/health")

    assert response.json() == {"status": "ok"}
