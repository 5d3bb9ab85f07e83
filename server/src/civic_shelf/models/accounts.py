from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, CheckConstraint
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, UserId, UuidPrimaryKey


class Role(StrEnum):
    READER = "reader"
    LIBRARIAN = "librarian"


class EducationLevel(StrEnum):
    BASIC = "basic"
    HIGHER = "higher"
    NONFORMAL = "nonformal"
    NONE = "none"


class User(Base):
    __tablename__ = "users"
    __table_args__ = (CheckConstraint("points_balance >= 0", name="points_balance"),)

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    password_hash: Mapped[str]
    display_name: Mapped[str]
    role: Mapped[Role] = mapped_column(default=Role.READER, index=True)
    education_level: Mapped[EducationLevel] = mapped_column(default=EducationLevel.NONE)
    points_balance: Mapped[int] = mapped_column(default=0)
    push_queue: Mapped[bool] = mapped_column(default=True)
    push_due: Mapped[bool] = mapped_column(default=True)
    push_events: Mapped[bool] = mapped_column(default=True)
    sync_revision: Mapped[int] = mapped_column(BigInteger, default=0)
    created_at: Mapped[datetime]

    @property
    def push_enabled(self) -> dict[str, bool]:
        return {"queue": self.push_queue, "due": self.push_due, "events": self.push_events}

    @push_enabled.setter
    def push_enabled(self, toggles: dict[str, bool]) -> None:
        self.push_queue = toggles["queue"]
        self.push_due = toggles["due"]
        self.push_events = toggles["events"]


class AuthSession(Base):
    """One sign-in on one device. Deleting the row revokes its tokens."""

    __tablename__ = "auth_sessions"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    # The generation of the last refresh token that was used. Earlier generations are invalid.
    refresh_generation: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)


class PasswordReset(Base):
    __tablename__ = "password_resets"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
