"""Finds the rows that a device has not seen. The session must read one snapshot."""

from dataclasses import dataclass
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.models import Annotation, Bookmark, DatabaseIdentity, ReadingState, User
from civic_shelf.sync.merge import StoredRow
from civic_shelf.sync.schemas import MAX_ROW_COUNT

StoredRowT = TypeVar("StoredRowT", ReadingState, Bookmark, Annotation)


@dataclass(frozen=True)
class PullResult:
    rows: list[StoredRow]
    cursor: int
    has_more: bool


def pull_rows(session: Session, user_id: UUID, cursor: int) -> PullResult:
    """Return the oldest revisions after `cursor`, at most MAX_ROW_COUNT of them."""
    latest_revision = session.scalar(select(User.sync_revision).where(User.id == user_id)) or 0
    if cursor >= latest_revision:
        return PullResult([], latest_revision, has_more=False)

    rows: list[StoredRow] = [
        *_list_newer_rows(session, ReadingState, user_id, cursor),
        *_list_newer_rows(session, Bookmark, user_id, cursor),
        *_list_newer_rows(session, Annotation, user_id, cursor),
    ]
    if len(rows) <= MAX_ROW_COUNT:
        return PullResult(rows, latest_revision, has_more=False)

    page = sorted(rows, key=lambda row: row.revision)[:MAX_ROW_COUNT]
    return PullResult(page, page[-1].revision, has_more=True)


def get_database_id(session: Session) -> UUID:
    return session.scalars(select(DatabaseIdentity.database_id)).one()


def _list_newer_rows(
    session: Session, model: type[StoredRowT], user_id: UUID, cursor: int
) -> list[StoredRowT]:
    statement = (
        select(model)
        .where(model.user_id == user_id, model.revision > cursor)
        .order_by(model.revision)
        .limit(MAX_ROW_COUNT + 1)
    )
    return list(session.scalars(statement))
