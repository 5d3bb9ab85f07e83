from typing import TypeVar

from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from civic_shelf.models import Category, Event, Reward, Title

RowT = TypeVar("RowT", Category, Event, Reward, Title)


def insert_once(session: Session, row: RowT) -> RowT:
    """Insert `row`, or return the row that an earlier or concurrent request stored under its id."""
    try:
        with session.begin_nested():
            session.add(row)
    except IntegrityError:
        if stored_row := session.get(type(row), row.id):
            return stored_row
        raise
    return row
