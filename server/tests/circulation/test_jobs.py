import pytest

from civic_shelf.models import Notification
from tests.support.responses import list_values
from tests.support.servers import map_concurrently


def test_the_scheduler_passes_an_expired_copy_on(factory, title, loan, clock, run_jobs):
    hold = factory.create_hold(factory.create_user(), title)
    clock.advance(days=14)

    run_jobs()

    assert factory.reload_row(loan).state == "expired"
    assert factory.reload_row(hold).state == "ready"


@pytest.mark.parametrize(
    ("hours_until_due", "expected_types"), [(25, []), (24, ["due"]), (1, ["due"]), (0, [])]
)
def test_a_reminder_is_sent_in_the_last_24_hours(
    reader_client, loan, clock, run_jobs, hours_until_due, expected_types
):
    clock.advance(days=14, hours=-hours_until_due)

    run_jobs()

    assert list_values(reader_client, "/notifications", "type") == expected_types


def test_concurrent_schedulers_send_a_reminder_once(factory, loan, clock, run_jobs):
    clock.advance(days=13)

    map_concurrently(lambda _: run_jobs(), range(4))

    assert [row.ref_id for row in factory.list_rows(Notification)] == [loan.id]


def test_a_returned_loan_gets_no_reminder(reader_client, loan, clock, run_jobs):
    reader_client.delete(f"/loans/{loan.id}")
    clock.advance(days=13)

    run_jobs()

    assert list_values(reader_client, "/notifications", "type") == []


def test_a_renewed_loan_is_reminded_of_its_new_due_date(reader_client, loan, clock, run_jobs):
    clock.advance(days=13)
    run_jobs()
    reader_client.post(f"/loans/{loan.id}/renew", json={"dueAt": loan.due_at.isoformat()})
    clock.advance(days=14)

    run_jobs()

    assert list_values(reader_client, "/notifications", "type") == ["due", "due"]
