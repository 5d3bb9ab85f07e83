import errno
import stat
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from threading import Event
from unittest.mock import Mock
from zipfile import ZipFile

import pytest
from fastapi.testclient import TestClient

from civic_shelf.app import create_app
from civic_shelf.ingest.storage import get_book_path
from tests.support.books import build_epub
from tests.support.library import upload_book, upload_to_new_draft
from tests.support.reading_data import build_bookmark, post_sync
from tests.support.responses import list_items
from tests.support.servers import wait_until
from tests.support.snapshots import read_snapshot


@pytest.fixture
def backup_path(tmp_path):
    return tmp_path / "backups" / "library"


@pytest.fixture
def restore_backup(run_command, backup_path, empty_settings):
    """Return a function that restores `backup_path` and returns a client of the result."""
    app = create_app(empty_settings)

    def restore_and_connect(headers=None):
        result = run_command("restore", backup_path, settings=empty_settings)
        assert result.exit_code == 0, result.output
        return TestClient(app, headers=headers)

    with closing(app.state.context.database):
        yield restore_and_connect


@pytest.fixture
def reader_headers(factory, reader):
    return factory.create_headers(reader)


def test_restore_has_every_row_and_file(
    settings, empty_settings, run_command, backup_path, restore_backup
):
    run_command("backup", backup_path)

    restore_backup()

    assert read_snapshot(empty_settings) == read_snapshot(settings)


def test_signed_in_reader_downloads_a_book_from_the_restored_library(
    run_command, backup_path, restore_backup, reader_client, reader_headers, borrowed_title
):
    path = f"/titles/{borrowed_title.id}/file"
    run_command("backup", backup_path)

    response = restore_backup(reader_headers).get(path)

    assert (response.status_code, response.content) == (200, reader_client.get(path).content)


def test_restored_library_searches_inside_books(
    run_command, backup_path, restore_backup, reader_headers
):
    run_command("backup", backup_path)

    (result,) = list_items(restore_backup(reader_headers), '/search?query="chain of custody"')

    assert result["title"]["title"] == "How Votes Are Counted"


def test_restored_library_accepts_an_upload(
    factory, librarian, run_command, backup_path, restore_backup
):
    headers = factory.create_headers(librarian)
    run_command("backup", backup_path)

    response = upload_to_new_draft(restore_backup(headers), build_epub())

    assert response.status_code == 200


def test_restore_changes_the_database_id(
    run_command, backup_path, restore_backup, reader_client, reader_headers
):
    run_command("backup", backup_path)

    restored_client = restore_backup(reader_headers)

    assert post_sync(restored_client)["databaseId"] != post_sync(reader_client)["databaseId"]


def test_backup_while_serving_is_one_consistent_snapshot(
    start_server, run_command, backup_path, restore_backup, factory, borrowed_title
):
    headers = factory.create_headers(factory.create_user())
    client = start_server().client
    client.headers.update(headers)
    cursors, is_finished = [0], Event()

    def push_bookmarks():
        while not is_finished.is_set():
            bookmarks = [build_bookmark(borrowed_title)]
            cursors.append(post_sync(client, cursors[-1], bookmarks=bookmarks)["cursor"])

    with ThreadPoolExecutor() as executor:
        writer = executor.submit(push_bookmarks)
        try:
            cursor_before_backup = wait_until(lambda: cursors[-1])
            run_command("backup", backup_path)
        finally:
            is_finished.set()
    writer.result()

    restored_client = restore_backup(headers)
    restored_cursor = post_sync(restored_client, cursors[-1])["cursor"]
    assert restored_cursor >= cursor_before_backup
    assert len(post_sync(restored_client, restored_cursor - 1)["bookmarks"]) == 1


def test_file_that_is_replaced_during_the_backup_is_restored_in_its_new_version(
    monkeypatch,
    run_command,
    backup_path,
    restore_backup,
    librarian_client,
    reader_headers,
    borrowed_title,
):
    def replace_book_before_first_write(archive, *arguments):
        monkeypatch.undo()
        upload_book(librarian_client, borrowed_title.id, build_epub())
        archive.write(*arguments)

    monkeypatch.setattr(ZipFile, "write", replace_book_before_first_write)

    run_command("backup", backup_path)

    response = restore_backup(reader_headers).get(f"/titles/{borrowed_title.id}/file")
    assert response.content == build_epub()


def test_only_the_owner_can_read_a_backup(run_command, backup_path):
    run_command("backup", backup_path)

    assert stat.S_IMODE(backup_path.stat().st_mode) == 0o600


def test_backup_refuses_to_overwrite_a_file(run_command, tmp_path):
    path = tmp_path / "existing"
    path.write_text("previous backup")

    result = run_command("backup", path)

    assert (result.exit_code, path.read_text()) == (1, "previous backup")


def test_backup_names_a_book_that_is_missing(settings, run_command, backup_path, borrowed_title):
    get_book_path(settings.data_directory, borrowed_title.file_key).unlink()

    result = run_command("backup", backup_path)

    assert result.exit_code == 1
    assert borrowed_title.file_key in result.stderr


def test_backup_to_a_full_disk_leaves_no_partial_file(monkeypatch, run_command, backup_path):
    monkeypatch.setattr(ZipFile, "writestr", Mock(side_effect=OSError(errno.ENOSPC, "No space")))

    result = run_command("backup", backup_path)

    assert result.exit_code == 1
    assert list(backup_path.parent.iterdir()) == []
