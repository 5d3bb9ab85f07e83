from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.errors import InvalidFieldsError, NotFoundError
from civic_shelf.events.schemas import EventCreate, EventUpdate
from civic_shelf.inserts import insert_once
from civic_shelf.locks import lock_row
from civic_shelf.models import Event
from civic_shelf.notifications.service import broadcast_event, delete_event_broadcast
from civic_shelf.pagination import Keyset, PageRequest

SOONEST_FIRST = Keyset(Event.starts_at, Event.id)
LATEST_FIRST = Keyset(Event.ends_at, Event.id, descending=True)
SELECT_UPCOMING_EVENTS = select(Event).where(
    Event.published_at.is_not(None), Event.ends_at > bindparam("now")
)


def list_upcoming_events(
    session: Session, page: PageRequest, now: datetime
) -> tuple[Sequence[Event], str | None]:
    return SOONEST_FIRST.fetch_page(session, SELECT_UPCOMING_EVENTS, page, now=now)


def list_all_events(session: Session, page: PageRequest) -> tuple[Sequence[Event], str | None]:
    return LATEST_FIRST.fetch_page(session, select(Event), page)


def get_upcoming_event(session: Session, event_id: UUID, now: datetime) -> Event:
    statement = SELECT_UPCOMING_EVENTS.where(Event.id == event_id)
    return _require_event(session.scalar(statement, {"now": now}), event_id)


def get_event(session: Session, event_id: UUID) -> Event:
    return _require_event(session.get(Event, event_id), event_id)


def lock_event(session: Session, event_id: UUID) -> Event:
    return _require_event(lock_row(session, Event, event_id), event_id)


def create_event(session: Session, values: EventCreate) -> Event:
    """Insert a draft, or return the event that already has `values.id`."""
    event = Event(**values.model_dump())
    _check_time_range(event)
    return insert_once(session, event)


def update_event(session: Session, event_id: UUID, changes: EventUpdate) -> Event:
    event = lock_event(session, event_id)
    for name, value in changes.model_dump(exclude_none=True).items():
        setattr(event, name, value)
    _check_time_range(event)
    return event


def publish_event(session: Session, event_id: UUID, now: datetime) -> Event:
    """Publish a draft and notify readers, unless it has ended. A repeat changes nothing."""
    event = lock_event(session, event_id)
    if event.published_at is None:
        event.published_at = now
        if event.ends_at > now:
            broadcast_event(session, event, now)
    return event


def delete_event(session: Session, event_id: UUID) -> str | None:
    """Delete the event if it exists, and return the key of its image."""
    event = lock_row(session, Event, event_id)
    if event is None:
        return None
    session.delete(event)
    delete_event_broadcast(session, event_id)
    return event.image_key


def _require_event(event: Event | None, event_id: UUID) -> Event:
    if event is None:
        raise NotFoundError(f"event_id={event_id} was not found")
    return event


def _check_time_range(event: Event) -> None:
    if event.ends_at < event.starts_at:
        message = f"must not be before startsAt={event.starts_at.isoformat()}"
        raise InvalidFieldsError({"endsAt": message})
