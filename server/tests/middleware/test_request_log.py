import logging
import re

import pytest


@pytest.mark.parametrize(
    ("path", "expected_entry"),
    [
        ("/titles/6f1c0e52-6f0b-4d0e-9d53-0d5f3f0c8a11", "GET /titles/{title_id} 404"),
        ("/titles?query=opposition", "GET /titles 200"),
        ("/unknown/opposition", "GET (no route) 404"),
    ],
)
def test_a_request_is_logged_by_its_route_template(reader_client, caplog, path, expected_entry):
    caplog.set_level(logging.INFO, "civic_shelf")

    reader_client.get(path)

    (message,) = caplog.messages
    assert re.sub(r" \d+ ms$", "", message) == expected_entry
