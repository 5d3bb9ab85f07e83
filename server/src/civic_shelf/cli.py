"""The civic-shelf command."""

import gc
from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from civic_shelf.accounts.commands import create_librarian
from civic_shelf.app import create_app
from civic_shelf.backup.commands import back_up_library, restore_library
from civic_shelf.command_support import (
    exit_with_error,
    load_settings,
    open_database,
    report_database_errors,
)
from civic_shelf.ingest.commands import import_titles
from civic_shelf.logging_config import LOGGING_CONFIG
from civic_shelf.migrations.runner import get_head_revision, migrate_database
from civic_shelf.search.commands import rebuild_search_index

MAX_WEBSOCKET_MESSAGE_BYTES = 4096
KEEP_ALIVE_TIMEOUT_SECONDS = 75
SHUTDOWN_TIMEOUT_SECONDS = 10
GC_ALLOCATION_THRESHOLD = 10_000

app = typer.Typer(
    help="The Civic Shelf server. Settings come from CIVIC_SHELF_* environment variables.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.command("create-librarian")(create_librarian)
app.command("import-titles")(import_titles)
app.command("rebuild-search-index")(rebuild_search_index)
app.command("backup")(back_up_library)
app.command("restore")(restore_library)


@app.command("migrate")
def apply_migrations() -> None:
    """Create the database, or upgrade it to this version."""
    settings = load_settings()
    try:
        with report_database_errors():
            migrate_database(settings)
    except OSError as error:
        exit_with_error(f"cannot use data_directory={settings.data_directory}: {error.strerror}")
    typer.echo(f"The database is at revision {get_head_revision(settings)}.")


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of server processes.")] = 1,
) -> None:
    """Serve the API."""
    with open_database(load_settings()) as database:
        typer.echo(f"Starting on http://{host}:{port} with database {database.url.database}")
    uvicorn.run(
        "civic_shelf.cli:create_worker_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOGGING_CONFIG,
        access_log=False,
        server_header=False,
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SECONDS,
        ws_max_size=MAX_WEBSOCKET_MESSAGE_BYTES,
        ws_per_message_deflate=False,
    )


def create_worker_app() -> FastAPI:
    worker_app = create_app(load_settings())
    # A full collection pauses every request. These make it shorter and far less frequent.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return worker_app
