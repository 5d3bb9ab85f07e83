from collections import Counter
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from civic_shelf.models import Role
from tests.support.responses import get_error, list_items
from tests.support.rewards import create_point_entry, create_user_with_points, post_redemption
from tests.support.servers import map_concurrently


@pytest.fixture
def redemption_id(reader_client, reward):
    return post_redemption(reader_client, reward).json()["id"]


def patch_state(client, redemption_id, state):
    return client.patch(f"/admin/redemptions/{redemption_id}", json={"state": state})


@pytest.mark.parametrize(
    ("state", "expected_balance", "expected_stock"), [("fulfilled", 10, 2), ("rejected", 60, 3)]
)
def test_only_rejection_refunds_points_and_stock(
    factory,
    librarian_client,
    reader,
    reward,
    redemption_id,
    state,
    expected_balance,
    expected_stock,
):
    response = patch_state(librarian_client, redemption_id, state)

    assert response.json()["state"] == state
    assert factory.reload_row(reader).points_balance == expected_balance
    assert factory.reload_row(reward).stock == expected_stock


def test_refund_is_the_cost_that_was_paid(factory, librarian_client, reader, reward, redemption_id):
    librarian_client.patch(f"/admin/rewards/{reward.id}", json={"cost": 500})

    patch_state(librarian_client, redemption_id, "rejected")

    assert factory.reload_row(reader).points_balance == 60


@pytest.mark.parametrize("first_state", ["fulfilled", "rejected"])
def test_decision_is_final(librarian_client, redemption_id, first_state):
    patch_state(librarian_client, redemption_id, first_state)

    response = patch_state(librarian_client, redemption_id, "rejected")

    assert get_error(response) == (409, "redemption_not_pending")


def test_concurrent_rejections_refund_once(factory, librarian_client, reader, redemption_id):
    responses = map_concurrently(
        partial(patch_state, librarian_client, redemption_id), ["rejected"] * 10
    )

    assert Counter(response.status_code for response in responses) == {200: 1, 409: 9}
    assert factory.reload_row(reader).points_balance == 60


def test_librarian_cannot_decide_their_own_redemption(factory, create_client, reward):
    client = create_client(create_user_with_points(factory, 50, role=Role.LIBRARIAN))
    redemption_id = post_redemption(client, reward).json()["id"]

    response = patch_state(client, redemption_id, "fulfilled")

    assert get_error(response) == (403, "own_redemption")


def test_pending_is_not_a_decision(librarian_client, redemption_id):
    assert patch_state(librarian_client, redemption_id, "pending").status_code == 422


def test_unknown_redemption_is_not_found(librarian_client):
    assert patch_state(librarian_client, uuid4(), "rejected").status_code == 404


def test_decision_notifies_the_reader(librarian_client, reader_client, reward, redemption_id):
    patch_state(librarian_client, redemption_id, "fulfilled")

    (notification,) = list_items(reader_client, "/notifications")

    assert (notification["type"], notification["subject"]) == ("redemption", reward.name)


def test_pending_queue_is_oldest_first(factory, clock, create_client, librarian_client, reward):
    ids = []
    for _ in range(3):
        clock.advance(minutes=1)
        client = create_client(create_user_with_points(factory, 50))
        ids.append(post_redemption(client, reward).json()["id"])
    patch_state(librarian_client, ids[1], "fulfilled")

    queue = list_items(librarian_client, "/admin/redemptions", state="pending")

    assert [redemption["id"] for redemption in queue] == [ids[0], ids[2]]


@pytest.mark.usefixtures("redemption_id")
def test_librarian_sees_the_points_earned_and_over_how_many_days(
    factory, clock, librarian_client, reader
):
    create_point_entry(factory, reader, delta=5, created_at=clock.now - timedelta(days=3))
    create_point_entry(factory, reader, delta=20, created_at=clock.now - timedelta(days=3))

    (redemption,) = list_items(librarian_client, "/admin/redemptions")

    assert redemption["readerName"] == reader.display_name
    assert (redemption["pointsEarned"], redemption["earningDayCount"]) == (85, 2)


@pytest.mark.usefixtures("redemption_id")
def test_later_borrowing_is_invisible_to_the_librarian(factory, clock, librarian_client, reader):
    original = list_items(librarian_client, "/admin/redemptions")

    create_point_entry(factory, reader, created_at=clock.now + timedelta(days=1))

    assert list_items(librarian_client, "/admin/redemptions") == original
