from collections import Counter
from pathlib import Path
from typing import Annotated

import typer

from civic_shelf.clock import get_system_time
from civic_shelf.command_support import exit_with_error, load_settings, open_database
from civic_shelf.context import AppContext
from civic_shelf.errors import StorageFullError
from civic_shelf.ingest.importing.importer import Importer, Status
from civic_shelf.ingest.importing.sheet import SheetError, SheetRow, read_sheet
from civic_shelf.ingest.importing.sources import Source, list_sources


def import_titles(
    directory: Annotated[
        Path, typer.Argument(exists=True, file_okay=False, help="Directory of EPUB and PDF files.")
    ],
    metadata: Annotated[
        Path | None,
        typer.Option(exists=True, dir_okay=False, help="CSV or XLSX sheet with a 'file' column."),
    ] = None,
    category: Annotated[
        str | None, typer.Option(help="Category for books that the sheet gives none.")
    ] = None,
    dry_run: Annotated[
        bool, typer.Option("--dry-run", help="Check every row and file, and change nothing.")
    ] = False,
) -> None:
    """Import a directory of books. A book that the library already has is skipped."""
    settings = load_settings()
    sources = list_sources(directory, read_rows(metadata) if metadata else [])
    if not sources:
        exit_with_error(f"directory={directory} has no .epub or .pdf file")

    with open_database(settings) as database:
        context = AppContext(settings, database, get_system_time)
        try:
            counts = run_import(Importer(context, category, dry_run=dry_run), sources)
        except StorageFullError as error:
            exit_with_error(f"{error}; free some space and run the command again")

    summary = ", ".join(f"{counts[status]} {status}" for status in Status)
    typer.echo(f"Dry run, nothing changed: {summary}" if dry_run else f"Done: {summary}")
    if counts[Status.FAILED]:
        raise typer.Exit(1)


def read_rows(sheet_path: Path) -> list[SheetRow]:
    try:
        sheet = read_sheet(sheet_path)
    except SheetError as error:
        exit_with_error(f"{sheet_path.name}: {error}")
    for column in sheet.ignored_columns:
        typer.echo(f"Warning: column={column!r} is not imported", err=True)
    return sheet.rows


def run_import(importer: Importer, sources: list[Source]) -> Counter[Status]:
    counts: Counter[Status] = Counter()
    for position, outcome in enumerate(importer.import_sources(sources), start=1):
        counts[outcome.status] += 1
        line = ": ".join(filter(None, [outcome.source.label, outcome.status, outcome.cause]))
        typer.echo(f"[{position}/{len(sources)}] {line}", err=outcome.status == Status.FAILED)
    return counts
