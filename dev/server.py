"""The server's dev entry, which hands in an adjustable clock: `python -m dev.server HOST PORT`."""

from datetime import datetime, timedelta
from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI

from civic_shelf.app import create_app
from civic_shelf.clock import get_system_time
from civic_shelf.logging_config import LOGGING_CONFIG
from civic_shelf.scheduler import run_all_jobs
from civic_shelf.schemas import ApiModel
from civic_shelf.settings import Settings


class ClockOffset(ApiModel):
    offset_ms: int


class ClockAdvance(ApiModel):
    duration_ms: int


class AdjustableClock:
    """The system time plus an offset, which is saved so that a restart does not undo it."""

    def __init__(self, offset_path: Path) -> None:
        self.offset_path = offset_path
        self.offset_ms = int(offset_path.read_text()) if offset_path.exists() else 0

    def get_now(self) -> datetime:
        return get_system_time() + timedelta(milliseconds=self.offset_ms)

    def add_offset(self, duration_ms: int) -> None:
        self.offset_ms += duration_ms
        self.offset_path.write_text(str(self.offset_ms))


def create_dev_app(settings: Settings) -> FastAPI:
    clock = AdjustableClock(settings.data_directory / "clock-offset-ms")
    app = create_app(settings, clock=clock.get_now)

    @app.get("/dev/clock", include_in_schema=False)
    async def get_clock_offset() -> ClockOffset:
        return ClockOffset(offset_ms=clock.offset_ms)

    @app.post("/dev/clock/advance", include_in_schema=False)
    async def advance_clock(body: ClockAdvance) -> ClockOffset:
        clock.add_offset(body.duration_ms)
        await run_all_jobs(app.state.context)
        return ClockOffset(offset_ms=clock.offset_ms)

    return app


def serve_dev_app(host: str, port: int) -> None:
    uvicorn.run(
        create_dev_app(Settings()),
        host=host,
        port=port,
        log_config=LOGGING_CONFIG,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    typer.run(serve_dev_app)
