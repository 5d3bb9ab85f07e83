from datetime import datetime

from tests.support.reading_data import (
    LATER,
    build_annotation,
    build_bookmark,
    build_position,
    post_sync,
)


def test_cursor_follows_arrival_order_and_not_timestamps(reader_client, title):
    cursor = post_sync(reader_client, bookmarks=[build_bookmark(title, updatedAt=LATER)])["cursor"]
    offline_bookmark = build_bookmark(title)
    post_sync(reader_client, bookmarks=[offline_bookmark])

    response = post_sync(reader_client, cursor)

    assert response["bookmarks"] == [offline_bookmark]


def test_long_history_arrives_in_pages_without_gaps(reader_client, title):
    annotations = [build_annotation(title) for _ in range(300)]
    bookmarks = [build_bookmark(title) for _ in range(300)]
    post_sync(reader_client, annotations=annotations)
    post_sync(reader_client, bookmarks=bookmarks)

    first_page = post_sync(reader_client)
    second_page = post_sync(reader_client, first_page["cursor"])

    assert (first_page["hasMore"], second_page["hasMore"]) == (True, False)
    assert first_page["annotations"] + second_page["annotations"] == annotations
    assert first_page["bookmarks"] + second_page["bookmarks"] == bookmarks


def test_user_receives_no_row_of_another_user(reader_client, librarian_client, title):
    post_sync(reader_client, readingStates=[build_position(title)])

    response = post_sync(librarian_client, bookmarks=[build_bookmark(title)])

    assert response["readingStates"] == []


def test_cursor_beyond_the_latest_revision_is_reset_to_it(reader_client):
    assert post_sync(reader_client, cursor=99)["cursor"] == 0


def test_response_has_the_server_time(reader_client, clock):
    assert datetime.fromisoformat(post_sync(reader_client)["serverTime"]) == clock.now


def test_database_id_is_the_same_for_every_request(reader_client, librarian_client):
    assert post_sync(reader_client)["databaseId"] == post_sync(librarian_client)["databaseId"]
