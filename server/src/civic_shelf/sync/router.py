from datetime import datetime
from uuid import UUID

from fastapi import APIRouter

from civic_shelf import models
from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.context import Context
from civic_shelf.locks import lock_user
from civic_shelf.sync.pull import PullResult, get_database_id, pull_rows
from civic_shelf.sync.push import PushResult, push_rows
from civic_shelf.sync.schemas import Annotation, Bookmark, ReadingState, SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
def sync_reading_data(body: SyncRequest, context: Context, user: CurrentUser) -> SyncResponse:
    """Store the pushed rows. Return their stored versions and the rows newer than `cursor`."""
    pushed = PushResult()
    if body.row_count > 0:
        with context.database.begin_write() as session:
            pushed = push_rows(session, lock_user(session, user.id), body, context.get_now())

    with context.database.begin_read() as session:
        pulled = pull_rows(session, user.id, body.cursor)
        return _build_response(pushed, pulled, get_database_id(session), context.get_now())


def _build_response(
    pushed: PushResult, pulled: PullResult, database_id: UUID, now: datetime
) -> SyncResponse:
    # A row can be in both results. The pull ran later, so its version replaces the other.
    rows = pushed.stored_rows + pulled.rows
    states = {row.title_id: row for row in rows if isinstance(row, models.ReadingState)}
    bookmarks = {row.id: row for row in rows if isinstance(row, models.Bookmark)}
    annotations = {row.id: row for row in rows if isinstance(row, models.Annotation)}
    return SyncResponse(
        reading_states=[ReadingState.model_validate(row) for row in states.values()],
        bookmarks=[Bookmark.model_validate(row) for row in bookmarks.values()],
        annotations=[Annotation.model_validate(row) for row in annotations.values()],
        cursor=pulled.cursor,
        has_more=pulled.has_more,
        server_time=now,
        database_id=database_id,
        rejected_rows=pushed.rejected_rows,
        points_awarded=pushed.points_awarded,
    )
