from datetime import datetime
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, TitleId, UserId, UuidPrimaryKey


class LoanState(StrEnum):
    ACTIVE = "active"
    RETURNED = "returned"
    EXPIRED = "expired"


class HoldState(StrEnum):
    WAITING = "waiting"
    READY = "ready"
    FULFILLED = "fulfilled"
    LAPSED = "lapsed"
    CANCELLED = "cancelled"


def create_partial_index(name: str, *columns: str, where: str, unique: bool = False) -> Index:
    condition = text(where)
    return Index(name, *columns, unique=unique, sqlite_where=condition, postgresql_where=condition)


class Loan(Base):
    __tablename__ = "loans"
    __table_args__ = (
        CheckConstraint("(state = 'returned') = (returned_at IS NOT NULL)", name="returned_at"),
        create_partial_index(
            "uq_loans_active", "user_id", "title_id", where="state = 'active'", unique=True
        ),
        create_partial_index("ix_loans_active_due_at", "due_at", where="state = 'active'"),
        create_partial_index(
            "ix_loans_unreminded_due_at", "due_at", where="state = 'active' AND reminded_at IS NULL"
        ),
        Index(None, "title_id", "state", "due_at"),
        Index(None, "user_id", "title_id"),
        Index(None, "user_id", "borrowed_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    title_id: Mapped[TitleId]
    # The stored state lags: a loan past due_at has expired even while this says active.
    state: Mapped[LoanState] = mapped_column(default=LoanState.ACTIVE)
    borrowed_at: Mapped[datetime] = mapped_column(index=True)
    due_at: Mapped[datetime]
    returned_at: Mapped[datetime | None]
    reminded_at: Mapped[datetime | None]
    renewal_count: Mapped[int] = mapped_column(default=0)
    points_awarded: Mapped[int] = mapped_column(default=0)


class Hold(Base):
    __tablename__ = "holds"
    __table_args__ = (
        CheckConstraint("state <> 'ready' OR expires_at IS NOT NULL", name="expires_at"),
        create_partial_index(
            "uq_holds_open",
            "user_id",
            "title_id",
            where="state IN ('waiting', 'ready')",
            unique=True,
        ),
        create_partial_index("ix_holds_ready_expires_at", "expires_at", where="state = 'ready'"),
        create_partial_index("ix_holds_waiting_title_id", "title_id", where="state = 'waiting'"),
        Index(None, "title_id", "state", "created_at"),
        Index(None, "user_id", "state"),
    )

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    title_id: Mapped[TitleId]
    # The stored state lags: a hold past expires_at has lapsed even while this says ready.
    state: Mapped[HoldState] = mapped_column(default=HoldState.WAITING)
    created_at: Mapped[datetime] = mapped_column(index=True)
    notified_at: Mapped[datetime | None]
    expires_at: Mapped[datetime | None]
