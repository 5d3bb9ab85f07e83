from tests.support.lending import borrow_title, join_queue
from tests.support.responses import get_error, list_items, list_values


def list_positions(clients):
    return [list_values(client, "/holds", "position") for client in clients]


def test_the_first_reader_to_join_is_at_position_1(other_client, title, loan):
    response = join_queue(other_client, title)

    assert response.status_code == 201
    assert (response.json()["state"], response.json()["position"]) == ("waiting", 1)


def test_readers_who_join_at_the_same_instant_keep_their_order(create_queue, title, loan):
    clients = create_queue(title, 3)

    assert list_positions(clients) == [[1], [2], [3]]


def test_a_server_clock_that_is_behind_cannot_reorder_the_queue(create_queue, title, loan, clock):
    clients = create_queue(title, 1)
    clock.advance(minutes=-1)

    clients += create_queue(title, 1)

    assert list_positions(clients) == [[1], [2]]


def test_a_repeated_request_returns_the_first_hold(other_client, title, loan):
    hold = join_queue(other_client, title).json()

    assert join_queue(other_client, title, hold["id"]).json() == hold


def test_joining_is_refused_while_a_copy_is_free(reader_client, title):
    assert get_error(join_queue(reader_client, title)) == (409, "copy_available")


def test_joining_is_refused_for_an_unlimited_title(reader_client, factory):
    title = factory.create_lent_title(unlimited_copies=True)

    assert get_error(join_queue(reader_client, title)) == (409, "copy_available")


def test_joining_is_refused_while_the_user_has_the_title(reader_client, title, loan):
    assert get_error(join_queue(reader_client, title)) == (409, "duplicate_loan")


def test_joining_twice_is_refused(other_client, title, loan):
    join_queue(other_client, title)

    assert get_error(join_queue(other_client, title)) == (409, "duplicate_hold")


def test_an_eleventh_waiting_hold_is_refused(reader_client, reader, factory):
    for _ in range(10):
        factory.create_hold(reader, factory.create_lent_title())

    response = join_queue(reader_client, factory.create_lent_title())

    assert get_error(response) == (409, "hold_limit")


def test_a_hold_whose_turn_has_come_does_not_count_as_waiting(
    reader_client, reader, factory, clock
):
    for loan_days in range(1, 11):
        factory.create_hold(reader, factory.create_lent_title(loan_days=loan_days))

    clock.advance(days=1)

    assert join_queue(reader_client, factory.create_lent_title()).status_code == 201


def test_leaving_moves_everyone_behind_up(create_queue, title, loan):
    clients = create_queue(title, 3)
    (hold_id,) = list_values(clients[1], "/holds", "id")

    clients[1].delete(f"/holds/{hold_id}")

    assert list_positions(clients) == [[1], [], [2]]


def test_leaving_twice_succeeds(other_client, title, loan):
    hold = join_queue(other_client, title).json()
    other_client.delete(f"/holds/{hold['id']}")

    assert other_client.delete(f"/holds/{hold['id']}").status_code == 204


def test_another_users_hold_cannot_be_cancelled(reader_client, other_client, title, loan):
    hold = join_queue(other_client, title).json()

    assert get_error(reader_client.delete(f"/holds/{hold['id']}")) == (404, "not_found")


def test_borrowing_fulfils_the_ready_hold(reader_client, other_client, title, loan):
    join_queue(other_client, title)
    reader_client.delete(f"/loans/{loan.id}")

    borrow_title(other_client, title)

    assert list_items(other_client, "/holds") == []
