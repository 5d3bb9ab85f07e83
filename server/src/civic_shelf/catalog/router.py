"""The catalogue as readers see it."""

from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.catalog import categories, languages, listing, queries, saved_titles, schemas
from civic_shelf.catalog.levels import Level
from civic_shelf.circulation.wait_estimates import fetch_wait_days_for_new_hold
from civic_shelf.context import Context
from civic_shelf.errors import NotFoundError, describe_errors
from civic_shelf.locks import lock_user
from civic_shelf.pagination import Pagination

router = APIRouter(tags=["catalog"])


@router.get("/titles")
async def list_titles(
    filters: Annotated[schemas.TitleFilters, Query()], page: Pagination, context: Context
) -> schemas.TitlePage:
    """List active titles. Every word of `query` must occur in the title or the author."""
    return await listing.fetch_titles(context.database, filters, page, context.get_now())


@router.get("/titles/{title_id}", responses=describe_errors(NotFoundError))
async def get_title(title_id: UUID, user: CurrentUser, context: Context) -> schemas.TitleDetail:
    database, now = context.database, context.get_now()
    title = await queries.fetch_title_detail(database, title_id, user.id, now)
    if title.copies_available == 0:
        title.estimated_wait_days = await fetch_wait_days_for_new_hold(database, title_id, now)
    return title


@router.get("/categories")
def list_categories(
    page: Pagination, context: Context, level: Level | None = None
) -> schemas.CategoryPage:
    """List every category. `level` restricts `titleCount` and `coverTitles`."""
    with context.database.begin_read() as session:
        return categories.list_categories(session, level, page)


@router.get("/languages")
def list_languages(page: Pagination, context: Context) -> schemas.LanguagePage:
    """List the primary language subtags of the active titles."""
    with context.database.begin_read() as session:
        return languages.list_languages(session, page)


@router.get("/saved-titles")
def list_saved_titles(page: Pagination, user: CurrentUser, context: Context) -> schemas.TitlePage:
    with context.database.begin_read() as session:
        return saved_titles.list_saved_titles(session, user.id, page, context.get_now())


@router.put("/saved-titles/{title_id}", status_code=204, responses=describe_errors(NotFoundError))
def save_title(title_id: UUID, user: CurrentUser, context: Context) -> None:
    with context.database.begin_write() as session:
        saved_titles.save_title(session, lock_user(session, user.id), title_id, context.get_now())


@router.delete("/saved-titles/{title_id}", status_code=204)
def remove_saved_title(title_id: UUID, user: CurrentUser, context: Context) -> None:
    with context.database.begin_write() as session:
        saved_titles.remove_saved_title(session, user.id, title_id)
