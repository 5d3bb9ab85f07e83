"""Filtered and sorted pages of titles. A statement is built once per combination of filters."""

import re
from collections.abc import Sequence
from datetime import datetime
from functools import lru_cache
from typing import Any

from anyio import to_thread
from sqlalchemy import ColumnElement, Executable, Select, bindparam, select
from sqlalchemy.orm import Session

from civic_shelf.catalog import schemas
from civic_shelf.catalog.indexing import get_language_code
from civic_shelf.catalog.levels import LEVEL_BITS
from civic_shelf.catalog.queries import SELECT_ADMIN_TITLES, SELECT_TITLES, build_responses
from civic_shelf.catalog.schemas import TitleSort
from civic_shelf.circulation.availability import COPIES_AVAILABLE
from civic_shelf.database import AnyRow, Database
from civic_shelf.models import Title, TitleFacet
from civic_shelf.pagination import Keyset, PageRequest
from civic_shelf.search.tokens import fold_text

KEYSETS = {
    TitleSort.NEWEST: Keyset(Title.published_at, Title.id, descending=True),
    TitleSort.TITLE: Keyset(Title.sort_title, Title.id),
    TitleSort.AUTHOR: Keyset(Title.sort_author, Title.id),
}
ADMIN_KEYSET = Keyset(Title.created_at, Title.id, descending=True)

FACET_CONDITIONS = {
    "category_id": TitleFacet.category_id == bindparam("category_id"),
    "level_bit": TitleFacet.level_mask.bitwise_and(bindparam("level_bit")) != 0,
    "format": TitleFacet.format == bindparam("format"),
    "language_code": TitleFacet.language_code == bindparam("language_code"),
}


async def fetch_titles(
    database: Database, filters: schemas.TitleFilters, page: PageRequest, now: datetime
) -> schemas.TitlePage:
    if filters.available:
        rows = await fetch_available_rows(database, filters, page, now)
    else:
        rows = await fetch_matching_rows(database, filters, page, now)
    rows, next_cursor = KEYSETS[filters.sort].split_rows(rows, page)
    return schemas.TitlePage(items=build_responses(rows, schemas.Title), next_cursor=next_cursor)


async def fetch_available_rows(
    database: Database, filters: schemas.TitleFilters, page: PageRequest, now: datetime
) -> Sequence[AnyRow]:
    """Filter a double page first. In SQL the filter counts loans for candidates of every facet."""
    other_filters = filters.model_copy(update={"available": False})
    double_page = PageRequest(page.cursor, 2 * page.limit)
    rows = await fetch_matching_rows(database, other_filters, double_page, now)
    available_rows = [row for row in rows if row.copies_available > 0]
    is_end_of_list = len(rows) <= double_page.limit
    if len(available_rows) > page.limit or is_end_of_list:
        return available_rows
    return await fetch_matching_rows(database, filters, page, now)


async def fetch_matching_rows(
    database: Database, filters: schemas.TitleFilters, page: PageRequest, now: datetime
) -> Sequence[AnyRow]:
    facet_values, patterns = get_facet_values(filters), build_patterns(filters.query)
    statement = build_statement(
        filters.sort,
        facet_names=tuple(facet_values),
        pattern_names=tuple(patterns),
        available_only=filters.available,
        has_cursor=page.cursor is not None,
    )
    page_parameters = KEYSETS[filters.sort].get_parameters(page)
    parameters = {"now": now, **facet_values, **patterns, **page_parameters}
    if patterns or filters.available:
        # No index bounds these filters, so they must not block the event loop.
        return await to_thread.run_sync(scan_rows, database, statement, parameters)
    return await database.fetch_rows(statement, parameters)


def scan_rows(
    database: Database, statement: Executable, parameters: dict[str, Any]
) -> Sequence[AnyRow]:
    with database.read_engine.connect() as connection:
        return connection.execute(statement, parameters).all()


def list_admin_titles(
    session: Session, filters: schemas.AdminTitleFilters, page: PageRequest, now: datetime
) -> schemas.AdminTitlePage:
    patterns = build_patterns(filters.query)
    statement = SELECT_ADMIN_TITLES.where(*map(match_pattern, patterns))
    if filters.active is not None:
        statement = statement.where(Title.active == filters.active)
    rows, next_cursor = ADMIN_KEYSET.fetch_row_page(session, statement, page, now=now, **patterns)
    items = build_responses(rows, schemas.AdminTitle)
    return schemas.AdminTitlePage(items=items, next_cursor=next_cursor)


@lru_cache(maxsize=256)
def build_statement(
    sort: TitleSort,
    *,
    facet_names: tuple[str, ...],
    pattern_names: tuple[str, ...],
    available_only: bool,
    has_cursor: bool,
) -> Select[*tuple[Any, ...]]:
    keyset = KEYSETS[sort]
    titles = SELECT_TITLES.add_columns(Title.sort_title, Title.sort_author)
    conditions = [match_pattern(name) for name in pattern_names]
    if available_only:
        conditions.append(COPIES_AVAILABLE > 0)
    facet_ids = select(TitleFacet.id).where(*(FACET_CONDITIONS[name] for name in facet_names))

    if facet_names and not pattern_names:
        # SQLite reads each facet's index range only as far as the limit needs. Choosing the ids
        # first spares it the columns of candidates that a later facet displaces.
        candidates = select(Title.id).where(Title.facet_id.in_(facet_ids), *conditions)
        page_ids = keyset.paginate_statement(candidates.correlate(None), has_cursor=has_cursor)
        return keyset.paginate_statement(titles.where(Title.id.in_(page_ids)), has_cursor=False)

    if facet_names:
        # Adding 0 keeps the planner on the index that also holds search_text.
        conditions.append((Title.facet_id + 0).in_(facet_ids))
    return keyset.paginate_statement(titles.where(Title.active, *conditions), has_cursor=has_cursor)


def get_facet_values(filters: schemas.TitleFilters) -> dict[str, object]:
    values = {
        "category_id": filters.category_id,
        "level_bit": LEVEL_BITS[filters.level] if filters.level else None,
        "format": filters.format,
        "language_code": get_language_code(filters.language) or None,
    }
    return {name: value for name, value in values.items() if value is not None}


def build_patterns(query: str) -> dict[str, str]:
    """Return one LIKE pattern per word of `query`, keyed by its parameter name."""
    words = re.sub("[%_/]", r"/\g<0>", fold_text(query)).split()
    return {f"pattern_{index}": f"%{word}%" for index, word in enumerate(dict.fromkeys(words))}


def match_pattern(parameter_name: str) -> ColumnElement[bool]:
    return Title.search_text.like(bindparam(parameter_name), escape="/")
