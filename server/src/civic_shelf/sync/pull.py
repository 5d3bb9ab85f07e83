"""Finds the rows that a device has not seen."""

from dataclasses import dataclass
from uuid import UUID

from anyio import to_thread
from sqlalchemy import bindparam, select

from civic_shelf.database import Database
from civic_shelf.models import Annotation, Bookmark, DatabaseIdentity, ReadingState, User
from civic_shelf.sync.merge import StoredRow
from civic_shelf.sync.schemas import MAX_ROW_COUNT

SYNCED_MODELS: list[type[StoredRow]] = [ReadingState, Bookmark, Annotation]

SELECT_SYNC_STATE = select(
    DatabaseIdentity.database_id,
    select(User.sync_revision).where(User.id == bindparam("user_id")).scalar_subquery(),
)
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
    database_id: UUID


async def pull_rows(database: Database, user_id: UUID, cursor: int) -> PullResult:
    """Return the oldest revisions after `cursor`, at most MAX_ROW_COUNT of them."""
    ((database_id, revision),) = await database.fetch_rows(SELECT_SYNC_STATE, {"user_id": user_id})
    latest_revision = revision or 0
    rows: list[StoredRow] = []
    if cursor < latest_revision:
        rows = await to_thread.run_sync(_list_newer_rows, database, user_id, cursor)

    page = rows[:MAX_ROW_COUNT]
    next_cursor = page[-1].revision if page else latest_revision
    return PullResult(page, next_cursor, len(rows) > MAX_ROW_COUNT, database_id)


def _list_newer_rows(database: Database, user_id: UUID, cursor: int) -> list[StoredRow]:
    rows: list[StoredRow] = []
    # One snapshot, so that no revision below the newest row's is missing.
    with database.begin_read() as session:
        for statement in NEWER_ROW_STATEMENTS:
            rows += session.scalars(statement, {"user_id": user_id, "cursor": cursor})
    return sorted(rows, key=lambda row: row.revision)
