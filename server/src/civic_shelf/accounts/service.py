"""Creates, edits and deletes accounts."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from civic_shelf.accounts.errors import DuplicateEmailError, LastLibrarianError
from civic_shelf.accounts.schemas import AccountUpdate
from civic_shelf.circulation.service import end_loans_and_holds
from civic_shelf.errors import InvalidTokenError
from civic_shelf.locks import lock_librarians, lock_user
from civic_shelf.models import EducationLevel, Role, User
from civic_shelf.rewards.service import restock_pending_redemptions


def create_user(
    session: Session,
    *,
    email: str,
    password_hash: str,
    display_name: str,
    now: datetime,
    role: Role = Role.READER,
    education_level: EducationLevel = EducationLevel.NONE,
) -> User:
    """Insert an account. `email` is already trimmed and in lower case."""
    user = User(
        email=email,
        password_hash=password_hash,
        display_name=display_name,
        role=role,
        education_level=education_level,
        created_at=now,
    )
    session.add(user)
    try:
        session.flush()
    except IntegrityError as error:
        raise DuplicateEmailError("email already belongs to an account") from error
    return user


def get_user(session: Session, user_id: UUID) -> User:
    user = session.get(User, user_id)
    if user is None:
        raise InvalidTokenError(f"user_id={user_id} no longer exists")
    return user


def find_user_by_email(session: Session, email: str) -> User | None:
    return session.scalar(select(User).where(User.email == email))


def update_account(user: User, changes: AccountUpdate) -> None:
    user.display_name = changes.display_name or user.display_name
    user.education_level = changes.education_level or user.education_level
    if changes.push_enabled is not None:
        user.push_enabled |= changes.push_enabled.model_dump(exclude_none=True)


def delete_account(session: Session, user_id: UUID, now: datetime) -> None:
    """Release the user's copies and reward stock, then delete the row; the rest cascades."""
    if lock_librarians(session) == [user_id]:
        raise LastLibrarianError(f"user_id={user_id} is the only librarian")
    user = lock_user(session, user_id)
    restock_pending_redemptions(session, user)
    end_loans_and_holds(session, user, now)
    # Pending changes to the user's rows must reach the database before the cascade removes them.
    session.flush()
    session.delete(user)
