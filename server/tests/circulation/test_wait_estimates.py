from datetime import timedelta

import pytest

from tests.support.lending import join_queue
from tests.support.responses import list_values


@pytest.mark.parametrize(
    ("copies_total", "days_until_due", "expected_wait_days"),
    [
        pytest.param(1, [5], [5, 19, 33], id="one copy"),
        pytest.param(2, [10, 3], [3, 10, 17], id="two copies"),
        pytest.param(1, [10, 3], [10, 24, 38], id="more loans than copies"),
        pytest.param(1, [0.1], [1, 15, 29], id="part of a day"),
    ],
)
def test_each_position_waits_for_the_next_due_copy(
    factory, create_queue, clock, copies_total, days_until_due, expected_wait_days
):
    title = factory.create_title(copies_total=copies_total)
    for day_count in days_until_due:
        factory.create_loan(factory.create_user(), title, due_at=clock.now + timedelta(day_count))

    clients = create_queue(title, 3)

    wait_days = [list_values(client, "/holds", "estimatedWaitDays")[0] for client in clients]
    assert wait_days == expected_wait_days


def test_a_ready_hold_counts_as_a_loan_that_starts_now(create_queue, reader_client, title, loan):
    clients = create_queue(title, 2)

    reader_client.delete(f"/loans/{loan.id}")

    wait_days = [list_values(client, "/holds", "estimatedWaitDays")[0] for client in clients]
    assert wait_days == [None, 14]


@pytest.mark.parametrize(("elapsed_days", "expected_wait_days"), [(4, 38), (15, 28)])
def test_the_estimate_is_the_same_before_and_after_joining(
    create_queue, other_client, title, loan, clock, elapsed_days, expected_wait_days
):
    create_queue(title, 2)
    clock.advance(days=elapsed_days)

    title_detail = other_client.get(f"/titles/{title.id}").json()
    hold = join_queue(other_client, title).json()

    assert title_detail["estimatedWaitDays"] == hold["estimatedWaitDays"] == expected_wait_days
