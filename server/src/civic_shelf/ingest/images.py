"""Upload of a cover or an event image."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from anyio import to_thread
from fastapi import Request
from fastapi.concurrency import contextmanager_in_threadpool

from civic_shelf.ingest.file_types import validate_image_type
from civic_shelf.ingest.limits import MAX_IMAGE_BYTES
from civic_shelf.ingest.parser_process import run_parser
from civic_shelf.ingest.storage import store_image
from civic_shelf.ingest.upload import receive_upload


@asynccontextmanager
async def receive_image(request: Request, data_directory: Path) -> AsyncIterator[str]:
    """Store the request's image and yield its key. If the block raises, the image is removed."""
    async with receive_upload(request, data_directory, MAX_IMAGE_BYTES) as file:
        validate_image_type(file.path)
        await to_thread.run_sync(run_parser, "image", file.path, file.path.parent)
        stored_image = store_image(data_directory, file.path.parent)
        async with contextmanager_in_threadpool(stored_image) as key:
            yield key
