import pytest

from tests.support.reading_data import LATER, build_annotation, build_bookmark, post_sync

pytestmark = pytest.mark.parametrize(
    ("collection", "build_row"), [("bookmarks", build_bookmark), ("annotations", build_annotation)]
)


def test_second_device_receives_the_row_unchanged(reader_client, title, collection, build_row):
    row = build_row(title)
    post_sync(reader_client, **{collection: [row]})

    response = post_sync(reader_client)

    assert response[collection] == [row]


def test_deleted_row_stays_deleted_when_a_stale_device_syncs(
    reader_client, title, collection, build_row
):
    row = build_row(title)
    deletion = row | {"deleted": True, "updatedAt": LATER}
    cursor = post_sync(reader_client, **{collection: [deletion]})["cursor"]

    response = post_sync(reader_client, cursor, **{collection: [row]})

    assert response[collection] == [deletion]


def test_repeated_request_assigns_no_revision(reader_client, title, collection, build_row):
    rows = {collection: [build_row(title)]}
    cursor = post_sync(reader_client, **rows)["cursor"]

    response = post_sync(reader_client, **rows)

    assert response["cursor"] == cursor


def test_latest_of_two_versions_in_one_request_wins(reader_client, title, collection, build_row):
    row = build_row(title)
    edit = row | {"label": "Edited", "updatedAt": LATER}

    response = post_sync(reader_client, **{collection: [edit, row]})

    assert response[collection] == [edit]


def test_id_of_another_users_row_is_rejected(
    reader_client, librarian_client, title, collection, build_row
):
    row = build_row(title)
    post_sync(reader_client, **{collection: [row]})

    response = post_sync(librarian_client, **{collection: [row | {"updatedAt": LATER}]})

    assert [rejected["id"] for rejected in response["rejectedRows"]] == [row["id"]]
    assert response[collection] == []
    assert post_sync(reader_client)[collection] == [row]
