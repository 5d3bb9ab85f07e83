"""Reads of titles as responses. Each is one prebuilt statement that includes availability."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import bindparam, exists, null, select
from sqlalchemy.orm import Session

from civic_shelf.catalog import schemas
from civic_shelf.catalog.errors import LoanRequiredError
from civic_shelf.catalog.levels import decode_levels
from civic_shelf.circulation.availability import COPIES_AVAILABLE, IS_ACTIVE_LOAN, QUEUE_LENGTH
from civic_shelf.database import AnyRow, Database
from civic_shelf.errors import NotFoundError
from civic_shelf.models import Loan, SavedTitle, Title

TitleT = TypeVar("TitleT", bound=schemas.Title)

SELECT_TITLES = select(
    *(column for column in Title.__table__.columns if column.key in schemas.Title.model_fields),
    Title.level_mask,
    COPIES_AVAILABLE,
    QUEUE_LENGTH,
)
SELECT_ADMIN_TITLES = SELECT_TITLES.add_columns(Title.file_name, Title.created_at)

IS_REQUESTED_TITLE = Title.id == bindparam("title_id")
HAS_LOAN = exists().where(Loan.user_id == bindparam("user_id"), Loan.title_id == Title.id)
IS_SAVED = exists().where(
    SavedTitle.user_id == bindparam("user_id"), SavedTitle.title_id == Title.id
)
IS_VISIBLE = Title.active | HAS_LOAN

SELECT_TITLES_BY_ID = SELECT_TITLES.where(Title.id.in_(bindparam("title_ids", expanding=True)))
SELECT_ADMIN_TITLE = SELECT_ADMIN_TITLES.where(IS_REQUESTED_TITLE)
SELECT_TITLE_DETAIL = SELECT_TITLES.add_columns(
    IS_SAVED.label("is_saved"), null().label("estimated_wait_days")
).where(IS_REQUESTED_TITLE, IS_VISIBLE)
SELECT_TITLE_FILE = select(
    Title.file_key,
    Title.file_version,
    Title.format,
    HAS_LOAN.where(IS_ACTIVE_LOAN).label("has_active_loan"),
).where(IS_REQUESTED_TITLE)


def build_responses(rows: Sequence[AnyRow], schema: type[TitleT]) -> list[TitleT]:
    # Validating a dict is several times faster than reading a row's attributes by alias.
    names = rows[0]._fields if rows else ()
    return [
        schema.model_validate(
            dict(zip(names, row, strict=True), levels=decode_levels(row.level_mask))
        )
        for row in rows
    ]


def require_title(rows: Sequence[AnyRow], title_id: UUID) -> None:
    if not rows:
        raise NotFoundError(f"title_id={title_id} does not exist")


def get_title_responses(
    session: Session, title_ids: Iterable[UUID], now: datetime
) -> dict[UUID, schemas.Title]:
    """Return the titles with `title_ids`, whether or not they are active."""
    session.flush()
    rows = session.execute(SELECT_TITLES_BY_ID, {"title_ids": list(title_ids), "now": now}).all()
    return {title.id: title for title in build_responses(rows, schemas.Title)}


def get_admin_title(session: Session, title_id: UUID, now: datetime) -> schemas.AdminTitle:
    session.flush()
    rows = session.execute(SELECT_ADMIN_TITLE, {"title_id": title_id, "now": now}).all()
    require_title(rows, title_id)
    return build_responses(rows, schemas.AdminTitle)[0]


async def fetch_title_detail(
    database: Database, title_id: UUID, user_id: UUID, now: datetime
) -> schemas.TitleDetail:
    """Return an active title, or an inactive one that the user has borrowed."""
    parameters = {"title_id": title_id, "user_id": user_id, "now": now}
    rows = await database.fetch_rows(SELECT_TITLE_DETAIL, parameters)
    require_title(rows, title_id)
    return build_responses(rows, schemas.TitleDetail)[0]


async def fetch_borrowed_file(
    database: Database, title_id: UUID, user_id: UUID, now: datetime
) -> AnyRow:
    """Return the `file_key`, `file_version` and `format` of a title that the user has on loan."""
    parameters = {"title_id": title_id, "user_id": user_id, "now": now}
    rows = await database.fetch_rows(SELECT_TITLE_FILE, parameters)
    require_title(rows, title_id)
    if not rows[0].has_active_loan:
        raise LoanRequiredError(f"title_id={title_id} has no active loan by this user")
    return rows[0]
