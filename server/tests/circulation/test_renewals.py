from datetime import datetime, timedelta

import pytest

from tests.support.lending import join_queue
from tests.support.responses import get_error, list_items


def renew_loan(client, loan):
    return client.post(f"/loans/{loan.id}/renew", json={"dueAt": loan.due_at.isoformat()})


def test_a_renewal_adds_the_loan_days_to_the_due_date(reader_client, loan, clock, factory):
    clock.advance(days=11)

    renew_loan(reader_client, loan)

    assert factory.reload_row(loan).due_at == loan.due_at + timedelta(days=14)


def test_a_loan_tells_when_and_how_often_it_can_be_renewed(reader_client, loan, clock):
    (item,) = list_items(reader_client, "/loans")

    assert item["renewalsLeft"] == 2
    assert datetime.fromisoformat(item["renewableFrom"]) == clock.now + timedelta(days=11)


def test_a_renewal_before_the_last_three_days_is_refused(reader_client, loan, clock):
    clock.advance(days=11, seconds=-1)

    assert get_error(renew_loan(reader_client, loan)) == (409, "renewal_too_early")


def test_a_repeated_request_extends_once(reader_client, reader, factory):
    loan = factory.create_loan(reader, factory.create_title(loan_days=1))
    renewed_loan = renew_loan(reader_client, loan).raise_for_status().json()

    assert renew_loan(reader_client, loan).json() == renewed_loan


def test_a_due_date_rounded_to_milliseconds_is_accepted(reader_client, reader, factory, clock):
    clock.advance(microseconds=123_456)
    loan = factory.create_loan(reader, factory.create_title(loan_days=1))
    body = {"dueAt": loan.due_at.isoformat(timespec="milliseconds")}

    response = reader_client.post(f"/loans/{loan.id}/renew", json=body)

    assert response.json()["renewalsLeft"] == 1


def test_a_third_renewal_is_refused(reader_client, reader, factory):
    loan = factory.create_loan(reader, factory.create_title(loan_days=1))
    for _ in range(2):
        renew_loan(reader_client, factory.reload_row(loan)).raise_for_status()

    assert get_error(renew_loan(reader_client, factory.reload_row(loan))) == (409, "renewal_limit")


def test_a_renewal_is_refused_while_someone_waits(reader_client, other_client, title, loan, clock):
    join_queue(other_client, title)
    clock.advance(days=11)

    assert get_error(renew_loan(reader_client, loan)) == (409, "hold_queue_not_empty")


def test_a_ready_hold_on_another_copy_does_not_block_a_renewal(
    reader_client, other_client, title, loan, clock, edit_title
):
    join_queue(other_client, title)
    clock.advance(days=11)
    edit_title(title, copiesTotal=2)

    assert renew_loan(reader_client, loan).status_code == 200


def test_an_expired_loan_cannot_be_renewed(reader_client, loan, clock):
    clock.advance(days=14)

    assert get_error(renew_loan(reader_client, loan)) == (409, "loan_ended")


def test_a_deactivated_title_cannot_be_renewed(reader_client, title, loan, clock, edit_title):
    edit_title(title, active=False)
    clock.advance(days=11)

    assert get_error(renew_loan(reader_client, loan)) == (409, "renewal_limit")


def test_another_users_loan_cannot_be_renewed(other_client, loan):
    assert get_error(renew_loan(other_client, loan)) == (404, "not_found")


@pytest.mark.parametrize("due_at", ["2030-01-01T00:00:00", "0001-01-01T00:00:00+23:00", "soon"])
def test_an_invalid_due_date_is_refused(reader_client, loan, due_at):
    response = reader_client.post(f"/loans/{loan.id}/renew", json={"dueAt": due_at})

    assert get_error(response) == (422, "validation_error")
