"""Type detection from a file's content. Its name and declared media type are never trusted."""

from pathlib import Path

import magic

from civic_shelf.ingest.errors import UnsupportedFileError
from civic_shelf.models import BookFormat

HEADER_BYTES = 2048
ZIP_SIGNATURE = b"PK\x03\x04"
PDF_SIGNATURE = b"%PDF-"
MAX_PDF_SIGNATURE_OFFSET = 1024
IMAGE_MEDIA_TYPES = ("image/jpeg", "image/png", "image/gif", "image/webp")


def detect_book_format(path: Path) -> BookFormat:
    # libmagic misnames some valid books, so the signatures decide and it only names the rest.
    header = read_header(path)
    if header.startswith(ZIP_SIGNATURE):
        return BookFormat.EPUB3
    if 0 <= header.find(PDF_SIGNATURE) <= MAX_PDF_SIGNATURE_OFFSET:
        return BookFormat.PDF
    media_type = magic.from_buffer(header, mime=True)
    raise UnsupportedFileError(f"media_type={media_type}, expected EPUB or PDF")


def validate_image_type(path: Path) -> None:
    media_type = magic.from_buffer(read_header(path), mime=True)
    if media_type not in IMAGE_MEDIA_TYPES:
        raise UnsupportedFileError(f"media_type={media_type}, expected JPEG, PNG, GIF or WebP")


def read_header(path: Path) -> bytes:
    with path.open("rb") as stream:
        return stream.read(HEADER_BYTES)
