from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, TitleId, UserId, UuidPrimaryKey


class DatabaseIdentity(Base):
    """One row. A restore changes `database_id`, which tells clients to reset their cursors."""

    __tablename__ = "database_identity"

    database_id: Mapped[UUID] = mapped_column(primary_key=True)


class ReadingState(Base):
    __tablename__ = "reading_states"
    __table_args__ = (Index(None, "user_id", "revision"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    title_id: Mapped[TitleId] = mapped_column(primary_key=True, index=True)
    locator: Mapped[str | None]
    progress: Mapped[float | None]
    max_progress: Mapped[float] = mapped_column(default=0)
    updated_at: Mapped[datetime | None]
    font_size: Mapped[int | None]
    font_family: Mapped[str | None]
    mode: Mapped[str | None]
    line_spacing: Mapped[str | None]
    page_theme: Mapped[str | None]
    settings_updated_at: Mapped[datetime | None]
    revision: Mapped[int] = mapped_column(BigInteger)


class Bookmark(Base):
    __tablename__ = "bookmarks"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    title_id: Mapped[TitleId] = mapped_column(index=True)
    locator: Mapped[str]
    label: Mapped[str] = mapped_column(default="")
    progress: Mapped[float | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(BigInteger)


class Annotation(Base):
    __tablename__ = "annotations"
    __table_args__ = (Index(None, "user_id", "revision"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UserId]
    title_id: Mapped[TitleId] = mapped_column(index=True)
    locator_range: Mapped[str]
    quote: Mapped[str]
    note: Mapped[str | None]
    colour: Mapped[str]
    label: Mapped[str] = mapped_column(default="")
    progress: Mapped[float | None]
    updated_at: Mapped[datetime]
    deleted: Mapped[bool] = mapped_column(default=False)
    revision: Mapped[int] = mapped_column(BigInteger)
