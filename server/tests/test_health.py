def test_health_answers_without_a_token(client):
    response = client.get("/health")

    assert response.json() == {"status": "ok"}
