from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, UserId, UuidPrimaryKey


class NotificationType(StrEnum):
    QUEUE = "queue"
    DUE = "due"
    EVENT = "event"
    HOLD_LAPSED = "hold_lapsed"
    HOLD_CANCELLED = "hold_cancelled"
    REDEMPTION = "redemption"


class EmailType(StrEnum):
    HOLD_READY = "hold_ready"
    PASSWORD_RESET = "password_reset"


class Notification(Base):
    """An inbox item. A row without a user is a broadcast to every account that exists by then."""

    __tablename__ = "notifications"
    __table_args__ = (Index(None, "user_id", "sequence_number"),)

    id: Mapped[UuidPrimaryKey]
    sequence_number: Mapped[int] = mapped_column(BigInteger, unique=True)
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    type: Mapped[NotificationType]
    ref_id: Mapped[UUID]
    title_id: Mapped[UUID | None]
    subject: Mapped[str]
    created_at: Mapped[datetime]


class NotificationSequence(Base):
    """A one-row counter. Its row lock makes sequence numbers commit in ascending order."""

    __tablename__ = "notification_sequence"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int] = mapped_column(BigInteger)


class ReadReceipt(Base):
    __tablename__ = "read_receipts"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    notification_id: Mapped[UUID] = mapped_column(
        ForeignKey("notifications.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    read_at: Mapped[datetime]


class OutboxEmail(Base):
    """An email that is retried until the mail server accepts it or `expires_at` passes."""

    __tablename__ = "outbox_emails"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId] = mapped_column(index=True)
    type: Mapped[EmailType]
    encrypted_code: Mapped[str | None]
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    expires_at: Mapped[datetime]
