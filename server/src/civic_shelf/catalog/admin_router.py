"""The catalogue as librarians edit it."""

from typing import Annotated
from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Depends, Query, Request

from civic_shelf.catalog import categories, listing, queries, schemas, titles
from civic_shelf.catalog.errors import (
    CategoryNotEmptyError,
    DuplicateCategoryError,
    TitleIncompleteError,
    TitlePublishedError,
)
from civic_shelf.context import Context
from civic_shelf.errors import InvalidFieldsError, NotFoundError, describe_errors
from civic_shelf.ingest.books import parse_book, save_book
from civic_shelf.ingest.errors import UPLOAD_ERRORS
from civic_shelf.ingest.images import receive_image
from civic_shelf.ingest.limits import MAX_BOOK_BYTES
from civic_shelf.ingest.storage import remove_book, remove_image
from civic_shelf.ingest.upload import UPLOAD_OPENAPI, receive_upload
from civic_shelf.locks import lock_title
from civic_shelf.pagination import Pagination

UPLOAD_RESPONSES = describe_errors(NotFoundError, InvalidFieldsError, *UPLOAD_ERRORS)

router = APIRouter(prefix="/admin", tags=["catalog"])


@router.get("/categories")
def list_admin_categories(page: Pagination, context: Context) -> schemas.CategoryPage:
    with context.database.begin_read() as session:
        return categories.list_categories(session, None, page)


@router.post("/categories", status_code=201, responses=describe_errors(DuplicateCategoryError))
def create_category(body: schemas.CategoryCreate, context: Context) -> schemas.Category:
    with context.database.begin_write() as session:
        category = categories.create_category(session, body)
        return categories.get_category_response(session, category.id)


@router.put("/categories/order", status_code=204)
def reorder_categories(body: schemas.CategoryOrder, context: Context) -> None:
    with context.database.begin_write() as session:
        categories.reorder_categories(session, body.ids)


@router.get("/categories/{category_id}", responses=describe_errors(NotFoundError))
def get_admin_category(category_id: UUID, context: Context) -> schemas.Category:
    with context.database.begin_read() as session:
        return categories.get_category_response(session, category_id)


@router.patch(
    "/categories/{category_id}", responses=describe_errors(NotFoundError, DuplicateCategoryError)
)
def update_category(
    category_id: UUID, body: schemas.CategoryUpdate, context: Context
) -> schemas.Category:
    with context.database.begin_write() as session:
        categories.update_category(session, category_id, body)
        return categories.get_category_response(session, category_id)


@router.delete(
    "/categories/{category_id}",
    status_code=204,
    responses=describe_errors(NotFoundError, CategoryNotEmptyError),
)
def delete_category(category_id: UUID, context: Context) -> None:
    with context.database.begin_write() as session:
        categories.delete_category(session, category_id)


@router.get("/titles")
def list_admin_titles(
    filters: Annotated[schemas.AdminTitleFilters, Query()], page: Pagination, context: Context
) -> schemas.AdminTitlePage:
    """List titles and drafts, the most recently created first."""
    with context.database.begin_read() as session:
        return listing.list_admin_titles(session, filters, page, context.get_now())


@router.post("/titles", status_code=201)
def create_title(context: Context, body: schemas.TitleCreate | None = None) -> schemas.AdminTitle:
    """Create a draft."""
    with context.database.begin_write() as session:
        title = titles.create_title(session, body or schemas.TitleCreate(), context.get_now())
        return queries.get_admin_title(session, title.id, context.get_now())


@router.get("/titles/{title_id}", responses=describe_errors(NotFoundError))
def get_admin_title(title_id: UUID, context: Context) -> schemas.AdminTitle:
    with context.database.begin_read() as session:
        return queries.get_admin_title(session, title_id, context.get_now())


@router.patch("/titles/{title_id}", responses=describe_errors(NotFoundError, TitleIncompleteError))
def update_title(title_id: UUID, body: schemas.TitleUpdate, context: Context) -> schemas.AdminTitle:
    """Change a title. `active: true` publishes it, and needs a file, a title and a category."""
    with context.database.begin_write() as session:
        titles.update_title(session, lock_title(session, title_id), body, context.get_now())
        return queries.get_admin_title(session, title_id, context.get_now())


@router.delete(
    "/titles/{title_id}",
    status_code=204,
    responses=describe_errors(NotFoundError, TitlePublishedError),
)
def delete_title(title_id: UUID, context: Context) -> None:
    """Delete a draft that has never been published."""
    with context.database.begin_write() as session:
        title = lock_title(session, title_id)
        titles.delete_draft(session, title)
    remove_book(context.settings.data_directory, title.file_key)
    remove_image(context.settings.data_directory, title.cover_key)


@router.post(
    "/titles/{title_id}/file",
    dependencies=[Depends(get_admin_title)],
    responses=UPLOAD_RESPONSES,
    openapi_extra=UPLOAD_OPENAPI,
)
async def upload_title_file(
    title_id: UUID, request: Request, context: Context
) -> schemas.AdminTitle:
    """Store an EPUB or PDF, and fill the title's empty fields from it."""
    async with receive_upload(request, context.settings.data_directory, MAX_BOOK_BYTES) as file:
        book = await to_thread.run_sync(parse_book, file)
        await to_thread.run_sync(save_book, context, title_id, book)
    return await to_thread.run_sync(get_admin_title, title_id, context)


@router.post(
    "/titles/{title_id}/cover",
    dependencies=[Depends(get_admin_title)],
    responses=UPLOAD_RESPONSES,
    openapi_extra=UPLOAD_OPENAPI,
)
async def upload_title_cover(
    title_id: UUID, request: Request, context: Context
) -> schemas.AdminTitle:
    def commit_cover(cover_key: str) -> str | None:
        with context.database.begin_write() as session:
            return titles.replace_cover(session, title_id, cover_key)

    async with receive_image(request, context.settings.data_directory) as cover_key:
        previous_key = await to_thread.run_sync(commit_cover, cover_key)
    remove_image(context.settings.data_directory, previous_key)
    return await to_thread.run_sync(get_admin_title, title_id, context)
