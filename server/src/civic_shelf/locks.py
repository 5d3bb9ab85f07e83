"""Row locks, which PostgreSQL needs and SQLite ignores.

To prevent deadlocks, a transaction locks the user, then rewards, then titles, and creates
notifications last.
"""

from functools import cache
from typing import TypeVar
from uuid import UUID

from sqlalchemy import Executable, bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.errors import InvalidTokenError, NotFoundError
from civic_shelf.models import Base, Role, Title, User

ModelT = TypeVar("ModelT", bound=Base)


def lock_row(session: Session, model: type[ModelT], row_id: UUID) -> ModelT | None:
    """Lock a row until the transaction ends and return its current values."""
    session.flush()
    row: ModelT | None = session.scalar(_build_lock_statement(model), {"row_id": row_id})
    return row


@cache
def _build_lock_statement(model: type[Base]) -> Executable:
    statement = select(model).filter_by(id=bindparam("row_id"))
    # FOR NO KEY UPDATE lets other transactions insert rows that reference the locked one.
    return statement.with_for_update(key_share=True).execution_options(populate_existing=True)


def lock_user(session: Session, user_id: UUID) -> User:
    """Lock the authenticated user, whose account a concurrent request may have deleted."""
    user = lock_row(session, User, user_id)
    if user is None:
        raise InvalidTokenError(f"user_id={user_id} no longer exists")
    return user


def lock_librarians(session: Session) -> list[UUID]:
    """Lock every librarian, before any other row, and return their ids."""
    statement = select(User.id).where(User.role == Role.LIBRARIAN).order_by(User.id)
    return list(session.scalars(statement.with_for_update(key_share=True)))


def lock_title(session: Session, title_id: UUID) -> Title:
    title = lock_row(session, Title, title_id)
    if title is None:
        raise NotFoundError(f"title_id={title_id} does not exist")
    return title
