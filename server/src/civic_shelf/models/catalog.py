from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from civic_shelf.models.base import Base, TitleId, UserId, UuidPrimaryKey

COPY_COLUMNS = ("copies_total", "unlimited_copies")


class BookFormat(StrEnum):
    PDF = "pdf"
    EPUB3 = "epub3"


class Category(Base):
    __tablename__ = "categories"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    normalized_name: Mapped[str] = mapped_column(unique=True)
    sort_order: Mapped[int] = mapped_column(default=0)


class TitleFacet(Base):
    """The active titles that share a category, levels, format and language.

    Counts and filters go through these few rows, so their cost does not grow with the catalogue.
    """

    __tablename__ = "title_facets"
    __table_args__ = (UniqueConstraint("category_id", "level_mask", "format", "language_code"),)

    id: Mapped[int] = mapped_column(primary_key=True)
    category_id: Mapped[UUID] = mapped_column(ForeignKey("categories.id", ondelete="CASCADE"))
    level_mask: Mapped[int]
    format: Mapped[BookFormat]
    # The primary language subtag, or "" for titles without a language.
    language_code: Mapped[str]
    title_count: Mapped[int] = mapped_column(default=0)


class Title(Base):
    __tablename__ = "titles"
    __table_args__ = (
        CheckConstraint("copies_total BETWEEN 1 AND 500", name="copies_total"),
        CheckConstraint("loan_days >= 1", name="loan_days"),
        # The columns after id let a substring search scan an index without reading the table.
        Index(None, "active", "published_at", "id", "facet_id", "search_text"),
        Index(None, "active", "sort_title", "id", "facet_id", "search_text"),
        Index(None, "active", "sort_author", "id", "facet_id", "search_text"),
        Index(None, "active", "created_at", "id", "search_text"),
        Index(None, "created_at", "id", "search_text"),
        # Unless an index covers the availability filter, SQLite picks one of another sort order.
        Index("ix_titles_facet_published_at", "facet_id", "published_at", "id", *COPY_COLUMNS),
        Index("ix_titles_facet_sort_title", "facet_id", "sort_title", "id", *COPY_COLUMNS),
        Index("ix_titles_facet_sort_author", "facet_id", "sort_author", "id", *COPY_COLUMNS),
    )

    id: Mapped[UuidPrimaryKey]
    title: Mapped[str] = mapped_column(default="")
    author: Mapped[str] = mapped_column(default="")
    sort_title: Mapped[str] = mapped_column(default="")
    sort_author: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")
    publisher: Mapped[str] = mapped_column(default="")
    language: Mapped[str | None]
    publication_year: Mapped[int | None]
    isbn: Mapped[str | None]
    category_id: Mapped[UUID | None] = mapped_column(ForeignKey("categories.id"), index=True)
    # Null unless the title is active.
    facet_id: Mapped[int | None] = mapped_column(ForeignKey("title_facets.id"))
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
    # The SHA-256 of the file.
    file_version: Mapped[str | None] = mapped_column(index=True)
    file_size_bytes: Mapped[int | None]
    file_page_count: Mapped[int | None]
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
