"""Serves libraries to the Jest and Chromium tests: `python library_server.py SMTP_PORT`.

Each line on stdin replaces the current library with a new one and prints its URL: "empty",
"seeded", or "restored" from the current library's backup. The port changes too, so a request
left over from one test cannot reach the next. EOF ends the process.
"""

import logging
import secrets
import shutil
import socket
import sys
from contextlib import redirect_stdout
from functools import cache
from pathlib import Path
from tempfile import TemporaryDirectory
from threading import Thread
from uuid import UUID, uuid4

import typer
import uvicorn
from fastapi import APIRouter

from civic_shelf.backup.create import create_backup
from civic_shelf.backup.restore import restore_backup
from civic_shelf.clock import get_system_time
from civic_shelf.command_support import open_database
from civic_shelf.context import AppContext, Context
from civic_shelf.locks import lock_user
from civic_shelf.migrations.runner import migrate_database
from civic_shelf.models import PointEntry, PointReason, Role
from civic_shelf.points.service import record_entry
from civic_shelf.settings import Settings
from dev.seed.library import seed_library
from dev.server import create_dev_app

# Longer than any test, so the server never closes a connection that a client is about to reuse.
KEEP_ALIVE_TIMEOUT_SECONDS = 600
BACKUP_FILE_NAME = "backup.zip"

router = APIRouter(prefix="/test")


@router.post("/backup")
def write_backup(context: Context) -> None:
    directory = context.settings.data_directory
    create_backup(context.database, directory, directory / BACKUP_FILE_NAME, context.get_now())


@router.post("/users/{user_id}/promote")
def promote_user(user_id: UUID, context: Context) -> None:
    with context.database.begin_write() as session:
        lock_user(session, user_id).role = Role.LIBRARIAN


@router.post("/users/{user_id}/points")
def grant_points(user_id: UUID, delta: int, context: Context) -> None:
    entry = PointEntry(
        delta=delta,
        reason=PointReason.FINISH,
        ref_id=uuid4(),
        subject="An Earlier Book",
        created_at=context.get_now(),
    )
    with context.database.begin_write() as session:
        record_entry(session, lock_user(session, user_id), entry)


class LibraryThread(Thread):
    """Serves a copy of the template library until `request_stop` is called."""

    def __init__(self, template: Settings) -> None:
        super().__init__()
        self.data_directory = template.data_directory.with_name(uuid4().hex)
        shutil.copytree(template.data_directory, self.data_directory)
        self.settings = template.model_copy(update={"data_directory": self.data_directory})
        app = create_dev_app(self.settings)
        app.include_router(router)
        self.listener = socket.create_server(("127.0.0.1", 0))
        self.server = uvicorn.Server(
            uvicorn.Config(app, log_level="warning", timeout_keep_alive=KEEP_ALIVE_TIMEOUT_SECONDS)
        )

    def run(self) -> None:
        self.server.run([self.listener])
        shutil.rmtree(self.data_directory)

    def request_stop(self) -> None:
        self.server.should_exit = True


@cache
def get_template(root_directory: str, smtp_port: int, template_name: str) -> Settings:
    settings = Settings(
        secret_key=secrets.token_hex(32),
        data_directory=Path(root_directory, template_name),
        database_url=None,
        bcrypt_rounds=4,
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_username=None,
    )
    migrate_database(settings)
    if template_name == "seeded":
        # stdout carries only URLs.
        with open_database(settings) as database, redirect_stdout(None):
            seed_library(AppContext(settings, database, get_system_time))
    return settings


def restore_template(source: Settings) -> Settings:
    data_directory = source.data_directory.with_name(uuid4().hex)
    settings = source.model_copy(update={"data_directory": data_directory})
    restore_backup(settings, source.data_directory / BACKUP_FILE_NAME)
    return settings


def serve_libraries(smtp_port: int) -> None:
    with TemporaryDirectory(prefix="civic-shelf-") as root_directory:
        threads: list[LibraryThread] = []
        try:
            for line in sys.stdin:
                if line.strip() == "restored":
                    template = restore_template(threads[-1].settings)
                else:
                    template = get_template(root_directory, smtp_port, line.strip())
                threads = [thread for thread in threads if thread.is_alive()]
                for thread in threads:
                    thread.request_stop()
                threads.append(LibraryThread(template))
                threads[-1].start()
                print(f"http://127.0.0.1:{threads[-1].listener.getsockname()[1]}", flush=True)
        finally:
            # The mail sink has ended with the test process, so a last email would log a failure.
            logging.disable()
            for thread in threads:
                thread.request_stop()
                thread.join()


if __name__ == "__main__":
    typer.run(serve_libraries)
