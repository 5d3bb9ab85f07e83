from datetime import datetime

from civic_shelf.models import ReadReceipt
from tests.support.responses import list_items, list_values


def list_subjects(client):
    return list_values(client, "/notifications", "subject")


def mark_inbox_read(client):
    notification_ids = list_values(client, "/notifications", "id")
    client.post("/notifications/read", json={"ids": notification_ids}).raise_for_status()


def test_personal_items_and_events_are_paged_together_newest_first(
    reader_client, reader, notify_user, announce_event
):
    notify_user(reader, "1")
    announce_event("2")
    announce_event("3")
    notify_user(reader, "4")

    first_page = reader_client.get("/notifications?limit=2").json()
    second_page_path = f"/notifications?limit=2&cursor={first_page['nextCursor']}"

    assert [item["subject"] for item in first_page["items"]] == ["4", "3"]
    assert list_values(reader_client, second_page_path, "subject") == ["2", "1"]


def test_another_users_notification_is_not_listed(reader_client, factory, notify_user):
    notify_user(factory.create_user(), "Tote bag")

    assert list_subjects(reader_client) == []


def test_a_new_account_does_not_get_earlier_events(create_client, factory, announce_event, clock):
    announce_event("Open day")
    clock.advance(seconds=1)

    assert list_subjects(create_client(factory.create_user())) == []


def test_the_inbox_ignores_the_push_toggles(create_client, factory, announce_event):
    client = create_client(factory.create_user(push_events=False))

    announce_event("Open day")

    assert list_subjects(client) == ["Open day"]


def test_an_item_keeps_the_time_of_its_first_read(reader_client, reader, notify_user, clock):
    notify_user(reader, "Tote bag")
    first_read_time = clock.now
    mark_inbox_read(reader_client)
    clock.advance(hours=1)

    mark_inbox_read(reader_client)

    (item,) = list_items(reader_client, "/notifications")
    assert datetime.fromisoformat(item["readAt"]) == first_read_time


def test_an_event_that_one_user_read_stays_unread_for_others(
    reader_client, librarian_client, announce_event
):
    announce_event("Open day")

    mark_inbox_read(librarian_client)

    assert list_values(librarian_client, "/notifications", "readAt") != [None]
    assert list_values(reader_client, "/notifications", "readAt") == [None]


def test_another_users_notification_cannot_be_marked_read(
    reader_client, reader, librarian_client, notify_user, factory
):
    notify_user(reader, "Tote bag")
    notification_ids = list_values(reader_client, "/notifications", "id")

    librarian_client.post("/notifications/read", json={"ids": notification_ids})

    assert factory.list_rows(ReadReceipt) == []
