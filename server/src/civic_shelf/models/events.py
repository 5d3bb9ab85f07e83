from datetime import datetime

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, UuidPrimaryKey


class Event(Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("ends_at >= starts_at", name="ends_at"),
        # An index on starts_at would make the upcoming list scan every past event.
        Index(None, "ends_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str]
    body: Mapped[str] = mapped_column(default="")
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    venue: Mapped[str] = mapped_column(default="")
    online: Mapped[bool] = mapped_column(default=False)
    image_key: Mapped[str | None]
    published_at: Mapped[datetime | None]
