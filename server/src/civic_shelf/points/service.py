"""The points ledger. Every writer holds the user's row lock."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from civic_shelf.models import PointEntry, PointReason, Title, User
from civic_shelf.pagination import Keyset, PageRequest

POINTS_BY_REASON = {PointReason.BORROW: 5, PointReason.FINISH: 20}
NEWEST_FIRST = Keyset(PointEntry.created_at, PointEntry.id, descending=True)


def record_entry(session: Session, user: User, entry: PointEntry) -> None:
    """Append `entry`. Nothing else changes `points_balance`, so it equals the ledger's sum."""
    entry.user_id = user.id
    user.points_balance += entry.delta
    session.add(entry)


def award_borrow_points(session: Session, user: User, title: Title, now: datetime) -> int:
    return _award_once(session, user, title, PointReason.BORROW, now)


def award_finish_points(session: Session, user: User, title: Title, now: datetime) -> int:
    return _award_once(session, user, title, PointReason.FINISH, now)


def get_balance(session: Session, user_id: UUID) -> int:
    return session.scalar(select(User.points_balance).where(User.id == user_id)) or 0


def list_entries(
    session: Session, user_id: UUID, page: PageRequest
) -> tuple[Sequence[PointEntry], str | None]:
    statement = select(PointEntry).where(PointEntry.user_id == user_id)
    return NEWEST_FIRST.fetch_page(session, statement, page)


def _award_once(
    session: Session, user: User, title: Title, reason: PointReason, now: datetime
) -> int:
    """Return the points awarded: 0 if `user` already has an entry for `title` and `reason`."""
    entry_exists = exists().where(
        PointEntry.user_id == user.id, PointEntry.reason == reason, PointEntry.ref_id == title.id
    )
    if session.scalar(select(entry_exists)):
        return 0

    delta = POINTS_BY_REASON[reason]
    entry = PointEntry(
        delta=delta, reason=reason, ref_id=title.id, subject=title.title, created_at=now
    )
    record_entry(session, user, entry)
    return delta
