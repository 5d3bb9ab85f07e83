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

from civic_shelf.context import AppContext
from civic_shelf.database import is_storage_full_error
from civic_shelf.errors import ApiError, StorageFullError
from civic_shelf.ingest import books
from civic_shelf.ingest.importing import service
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
class Candidate:
    values: service.RowValues
    checksum: str
    # A new book, or the draft that already has it and that `values` complete.
    book: books.ParsedBook | Title


@dataclass(frozen=True)
class Job:
    source: Source
    directory: Path
    result: Future[Candidate]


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

    def parse_source(self, source: Source, directory: Path) -> Candidate:
        path, cells = source.get_path(), source.get_cells()
        values = service.RowValues(
            parse_title_fields(cells), parse_category(cells.get("category", self.default_category))
        )
        file = books.stage_local_file(path, directory)
        checksum = books.compute_checksum(file.path)
        with self.context.database.begin_read() as session:
            title = service.find_title_by_checksum(session, checksum)
        if title is not None and not service.can_complete_draft(title, values):
            raise service.DuplicateBookError
        return Candidate(values, checksum, title or books.parse_book(file))

    def finish_job(self, job: Job) -> Outcome:
        try:
            missing_names = self.import_candidate(job.result.result())
        except service.DuplicateBookError:
            return Outcome(job.source, Status.SKIPPED, "the library already has this book")
        except (RowError, ApiError, OSError) as error:
            # Every later book would fail alike.
            if isinstance(error, StorageFullError) or is_storage_full_error(error):
                raise StorageFullError(f"{job.source.label}: {error}") from error
            cause = f"{error.code}: {error}" if isinstance(error, ApiError) else str(error)
            return Outcome(job.source, Status.FAILED, cause)
        finally:
            rmtree(job.directory)

        if missing_names:
            return Outcome(job.source, Status.DRAFT, f"no {' and no '.join(missing_names)}")
        return Outcome(job.source, Status.PUBLISHED)

    def import_candidate(self, candidate: Candidate) -> list[str]:
        """Return the names of the values that the title lacks for publication."""
        # A dry run stores nothing, so the database cannot tell it which books it has seen.
        if candidate.checksum in self.checksums:
            raise service.DuplicateBookError
        if not self.dry_run:
            self.save_candidate(candidate)
        self.checksums.add(candidate.checksum)
        if isinstance(candidate.book, Title):
            return []
        return service.list_missing_values(candidate.values, candidate.book.metadata.title)

    def save_candidate(self, candidate: Candidate) -> None:
        context, book = self.context, candidate.book
        if isinstance(book, Title):
            with context.database.begin_write() as session:
                service.complete_draft(session, book, candidate.values, context.get_now())
        else:
            with (
                books.store_files(context.settings.data_directory, book) as keys,
                context.database.begin_write() as session,
            ):
                service.add_book(session, book, keys, candidate.values, context.get_now())
