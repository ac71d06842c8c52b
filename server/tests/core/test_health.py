async def test_readiness_answers_while_the_database_is_reachable(anonymous_client):
    response = await anonymous_client.get("/health/ready")

    assert response.json() == {"status": "ok"}
