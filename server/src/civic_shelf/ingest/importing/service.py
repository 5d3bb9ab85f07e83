"""The database changes that importing one book makes."""

from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import Session

from civic_shelf.catalog import categories, schemas, titles
from civic_shelf.ingest.books import FileKeys, ParsedBook, attach_book
from civic_shelf.locks import lock_title
from civic_shelf.models import DatabaseIdentity, Title


class DuplicateBookError(Exception):
    """A title already has a file with this checksum."""


@dataclass(frozen=True)
class RowValues:
    fields: schemas.TitleUpdate
    category: schemas.CategoryCreate | None


def find_title_by_checksum(session: Session, checksum: str) -> Title | None:
    """Return a title that has this file, a published one if there is any."""
    statement = select(Title).filter_by(file_version=checksum)
    return session.scalar(statement.order_by(Title.published_at.is_(None)))


def list_missing_values(values: RowValues, title: str, *, has_category: bool = False) -> list[str]:
    """Name what a book would still lack for publication after `values` are applied."""
    required_values = {
        "title": values.fields.title or title,
        "category": values.category or has_category,
    }
    return [name for name, value in required_values.items() if not value]


def can_complete_draft(title: Title, values: RowValues) -> bool:
    """A draft that is already complete is unpublished by a librarian's choice."""
    is_incomplete = title.published_at is None and bool(titles.list_missing_fields(title))
    has_category = title.category_id is not None
    return is_incomplete and not list_missing_values(values, title.title, has_category=has_category)


def add_book(
    session: Session, book: ParsedBook, keys: FileKeys, values: RowValues, now: datetime
) -> None:
    _lock_imports(session)
    if find_title_by_checksum(session, book.checksum):
        raise DuplicateBookError
    title = titles.create_title(session, schemas.TitleCreate(), now)
    attach_book(session, title, book, keys)
    _apply_values(session, title, values, now)


def complete_draft(session: Session, draft: Title, values: RowValues, now: datetime) -> None:
    _lock_imports(session)
    title = lock_title(session, draft.id)
    if not can_complete_draft(title, values):
        raise DuplicateBookError
    _apply_values(session, title, values, now)


def _lock_imports(session: Session) -> None:
    # A new book has no row to lock, so concurrent imports take turns on this one-row table.
    session.execute(select(DatabaseIdentity).with_for_update())


def _apply_values(session: Session, title: Title, values: RowValues, now: datetime) -> None:
    """Set the row's fields and category, and publish the title if that completes it."""
    changes = values.fields.model_copy()
    if values.category is not None:
        category = categories.find_category(session, values.category.name)
        changes.category_id = (category or categories.create_category(session, values.category)).id
    has_category = title.category_id is not None
    changes.active = not list_missing_values(values, title.title, has_category=has_category)
    titles.update_title(session, title, changes, now)
