from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, UserId, UuidPrimaryKey


class RedemptionState(StrEnum):
    PENDING = "pending"
    FULFILLED = "fulfilled"
    REJECTED = "rejected"


class RewardIcon(StrEnum):
    GIFT = "gift"
    BOOKMARK = "bookmark"
    BAG = "bag"
    TICKET = "ticket"
    BOOK = "book"
    BADGE = "badge"


class Reward(Base):
    __tablename__ = "rewards"
    __table_args__ = (
        CheckConstraint("cost >= 1", name="cost"),
        CheckConstraint("stock >= 0", name="stock"),
        Index(None, "cost", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    icon: Mapped[RewardIcon] = mapped_column(default=RewardIcon.GIFT)
    cost: Mapped[int]
    stock: Mapped[int]
    active: Mapped[bool] = mapped_column(default=True)


class Redemption(Base):
    __tablename__ = "redemptions"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(None, "state", "created_at", "id"),
        Index(None, "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    reward_id: Mapped[UUID] = mapped_column(ForeignKey("rewards.id"))
    cost: Mapped[int]
    state: Mapped[RedemptionState] = mapped_column(default=RedemptionState.PENDING)
    claim_code: Mapped[str]
    created_at: Mapped[datetime]
