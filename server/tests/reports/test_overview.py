from datetime import UTC, datetime, timedelta

import pytest

from tests.support.events import create_event
from tests.support.rewards import create_reward, create_user_with_points, post_redemption


def get_overview(client, **parameters):
    return client.get("/admin/overview", params=parameters).json()


def create_queue(factory, hold_count, **title_fields):
    title = factory.create_title(**title_fields)
    for _ in range(title.copies_total):
        factory.create_loan(factory.create_user(), title)
    for _ in range(hold_count):
        factory.create_hold(factory.create_user(), title)


def test_totals_count_loans_queues_and_readers(factory, librarian_client):
    create_queue(factory, hold_count=3, copies_total=2)

    overview = get_overview(librarian_client)

    expected = {"activeLoanCount": 2, "waitingHoldCount": 3, "readerCount": 5, "titleCount": 1}
    assert overview.items() >= expected.items()


def test_totals_count_the_librarians_open_work(factory, clock, create_client, librarian_client):
    create_event(factory, clock.now)
    create_event(factory, clock.now, published_at=None)
    post_redemption(create_client(create_user_with_points(factory, 50)), create_reward(factory))

    overview = get_overview(librarian_client)

    expected = {"draftEventCount": 1, "rewardCount": 1, "pendingRedemptionCount": 1}
    assert overview.items() >= expected.items()


def test_loan_past_its_due_date_is_not_active(factory, clock, reader, librarian_client):
    factory.create_loan(reader, factory.create_title())

    clock.advance(days=14)

    assert get_overview(librarian_client)["activeLoanCount"] == 0


def test_chart_has_14_days_that_end_today(clock, librarian_client):
    dates = [clock.now.date() + timedelta(days=offset) for offset in range(-13, 1)]

    days = get_overview(librarian_client)["loansPerDay"]

    assert days == [{"date": date.isoformat(), "loanCount": 0} for date in dates]


@pytest.mark.parametrize(
    ("offset_minutes", "expected_date"), [(0, "2030-03-09"), (420, "2030-03-10")]
)
def test_loan_is_counted_on_its_local_date(
    factory, clock, reader, librarian_client, offset_minutes, expected_date
):
    clock.now = datetime(2030, 3, 9, 20, tzinfo=UTC)
    factory.create_loan(reader, factory.create_title())

    days = get_overview(librarian_client, utcOffsetMinutes=offset_minutes)["loansPerDay"]

    assert days[-1] == {"date": expected_date, "loanCount": 1}


def test_titles_in_demand_are_ranked_by_holds_per_copy(factory, librarian_client):
    create_queue(factory, hold_count=4, copies_total=3, title="Four for three")
    create_queue(factory, hold_count=3, copies_total=2, title="Three for two")
    create_queue(factory, hold_count=0, title="No queue")

    titles = get_overview(librarian_client)["titlesInDemand"]

    assert [title["title"] for title in titles] == ["Three for two", "Four for three"]
