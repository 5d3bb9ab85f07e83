from uuid import uuid4

import pytest

from civic_shelf.models import Event
from tests.support.events import create_event
from tests.support.responses import list_invalid_fields, list_items

EVENT_BODY = {
    "title": "Teaching first-time voters",
    "startsAt": "2999-02-04T15:30:00+07:00",
    "endsAt": "2999-02-04T17:00:00+07:00",
    "online": True,
}


@pytest.fixture
def draft_path(factory, clock):
    return f"/admin/events/{create_event(factory, clock.now, published_at=None).id}"


def test_new_event_is_a_draft(librarian_client):
    response = librarian_client.post("/admin/events", json=EVENT_BODY)

    assert (response.status_code, response.json()["publishedAt"]) == (201, None)


def test_times_are_returned_in_utc_to_the_microsecond(librarian_client):
    event = librarian_client.post("/admin/events", json=EVENT_BODY).json()

    assert event["startsAt"] == "2999-02-04T08:30:00.000000Z"


def test_repeated_creation_with_one_id_inserts_one_row(factory, librarian_client):
    body = {**EVENT_BODY, "id": str(uuid4())}
    librarian_client.post("/admin/events", json=body)

    librarian_client.post("/admin/events", json=body).raise_for_status()

    assert len(factory.list_rows(Event)) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [("title", " "), ("startsAt", "2999-02-04T15:30:00"), ("endsAt", "2999-02-03T00:00:00Z")],
)
def test_invalid_field_is_named(librarian_client, field, value):
    response = librarian_client.post("/admin/events", json={**EVENT_BODY, field: value})

    assert list_invalid_fields(response) == [field]


def test_update_changes_only_the_fields_sent(librarian_client, draft_path):
    original = librarian_client.get(draft_path).json()

    librarian_client.patch(draft_path, json={"venue": "Hall 2"})

    assert librarian_client.get(draft_path).json() == {**original, "venue": "Hall 2"}


def test_update_cannot_move_the_start_past_the_end(librarian_client, draft_path):
    response = librarian_client.patch(draft_path, json={"startsAt": "2999-01-01T00:00:00Z"})

    assert list_invalid_fields(response) == ["endsAt"]


def test_publishing_lists_the_event(librarian_client, reader_client, draft_path):
    event = librarian_client.post(f"{draft_path}/publish").json()

    assert list_items(reader_client, "/events") == [event]


def test_only_the_first_publication_notifies(librarian_client, reader_client, draft_path):
    event = librarian_client.post(f"{draft_path}/publish").json()
    librarian_client.patch(draft_path, json={"venue": "Hall 2"})

    librarian_client.post(f"{draft_path}/publish").raise_for_status()

    (notification,) = list_items(reader_client, "/notifications")
    assert (notification["type"], notification["refId"]) == ("event", event["id"])


def test_publishing_an_ended_event_notifies_nobody(
    clock, librarian_client, reader_client, draft_path
):
    clock.advance(days=8)

    librarian_client.post(f"{draft_path}/publish").raise_for_status()

    assert list_items(reader_client, "/notifications") == []


def test_deleting_removes_the_event_and_its_inbox_item(librarian_client, reader_client, draft_path):
    librarian_client.post(f"{draft_path}/publish")

    librarian_client.delete(draft_path)

    assert librarian_client.get(draft_path).status_code == 404
    assert list_items(reader_client, "/notifications") == []


def test_repeated_deletion_succeeds(librarian_client, draft_path):
    librarian_client.delete(draft_path)

    assert librarian_client.delete(draft_path).status_code == 204
