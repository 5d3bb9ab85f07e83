"""Applies the passing of time to loans and holds.

Each title gets its own short transaction, so borrowers never wait for a whole run. The work is
checked again under the title lock, so several processes can run the same job.
"""

from collections.abc import Callable, Mapping
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Executable, bindparam, select, union_all
from sqlalchemy.orm import Session

from civic_shelf.circulation.availability import (
    IS_ACTIVE_LOAN,
    IS_OVERDUE_HOLD,
    IS_OVERDUE_LOAN,
    IS_WAITING_HOLD,
    UNRESERVED_COPY_COUNT,
)
from civic_shelf.circulation.hold_queue import recalculate_hold_queue
from civic_shelf.context import AppContext
from civic_shelf.locks import lock_title
from civic_shelf.models import Hold, Loan, NotificationType, Title
from civic_shelf.notifications.service import notify_owners

REMINDER_LEAD_TIME = timedelta(hours=24)

NEEDS_REMINDER = (
    IS_ACTIVE_LOAN & Loan.reminded_at.is_(None) & (Loan.due_at <= bindparam("latest_due_at"))
)
SELECT_OVERDUE_TITLE_IDS = union_all(
    select(Loan.title_id).where(IS_OVERDUE_LOAN), select(Hold.title_id).where(IS_OVERDUE_HOLD)
)
SELECT_STALE_TITLE_IDS_OF_USER = (
    select(Title.id)
    .join(Hold)
    .where(Hold.user_id == bindparam("user_id"), IS_WAITING_HOLD, UNRESERVED_COPY_COUNT > 0)
)


def recalculate_overdue_queues(context: AppContext) -> None:
    """Record expired loans and lapsed holds, and pass their copies on."""
    parameters = {"now": context.get_now()}
    _update_titles(context, SELECT_OVERDUE_TITLE_IDS, parameters, recalculate_hold_queue)


def recalculate_user_queues(context: AppContext, user_id: UUID) -> None:
    """Do the scheduler's pending work for the queues that a user waits in."""
    parameters = {"user_id": user_id, "now": context.get_now()}
    _update_titles(context, SELECT_STALE_TITLE_IDS_OF_USER, parameters, recalculate_hold_queue)


def send_due_reminders(context: AppContext) -> None:
    parameters = _get_reminder_parameters(context.get_now())
    statement = select(Loan.title_id).where(NEEDS_REMINDER)
    _update_titles(context, statement, parameters, _remind_borrowers)


def _update_titles(
    context: AppContext,
    select_title_ids: Executable,
    parameters: Mapping[str, object],
    update_title: Callable[[Session, Title, datetime], None],
) -> None:
    with context.database.begin_read() as session:
        title_ids = set(session.scalars(select_title_ids, parameters))
    for title_id in title_ids:
        with context.database.begin_write() as session:
            update_title(session, lock_title(session, title_id), context.get_now())


def _remind_borrowers(session: Session, title: Title, now: datetime) -> None:
    statement = select(Loan).where(Loan.title_id == title.id, NEEDS_REMINDER)
    loans = session.scalars(statement, _get_reminder_parameters(now)).all()
    for loan in loans:
        loan.reminded_at = now
    notify_owners(session, NotificationType.DUE, title, loans, now)


def _get_reminder_parameters(now: datetime) -> dict[str, datetime]:
    return {"now": now, "latest_due_at": now + REMINDER_LEAD_TIME}
