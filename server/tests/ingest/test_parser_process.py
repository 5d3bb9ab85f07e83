import os

import pytest

from civic_shelf.ingest.errors import UnreadableFileError
from civic_shelf.ingest.parser_process import build_environment, run_parser


@pytest.mark.parametrize("limit", [{"timeout_seconds": 0.1}, {"max_memory_bytes": 1}])
def test_stops_a_parser_that_exceeds_a_limit(tmp_path, limit):
    # Opening a FIFO that has no writer blocks the parser until it is killed.
    input_path = tmp_path / "book"
    os.mkfifo(input_path)

    with pytest.raises(UnreadableFileError, match=next(iter(limit))):
        run_parser("epub", input_path, tmp_path, **limit)


def test_parser_does_not_inherit_the_secret_key(monkeypatch):
    monkeypatch.setenv("CIVIC_SHELF_SECRET_KEY", "secret")

    assert "CIVIC_SHELF_SECRET_KEY" not in build_environment()
