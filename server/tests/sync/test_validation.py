import json
from uuid import uuid4

import pytest

from tests.support.reading_data import (
    EARLIER,
    build_annotation,
    build_bookmark,
    build_position,
    post_sync,
)
from tests.support.responses import get_error


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"colour": "red"}, "validation_error"),
        ({"progress": 1.5}, "validation_error"),
        ({"progress": float("nan")}, "validation_error"),
        ({"note": "x" * 10_001}, "validation_error"),
        ({"note": "NUL \x00"}, "validation_error"),
        ({"quote": "lone surrogate \ud83d"}, "validation_error"),
        ({"updatedAt": "2025-01-01T10:00:00"}, "validation_error"),
        ({"titleId": str(uuid4())}, "not_found"),
    ],
)
def test_invalid_row_is_reported_and_does_not_block_the_others(
    reader_client, title, fields, expected_code
):
    valid_row, invalid_row = build_annotation(title), build_annotation(title, **fields)
    content = json.dumps({"cursor": 0, "annotations": [valid_row, invalid_row]})

    response = reader_client.post(
        "/sync", content=content, headers={"Content-Type": "application/json"}
    ).json()

    (rejected,) = response["rejectedRows"]
    assert (rejected["collection"], rejected["index"]) == ("annotations", 1)
    assert (rejected["id"], rejected["code"]) == (invalid_row["id"], expected_code)
    assert response["annotations"] == [valid_row]


@pytest.mark.parametrize("row", [None, "text", 7, [], {}, {"id": "not-a-uuid"}])
def test_row_without_a_valid_id_is_reported_by_index(reader_client, row):
    (rejected,) = post_sync(reader_client, bookmarks=[row])["rejectedRows"]

    assert (rejected["index"], rejected["id"]) == (0, None)


def test_position_without_a_timestamp_is_reported_by_title_id(reader_client, title):
    row = build_position(title, updatedAt=None)

    (rejected,) = post_sync(reader_client, readingStates=[row])["rejectedRows"]

    assert rejected["id"] == str(title.id)


def test_settings_without_any_timestamp_are_reported(reader_client, title):
    row = {"titleId": str(title.id), "fontSize": 150}

    (rejected,) = post_sync(reader_client, readingStates=[row])["rejectedRows"]

    assert rejected["code"] == "validation_error"


def test_bookmark_without_updated_at_uses_created_at(reader_client, title):
    row = build_bookmark(title)
    del row["updatedAt"]

    (bookmark,) = post_sync(reader_client, bookmarks=[row])["bookmarks"]

    assert bookmark["updatedAt"] == EARLIER


def test_more_than_500_rows_in_all_are_refused(reader_client, title):
    body = {"readingStates": [build_position(title)], "bookmarks": [build_bookmark(title)] * 500}

    response = reader_client.post("/sync", json=body)

    assert get_error(response) == (422, "validation_error")
