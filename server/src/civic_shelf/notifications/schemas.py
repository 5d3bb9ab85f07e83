from typing import Literal
from uuid import UUID

from pydantic import Field

from civic_shelf.models import NotificationType
from civic_shelf.pagination import Page
from civic_shelf.schemas import ApiModel, RequestModel, ResponseTimestamp

MAX_READ_IDS = 500


class Notification(ApiModel):
    id: UUID
    type: NotificationType
    ref_id: UUID = Field(description="The id of the hold, loan, event or redemption.")
    title_id: UUID | None
    subject: str = Field(description="The name of the book, event or reward.")
    created_at: ResponseTimestamp
    read_at: ResponseTimestamp | None


class PushedNotification(Notification):
    refetch_delay_ms: int = 0


class NotificationPage(Page[Notification]):
    pass


class MarkReadRequest(RequestModel):
    ids: list[UUID] = Field(max_length=MAX_READ_IDS)


class AuthenticationMessage(RequestModel):
    access_token: str


class PingMessage(RequestModel):
    type: Literal["ping"]
