import re
from collections import Counter
from uuid import uuid4

import pytest

from civic_shelf.models import Redemption
from tests.support.responses import get_error, list_items
from tests.support.rewards import create_reward, create_user_with_points, post_redemption
from tests.support.servers import map_concurrently


def test_redeeming_deducts_points_and_stock(factory, reader, reader_client, reward):
    response = post_redemption(reader_client, reward)

    assert (response.status_code, response.json()["state"]) == (201, "pending")
    assert factory.reload_row(reader).points_balance == 10
    assert factory.reload_row(reward).stock == 2


def test_balance_equal_to_the_cost_is_enough(factory, reader_client):
    assert post_redemption(reader_client, create_reward(factory, cost=60)).status_code == 201


def test_redemption_has_a_short_claim_code(reader_client, reward):
    claim_code = post_redemption(reader_client, reward).json()["claimCode"]

    assert re.fullmatch(r"[A-Z2-9]{3}-[A-Z2-9]{3}", claim_code)


@pytest.mark.parametrize(
    ("reward_fields", "expected_error"),
    [
        ({"cost": 61}, (409, "insufficient_points")),
        ({"stock": 0}, (409, "no_stock")),
        ({"active": False}, (404, "not_found")),
    ],
)
def test_refusal_charges_nothing(factory, reader, reader_client, reward_fields, expected_error):
    response = post_redemption(reader_client, create_reward(factory, **reward_fields))

    assert get_error(response) == expected_error
    assert factory.reload_row(reader).points_balance == 60


def test_repeated_request_charges_once(factory, reader, reader_client, reward):
    first = post_redemption(reader_client, reward).json()

    second = post_redemption(reader_client, reward, first["id"]).json()

    assert second == first
    assert factory.reload_row(reader).points_balance == 10


def test_id_of_another_users_redemption_is_not_found(reader_client, librarian_client, reward):
    redemption_id = post_redemption(reader_client, reward).json()["id"]

    response = post_redemption(librarian_client, reward, redemption_id)

    assert response.status_code == 404


def test_list_has_only_the_users_redemptions(factory, create_client, reader_client, reward):
    post_redemption(create_client(create_user_with_points(factory, 50)), reward)
    redemption = post_redemption(reader_client, reward).json()

    assert list_items(reader_client, "/redemptions") == [redemption]


def test_50_concurrent_redemptions_of_a_stock_of_1_create_one(factory, create_client):
    reward = create_reward(factory, stock=1)
    clients = [create_client(create_user_with_points(factory, 50)) for _ in range(50)]

    responses = map_concurrently(lambda client: post_redemption(client, reward), clients)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 49}
    assert len(factory.list_rows(Redemption)) == 1


def test_concurrent_redemptions_cannot_overdraw_a_balance(factory, reader, reader_client):
    rewards = [create_reward(factory, cost=50) for _ in range(10)]

    responses = map_concurrently(lambda row: post_redemption(reader_client, row), rewards)

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 9}
    assert factory.reload_row(reader).points_balance == 10


def test_concurrent_repeats_of_one_request_charge_once(factory, reader, reader_client):
    reward, ids = create_reward(factory, cost=5), [uuid4()] * 10

    responses = map_concurrently(lambda id_: post_redemption(reader_client, reward, id_), ids)

    assert {response.status_code for response in responses} == {201}
    assert factory.reload_row(reader).points_balance == 55
