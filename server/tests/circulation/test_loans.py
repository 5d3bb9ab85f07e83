from datetime import datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest

from civic_shelf.models import Loan
from tests.support.lending import borrow_title
from tests.support.responses import get_error, list_items, list_values


@pytest.mark.parametrize("loan_days", [14, 7])
def test_a_loan_is_due_after_the_loan_days(reader_client, factory, clock, loan_days):
    response = borrow_title(reader_client, factory.create_title(loan_days=loan_days))

    assert response.status_code == 201
    assert datetime.fromisoformat(response.json()["dueAt"]) == clock.now + timedelta(loan_days)


def test_a_loan_carries_its_title_with_the_new_availability(reader_client, factory):
    response = borrow_title(reader_client, factory.create_title(copies_total=3))

    assert response.json()["title"]["copiesAvailable"] == 2


def test_only_the_first_borrow_of_a_title_earns_points(reader_client, title):
    first_loan = borrow_title(reader_client, title).json()
    reader_client.delete(f"/loans/{first_loan['id']}")

    second_loan = borrow_title(reader_client, title).json()

    assert [first_loan["pointsAwarded"], second_loan["pointsAwarded"]] == [5, 0]
    assert reader_client.get("/account").json()["pointsBalance"] == 5


def test_a_repeated_request_returns_the_first_loan(reader_client, title, clock):
    loan = borrow_title(reader_client, title).json()
    clock.advance(seconds=15)

    response = borrow_title(reader_client, title, loan["id"])

    assert response.json() == loan


def test_the_id_of_another_users_loan_reveals_nothing(other_client, title, loan):
    assert get_error(borrow_title(other_client, title, loan.id)) == (404, "not_found")


def test_a_title_cannot_be_borrowed_twice_at_once(reader_client, title, loan):
    assert get_error(borrow_title(reader_client, title)) == (409, "duplicate_loan")


def test_a_title_without_a_free_copy_cannot_be_borrowed(other_client, title, loan):
    assert get_error(borrow_title(other_client, title)) == (409, "no_copies")


def test_an_inactive_title_cannot_be_borrowed(reader_client, factory):
    response = borrow_title(reader_client, factory.create_title(active=False))

    assert get_error(response) == (404, "not_found")


def test_an_unknown_title_cannot_be_borrowed(reader_client):
    response = borrow_title(reader_client, SimpleNamespace(id=uuid4()))

    assert get_error(response) == (404, "not_found")


@pytest.mark.parametrize("unlimited_copies", [False, True])
def test_a_sixth_loan_is_refused(reader_client, reader, factory, unlimited_copies):
    for _ in range(5):
        factory.create_loan(reader, factory.create_title())

    response = borrow_title(reader_client, factory.create_title(unlimited_copies=unlimited_copies))

    assert get_error(response) == (409, "loan_limit")
    assert len(factory.list_rows(Loan)) == 5


def test_expired_loans_do_not_count_towards_the_limit(reader_client, reader, factory, clock):
    for _ in range(5):
        factory.create_loan(reader, factory.create_title())

    clock.advance(days=14)

    assert borrow_title(reader_client, factory.create_title()).status_code == 201


def test_a_title_can_be_borrowed_again_as_soon_as_it_expires(reader_client, title, loan, clock):
    clock.advance(days=14)

    assert borrow_title(reader_client, title).status_code == 201


def test_an_unlimited_title_lends_more_than_its_copy_count(reader_client, factory):
    title = factory.create_lent_title(unlimited_copies=True)

    assert borrow_title(reader_client, title).status_code == 201


def test_returning_frees_the_copy(reader_client, other_client, title, loan):
    reader_client.delete(f"/loans/{loan.id}")

    assert borrow_title(other_client, title).status_code == 201


def test_a_repeated_return_changes_nothing(reader_client, loan, clock):
    reader_client.delete(f"/loans/{loan.id}")
    loans = list_items(reader_client, "/loans")
    clock.advance(seconds=15)

    response = reader_client.delete(f"/loans/{loan.id}")

    assert response.status_code == 204
    assert list_items(reader_client, "/loans") == loans


def test_a_loan_that_is_returned_late_stays_expired(reader_client, loan, clock):
    clock.advance(days=14)

    reader_client.delete(f"/loans/{loan.id}")

    assert list_values(reader_client, "/loans", "state") == ["expired"]


def test_another_users_loan_cannot_be_returned(other_client, loan):
    assert get_error(other_client.delete(f"/loans/{loan.id}")) == (404, "not_found")


def test_another_users_loan_is_not_listed(other_client, loan):
    assert list_items(other_client, "/loans") == []


@pytest.mark.parametrize("has_scheduler_run", [False, True])
@pytest.mark.parametrize(
    ("query", "expected_states"),
    [
        ("", ["active", "returned", "expired"]),
        ("?state=active", ["active"]),
        ("?state=returned", ["returned"]),
        ("?state=expired", ["expired"]),
        ("?state=ended", ["returned", "expired"]),
    ],
)
def test_loans_are_listed_by_their_current_state(
    reader_client, reader, factory, clock, run_jobs, has_scheduler_run, query, expected_states
):
    factory.create_loan(reader, factory.create_title())
    clock.advance(days=7)
    factory.create_loan(reader, factory.create_title(), state="returned", returned_at=clock.now)
    clock.advance(days=7)
    factory.create_loan(reader, factory.create_title())
    if has_scheduler_run:
        run_jobs()

    assert list_values(reader_client, f"/loans{query}", "state") == expected_states
