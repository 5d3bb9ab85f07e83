"""Availability as SQL expressions, correlated to Title and evaluated at the parameter `now`.

They give the values that `recalculate_hold_queue` would leave, so a read is never stale when a
loan has expired or a hold has lapsed and the scheduler has not recorded it yet.
"""

from enum import StrEnum
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, bindparam, case, func, literal_column, select
from sqlalchemy.orm import InstrumentedAttribute

from civic_shelf.database import Greatest
from civic_shelf.models import Hold, HoldState, Loan, LoanState, Title, UtcDateTime


def has_state(column: InstrumentedAttribute[Any], state: StrEnum) -> ColumnElement[bool]:
    # A partial index matches a literal; for a bound value SQLite plans again on every execution.
    return column == literal_column(f"'{state}'")


def count_per_title(model: type[Loan | Hold], condition: ColumnElement[bool]) -> ScalarSelect[int]:
    statement = select(func.count()).where(model.title_id == Title.id, condition)
    return statement.correlate(Title).scalar_subquery()


NOW = bindparam("now", type_=UtcDateTime)

IS_ACTIVE_LOAN = has_state(Loan.state, LoanState.ACTIVE) & (Loan.due_at > NOW)
IS_OVERDUE_LOAN = has_state(Loan.state, LoanState.ACTIVE) & (Loan.due_at <= NOW)
IS_WAITING_HOLD = has_state(Hold.state, HoldState.WAITING)
IS_READY_HOLD = has_state(Hold.state, HoldState.READY) & (Hold.expires_at > NOW)
IS_OVERDUE_HOLD = has_state(Hold.state, HoldState.READY) & (Hold.expires_at <= NOW)
IS_OPEN_HOLD = IS_WAITING_HOLD | IS_READY_HOLD

WAITING_HOLD_COUNT = count_per_title(Hold, IS_WAITING_HOLD)
READY_HOLD_COUNT = count_per_title(Hold, IS_READY_HOLD)
UNRESERVED_COPY_COUNT = Greatest(
    Title.copies_total - count_per_title(Loan, IS_ACTIVE_LOAN) - READY_HOLD_COUNT, 0
)

COPIES_AVAILABLE = case(
    (Title.unlimited_copies, Title.copies_total),
    else_=Greatest(UNRESERVED_COPY_COUNT - WAITING_HOLD_COUNT, 0),
).label("copies_available")

QUEUE_LENGTH = case(
    # Most titles have no queue, and this branch spares them three more counts.
    (Title.unlimited_copies | (WAITING_HOLD_COUNT == 0), 0),
    else_=Greatest(WAITING_HOLD_COUNT - UNRESERVED_COPY_COUNT, 0),
).label("queue_length")
