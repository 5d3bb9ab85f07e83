from collections.abc import Sequence
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Request

from civic_shelf import models
from civic_shelf.context import AppContext, Context
from civic_shelf.errors import InvalidFieldsError, NotFoundError, describe_errors
from civic_shelf.events import service
from civic_shelf.events.schemas import Event, EventCreate, EventPage, EventUpdate
from civic_shelf.ingest.errors import UPLOAD_ERRORS
from civic_shelf.ingest.images import receive_image
from civic_shelf.ingest.storage import remove_image
from civic_shelf.ingest.upload import UPLOAD_OPENAPI
from civic_shelf.pagination import Pagination

router = APIRouter(prefix="/events", tags=["events"])
admin_router = APIRouter(prefix="/admin/events", tags=["events"])


@router.get("")
async def list_events(context: Context, page: Pagination) -> EventPage:
    """Published events that have not ended, soonest first."""
    return await context.database.run_read(
        lambda session: _build_page(*service.list_upcoming_events(session, page, context.get_now()))
    )


@router.get("/{event_id}", responses=describe_errors(NotFoundError))
def get_event(event_id: UUID, context: Context) -> Event:
    """A published event that has not ended."""
    with context.database.begin_read() as session:
        event = service.get_upcoming_event(session, event_id, context.get_now())
        return Event.model_validate(event)


@admin_router.get("")
def list_admin_events(context: Context, page: Pagination) -> EventPage:
    """Every event, drafts included, latest `endsAt` first."""
    with context.database.begin_read() as session:
        return _build_page(*service.list_all_events(session, page))


@admin_router.post("", status_code=201)
def create_event(body: EventCreate, context: Context) -> Event:
    """Create a draft."""
    with context.database.begin_write() as session:
        return Event.model_validate(service.create_event(session, body))


@admin_router.get("/{event_id}", responses=describe_errors(NotFoundError))
def get_admin_event(event_id: UUID, context: Context) -> Event:
    with context.database.begin_read() as session:
        return Event.model_validate(service.get_event(session, event_id))


@admin_router.patch("/{event_id}", responses=describe_errors(NotFoundError))
def update_event(event_id: UUID, body: EventUpdate, context: Context) -> Event:
    with context.database.begin_write() as session:
        return Event.model_validate(service.update_event(session, event_id, body))


@admin_router.delete("/{event_id}", status_code=204)
def delete_event(event_id: UUID, context: Context) -> None:
    """Delete the event and its inbox item. A repeat also answers 204."""
    with context.database.begin_write() as session:
        image_key = service.delete_event(session, event_id)
    remove_image(context.settings.data_directory, image_key)


@admin_router.post("/{event_id}/publish", responses=describe_errors(NotFoundError))
def publish_event(event_id: UUID, context: Context) -> Event:
    """Publish the event. Readers are notified the first time only."""
    with context.database.begin_write() as session:
        return Event.model_validate(service.publish_event(session, event_id, context.get_now()))


@admin_router.post(
    "/{event_id}/image",
    openapi_extra=UPLOAD_OPENAPI,
    responses=describe_errors(NotFoundError, InvalidFieldsError, *UPLOAD_ERRORS),
)
async def upload_event_image(event_id: UUID, request: Request, context: Context) -> Event:
    # An unknown event is refused before the body is read.
    await to_thread.run_sync(get_admin_event, event_id, context)
    async with receive_image(request, context.settings.data_directory) as image_key:
        return await to_thread.run_sync(_replace_image, context, event_id, image_key)


@admin_router.delete("/{event_id}/image", responses=describe_errors(NotFoundError))
def delete_event_image(event_id: UUID, context: Context) -> Event:
    return _replace_image(context, event_id, None)


def _replace_image(context: AppContext, event_id: UUID, image_key: str | None) -> Event:
    with context.database.begin_write() as session:
        event = service.lock_event(session, event_id)
        previous_key, event.image_key = event.image_key, image_key
    remove_image(context.settings.data_directory, previous_key)
    return Event.model_validate(event)


def _build_page(events: Sequence[models.Event], next_cursor: str | None) -> EventPage:
    items = [Event.model_validate(event) for event in events]
    return EventPage(items=items, next_cursor=next_cursor)
