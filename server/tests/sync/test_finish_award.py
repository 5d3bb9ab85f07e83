import pytest

from tests.support.reading_data import LATER, build_position, post_sync


def push_position(client, title, progress, **fields):
    return post_sync(client, readingStates=[build_position(title, progress, **fields)])


@pytest.fixture
def borrowed_title(factory, reader, title):
    factory.create_loan(reader, title)
    return title


@pytest.mark.parametrize(("progress", "expected_points"), [(0.949, 0), (0.95, 20), (1, 20)])
def test_award_needs_95_percent(reader_client, borrowed_title, progress, expected_points):
    response = push_position(reader_client, borrowed_title, progress)

    assert response["pointsAwarded"] == expected_points
    assert reader_client.get("/points").json()["balance"] == expected_points


def test_title_is_awarded_once(reader_client, borrowed_title):
    push_position(reader_client, borrowed_title, 0.96)

    response = push_position(reader_client, borrowed_title, 1, updatedAt=LATER)

    assert response["pointsAwarded"] == 0


def test_paging_back_offline_keeps_the_award(reader_client, borrowed_title):
    response = push_position(reader_client, borrowed_title, 0.1, maxProgress=0.97)

    assert response["pointsAwarded"] == 20


def test_expired_loan_still_earns_the_award(reader_client, borrowed_title, clock):
    clock.advance(days=30)

    response = push_position(reader_client, borrowed_title, 1)

    assert response["pointsAwarded"] == 20


def test_another_users_loan_earns_no_award(librarian_client, borrowed_title):
    response = push_position(librarian_client, borrowed_title, 1)

    assert response["pointsAwarded"] == 0
