from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from civic_shelf.models import RedemptionState, RewardIcon
from civic_shelf.pagination import Page
from civic_shelf.schemas import ApiModel, RequestModel, ResponseTimestamp

Name = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]
Description = Annotated[str, StringConstraints(strip_whitespace=True, max_length=2_000)]
Cost = Annotated[int, Field(ge=1, le=1_000_000)]
Stock = Annotated[int, Field(ge=0, le=1_000_000)]


class Reward(ApiModel):
    id: UUID
    name: str
    description: str
    icon: RewardIcon
    cost: int
    stock: int
    active: bool


class RewardPage(Page[Reward]):
    pass


class RewardCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    name: Name
    description: Description = ""
    icon: RewardIcon = RewardIcon.GIFT
    cost: Cost
    stock: Stock
    active: bool = True


class RewardUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    name: Name | None = None
    description: Description | None = None
    icon: RewardIcon | None = None
    cost: Cost | None = None
    stock: Stock | None = None
    active: bool | None = None


class Redemption(ApiModel):
    id: UUID
    user_id: UUID
    reward_id: UUID
    reward_name: str
    cost: int
    state: RedemptionState
    claim_code: str
    created_at: ResponseTimestamp


class RedemptionPage(Page[Redemption]):
    pass


class AdminRedemption(Redemption):
    reader_name: str
    points_earned: int = Field(description="Points that the reader earned before redeeming.")
    earning_day_count: int = Field(description="The number of UTC days on which they earned them.")


class AdminRedemptionPage(Page[AdminRedemption]):
    pass


class RedemptionCreate(RequestModel):
    id: UUID
    reward_id: UUID


class RedemptionUpdate(RequestModel):
    state: Literal[RedemptionState.FULFILLED, RedemptionState.REJECTED]
