from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, TitleId, UserId, UuidPrimaryKey


class BookFormat(StrEnum):
    PDF = "pdf"
    EPUB3 = "epub3"


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(unique=True)
    sort_order: Mapped[int] = mapped_column(default=0)


class Title(Base):
    __tablename__ = "titles"
    __table_args__ = (
        CheckConstraint("copies_total BETWEEN 1 AND 500", name="copies_total"),
        CheckConstraint("loan_days >= 1", name="loan_days"),
        Index(None, "active", "published_at", "id"),
        Index(None, "active", "sort_title", "id"),
        Index(None, "active", "sort_author", "id"),
        Index(None, "category_id", "active", "published_at", "id"),
        Index(None, "category_id", "active", "sort_title", "id"),
        Index(None, "category_id", "active", "sort_author", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str] = mapped_column(default="")
    author: Mapped[str] = mapped_column(default="")
    sort_title: Mapped[str] = mapped_column(default="")
    sort_author: Mapped[str] = mapped_column(default="")
    publisher: Mapped[str] = mapped_column(default="")
    language: Mapped[str | None]
    publication_year: Mapped[int | None]
    isbn: Mapped[str | None]
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"))
    level_mask: Mapped[int] = mapped_column(default=0)
    copies_total: Mapped[int] = mapped_column(default=1)
    unlimited_copies: Mapped[bool] = mapped_column(default=False)
    loan_days: Mapped[int] = mapped_column(default=14)
    active: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[datetime]
    published_at: Mapped[datetime | None]
    format: Mapped[BookFormat | None]
    file_key: Mapped[str | None]
    file_name: Mapped[str | None]
    file_version: Mapped[str | None] = mapped_column(index=True)
    file_size_bytes: Mapped[int | None]
    page_count: Mapped[int | None]
    has_text: Mapped[bool] = mapped_column(default=False)
    cover_key: Mapped[str | None]
    description: Mapped[str] = mapped_column(default="")


class SavedTitle(Base):
    __tablename__ = "saved_titles"
    __table_args__ = (Index(None, "user_id", "created_at", "title_id"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    title_id: Mapped[TitleId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
