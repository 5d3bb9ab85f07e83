"""Runs `civic-shelf serve` as a real process on a loopback port."""

import os
import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from threading import Barrier

import httpx2

from tests.support.databases import build_environment

COMMAND = [sys.executable, "-m", "civic_shelf"]
TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.05


@dataclass(frozen=True)
class Server:
    url: str
    process: subprocess.Popen
    log_path: Path
    client: httpx2.Client


def wait_until(get_result):
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + TIMEOUT_SECONDS
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"condition is still false after {TIMEOUT_SECONDS} s")
        time.sleep(POLL_INTERVAL_SECONDS)
    return result


def map_concurrently(function, arguments):
    """Call `function` on each argument in its own thread, all released at the same moment."""
    barrier = Barrier(len(arguments), timeout=TIMEOUT_SECONDS)

    def call_after_barrier(argument):
        barrier.wait()
        return function(argument)

    with ThreadPoolExecutor(len(arguments)) as executor:
        return list(executor.map(call_after_barrier, arguments))


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_server(settings, log_directory, workers=1, **popen_options):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    log_path = log_directory / f"server-{port}.log"
    command = [*COMMAND, "serve", "--port", str(port), "--workers", str(workers)]
    environment = {**os.environ, **build_environment(settings)}
    limits = httpx2.Limits(max_connections=None)
    with (
        log_path.open("wb") as log,
        subprocess.Popen(
            command, env=environment, stdout=log, stderr=log, **popen_options
        ) as process,
        httpx2.Client(
            base_url=url, timeout=TIMEOUT_SECONDS, limits=limits, trust_env=False
        ) as client,
    ):
        server = Server(url, process, log_path, client)
        try:
            wait_until(lambda: is_serving(server))
            yield server
        finally:
            process.terminate()


def is_serving(server):
    if server.process.poll() is not None:
        raise RuntimeError(f"server exited:\n{server.log_path.read_text()}")
    try:
        return server.client.get("/health").is_success
    except httpx2.TransportError:
        return False
