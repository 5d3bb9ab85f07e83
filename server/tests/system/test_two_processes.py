"""Borrowing, the sign-in limit and the push have their two-process tests with their features."""

from collections import Counter
from datetime import timedelta

from civic_shelf.circulation.jobs import send_due_reminders
from civic_shelf.models import Bookmark, Notification
from tests.support.reading_data import build_bookmark
from tests.support.servers import map_concurrently, wait_until


def test_each_reminder_is_sent_once(start_server, context, factory, clock, reader):
    due_at = clock.now + timedelta(hours=1)
    loans = [factory.create_loan(reader, factory.create_title(), due_at=due_at) for _ in range(200)]
    server = start_server()
    wait_until(lambda: factory.list_rows(Notification))

    # The server's scheduler has begun the job; this process now runs it as well.
    send_due_reminders(context)
    server.process.terminate()
    server.process.wait()

    reminder_counts = Counter(row.ref_id for row in factory.list_rows(Notification))
    assert reminder_counts == {loan.id: 1 for loan in loans}


def test_concurrent_syncs_of_one_user_get_consecutive_revisions(
    start_server, client, factory, reader
):
    title, headers = factory.create_title(), factory.create_headers(reader)

    def push_bookmark(client):
        client.post("/sync", json={"bookmarks": [build_bookmark(title)]}, headers=headers)

    map_concurrently(push_bookmark, [client, start_server().client] * 20)

    assert sorted(row.revision for row in factory.list_rows(Bookmark)) == list(range(1, 41))
