from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer

from civic_shelf.backup.create import create_backup
from civic_shelf.backup.manifest import BackupError
from civic_shelf.backup.restore import restore_backup
from civic_shelf.clock import get_system_time
from civic_shelf.command_support import (
    exit_with_error,
    load_settings,
    open_database,
    report_database_errors,
)
from civic_shelf.search.commands import rebuild_search_index


def back_up_library(
    output_path: Annotated[Path, typer.Argument(help="The file to create. It must not exist.")],
) -> None:
    """Write the database, books and images to one file. The server can keep running."""
    settings = load_settings()
    with _report_backup_errors(), open_database(settings) as database:
        manifest = create_backup(database, settings.data_directory, output_path, get_system_time())
    typer.echo(f"Wrote the database and {len(manifest.file_paths)} files to {output_path}.")


def restore_library(
    input_path: Annotated[Path, typer.Argument(help="A file that `backup` wrote.")],
) -> None:
    """Restore a backup into an empty data directory and database."""
    settings = load_settings()
    with _report_backup_errors(), report_database_errors():
        manifest = restore_backup(settings, input_path)
    rebuild_search_index()
    typer.echo(
        f"Restored the backup of {manifest.created_at:%Y-%m-%d %H:%M} UTC, "
        f"with {len(manifest.file_paths)} files, to {settings.data_directory}."
    )


@contextmanager
def _report_backup_errors() -> Iterator[None]:
    try:
        yield
    except (BackupError, OSError) as error:
        exit_with_error(str(error))
