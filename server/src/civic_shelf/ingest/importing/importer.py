"""Parses several books at a time, and commits them in order, one transaction each."""

import os
from collections import deque
from collections.abc import Iterable, Iterator
from concurrent.futures import Future, ThreadPoolExecutor
from dataclasses import dataclass
from enum import StrEnum
from pathlib import Path
from shutil import rmtree
from tempfile import mkdtemp
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from civic_shelf.catalog import categories, schemas, titles
from civic_shelf.context import AppContext
from civic_shelf.database import is_storage_full_error
from civic_shelf.errors import ApiError, StorageFullError
from civic_shelf.ingest import books
from civic_shelf.ingest.importing.fields import RowError, parse_category, parse_title_fields
from civic_shelf.ingest.importing.sources import Source
from civic_shelf.ingest.storage import create_staging_directory
from civic_shelf.models import Title

WORKER_COUNT = min(os.cpu_count() or 1, 4)


class Status(StrEnum):
    PUBLISHED = "published"
    DRAFT = "draft"
    SKIPPED = "skipped"
    FAILED = "failed"


@dataclass(frozen=True)
class Outcome:
    source: Source
    status: Status
    cause: str = ""


@dataclass(frozen=True)
class NewTitle:
    fields: schemas.TitleCreate
    category: schemas.CategoryCreate | None
    book: books.ParsedBook


@dataclass(frozen=True)
class Job:
    source: Source
    directory: Path
    result: Future[NewTitle | None]


class Importer:
    def __init__(self, context: AppContext, default_category: str | None, *, dry_run: bool) -> None:
        self.context = context
        self.default_category = default_category
        self.dry_run = dry_run
        self.checksums: set[str] = set()

    def import_sources(self, sources: Iterable[Source]) -> Iterator[Outcome]:
        jobs: deque[Job] = deque()
        with (
            create_staging_directory(self.context.settings.data_directory) as staging_directory,
            ThreadPoolExecutor(WORKER_COUNT) as executor,
        ):
            for source in sources:
                directory = Path(mkdtemp(dir=staging_directory))
                result = executor.submit(self.parse_source, source, directory)
                jobs.append(Job(source, directory, result))
                # The short queue keeps memory and staged files independent of the book count.
                if len(jobs) > WORKER_COUNT:
                    yield self.finish_job(jobs.popleft())
            yield from map(self.finish_job, jobs)

    def parse_source(self, source: Source, directory: Path) -> NewTitle | None:
        """Return None if the library already has the book."""
        path, cells = source.get_path(), source.get_cells()
        fields = parse_title_fields(cells)
        category = parse_category(cells.get("category", self.default_category))
        file = books.stage_local_file(path, directory)
        has_checksum = exists().where(Title.file_version == books.compute_checksum(file.path))
        with self.context.database.begin_read() as session:
            if session.scalar(select(has_checksum)):
                return None
        return NewTitle(fields, category, books.parse_book(file))

    def finish_job(self, job: Job) -> Outcome:
        try:
            return self.import_title(job.source, job.result.result())
        except (RowError, ApiError, OSError) as error:
            # Every later book would fail alike.
            if isinstance(error, StorageFullError) or is_storage_full_error(error):
                raise StorageFullError(f"{job.source.label}: {error}") from error
            cause = f"{error.code}: {error}" if isinstance(error, ApiError) else str(error)
            return Outcome(job.source, Status.FAILED, cause)
        finally:
            rmtree(job.directory)

    def import_title(self, source: Source, new_title: NewTitle | None) -> Outcome:
        if new_title is None or new_title.book.checksum in self.checksums:
            return Outcome(source, Status.SKIPPED, "the library already has this book")

        required_values = {
            "title": new_title.fields.title or new_title.book.metadata.title,
            "category": new_title.category,
        }
        missing_names = [name for name, value in required_values.items() if not value]
        if not self.dry_run:
            self.save_title(new_title, publish=not missing_names)
        self.checksums.add(new_title.book.checksum)
        if missing_names:
            return Outcome(source, Status.DRAFT, f"no {' and no '.join(missing_names)}")
        return Outcome(source, Status.PUBLISHED)

    def save_title(self, new_title: NewTitle, *, publish: bool) -> None:
        with (
            books.store_files(self.context.settings.data_directory, new_title.book) as keys,
            self.context.database.begin_write() as session,
        ):
            now = self.context.get_now()
            title = titles.create_title(session, new_title.fields, now)
            books.attach_book(session, title, new_title.book, keys)
            category_id = resolve_category_id(session, new_title.category)
            changes = schemas.TitleUpdate(category_id=category_id, active=publish)
            titles.update_title(session, title, changes, now)


def resolve_category_id(session: Session, fields: schemas.CategoryCreate | None) -> UUID | None:
    if fields is None:
        return None
    category = categories.find_category(session, fields.name)
    return (category or categories.create_category(session, fields)).id
