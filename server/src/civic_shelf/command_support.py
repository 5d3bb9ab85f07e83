"""What every command needs: validated settings, a migrated database and a failure exit."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from pathlib import Path
from typing import NoReturn

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from civic_shelf.database import Database, is_storage_full_error
from civic_shelf.migrations.runner import get_current_revision, get_head_revision
from civic_shelf.settings import ENVIRONMENT_PREFIX, Settings


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"Error: {message}", err=True)
    raise typer.Exit(1)


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = (
            f"{ENVIRONMENT_PREFIX}{str(detail['loc'][0]).upper()}: {detail['msg']}"
            for detail in error.errors()
        )
        exit_with_error("; ".join(problems))


@contextmanager
def report_database_errors() -> Iterator[None]:
    try:
        yield
    except OperationalError as error:
        cause = "the disk is full" if is_storage_full_error(error) else error.orig
        exit_with_error(f"database operation failed: {cause}")
    except ModuleNotFoundError as error:
        if error.name != "psycopg":
            raise
        exit_with_error("PostgreSQL needs its driver; install civic-shelf[postgresql]")


@contextmanager
def open_database(settings: Settings) -> Iterator[Database]:
    """Open the database, or exit if its schema is not the one that this version expects."""
    with report_database_errors(), closing(Database(settings)) as database:
        # Connecting to a missing SQLite file would create an empty one.
        if database.is_sqlite and not Path(str(database.url.database)).exists():
            exit_with_error(f"{database.url.database} does not exist; run `civic-shelf migrate`")
        revision, expected = get_current_revision(database), get_head_revision(settings)
        if revision != expected:
            exit_with_error(
                f"database revision={revision}, expected={expected}; run `civic-shelf migrate`"
            )
        yield database
