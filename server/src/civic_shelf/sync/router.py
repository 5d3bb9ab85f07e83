from datetime import datetime
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter

from civic_shelf import models
from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.context import AppContext, Context
from civic_shelf.locks import lock_user
from civic_shelf.sync.pull import PullResult, pull_rows
from civic_shelf.sync.push import PushResult, push_rows
from civic_shelf.sync.schemas import Annotation, Bookmark, ReadingState, SyncRequest, SyncResponse

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_reading_data(body: SyncRequest, context: Context, user: CurrentUser) -> SyncResponse:
    """Store the pushed rows. Return their stored versions and the rows newer than `cursor`."""
    pushed = PushResult()
    if body.row_count > 0:
        pushed = await to_thread.run_sync(_commit_rows, context, user.id, body)
    pulled = await pull_rows(context.database, user.id, _skip_pushed_revisions(body.cursor, pushed))
    return _build_response(pushed, pulled, context.get_now())


def _commit_rows(context: AppContext, user_id: UUID, body: SyncRequest) -> PushResult:
    with context.database.begin_write() as session:
        return push_rows(session, lock_user(session, user_id), body, context.get_now())


def _skip_pushed_revisions(cursor: int, pushed: PushResult) -> int:
    """Advance `cursor` over rows that the response already holds, which is usually all of them."""
    pushed_revisions = {row.revision for row in pushed.stored_rows}
    while cursor + 1 in pushed_revisions:
        cursor += 1
    return cursor


def _build_response(pushed: PushResult, pulled: PullResult, now: datetime) -> SyncResponse:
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
        database_id=pulled.database_id,
        rejected_rows=pushed.rejected_rows,
        points_awarded=pushed.points_awarded,
    )
