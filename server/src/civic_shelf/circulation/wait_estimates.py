"""Estimates how long a reader waits, from the real due dates.

The estimate assumes that every reader ahead borrows at once and keeps the book until it is due.
"""

from collections.abc import Mapping
from datetime import datetime
from heapq import heapreplace
from math import ceil
from uuid import UUID

from sqlalchemy import Text, bindparam, cast, extract, func, select
from sqlalchemy.orm import Session

from civic_shelf.circulation.availability import (
    IS_ACTIVE_LOAN,
    READY_HOLD_COUNT,
    WAITING_HOLD_COUNT,
)
from civic_shelf.database import AnyRow, Database
from civic_shelf.models import Loan, Title

SECONDS_PER_DAY = 24 * 60 * 60

# One list of Unix times per title, because fetching a row costs far more than parsing a number.
DUE_TIMESTAMPS = (
    select(func.aggregate_strings(cast(extract("epoch", Loan.due_at), Text), " "))
    .where(Loan.title_id == Title.id, IS_ACTIVE_LOAN)
    .scalar_subquery()
)
SELECT_COPY_USAGE = select(
    Title.id,
    Title.copies_total,
    Title.loan_days,
    READY_HOLD_COUNT.label("ready_hold_count"),
    func.coalesce(DUE_TIMESTAMPS, "").label("due_timestamps"),
)
SELECT_TITLES = SELECT_COPY_USAGE.where(Title.id.in_(bindparam("title_ids", expanding=True)))
SELECT_TITLE_WITH_QUEUE = SELECT_COPY_USAGE.add_columns(
    WAITING_HOLD_COUNT.label("waiting_hold_count")
).where(Title.id == bindparam("title_id"))


async def fetch_wait_days_for_new_hold(database: Database, title_id: UUID, now: datetime) -> int:
    """Estimate the wait of a reader who joins now. The title has no available copy."""
    (title,) = await database.fetch_rows(
        SELECT_TITLE_WITH_QUEUE, {"title_id": title_id, "now": now}
    )
    return _simulate_queue(title, title.waiting_hold_count + 1, now)


def estimate_wait_days(
    session: Session, position_by_title: Mapping[UUID, int], now: datetime
) -> dict[UUID, int]:
    """Estimate the wait, in whole days and at least 1, at one queue position of each title."""
    if not position_by_title:
        return {}
    titles = session.execute(SELECT_TITLES, {"title_ids": list(position_by_title), "now": now})
    return {title.id: _simulate_queue(title, position_by_title[title.id], now) for title in titles}


def _simulate_queue(title: AnyRow, position: int, now: datetime) -> int:
    loan_days, now_timestamp = title.loan_days, now.timestamp()
    release_days: list[int] = [
        ceil((float(timestamp) - now_timestamp) / SECONDS_PER_DAY)
        for timestamp in title.due_timestamps.split()
    ]
    release_days += [loan_days] * title.ready_hold_count
    # The zeros are free copies. If more copies are out than exist, the earliest returns free none.
    heap: list[int] = sorted([0] * title.copies_total + release_days)[-title.copies_total :]
    for _ in range(position - 1):
        heapreplace(heap, heap[0] + loan_days)
    return max(heap[0], 1)
