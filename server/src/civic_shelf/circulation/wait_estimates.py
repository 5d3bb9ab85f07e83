"""Estimates how long a reader waits, from the real due dates.

The estimate assumes that every reader ahead borrows at once and keeps the book until it is due.
"""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime, timedelta
from heapq import heapreplace
from math import ceil
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.circulation.availability import (
    IS_ACTIVE_LOAN,
    READY_HOLD_COUNT,
    WAITING_HOLD_COUNT,
)
from civic_shelf.models import Loan, Title

SELECT_DUE_DATES = select(Loan.title_id, Loan.due_at).where(
    Loan.title_id.in_(bindparam("title_ids", expanding=True)), IS_ACTIVE_LOAN
)
SELECT_TITLES = select(Title.id, Title.copies_total, Title.loan_days, READY_HOLD_COUNT).where(
    Title.id.in_(bindparam("title_ids", expanding=True))
)
COUNT_WAITING_HOLDS = select(WAITING_HOLD_COUNT).where(Title.id == bindparam("title_id"))


def estimate_wait_days_for_new_hold(session: Session, title_id: UUID, now: datetime) -> int:
    """Estimate the wait of a reader who joins now. The title has no available copy."""
    position = session.scalars(COUNT_WAITING_HOLDS, {"title_id": title_id}).one() + 1
    return estimate_wait_days(session, {title_id: position}, now)[title_id]


def estimate_wait_days(
    session: Session, position_by_title: Mapping[UUID, int], now: datetime
) -> dict[UUID, int]:
    """Estimate the wait, in whole days and at least 1, at one queue position of each title."""
    if not position_by_title:
        return {}
    parameters = {"title_ids": list(position_by_title), "now": now}
    days_until_due = defaultdict(list)
    for title_id, due_at in session.execute(SELECT_DUE_DATES, parameters):
        days_until_due[title_id].append(ceil((due_at - now) / timedelta(days=1)))

    wait_days = {}
    for title_id, copies_total, loan_days, ready_hold_count in session.execute(
        SELECT_TITLES, parameters
    ):
        release_days = days_until_due[title_id] + [loan_days] * ready_hold_count
        position = position_by_title[title_id]
        wait_days[title_id] = _simulate_queue(release_days, copies_total, loan_days, position)
    return wait_days


def _simulate_queue(
    release_days: list[int], copies_total: int, loan_days: int, position: int
) -> int:
    # The zeros are free copies. If more copies are out than exist, the earliest returns free none.
    heap = sorted([0] * copies_total + release_days)[-copies_total:]
    for _ in range(position - 1):
        heapreplace(heap, heap[0] + loan_days)
    return max(heap[0], 1)
