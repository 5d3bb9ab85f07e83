from uuid import uuid4

import pytest

from civic_shelf.models import Reward
from tests.support.responses import list_invalid_fields, list_values
from tests.support.rewards import create_reward

REWARD_BODY = {
    "name": "Museum ticket",
    "description": "Admits one",
    "icon": "ticket",
    "cost": 100,
    "stock": 40,
}


def test_reader_sees_active_rewards_cheapest_first(factory, reader_client):
    create_reward(factory, name="Ticket", cost=100)
    create_reward(factory, name="Bookmark", cost=25, stock=0)
    create_reward(factory, name="Withdrawn", active=False)

    assert list_values(reader_client, "/rewards", "name") == ["Bookmark", "Ticket"]


def test_librarian_also_sees_inactive_rewards(factory, librarian_client):
    create_reward(factory, name="Withdrawn", active=False)

    assert list_values(librarian_client, "/admin/rewards", "name") == ["Withdrawn"]


def test_created_reward_is_active(librarian_client):
    response = librarian_client.post("/admin/rewards", json=REWARD_BODY)

    assert response.status_code == 201
    assert response.json() == {**REWARD_BODY, "id": response.json()["id"], "active": True}


def test_repeated_creation_with_one_id_inserts_one_row(factory, librarian_client):
    body = {**REWARD_BODY, "id": str(uuid4())}
    librarian_client.post("/admin/rewards", json=body)

    librarian_client.post("/admin/rewards", json=body).raise_for_status()

    assert len(factory.list_rows(Reward)) == 1


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", "  "), ("icon", "car"), ("cost", 0), ("cost", 2**31), ("stock", -1)],
)
def test_invalid_field_is_named(librarian_client, field, value):
    response = librarian_client.post("/admin/rewards", json={**REWARD_BODY, field: value})

    assert list_invalid_fields(response) == [field]


def test_update_changes_only_the_fields_sent(factory, librarian_client):
    path = f"/admin/rewards/{create_reward(factory).id}"
    original = librarian_client.get(path).json()

    librarian_client.patch(path, json={"stock": 0, "active": False})

    assert librarian_client.get(path).json() == {**original, "stock": 0, "active": False}


def test_updating_an_unknown_reward_is_not_found(librarian_client):
    assert librarian_client.patch(f"/admin/rewards/{uuid4()}", json={}).status_code == 404
