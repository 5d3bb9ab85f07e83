from uuid import UUID

from pydantic import Field

from civic_shelf.models import PointReason
from civic_shelf.pagination import Page
from civic_shelf.schemas import ApiModel, ResponseTimestamp


class PointEntry(ApiModel):
    id: UUID
    user_id: UUID
    delta: int
    reason: PointReason
    ref_id: UUID = Field(description="The title of an award, or the redemption.")
    subject: str = Field(description="The book's or reward's name when the entry was made.")
    created_at: ResponseTimestamp


class PointPage(Page[PointEntry]):
    balance: int
