from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped

from civic_shelf.models.base import Base, UserId, UuidPrimaryKey


class PointReason(StrEnum):
    BORROW = "borrow"
    FINISH = "finish"
    REDEEM = "redeem"
    REFUND = "refund"


class PointEntry(Base):
    __tablename__ = "point_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "reason", "ref_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    delta: Mapped[int]
    reason: Mapped[PointReason]
    ref_id: Mapped[UUID]
    subject: Mapped[str]
    created_at: Mapped[datetime]
