import os

import pytest

from civic_shelf.ingest.storage import create_staging_directory, store_book


def test_removes_the_book_when_its_transaction_fails(tmp_path):
    staged_path = tmp_path / "upload"
    staged_path.write_bytes(b"book")

    with pytest.raises(RuntimeError), store_book(tmp_path, staged_path):
        raise RuntimeError("commit failed")

    assert list((tmp_path / "books").iterdir()) == []


def test_removes_only_stale_staging_directories(tmp_path):
    stale_directory, recent_directory = tmp_path / "staging/stale", tmp_path / "staging/recent"
    stale_directory.mkdir(parents=True)
    recent_directory.mkdir()
    os.utime(stale_directory, (0, 0))

    with create_staging_directory(tmp_path):
        assert (stale_directory.exists(), recent_directory.exists()) == (False, True)
