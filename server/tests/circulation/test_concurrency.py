from collections import Counter
from functools import partial
from uuid import uuid4

import pytest

from civic_shelf.models import Hold, Loan
from tests.support.lending import borrow_title, join_queue
from tests.support.responses import get_error
from tests.support.servers import map_concurrently

CREATED = (201, None)


@pytest.mark.parametrize("process_count", [1, 2])
def test_200_concurrent_borrows_of_5_copies_create_5_loans(
    start_server, client, factory, process_count
):
    title = factory.create_title(copies_total=5)
    headers = [factory.create_headers(factory.create_user()) for _ in range(200)]
    clients = [start_server().client, client]

    def borrow_as_reader(index):
        return borrow_title(clients[index % process_count], title, headers=headers[index])

    with client:
        responses = map_concurrently(borrow_as_reader, range(200))

    assert Counter(map(get_error, responses)) == {CREATED: 5, (409, "no_copies"): 195}
    assert len(factory.list_rows(Loan)) == 5


def test_concurrent_borrows_by_one_reader_stop_at_the_loan_limit(reader_client, factory):
    titles = [factory.create_title() for _ in range(10)]

    responses = map_concurrently(lambda title: borrow_title(reader_client, title), titles)

    assert Counter(map(get_error, responses)) == {CREATED: 5, (409, "loan_limit"): 5}


def test_concurrent_retries_create_one_loan(reader_client, title, factory):
    loan_ids = [uuid4()] * 10

    responses = map_concurrently(
        lambda loan_id: borrow_title(reader_client, title, loan_id), loan_ids
    )

    assert Counter(map(get_error, responses)) == {CREATED: 10}
    assert len(factory.list_rows(Loan)) == 1


def test_concurrent_joins_get_distinct_positions(create_client, factory, title, loan):
    clients = [create_client(factory.create_user()) for _ in range(10)]

    responses = map_concurrently(lambda client: join_queue(client, title), clients)

    assert sorted(response.json()["position"] for response in responses) == list(range(1, 11))


def test_readers_who_wait_for_each_others_books_can_return_at_once(create_client, factory):
    users = [factory.create_user() for _ in range(10)]
    returns = []
    for index, user in enumerate(users):
        title = factory.create_title()
        factory.create_hold(users[index - 1], title)
        loan = factory.create_loan(user, title)
        returns.append(partial(create_client(user).delete, f"/loans/{loan.id}"))

    map_concurrently(lambda send_return: send_return().raise_for_status(), returns)

    assert len(factory.list_rows(Hold, state="ready")) == 10
