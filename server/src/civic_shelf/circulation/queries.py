"""Reads of loans and holds."""

from collections.abc import Sequence
from datetime import datetime
from enum import StrEnum
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.orm import Session, aliased

from civic_shelf.circulation.availability import (
    COPIES_AVAILABLE,
    IS_ACTIVE_LOAN,
    IS_OPEN_HOLD,
    IS_OVERDUE_LOAN,
    IS_WAITING_HOLD,
    QUEUE_LENGTH,
    has_state,
)
from civic_shelf.errors import NotFoundError
from civic_shelf.models import Hold, HoldState, Loan, LoanState, Title, User
from civic_shelf.pagination import Keyset, PageRequest

RowT = TypeVar("RowT", Loan, Hold)


class LoanStateFilter(StrEnum):
    ACTIVE = "active"
    RETURNED = "returned"
    EXPIRED = "expired"
    ENDED = "ended"


NEWEST_LOAN_FIRST = Keyset(Loan.borrowed_at, Loan.id, descending=True)
OLDEST_HOLD_FIRST = Keyset(Hold.created_at, Hold.id)

IS_EXPIRED_LOAN = has_state(Loan.state, LoanState.EXPIRED) | IS_OVERDUE_LOAN
SELECT_LOANS = select(Loan).where(Loan.user_id == bindparam("user_id"))
SELECT_ACTIVE_LOANS = SELECT_LOANS.where(IS_ACTIVE_LOAN)
SELECT_LOANS_BY_STATE = {
    None: SELECT_LOANS,
    LoanStateFilter.ACTIVE: SELECT_ACTIVE_LOANS,
    LoanStateFilter.RETURNED: SELECT_LOANS.where(has_state(Loan.state, LoanState.RETURNED)),
    LoanStateFilter.EXPIRED: SELECT_LOANS.where(IS_EXPIRED_LOAN),
    LoanStateFilter.ENDED: SELECT_LOANS.where(~IS_ACTIVE_LOAN),
}
SELECT_OPEN_HOLDS = select(Hold).where(Hold.user_id == bindparam("user_id"), IS_OPEN_HOLD)
SELECT_COPIES_AVAILABLE = select(COPIES_AVAILABLE).where(Title.id == bindparam("title_id"))
SELECT_QUEUE_LENGTH = select(QUEUE_LENGTH).where(Title.id == bindparam("title_id"))

EarlierHold = aliased(Hold)
QUEUE_POSITION = (
    select(func.count())
    .where(
        EarlierHold.title_id == Hold.title_id,
        has_state(EarlierHold.state, HoldState.WAITING),
        EarlierHold.created_at <= Hold.created_at,
    )
    .scalar_subquery()
)
SELECT_QUEUE_POSITIONS = select(Hold.id, QUEUE_POSITION).where(
    Hold.user_id == bindparam("user_id"), IS_WAITING_HOLD
)


def get_own_row(session: Session, model: type[RowT], row_id: UUID, user: User) -> RowT:
    """Return a loan or hold of `user`. Another user's row is reported like a missing one."""
    row = session.get(model, row_id)
    if row is None or row.user_id != user.id:
        raise NotFoundError(f"id={row_id} is not one of this user's {model.__tablename__}")
    return row


def list_active_loans(session: Session, user: User, now: datetime) -> Sequence[Loan]:
    return session.scalars(SELECT_ACTIVE_LOANS, {"user_id": user.id, "now": now}).all()


def list_open_holds(session: Session, user: User, now: datetime) -> Sequence[Hold]:
    return session.scalars(SELECT_OPEN_HOLDS, {"user_id": user.id, "now": now}).all()


def count_available_copies(session: Session, title: Title, now: datetime) -> int:
    return int(session.scalars(SELECT_COPIES_AVAILABLE, {"title_id": title.id, "now": now}).one())


def get_queue_length(session: Session, title: Title, now: datetime) -> int:
    return int(session.scalars(SELECT_QUEUE_LENGTH, {"title_id": title.id, "now": now}).one())


def get_last_join_time(session: Session, title: Title) -> datetime | None:
    statement = select(func.max(Hold.created_at)).where(Hold.title_id == title.id, IS_WAITING_HOLD)
    return session.scalar(statement)


def get_queue_positions(session: Session, user_id: UUID) -> dict[UUID, int]:
    """Map the id of each waiting hold of a user to its position, where 1 is the first."""
    return dict(session.execute(SELECT_QUEUE_POSITIONS, {"user_id": user_id}).all())


def fetch_loan_page(
    session: Session, user_id: UUID, state: LoanStateFilter | None, page: PageRequest, now: datetime
) -> tuple[Sequence[Loan], str | None]:
    statement = SELECT_LOANS_BY_STATE[state]
    return NEWEST_LOAN_FIRST.fetch_page(session, statement, page, user_id=user_id, now=now)


def fetch_hold_page(
    session: Session, user_id: UUID, page: PageRequest, now: datetime
) -> tuple[Sequence[Hold], str | None]:
    return OLDEST_HOLD_FIRST.fetch_page(session, SELECT_OPEN_HOLDS, page, user_id=user_id, now=now)


def list_title_ids_in_use(session: Session, user: User) -> Sequence[UUID]:
    """List the titles of a user's loans and holds whose stored state has not ended."""
    on_loan = select(Loan.title_id).where(Loan.user_id == user.id, Loan.state == LoanState.ACTIVE)
    on_hold = select(Hold.title_id).where(
        Hold.user_id == user.id, Hold.state.in_([HoldState.WAITING, HoldState.READY])
    )
    return session.scalars(on_loan.union(on_hold)).all()
