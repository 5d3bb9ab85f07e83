"""Covers, and the content of borrowed books."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated, Literal
from uuid import UUID

import aiofiles.os
from fastapi import APIRouter, Depends, Response
from fastapi.responses import FileResponse
from starlette.datastructures import Headers
from starlette.types import Message, Receive, Scope, Send

from civic_shelf.auth.dependencies import CurrentUser
from civic_shelf.catalog import queries, schemas
from civic_shelf.catalog.errors import LoanRequiredError, RangeNotSatisfiableError
from civic_shelf.context import Context
from civic_shelf.database import AnyRow
from civic_shelf.errors import InvalidFieldsError, NotFoundError, describe_errors
from civic_shelf.ingest.limits import MEBIBYTE
from civic_shelf.ingest.storage import KEY_PATTERN, get_book_path, get_image_path
from civic_shelf.models import BookFormat
from civic_shelf.pagination import Pagination
from civic_shelf.search.book_text import list_text_pages

MEDIA_TYPES = {BookFormat.EPUB3: "application/epub+zip", BookFormat.PDF: "application/pdf"}
COVER_HEADERS = {"Cache-Control": "public, max-age=31536000, immutable"}

# One thread switch, where aiofiles.open, read and close would take three.
read_file = aiofiles.os.wrap(Path.read_bytes)

public_router = APIRouter(prefix="/covers", tags=["catalog"])
router = APIRouter(
    prefix="/titles", tags=["catalog"], responses=describe_errors(LoanRequiredError, NotFoundError)
)


class BookResponse(FileResponse):
    # Each chunk costs a thread switch, so the 64 KiB default limits throughput.
    chunk_size = MEBIBYTE

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_or_raise(message: Message) -> None:
            # FileResponse would refuse a Range header in plain text instead of {code, message}.
            if message.get("status") == HTTPStatus.BAD_REQUEST:
                raise InvalidFieldsError({"Range": "expected bytes=START-END"})
            if message.get("status") == RangeNotSatisfiableError.status_code:
                raise RangeNotSatisfiableError(Headers(raw=message["headers"])["Content-Range"])
            await send(message)

        await super().__call__(scope, receive, send_or_raise)


async def require_loan(title_id: UUID, user: CurrentUser, context: Context) -> AnyRow:
    return await queries.fetch_borrowed_file(context.database, title_id, user.id, context.get_now())


@router.get(
    "/{title_id}/file",
    response_class=Response,
    responses={
        200: {"content": {media_type: {} for media_type in MEDIA_TYPES.values()}},
        206: {"description": "The bytes that the Range header names"},
        **describe_errors(RangeNotSatisfiableError),
    },
)
async def get_title_file(
    file: Annotated[AnyRow, Depends(require_loan)], context: Context
) -> Response:
    return BookResponse(
        get_book_path(context.settings.data_directory, file.file_key),
        media_type=MEDIA_TYPES[file.format],
        # no-store keeps the plaintext out of the phone's HTTP cache.
        headers={"ETag": f'"{file.file_version}"', "Cache-Control": "no-store"},
    )


@router.get("/{title_id}/text")
def get_title_text(
    title_id: UUID,
    file: Annotated[AnyRow, Depends(require_loan)],
    page: Pagination,
    context: Context,
) -> schemas.TitleText:
    """List a PDF's pages. A blank line separates paragraphs. For an EPUB the list is empty."""
    if file.format != BookFormat.PDF:
        return schemas.TitleText(items=[], next_cursor=None)
    with context.database.begin_read() as session:
        text_pages, next_cursor = list_text_pages(session, title_id, page)
        items = [schemas.TextPage.model_validate(text_page) for text_page in text_pages]
    return schemas.TitleText(items=items, next_cursor=next_cursor)


@public_router.get(
    "/{key}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}, **describe_errors(NotFoundError)},
)
async def get_cover(
    key: str, context: Context, size: Literal["full", "thumbnail"] = "full"
) -> Response:
    """Return a cover or an event image."""
    if not KEY_PATTERN.fullmatch(key):
        raise NotFoundError("key is not an image key")
    is_thumbnail = size == "thumbnail"
    path = get_image_path(context.settings.data_directory, key, is_thumbnail=is_thumbnail)
    try:
        # Reading a thumbnail's few kilobytes blocks the event loop less than a thread switch does.
        content = path.read_bytes() if is_thumbnail else await read_file(path)
    except FileNotFoundError as error:
        raise NotFoundError(f"key={key} does not exist") from error
    return Response(content, media_type="image/jpeg", headers=COVER_HEADERS)
