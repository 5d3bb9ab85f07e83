import logging
import re

import pytest

from civic_shelf.middleware import request_log

TITLE_ID = "6f1c0e52-6f0b-4d0e-9d53-0d5f3f0c8a11"


@pytest.fixture
def list_log_entries(reader_client, caplog):
    caplog.set_level(logging.INFO, "civic_shelf")
    return lambda: [re.sub(r" \d+ ms$", "", message) for message in caplog.messages]


@pytest.mark.parametrize(
    ("method", "path", "expected_entry"),
    [
        ("GET", f"/titles/{TITLE_ID}", "GET /titles/{title_id} 404"),
        ("GET", "/titles?query=opposition&limit=0", "GET /titles 422"),
        ("GET", "/unknown/opposition", "GET (no route) 404"),
        ("DELETE", f"/saved-titles/{TITLE_ID}", "DELETE /saved-titles/{title_id} 204"),
    ],
)
def test_a_write_or_failure_is_logged_by_its_route_template(
    reader_client, list_log_entries, method, path, expected_entry
):
    reader_client.request(method, path)

    assert list_log_entries() == [expected_entry]


@pytest.mark.parametrize(
    ("threshold_ms", "expected_entries"), [(0, ["GET /titles 200"]), (float("inf"), [])]
)
def test_a_successful_read_is_logged_only_when_it_is_slow(
    reader_client, list_log_entries, monkeypatch, threshold_ms, expected_entries
):
    monkeypatch.setattr(request_log, "SLOW_REQUEST_MS", threshold_ms)

    reader_client.get("/titles?query=opposition")

    assert list_log_entries() == expected_entries
