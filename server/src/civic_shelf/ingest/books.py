"""The steps from a staged file to a title's book, shared by the upload and the importer."""

import hashlib
import shutil
from collections.abc import Iterator
from contextlib import contextmanager, nullcontext
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID

from sqlalchemy.orm import Session

from civic_shelf.catalog.indexing import update_derived_columns
from civic_shelf.context import AppContext
from civic_shelf.ingest import storage
from civic_shelf.ingest.file_types import detect_book_format
from civic_shelf.ingest.limits import MAX_BOOK_BYTES
from civic_shelf.ingest.parser_process import run_parser
from civic_shelf.ingest.parsing.pages import read_pages
from civic_shelf.ingest.parsing.protocol import IMAGE_FILE_NAME, BookMetadata
from civic_shelf.ingest.upload import STAGED_FILE_NAME, StagedFile, clean_file_name, validate_size
from civic_shelf.locks import lock_title
from civic_shelf.models import BookFormat, Title
from civic_shelf.search.book_text import replace_book_text

PARSER_MODULE_NAMES = {BookFormat.EPUB3: "epub", BookFormat.PDF: "pdf"}


@dataclass(frozen=True)
class ParsedBook:
    """A valid book. Its cover and text are in the staging directory beside `file`."""

    file: StagedFile
    format: BookFormat
    checksum: str
    size_bytes: int
    metadata: BookMetadata


@dataclass(frozen=True)
class FileKeys:
    file_key: str | None
    cover_key: str | None


def stage_local_file(path: Path, staging_directory: Path) -> StagedFile:
    validate_size(path.stat().st_size, MAX_BOOK_BYTES)
    staged_path = shutil.copyfile(path, staging_directory / STAGED_FILE_NAME)
    return StagedFile(staged_path, clean_file_name(path.name))


def compute_checksum(path: Path) -> str:
    with path.open("rb") as stream:
        return hashlib.file_digest(stream, "sha256").hexdigest()


def parse_book(file: StagedFile) -> ParsedBook:
    book_format = detect_book_format(file.path)
    values = run_parser(PARSER_MODULE_NAMES[book_format], file.path, file.path.parent)
    return ParsedBook(
        file=file,
        format=book_format,
        checksum=compute_checksum(file.path),
        size_bytes=file.path.stat().st_size,
        metadata=BookMetadata(**values),
    )


def save_book(context: AppContext, title_id: UUID, book: ParsedBook) -> None:
    """Make `book` the title's file. Until the commit, the previous file is the one served."""
    data_directory = context.settings.data_directory
    with store_files(data_directory, book) as keys, context.database.begin_write() as session:
        unused_keys = attach_book(session, lock_title(session, title_id), book, keys)
    storage.remove_book(data_directory, unused_keys.file_key)
    storage.remove_image(data_directory, unused_keys.cover_key)


@contextmanager
def store_files(data_directory: Path, book: ParsedBook) -> Iterator[FileKeys]:
    """Store the book and its cover. If the block raises, they are removed again."""
    directory = book.file.path.parent
    has_cover = (directory / IMAGE_FILE_NAME).exists()
    with (
        storage.store_book(data_directory, book.file.path) as file_key,
        storage.store_image(data_directory, directory) if has_cover else nullcontext() as cover_key,
    ):
        yield FileKeys(file_key, cover_key)


def attach_book(session: Session, title: Title, book: ParsedBook, keys: FileKeys) -> FileKeys:
    """Point the locked `title` at the stored files, and return the keys that it does not use."""
    unused_keys = FileKeys(title.file_key, keys.cover_key if title.cover_key else None)
    fill_empty_fields(title, book.metadata)
    title.cover_key = title.cover_key or keys.cover_key
    title.format = book.format
    title.file_key = keys.file_key
    title.file_name = book.file.name
    title.file_version = book.checksum
    title.file_size_bytes = book.size_bytes
    title.file_page_count = book.metadata.page_count
    title.has_text = book.metadata.has_text
    replace_book_text(session, title.id, read_pages(book.file.path.parent))
    update_derived_columns(session, title)
    return unused_keys


def fill_empty_fields(title: Title, metadata: BookMetadata) -> None:
    title.title = title.title or metadata.title
    title.author = title.author or metadata.author
    title.publisher = title.publisher or metadata.publisher
    title.description = title.description or metadata.description
    title.language = title.language or metadata.language or None
    title.publication_year = title.publication_year or metadata.publication_year
    title.isbn = title.isbn or metadata.isbn
    # A count that came from the previous file was not typed, and would be wrong for this one.
    if title.page_count in (None, title.file_page_count):
        title.page_count = metadata.page_count
