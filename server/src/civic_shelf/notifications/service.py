"""Creates and lists notifications. Delivery happens after commit, from the table."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select, update
from sqlalchemy.orm import Session

from civic_shelf.database import AnyRow
from civic_shelf.models import (
    Event,
    Hold,
    Loan,
    Notification,
    NotificationSequence,
    NotificationType,
    ReadReceipt,
    Title,
    User,
)
from civic_shelf.pagination import Keyset, PageRequest

NEWEST_FIRST = Keyset(Notification.sequence_number, descending=True)

IS_PERSONAL = Notification.user_id == bindparam("user_id")
IS_BROADCAST_SINCE_SIGNUP = Notification.user_id.is_(None) & (
    Notification.created_at
    >= select(User.created_at).where(User.id == bindparam("user_id")).scalar_subquery()
)
SELECT_WITH_READ_TIME = select(Notification.__table__, ReadReceipt.read_at).outerjoin(
    ReadReceipt,
    (ReadReceipt.notification_id == Notification.id)
    & (ReadReceipt.user_id == bindparam("user_id")),
)
# Each reads one page from the index; a single statement with OR would sort the whole inbox.
INBOX_STATEMENTS = (
    SELECT_WITH_READ_TIME.where(IS_PERSONAL),
    SELECT_WITH_READ_TIME.where(IS_BROADCAST_SINCE_SIGNUP),
)


def create_notification(
    session: Session,
    notification_type: NotificationType,
    *,
    user_id: UUID | None,
    ref_id: UUID,
    subject: str,
    now: datetime,
) -> None:
    notification = Notification(
        type=notification_type, user_id=user_id, ref_id=ref_id, subject=subject, created_at=now
    )
    _insert_notifications(session, [notification])


def notify_owners(
    session: Session,
    notification_type: NotificationType,
    title: Title,
    rows: Sequence[Loan | Hold],
    now: datetime,
) -> None:
    """Notify the owner of each loan or hold of `title`."""
    notifications = [
        Notification(
            type=notification_type,
            user_id=row.user_id,
            ref_id=row.id,
            title_id=title.id,
            subject=title.title,
            created_at=now,
        )
        for row in rows
    ]
    if notifications:
        _insert_notifications(session, notifications)


def broadcast_event(session: Session, event: Event, now: datetime) -> None:
    """Notify every user with one row, so the cost does not grow with their number."""
    create_notification(
        session, NotificationType.EVENT, user_id=None, ref_id=event.id, subject=event.title, now=now
    )


def delete_event_broadcast(session: Session, event_id: UUID) -> None:
    session.execute(
        delete(Notification).where(Notification.user_id.is_(None), Notification.ref_id == event_id)
    )


def list_notifications(
    session: Session, user_id: UUID, page: PageRequest
) -> tuple[Sequence[AnyRow], str | None]:
    parameters = {"user_id": user_id, **NEWEST_FIRST.get_parameters(page)}
    rows: list[AnyRow] = []
    for statement in INBOX_STATEMENTS:
        statement = NEWEST_FIRST.paginate_statement(statement, has_cursor=page.cursor is not None)
        rows += session.execute(statement, parameters)
    rows.sort(key=lambda row: row.sequence_number, reverse=True)
    return NEWEST_FIRST.split_rows(rows, page)


def mark_notifications_read(
    session: Session, user: User, notification_ids: Sequence[UUID], now: datetime
) -> None:
    """Record the first read of each listed inbox item. The caller holds the user row lock."""
    statement = SELECT_WITH_READ_TIME.where(
        Notification.id.in_(notification_ids),
        IS_PERSONAL | IS_BROADCAST_SINCE_SIGNUP,
        ReadReceipt.read_at.is_(None),
    )
    for row in session.execute(statement, {"user_id": user.id}).all():
        session.add(ReadReceipt(user_id=user.id, notification_id=row.id, read_at=now))


def _insert_notifications(session: Session, notifications: Sequence[Notification]) -> None:
    last_number = session.scalars(
        update(NotificationSequence)
        .values(last_number=NotificationSequence.last_number + len(notifications))
        .returning(NotificationSequence.last_number)
    ).one()
    for number, notification in enumerate(notifications, last_number - len(notifications) + 1):
        notification.sequence_number = number
    session.add_all(notifications)
