from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from civic_shelf.pagination import Page
from civic_shelf.schemas import ApiModel, RequestModel, ResponseTimestamp, Timestamp

EventTitle = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
Body = Annotated[str, StringConstraints(strip_whitespace=True, max_length=10_000)]
Venue = Annotated[str, StringConstraints(strip_whitespace=True, max_length=300)]


class Event(ApiModel):
    id: UUID
    title: str
    body: str
    starts_at: ResponseTimestamp
    ends_at: ResponseTimestamp
    venue: str
    online: bool
    image_key: str | None
    published_at: ResponseTimestamp | None


class EventPage(Page[Event]):
    pass


class EventCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    title: EventTitle
    body: Body = ""
    starts_at: Timestamp
    ends_at: Timestamp
    venue: Venue = ""
    online: bool = False


class EventUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    title: EventTitle | None = None
    body: Body | None = None
    starts_at: Timestamp | None = None
    ends_at: Timestamp | None = None
    venue: Venue | None = None
    online: bool | None = None
