"""A librarian's changes to a title."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.orm import Session

from civic_shelf.catalog import schemas
from civic_shelf.catalog.errors import TitleIncompleteError, TitlePublishedError
from civic_shelf.catalog.indexing import update_derived_columns
from civic_shelf.catalog.levels import encode_levels
from civic_shelf.circulation.hold_queue import recalculate_hold_queue
from civic_shelf.errors import InvalidFieldsError
from civic_shelf.inserts import insert_once
from civic_shelf.locks import lock_row, lock_title
from civic_shelf.models import Category, Title
from civic_shelf.search.book_text import remove_book_text


def create_title(session: Session, fields: schemas.TitleCreate, now: datetime) -> Title:
    """Create a draft. Repeating `fields.id` returns the existing title unchanged."""
    if existing_title := session.get(Title, fields.id):
        return existing_title
    validate_category(session, fields.category_id)
    values = get_column_values(fields) | {"id": fields.id, "created_at": now}
    title = insert_once(session, Title(**values))
    update_derived_columns(session, title)
    return title


def update_title(
    session: Session, title: Title, changes: schemas.TitleUpdate, now: datetime
) -> None:
    """Apply the fields that `changes` sets. The caller holds the title's row lock."""
    validate_category(session, changes.category_id)
    for name, value in get_column_values(changes).items():
        setattr(title, name, value)
    if title.active:
        if missing_fields := list_missing_fields(title):
            raise TitleIncompleteError(f"an active title requires {', '.join(missing_fields)}")
        title.published_at = title.published_at or now
    update_derived_columns(session, title)
    recalculate_hold_queue(session, title, now)


def replace_cover(session: Session, title_id: UUID, cover_key: str) -> str | None:
    """Set the cover and return the previous key."""
    title = lock_title(session, title_id)
    previous_key, title.cover_key = title.cover_key, cover_key
    return previous_key


def delete_draft(session: Session, title: Title) -> None:
    if title.published_at is not None:
        raise TitlePublishedError(f"title_id={title.id} has been published; set active=false")
    remove_book_text(session, title.id)
    session.delete(title)


def list_missing_fields(title: Title) -> list[str]:
    required_values = {
        "file": title.format,
        "title": title.title,
        "categoryId": title.category_id,
    }
    return [name for name, value in required_values.items() if not value]


def validate_category(session: Session, category_id: UUID | None) -> None:
    # The lock stops a concurrent request from deleting the category.
    if category_id is not None and lock_row(session, Category, category_id) is None:
        raise InvalidFieldsError({"categoryId": f"category_id={category_id} does not exist"})


def get_column_values(fields: schemas.TitleFields) -> dict[str, Any]:
    values = fields.model_dump(exclude_unset=True)
    if "levels" in values:
        values["level_mask"] = encode_levels(values.pop("levels"))
    return values
