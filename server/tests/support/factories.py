"""Inserts valid rows directly, so that a test states only the fields that it is about."""

from datetime import timedelta
from functools import cache
from itertools import count

from sqlalchemy import select

from civic_shelf.auth.passwords import hash_password
from civic_shelf.auth.tokens import Audience, create_token
from civic_shelf.models import AuthSession, BookFormat, Hold, Loan, Role, Title, User
from tests.support.databases import BCRYPT_ROUNDS

PASSWORD = "correct horse battery"


@cache
def get_password_hash():
    return hash_password(PASSWORD, BCRYPT_ROUNDS)


class Factory:
    def __init__(self, context):
        self._settings = context.settings
        self._database = context.database
        self._get_now = context.get_now
        self._sequence = count(1)

    def insert_row(self, row):
        with self._database.begin_write() as session:
            session.add(row)
        return row

    def list_rows(self, model, **filters):
        with self._database.begin_read() as session:
            return session.scalars(select(model).filter_by(**filters)).all()

    def reload_row(self, row):
        with self._database.begin_read() as session:
            return session.get(type(row), row.id)

    def create_user(self, **fields):
        number = next(self._sequence)
        defaults = {
            "email": f"user{number}@example.org",
            "password_hash": get_password_hash(),
            "display_name": f"User {number}",
            "created_at": self._get_now(),
        }
        return self.insert_row(User(**defaults | fields))

    def create_librarian(self, **fields):
        return self.create_user(role=Role.LIBRARIAN, **fields)

    def create_auth_session(self, user):
        expires_at = self._get_now() + timedelta(days=3650)
        return self.insert_row(AuthSession(user_id=user.id, expires_at=expires_at))

    def create_access_token(self, auth_session):
        return create_token(self._settings, Audience.ACCESS, auth_session, self._get_now())

    def create_headers(self, user):
        access_token = self.create_access_token(self.create_auth_session(user))
        return {"Authorization": f"Bearer {access_token}"}

    def create_title(self, **fields):
        """Insert a published title with one copy. It has no category and no stored file."""
        defaults = {
            "title": f"Civic Primer {next(self._sequence)}",
            "author": "Office of Voter Education",
            "format": BookFormat.EPUB3,
            "active": True,
            "created_at": self._get_now(),
            "published_at": self._get_now(),
        }
        return self.insert_row(Title(**defaults | fields))

    def create_lent_title(self, **fields):
        """Insert a title whose only copy is on loan to a new user."""
        title = self.create_title(**fields)
        self.create_loan(self.create_user(), title)
        return title

    def create_loan(self, user, title, **fields):
        now = self._get_now()
        defaults = {"borrowed_at": now, "due_at": now + timedelta(days=title.loan_days)}
        return self.insert_row(Loan(user_id=user.id, title_id=title.id, **defaults | fields))

    def create_hold(self, user, title, **fields):
        # The offset keeps the queue in creation order while the clock stands still.
        defaults = {"created_at": self._get_now() + timedelta(microseconds=next(self._sequence))}
        return self.insert_row(Hold(user_id=user.id, title_id=title.id, **defaults | fields))
