from datetime import timedelta

import pytest

from tests.support.events import create_event
from tests.support.responses import list_values

HIDDEN_EVENTS = [
    pytest.param({"published_at": None}, id="draft"),
    pytest.param({"starts_in_days": -1}, id="ended"),
]


def test_events_are_listed_soonest_first(factory, clock, reader_client):
    create_event(factory, clock.now, 9, title="Later")
    create_event(factory, clock.now, 2, title="Sooner")

    assert list_values(reader_client, "/events", "title") == ["Sooner", "Later"]


def test_exhibition_is_listed_while_it_runs(factory, clock, reader_client):
    create_event(factory, clock.now, -5, title="Exhibition", ends_at=clock.now + timedelta(days=5))

    assert list_values(reader_client, "/events", "title") == ["Exhibition"]


def test_detail_has_the_full_text(factory, clock, reader_client):
    event = create_event(factory, clock.now, body="First paragraph.\n\nSecond paragraph.")

    assert reader_client.get(f"/events/{event.id}").json()["body"] == event.body


@pytest.mark.parametrize("fields", HIDDEN_EVENTS)
def test_event_is_hidden_from_readers(factory, clock, reader_client, fields):
    event = create_event(factory, clock.now, **fields)

    assert list_values(reader_client, "/events", "title") == []
    assert reader_client.get(f"/events/{event.id}").status_code == 404


@pytest.mark.parametrize("fields", HIDDEN_EVENTS)
def test_hidden_event_is_visible_to_librarians(factory, clock, librarian_client, fields):
    event = create_event(factory, clock.now, **fields)

    assert list_values(librarian_client, "/admin/events", "title") == [event.title]
    assert librarian_client.get(f"/admin/events/{event.id}").status_code == 200
