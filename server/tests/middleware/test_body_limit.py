import pytest

from tests.support.responses import get_error

LIMIT_BYTES = 2 * 1024 * 1024
JSON_HEADERS = {"Content-Type": "application/json"}
BODY = b'{"email": "student@example.org"}'


def test_a_body_at_the_limit_is_accepted(client):
    response = client.post("/auth/reset", content=BODY.ljust(LIMIT_BYTES), headers=JSON_HEADERS)

    assert response.status_code == 202


@pytest.mark.parametrize("is_chunked", [False, True])
def test_a_body_over_the_limit_is_refused(client, is_chunked):
    body = BODY.ljust(LIMIT_BYTES + 1)

    response = client.post(
        "/auth/reset", content=iter([body]) if is_chunked else body, headers=JSON_HEADERS
    )

    assert get_error(response) == (413, "body_too_large")


def test_a_declared_length_over_the_limit_is_refused_without_reading_the_body(client):
    headers = JSON_HEADERS | {"Content-Length": str(LIMIT_BYTES + 1)}

    assert client.post("/auth/reset", content=BODY, headers=headers).status_code == 413
