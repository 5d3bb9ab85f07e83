"""The one function that moves a title's queue forward."""

from datetime import datetime, timedelta

from sqlalchemy import Integer, bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.circulation.availability import (
    IS_OPEN_HOLD,
    IS_OVERDUE_HOLD,
    IS_OVERDUE_LOAN,
    IS_WAITING_HOLD,
    UNRESERVED_COPY_COUNT,
)
from civic_shelf.models import Hold, HoldState, Loan, LoanState, NotificationType, Title, User
from civic_shelf.notifications.outbox import enqueue_hold_ready_email
from civic_shelf.notifications.service import notify_owners

READY_HOLD_DURATION = timedelta(hours=48)

SELECT_OVERDUE_LOANS = select(Loan).where(Loan.title_id == bindparam("title_id"), IS_OVERDUE_LOAN)
IS_TITLE_HOLD = Hold.title_id == bindparam("title_id")
SELECT_OVERDUE_HOLDS = select(Hold).where(IS_TITLE_HOLD, IS_OVERDUE_HOLD)
SELECT_OPEN_HOLDS = select(Hold).where(IS_TITLE_HOLD, IS_OPEN_HOLD)
SELECT_QUEUE = (
    select(Hold, User.push_queue)
    .join(User)
    .where(IS_TITLE_HOLD, IS_WAITING_HOLD)
    .order_by(Hold.created_at)
)
SELECT_QUEUE_HEAD = SELECT_QUEUE.limit(bindparam("copy_count", type_=Integer))
COUNT_UNRESERVED_COPIES = select(UNRESERVED_COPY_COUNT).where(Title.id == bindparam("title_id"))


def recalculate_hold_queue(session: Session, title: Title, now: datetime) -> None:
    """End overdue loans and holds, then give each free copy to the oldest waiting hold.

    An inactive title's holds are cancelled instead. The function is idempotent.
    The caller holds the title row lock.
    """
    _expire_overdue_loans(session, title, now)
    _lapse_overdue_holds(session, title, now)
    if title.active:
        _promote_waiting_holds(session, title, now)
    else:
        _cancel_open_holds(session, title, now)


def _expire_overdue_loans(session: Session, title: Title, now: datetime) -> None:
    for loan in session.scalars(SELECT_OVERDUE_LOANS, _get_parameters(title, now)).all():
        loan.state = LoanState.EXPIRED


def _lapse_overdue_holds(session: Session, title: Title, now: datetime) -> None:
    holds = session.scalars(SELECT_OVERDUE_HOLDS, _get_parameters(title, now)).all()
    for hold in holds:
        hold.state = HoldState.LAPSED
    notify_owners(session, NotificationType.HOLD_LAPSED, title, holds, now)


def _promote_waiting_holds(session: Session, title: Title, now: datetime) -> None:
    parameters = _get_parameters(title, now)
    statement = SELECT_QUEUE
    if not title.unlimited_copies:
        parameters["copy_count"] = session.scalar(COUNT_UNRESERVED_COPIES, parameters)
        statement = SELECT_QUEUE_HEAD

    rows = session.execute(statement, parameters).all()
    for hold, is_email_enabled in rows:
        hold.state = HoldState.READY
        hold.notified_at = now
        hold.expires_at = now + READY_HOLD_DURATION
        if is_email_enabled:
            enqueue_hold_ready_email(session, hold, now)
    notify_owners(session, NotificationType.QUEUE, title, [hold for hold, _ in rows], now)


def _cancel_open_holds(session: Session, title: Title, now: datetime) -> None:
    holds = session.scalars(SELECT_OPEN_HOLDS, _get_parameters(title, now)).all()
    for hold in holds:
        hold.state = HoldState.CANCELLED
    notify_owners(session, NotificationType.HOLD_CANCELLED, title, holds, now)


def _get_parameters(title: Title, now: datetime) -> dict[str, object]:
    return {"title_id": title.id, "now": now}
