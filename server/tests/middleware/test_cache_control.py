from fastapi import Response


def test_a_response_is_not_cacheable_by_default(reader_client):
    assert reader_client.get("/loans").headers["Cache-Control"] == "no-store"


def test_a_route_keeps_its_own_cache_policy(app, client):
    @app.get("/cacheable")
    def get_cacheable_response():
        return Response(headers={"Cache-Control": "max-age=60"})

    assert client.get("/cacheable").headers["Cache-Control"] == "max-age=60"
