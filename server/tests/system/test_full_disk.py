from contextlib import contextmanager

import pytest

from tests.support.books import build_epub
from tests.support.reading_data import build_annotation, post_sync
from tests.support.responses import get_error
from tests.support.snapshots import read_snapshot

# SQLite never lowers max_page_count below the current size, so 1 forbids all growth.
SQLITE_STATEMENTS = ("PRAGMA max_page_count = 1", "PRAGMA max_page_count = 1000000")
# PostgreSQL has no size limit to set, so a trigger raises the error of a full disk.
POSTGRESQL_STATEMENTS = (
    """
    CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql
        AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER disk_full BEFORE INSERT ON annotations EXECUTE FUNCTION raise_disk_full()
    """,
    "DROP FUNCTION raise_disk_full CASCADE",
)


@contextmanager
def forbid_database_growth(database):
    forbid, allow = SQLITE_STATEMENTS if database.is_sqlite else POSTGRESQL_STATEMENTS
    with database.write_engine.begin() as connection:
        connection.exec_driver_sql(forbid).close()
    yield
    with database.write_engine.begin() as connection:
        connection.exec_driver_sql(allow).close()


@pytest.fixture
def long_notes(factory):
    title = factory.create_title()
    return [build_annotation(title, note="note " * 2_000) for _ in range(10)]


def test_write_to_a_full_database_is_refused_and_changes_nothing(
    settings, database, reader_client, long_notes
):
    expected = read_snapshot(settings)

    with forbid_database_growth(database):
        response = reader_client.post("/sync", json={"annotations": long_notes})

    assert get_error(response) == (507, "storage_full")
    assert read_snapshot(settings) == expected


def test_refused_write_succeeds_once_space_is_free(database, reader_client, long_notes):
    with forbid_database_growth(database):
        reader_client.post("/sync", json={"annotations": long_notes})

    post_sync(reader_client, annotations=long_notes)

    assert post_sync(reader_client)["annotations"] == long_notes


def test_book_downloads_while_the_database_is_full(database, reader_client, borrowed_title):
    with forbid_database_growth(database):
        response = reader_client.get(f"/titles/{borrowed_title.id}/file")

    assert response.content == build_epub()
