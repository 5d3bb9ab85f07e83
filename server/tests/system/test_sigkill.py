from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress

import httpx2
import pytest

from civic_shelf.locks import lock_title
from civic_shelf.models import Bookmark, Loan, PointEntry, Redemption, User
from tests.support.books import build_epub
from tests.support.lending import borrow_title
from tests.support.library import upload_book
from tests.support.reading_data import build_bookmark
from tests.support.rewards import create_reward, create_user_with_points, post_redemption
from tests.support.servers import wait_until

USER_COUNT = 80
ACKNOWLEDGED_COUNT_AT_KILL = 30
THREAD_COUNT = 8


@pytest.fixture
def kill_during_requests(start_server, database, factory):
    """Return a function that sends one request per user and kills the server partway.

    It returns the ids of the users whose request was acknowledged.
    """
    users = [create_user_with_points(factory, 50) for _ in range(USER_COUNT)]
    headers_by_user_id = {user.id: factory.create_headers(user) for user in users}

    def send_requests(send_request):
        # With no other connection open, the next one has to recover SQLite's write-ahead log.
        database.close()
        server = start_server()
        acknowledged_ids = set()

        def send_as_user(user_id):
            with suppress(httpx2.TransportError):
                send_request(server.client, headers_by_user_id[user_id]).raise_for_status()
                acknowledged_ids.add(user_id)
            if len(acknowledged_ids) >= ACKNOWLEDGED_COUNT_AT_KILL:
                server.process.kill()

        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            list(executor.map(send_as_user, headers_by_user_id))
        assert ACKNOWLEDGED_COUNT_AT_KILL <= len(acknowledged_ids) < USER_COUNT
        server.process.wait()
        return acknowledged_ids

    return send_requests


def assert_balances_equal_ledgers(factory):
    ledger_sums = Counter()
    for entry in factory.list_rows(PointEntry):
        ledger_sums[entry.user_id] += entry.delta
    assert {user.id: user.points_balance for user in factory.list_rows(User)} == ledger_sums


def test_acknowledged_borrows_survive_with_their_points(factory, kill_during_requests):
    title = factory.create_title(copies_total=USER_COUNT)

    acknowledged_ids = kill_during_requests(
        lambda client, headers: borrow_title(client, title, headers=headers)
    )

    borrower_ids = {loan.user_id for loan in factory.list_rows(Loan)}
    assert borrower_ids >= acknowledged_ids
    assert borrower_ids == {user.id for user in factory.list_rows(User, points_balance=55)}
    assert_balances_equal_ledgers(factory)


def test_acknowledged_syncs_survive_with_their_revisions(factory, kill_during_requests):
    title = factory.create_title()

    acknowledged_ids = kill_during_requests(
        lambda client, headers: client.post(
            "/sync", json={"bookmarks": [build_bookmark(title)]}, headers=headers
        )
    )

    owner_ids = {bookmark.user_id for bookmark in factory.list_rows(Bookmark)}
    assert owner_ids >= acknowledged_ids
    assert owner_ids == {user.id for user in factory.list_rows(User, sync_revision=1)}


def test_acknowledged_redemptions_survive_with_their_charges(factory, kill_during_requests):
    reward = create_reward(factory, stock=USER_COUNT)

    acknowledged_ids = kill_during_requests(
        lambda client, headers: post_redemption(client, reward, headers=headers)
    )

    owner_ids = {redemption.user_id for redemption in factory.list_rows(Redemption)}
    assert owner_ids >= acknowledged_ids
    assert factory.reload_row(reward).stock == USER_COUNT - len(owner_ids)
    assert_balances_equal_ledgers(factory)


def test_kill_before_an_upload_commits_leaves_the_previous_file(
    settings, database, start_server, factory, librarian, reader_client, borrowed_title
):
    server, new_book = start_server(), build_epub(["<p>Second edition.</p>"])
    server.client.headers.update(factory.create_headers(librarian))

    # The title's lock stops the server between storing the new file and committing its key.
    with ThreadPoolExecutor() as executor, database.begin_write() as session:
        lock_title(session, borrowed_title.id)
        upload = executor.submit(upload_book, server.client, borrowed_title.id, new_book)
        wait_until(lambda: len(list(settings.data_directory.glob("books/*"))) == 2)
        server.process.kill()
        server.process.wait()

    assert isinstance(upload.exception(), httpx2.TransportError)
    assert reader_client.get(f"/titles/{borrowed_title.id}/file").content == build_epub()
