"""Keyset pagination: a page costs the same wherever it is in the list."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from types import GenericAlias
from typing import Annotated, Any, Generic, TypeVar
from weakref import WeakKeyDictionary

from fastapi import Depends, Query
from pydantic import Field, TypeAdapter
from sqlalchemy import Integer, Select, bindparam, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from civic_shelf.database import AnyRow
from civic_shelf.errors import InvalidFieldsError
from civic_shelf.schemas import ApiModel, StorableText, Timestamp

DEFAULT_PAGE_SIZE = 30
MAX_PAGE_SIZE = 100

# A cursor comes from the client, so its values are validated like any other input.
CURSOR_VALUE_TYPES: dict[type, Any] = {
    datetime: Timestamp,
    int: Annotated[int, Field(ge=-(2**31), lt=2**31)],
    str: StorableText,
}

AnySelect = Select[*tuple[Any, ...]]
ItemT = TypeVar("ItemT")
SelectT = TypeVar("SelectT", bound=AnySelect)


class Page(ApiModel, Generic[ItemT]):
    """Subclass it, as in `class LoanPage(Page[Loan])`, to name the OpenAPI schema."""

    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def get_page_request(
    cursor: str | None = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor or None, limit)


Pagination = Annotated[PageRequest, Depends(get_page_request)]


class Keyset:
    """A sort order over non-null columns that together are unique."""

    def __init__(self, *columns: InstrumentedAttribute[Any], descending: bool = False) -> None:
        self._columns = columns
        self._descending = descending
        self._parameters = [bindparam(f"cursor_{c.key}", type_=c.type) for c in columns]
        python_types = (column.type.python_type for column in columns)
        value_types = tuple(CURSOR_VALUE_TYPES.get(type_, type_) for type_ in python_types)
        cursor_type: Any = GenericAlias(tuple, value_types)
        self._adapter: TypeAdapter[tuple[Any, ...]] = TypeAdapter(cursor_type)
        # Building a statement costs more than running it, so a prebuilt one is paginated once.
        self._statement_cache: WeakKeyDictionary[object, dict[bool, Any]] = WeakKeyDictionary()

    def fetch_page(
        self, session: Session, statement: Select[ItemT], page: PageRequest, **parameters: Any
    ) -> tuple[Sequence[ItemT], str | None]:
        """Return one page of a single-entity statement, and the next cursor."""
        statement = self.paginate_statement(statement, has_cursor=page.cursor is not None)
        rows = session.scalars(statement, parameters | self.get_parameters(page)).all()
        return self.split_rows(rows, page)

    def fetch_row_page(
        self, session: Session, statement: AnySelect, page: PageRequest, **parameters: Any
    ) -> tuple[Sequence[AnyRow], str | None]:
        """Return one page of a statement that selects columns, and the next cursor."""
        statement = self.paginate_statement(statement, has_cursor=page.cursor is not None)
        rows = session.execute(statement, parameters | self.get_parameters(page)).all()
        return self.split_rows(rows, page)

    def paginate_statement(self, statement: SelectT, *, has_cursor: bool) -> SelectT:
        """Add the order, limit and cursor condition. `get_parameters` supplies their values."""
        variants: dict[bool, SelectT] = self._statement_cache.setdefault(statement, {})
        if has_cursor not in variants:
            variants[has_cursor] = self._add_page_clauses(statement, has_cursor=has_cursor)
        return variants[has_cursor]

    def get_parameters(self, page: PageRequest) -> dict[str, Any]:
        # The extra row tells whether another page follows.
        parameters: dict[str, Any] = {"row_limit": page.limit + 1}
        if page.cursor is not None:
            names = (parameter.key for parameter in self._parameters)
            parameters.update(zip(names, self._decode_cursor(page.cursor), strict=True))
        return parameters

    def split_rows(
        self, rows: Sequence[ItemT], page: PageRequest
    ) -> tuple[Sequence[ItemT], str | None]:
        """Split a paginated statement's result into the page and the next cursor."""
        if len(rows) <= page.limit:
            return rows, None
        values = tuple(getattr(rows[page.limit - 1], column.key) for column in self._columns)
        return rows[: page.limit], urlsafe_b64encode(self._adapter.dump_json(values)).decode()

    def _add_page_clauses(self, statement: SelectT, *, has_cursor: bool) -> SelectT:
        if has_cursor:
            key, cursor = tuple_(*self._columns), tuple_(*self._parameters)
            statement = statement.where(key < cursor if self._descending else key > cursor)
        order = [column.desc() if self._descending else column.asc() for column in self._columns]
        return statement.order_by(*order).limit(bindparam("row_limit", type_=Integer))

    def _decode_cursor(self, cursor: str) -> tuple[Any, ...]:
        try:
            return self._adapter.validate_json(urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldsError({"cursor": "not a nextCursor of this list"}) from error
