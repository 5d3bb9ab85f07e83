"""Streaming of a request body, raw or multipart, into a staging directory."""

import re
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import aiofiles
from fastapi import Request
from python_multipart.multipart import parse_options_header

from civic_shelf.errors import InvalidFieldsError
from civic_shelf.ingest.errors import FileTooLargeError
from civic_shelf.ingest.multipart import FileFieldDecoder
from civic_shelf.ingest.parsing.text import clean_text
from civic_shelf.ingest.storage import create_staging_directory
from civic_shelf.middleware.body_limit import disable_body_limit

STAGED_FILE_NAME = "upload"
MAX_MULTIPART_OVERHEAD_BYTES = 16 * 1024
MAX_FILE_NAME_LENGTH = 255

BINARY_SCHEMA = {"type": "string", "format": "binary"}
# A route's `openapi_extra`. A declared body parameter would be read before authorisation.
UPLOAD_OPENAPI: dict[str, Any] = {
    "parameters": [
        {"name": "filename", "in": "query", "required": False, "schema": {"type": "string"}}
    ],
    "requestBody": {
        "required": True,
        "content": {
            "application/octet-stream": {"schema": BINARY_SCHEMA},
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "properties": {"file": BINARY_SCHEMA},
                    "required": ["file"],
                }
            },
        },
    },
}


@dataclass(frozen=True)
class StagedFile:
    """A file alone in a temporary directory. `name` is for display, never part of a path."""

    path: Path
    name: str | None


@asynccontextmanager
async def receive_upload(
    request: Request, data_directory: Path, max_bytes: int
) -> AsyncIterator[StagedFile]:
    media_type, options = parse_options_header(request.headers.get("content-type"))
    is_multipart = media_type.lower() == b"multipart/form-data"
    decoder = FileFieldDecoder(options.get(b"boundary", b"")) if is_multipart else None
    max_body_bytes = max_bytes + MAX_MULTIPART_OVERHEAD_BYTES if is_multipart else max_bytes
    validate_size(int(request.headers.get("content-length", 0)), max_body_bytes)

    with create_staging_directory(data_directory) as directory:
        path = directory / STAGED_FILE_NAME
        async with aiofiles.open(path, "wb") as output:
            async for chunk in read_body(request, max_body_bytes):
                await output.write(decoder.decode_chunk(chunk) if decoder else chunk)
        if decoder and not decoder.is_complete:
            raise InvalidFieldsError({"file": "the multipart body has no complete file field"})
        validate_size(path.stat().st_size, max_bytes)
        name = decoder.file_name if decoder else request.query_params.get("filename")
        yield StagedFile(path, clean_file_name(name or ""))


async def read_body(request: Request, max_bytes: int) -> AsyncIterator[bytes]:
    disable_body_limit(request)
    size_bytes = 0
    async for chunk in request.stream():
        size_bytes += len(chunk)
        validate_size(size_bytes, max_bytes)
        yield chunk


def validate_size(size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise FileTooLargeError(f"size_bytes={size_bytes}, limit={max_bytes}")


def clean_file_name(name: str) -> str | None:
    return clean_text(re.split(r"[/\\]", name)[-1])[-MAX_FILE_NAME_LENGTH:] or None
