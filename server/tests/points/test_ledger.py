import pytest

from tests.support.lending import borrow_title
from tests.support.reading_data import build_position, post_sync
from tests.support.responses import list_items
from tests.support.rewards import create_reward, post_redemption


@pytest.fixture
def _history(factory, clock, reader_client, librarian_client):
    """Borrow, finish, redeem and have the redemption rejected, a minute apart."""
    title = factory.create_title(title="Know Your Rights")
    borrow_title(reader_client, title)
    clock.advance(minutes=1)
    post_sync(reader_client, readingStates=[build_position(title, 1)])
    clock.advance(minutes=1)
    reward = create_reward(factory, name="Bookmark set", cost=10)
    redemption_id = post_redemption(reader_client, reward).json()["id"]
    clock.advance(minutes=1)
    librarian_client.patch(f"/admin/redemptions/{redemption_id}", json={"state": "rejected"})


pytestmark = pytest.mark.usefixtures("_history")


def test_history_lists_each_change_newest_first(reader_client):
    entries = list_items(reader_client, "/points")

    assert [(entry["reason"], entry["delta"], entry["subject"]) for entry in entries] == [
        ("refund", 10, "Bookmark set"),
        ("redeem", -10, "Bookmark set"),
        ("finish", 20, "Know Your Rights"),
        ("borrow", 5, "Know Your Rights"),
    ]


def test_balance_equals_the_sum_of_the_ledger(reader_client):
    points = reader_client.get("/points").json()

    assert points["balance"] == sum(entry["delta"] for entry in points["items"]) == 25


def test_next_cursor_continues_the_history(reader_client):
    cursor = reader_client.get("/points", params={"limit": 3}).json()["nextCursor"]

    page = reader_client.get("/points", params={"cursor": cursor}).json()

    assert [entry["reason"] for entry in page["items"]] == ["borrow"]


def test_another_user_sees_none_of_it(librarian_client):
    assert librarian_client.get("/points").json() == {"balance": 0, "items": [], "nextCursor": None}
