from pathlib import Path
from typing import Annotated

import typer

from civic_shelf.clock import get_system_time
from civic_shelf.command_support import exit_with_error, load_settings, open_database
from civic_shelf.context import AppContext
from dev.seed.extra_books import add_extra_books
from dev.seed.library import seed_library

PROJECT_ROOT = Path(__file__).parents[2]


def run_seed(
    books_directory: Annotated[
        Path | None,
        typer.Option(
            envvar="SEED_BOOKS_DIRECTORY", help="More books to add; relative to the project root."
        ),
    ] = None,
) -> None:
    """Add sample data to the database that the CIVIC_SHELF_* variables name."""
    if books_directory and not (PROJECT_ROOT / books_directory).is_dir():
        exit_with_error(f"SEED_BOOKS_DIRECTORY={books_directory} is not a directory")

    settings = load_settings()
    with open_database(settings) as database:
        context = AppContext(settings, database, get_system_time)
        seed_library(context)
        if books_directory:
            add_extra_books(context, PROJECT_ROOT / books_directory)


typer.run(run_seed)
