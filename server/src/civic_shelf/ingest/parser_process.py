"""Runs a parser module in a subprocess, so a hostile file cannot crash or stall the server."""

import json
import os
import subprocess
import sys
import time
from pathlib import Path
from typing import Any

import psutil

from civic_shelf.ingest.errors import UPLOAD_ERRORS, UnreadableFileError
from civic_shelf.ingest.limits import MAX_PARSER_MEMORY_BYTES, PARSER_TIMEOUT_SECONDS
from civic_shelf.settings import ENVIRONMENT_PREFIX

POLL_INTERVAL_SECONDS = 0.02
ERROR_CLASSES_BY_CODE = {error_class.code: error_class for error_class in UPLOAD_ERRORS}


def run_parser(
    module_name: str,
    input_path: Path,
    output_directory: Path,
    *,
    timeout_seconds: float = PARSER_TIMEOUT_SECONDS,
    max_memory_bytes: int = MAX_PARSER_MEMORY_BYTES,
) -> dict[str, Any]:
    """Run `civic_shelf.ingest.parsing.<module_name>` and return the metadata that it prints."""
    module = f"civic_shelf.ingest.parsing.{module_name}"
    with subprocess.Popen(
        [sys.executable, "-P", "-m", module, input_path, output_directory],
        stdin=subprocess.DEVNULL,
        stdout=subprocess.PIPE,
        stderr=subprocess.PIPE,
        env=build_environment(),
    ) as process:
        try:
            stdout, stderr = wait_within_limits(process, timeout_seconds, max_memory_bytes)
        finally:
            process.kill()

    if process.returncode < 0:
        raise UnreadableFileError(f"the parser ended with signal={-process.returncode}")
    if process.returncode > 0:
        raise RuntimeError(f"module={module} failed to start: {stderr.decode(errors='replace')}")
    outcome: dict[str, dict[str, Any]] = json.loads(stdout)
    if error := outcome.get("error"):
        raise ERROR_CLASSES_BY_CODE[error["code"]](error["message"])
    return outcome["metadata"]


def build_environment() -> dict[str, str]:
    """Omit the server's secrets, and keep the bytecode cache, which halves the start-up time."""
    return {
        name: value
        for name, value in os.environ.items()
        if not name.startswith(ENVIRONMENT_PREFIX) and name != "PYTHONDONTWRITEBYTECODE"
    }


def wait_within_limits(
    process: subprocess.Popen[bytes], timeout_seconds: float, max_memory_bytes: int
) -> tuple[bytes, bytes]:
    # Memory is polled because macOS does not enforce RLIMIT_AS.
    deadline = time.monotonic() + timeout_seconds
    while time.monotonic() < deadline:
        if get_resident_bytes(process.pid) > max_memory_bytes:
            raise UnreadableFileError(f"parsing exceeded max_memory_bytes={max_memory_bytes}")
        try:
            return process.communicate(timeout=POLL_INTERVAL_SECONDS)
        except subprocess.TimeoutExpired:
            continue
    raise UnreadableFileError(f"parsing exceeded timeout_seconds={timeout_seconds}")


def get_resident_bytes(pid: int) -> int:
    try:
        return int(psutil.Process(pid).memory_info().rss)
    except psutil.NoSuchProcess:
        return 0
