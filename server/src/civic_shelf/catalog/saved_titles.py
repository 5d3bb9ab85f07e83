from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.orm import Session

from civic_shelf.catalog import schemas
from civic_shelf.catalog.queries import (
    IS_REQUESTED_TITLE,
    IS_VISIBLE,
    SELECT_TITLES,
    build_responses,
    require_title,
)
from civic_shelf.models import SavedTitle, Title, User
from civic_shelf.pagination import Keyset, PageRequest

KEYSET = Keyset(SavedTitle.created_at, SavedTitle.title_id, descending=True)
SELECT_SAVED_TITLES = (
    SELECT_TITLES.add_columns(SavedTitle.created_at, SavedTitle.title_id)
    .join_from(SavedTitle, Title)
    .where(SavedTitle.user_id == bindparam("user_id"), Title.active)
)
SELECT_VISIBLE_TITLE = select(Title.id).where(IS_REQUESTED_TITLE, IS_VISIBLE)


def list_saved_titles(
    session: Session, user_id: UUID, page: PageRequest, now: datetime
) -> schemas.TitlePage:
    rows, next_cursor = KEYSET.fetch_row_page(
        session, SELECT_SAVED_TITLES, page, user_id=user_id, now=now
    )
    return schemas.TitlePage(items=build_responses(rows, schemas.Title), next_cursor=next_cursor)


def save_title(session: Session, user: User, title_id: UUID, now: datetime) -> None:
    """Add the title to the user's list. The caller holds the user's row lock."""
    parameters = {"title_id": title_id, "user_id": user.id}
    require_title(session.execute(SELECT_VISIBLE_TITLE, parameters).all(), title_id)
    if session.get(SavedTitle, parameters) is None:
        session.add(SavedTitle(**parameters, created_at=now))


def remove_saved_title(session: Session, user_id: UUID, title_id: UUID) -> None:
    session.execute(delete(SavedTitle).filter_by(user_id=user_id, title_id=title_id))
