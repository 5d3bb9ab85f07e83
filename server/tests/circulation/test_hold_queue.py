from datetime import datetime, timedelta

import pytest

from tests.support.lending import borrow_title
from tests.support.responses import get_error, list_items, list_values


@pytest.fixture
def queue(create_queue, title, loan):
    """The clients of three readers who wait for the title's only copy."""
    return create_queue(title, 3)


@pytest.fixture
def return_copy(reader_client, loan):
    return lambda: reader_client.delete(f"/loans/{loan.id}").raise_for_status()


def list_hold_states(clients):
    return [list_values(client, "/holds", "state") for client in clients]


def get_hold_expiry(client):
    (expires_at,) = list_values(client, "/holds", "expiresAt")
    return datetime.fromisoformat(expires_at)


def test_a_return_makes_the_oldest_hold_ready(queue, return_copy):
    return_copy()

    assert list_hold_states(queue) == [["ready"], ["waiting"], ["waiting"]]


def test_positions_count_only_waiting_holds(queue, return_copy):
    return_copy()

    assert [list_values(client, "/holds", "position") for client in queue] == [[None], [1], [2]]


def test_a_ready_hold_lasts_48_hours(queue, return_copy, clock):
    return_copy()

    assert get_hold_expiry(queue[0]) == clock.now + timedelta(hours=48)


def test_a_ready_hold_notifies_its_owner(queue, return_copy, title):
    return_copy()

    (hold,) = list_items(queue[0], "/holds")
    (notification,) = list_items(queue[0], "/notifications")
    expected = {
        "type": "queue",
        "refId": hold["id"],
        "titleId": str(title.id),
        "subject": title.title,
    }
    assert notification.items() >= expected.items()


def test_only_the_owner_of_the_ready_hold_gets_the_copy(queue, return_copy, title):
    return_copy()

    waiting_response = borrow_title(queue[1], title)
    ready_response = borrow_title(queue[0], title)

    assert get_error(waiting_response) == (409, "no_copies")
    assert ready_response.status_code == 201


def test_a_hold_stays_ready_when_its_owner_is_at_the_loan_limit(queue, return_copy, title, factory):
    for _ in range(5):
        borrow_title(queue[0], factory.create_title())
    return_copy()

    response = borrow_title(queue[0], title)

    assert get_error(response) == (409, "loan_limit")
    assert list_values(queue[0], "/holds", "state") == ["ready"]


def test_cancelling_a_ready_hold_passes_the_copy_on(queue, return_copy):
    return_copy()
    (hold_id,) = list_values(queue[0], "/holds", "id")

    queue[0].delete(f"/holds/{hold_id}")

    assert list_hold_states(queue) == [[], ["ready"], ["waiting"]]


def test_a_lapsed_hold_cannot_be_borrowed(queue, return_copy, title, clock):
    return_copy()

    clock.advance(hours=48)

    assert get_error(borrow_title(queue[0], title)) == (409, "no_copies")


def test_a_lapse_passes_the_copy_on_before_the_scheduler_runs(queue, return_copy, clock):
    return_copy()

    clock.advance(hours=48)

    assert list_hold_states(queue) == [[], ["ready"], ["waiting"]]


def test_a_lapse_notifies_the_owner_once(queue, return_copy, clock, run_jobs):
    return_copy()
    clock.advance(hours=48)

    run_jobs()
    run_jobs()

    assert list_values(queue[0], "/notifications", "type") == ["hold_lapsed", "queue"]


def test_an_expired_copy_goes_to_the_queue_and_not_to_a_newcomer(queue, other_client, title, clock):
    clock.advance(days=14)

    assert get_error(borrow_title(other_client, title)) == (409, "no_copies")
    assert borrow_title(queue[0], title).status_code == 201


def test_a_hold_promoted_after_downtime_gets_its_full_48_hours(queue, return_copy, clock, run_jobs):
    return_copy()
    clock.advance(days=10)

    run_jobs()

    assert get_hold_expiry(queue[1]) == clock.now + timedelta(hours=48)


def test_raising_the_copy_count_promotes_one_hold_per_new_copy(queue, title, edit_title):
    edit_title(title, copiesTotal=3)

    assert list_hold_states(queue) == [["ready"], ["ready"], ["waiting"]]


def test_unlimited_copies_promote_every_hold(queue, title, edit_title):
    edit_title(title, unlimitedCopies=True)

    assert list_hold_states(queue) == [["ready"], ["ready"], ["ready"]]


def test_lowering_the_copy_count_honours_ready_holds(queue, title, edit_title):
    edit_title(title, copiesTotal=2)

    edit_title(title, copiesTotal=1)

    assert borrow_title(queue[0], title).status_code == 201


def test_a_return_promotes_nobody_while_too_many_copies_are_out(
    queue, title, edit_title, return_copy
):
    edit_title(title, copiesTotal=2)
    edit_title(title, copiesTotal=1)

    return_copy()

    assert list_hold_states(queue) == [["ready"], ["waiting"], ["waiting"]]


def test_deactivation_cancels_every_hold_with_a_notification(queue, title, edit_title, return_copy):
    return_copy()

    edit_title(title, active=False)

    newest_types = [list_values(client, "/notifications", "type")[0] for client in queue]
    assert newest_types == ["hold_cancelled"] * 3
    assert list_hold_states(queue) == [[], [], []]


def test_deactivation_lets_a_loan_finish(reader_client, loan, title, edit_title):
    edit_title(title, active=False)

    assert list_values(reader_client, "/loans", "state") == ["active"]
