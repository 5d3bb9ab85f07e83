from collections import Counter

import pytest
from sqlalchemy import select

from civic_shelf.models import Base
from tests.support.factories import PASSWORD
from tests.support.lending import borrow_title, join_queue
from tests.support.responses import get_error, list_values
from tests.support.rewards import create_reward, create_user_with_points, post_redemption
from tests.support.servers import map_concurrently

USER_TABLES = [table for table in Base.metadata.sorted_tables if "user_id" in table.columns]


def delete_account(client, password=PASSWORD):
    return client.request("DELETE", "/account", json={"password": password})


def list_tables_with_rows(database, user):
    with database.begin_read() as session:
        return [
            table.name
            for table in USER_TABLES
            if session.execute(select(table).filter_by(user_id=user.id)).first()
        ]


def test_deletion_needs_the_password(reader_client, reader, factory):
    response = delete_account(reader_client, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")
    assert factory.reload_row(reader) is not None


def test_password_guesses_count_towards_the_sign_in_limit(reader_client):
    for _ in range(10):
        delete_account(reader_client, "wrong password")

    assert get_error(delete_account(reader_client)) == (429, "rate_limited")


def test_deletion_revokes_the_session(reader_client):
    delete_account(reader_client)

    assert get_error(reader_client.get("/loans")) == (401, "invalid_token")


def test_deletion_erases_every_row_of_the_user(reader_client, reader, factory, database, clock):
    join_queue(reader_client, factory.create_lent_title())
    clock.advance(days=14)
    notification_ids = list_values(reader_client, "/notifications", "id")
    reader_client.post("/notifications/read", json={"ids": notification_ids})
    borrow_title(reader_client, factory.create_title())
    reader_client.post("/auth/reset", json={"email": reader.email})

    delete_account(reader_client)

    assert factory.reload_row(reader) is None
    assert list_tables_with_rows(database, reader) == []


@pytest.mark.parametrize("table", USER_TABLES, ids=str)
def test_each_table_of_user_data_cascades_on_deletion(table):
    assert [key.ondelete for key in table.columns.user_id.foreign_keys] == ["CASCADE"]


def test_deletion_passes_a_borrowed_copy_on(reader_client, reader, factory):
    title = factory.create_title()
    factory.create_loan(reader, title)
    next_hold = factory.create_hold(factory.create_user(), title)

    delete_account(reader_client)

    assert factory.reload_row(next_hold).state == "ready"


@pytest.mark.parametrize("ready_hours", [1, 49], ids=["ready", "lapsed but not recorded"])
def test_deletion_passes_a_reserved_copy_on(
    reader_client, reader, factory, clock, run_jobs, ready_hours
):
    title = factory.create_lent_title()
    factory.create_hold(reader, title)
    next_hold = factory.create_hold(factory.create_user(), title)
    clock.advance(days=14)
    run_jobs()
    clock.advance(hours=ready_hours)

    delete_account(reader_client)

    assert factory.reload_row(next_hold).state == "ready"


def test_deletion_restocks_a_pending_redemption(create_client, factory):
    client = create_client(create_user_with_points(factory, 50))
    reward = create_reward(factory, stock=1)
    post_redemption(client, reward).raise_for_status()

    delete_account(client)

    assert factory.reload_row(reward).stock == 1


def test_the_last_librarian_cannot_be_deleted(librarian_client):
    assert get_error(delete_account(librarian_client)) == (409, "last_librarian")


def test_one_of_two_librarians_remains_when_both_delete_at_once(create_client, factory):
    clients = [create_client(factory.create_librarian()) for _ in range(2)]

    responses = map_concurrently(delete_account, clients)

    assert Counter(response.status_code for response in responses) == {204: 1, 409: 1}
