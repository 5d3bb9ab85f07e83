from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.context import Context
from civic_shelf.locks import lock_user
from civic_shelf.notifications import schemas, service
from civic_shelf.notifications.stream import serve_socket
from civic_shelf.pagination import Pagination

router = APIRouter(prefix="/notifications", tags=["notifications"])
# The socket authenticates by its first message, so it stays outside the bearer-token routers.
stream_router = APIRouter(prefix="/notifications")


@router.get("")
async def list_notifications(
    user: CurrentUser, page: Pagination, context: Context
) -> schemas.NotificationPage:
    """List the inbox, newest first. The push toggles do not filter it."""
    rows, next_cursor = await context.database.run_read(
        lambda session: service.list_notifications(session, user.id, page)
    )
    return schemas.NotificationPage(items=[row._asdict() for row in rows], next_cursor=next_cursor)


@router.post("/read", status_code=204)
def mark_notifications_read(
    body: schemas.MarkReadRequest, user: CurrentUser, context: Context
) -> None:
    """Mark inbox items as read. An id that is not in the inbox is ignored."""
    with context.database.begin_write() as session:
        service.mark_notifications_read(
            session, lock_user(session, user.id), body.ids, context.get_now()
        )


@stream_router.websocket("/stream")
async def stream_notifications(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        close_code = await serve_socket(websocket, context, websocket.app.state.notification_hub)
        await websocket.close(close_code)
