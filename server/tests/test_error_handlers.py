import errno
import sqlite3

import psycopg
import pytest
from sqlalchemy.exc import OperationalError

from tests.support.responses import get_error, list_invalid_fields


def create_sqlite_error(error_code):
    error = sqlite3.OperationalError()
    error.sqlite_errorcode = error_code
    return OperationalError("INSERT", None, error)


@pytest.mark.parametrize(
    ("error", "expected"),
    [
        (OSError(errno.ENOSPC, "No space left on device"), (507, "storage_full")),
        (create_sqlite_error(sqlite3.SQLITE_FULL), (507, "storage_full")),
        (OperationalError("INSERT", None, psycopg.errors.DiskFull()), (507, "storage_full")),
        (create_sqlite_error(sqlite3.SQLITE_BUSY), (503, "database_unavailable")),
        (OSError(errno.EACCES, "Permission denied"), (500, "internal_error")),
    ],
    ids=["file system full", "SQLite full", "PostgreSQL full", "SQLite busy", "other"],
)
def test_an_unexpected_error_is_reported_by_its_cause(app, client, error, expected):
    @app.get("/failure")
    def raise_error():
        raise error

    assert get_error(client.get("/failure")) == expected


@pytest.mark.parametrize(
    ("method", "path", "expected"),
    [("GET", "/unknown", (404, "not_found")), ("PUT", "/health", (405, "method_not_allowed"))],
)
def test_a_routing_error_has_a_code(client, method, path, expected):
    assert get_error(client.request(method, path)) == expected


@pytest.mark.parametrize(
    ("body", "expected_field"),
    [
        pytest.param(b"{", "body", id="truncated"),
        pytest.param(b"[]", "body", id="not an object"),
        pytest.param(b'{"\xff"}', "body", id="not UTF-8"),
        pytest.param(b"[" * 100_000, "body", id="deeply nested"),
        pytest.param(rb'{"refreshToken": "\ud800"}', "refreshToken", id="lone surrogate"),
    ],
)
def test_a_malformed_body_is_a_validation_error(client, body, expected_field):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/refresh", content=body, headers=headers)

    assert list_invalid_fields(response) == [expected_field]
