"""Finds the rows that a device has not seen. The session must read one snapshot."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.models import Annotation, Bookmark, DatabaseIdentity, ReadingState, User
from civic_shelf.sync.merge import StoredRow
from civic_shelf.sync.schemas import MAX_ROW_COUNT

SYNCED_MODELS: list[type[StoredRow]] = [ReadingState, Bookmark, Annotation]

SELECT_DATABASE_ID = select(DatabaseIdentity.database_id)
SELECT_LATEST_REVISION = select(User.sync_revision).where(User.id == bindparam("user_id"))
NEWER_ROW_STATEMENTS = [
    select(model)
    .where(model.user_id == bindparam("user_id"), model.revision > bindparam("cursor"))
    .order_by(model.revision)
    .limit(MAX_ROW_COUNT + 1)
    for model in SYNCED_MODELS
]


@dataclass(frozen=True)
class PullResult:
    rows: list[StoredRow]
    cursor: int
    has_more: bool


def pull_rows(session: Session, user_id: UUID, cursor: int) -> PullResult:
    """Return the oldest revisions after `cursor`, at most MAX_ROW_COUNT of them."""
    latest_revision = session.scalar(SELECT_LATEST_REVISION, {"user_id": user_id}) or 0
    if cursor >= latest_revision:
        return PullResult([], latest_revision, has_more=False)

    rows: list[StoredRow] = []
    for statement in NEWER_ROW_STATEMENTS:
        rows += session.scalars(statement, {"user_id": user_id, "cursor": cursor})
    if len(rows) <= MAX_ROW_COUNT:
        return PullResult(rows, latest_revision, has_more=False)

    page = sorted(rows, key=lambda row: row.revision)[:MAX_ROW_COUNT]
    return PullResult(page, page[-1].revision, has_more=True)


def get_database_id(session: Session) -> UUID:
    return session.scalars(SELECT_DATABASE_ID).one()
