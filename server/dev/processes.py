"""Runs the production entry points as child processes, for tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from pydantic import SecretStr

from mileward.config import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent
# Identifies the connections of the child processes in `pg_stat_activity`.
APPLICATION_NAME = "mileward-child-process"
WAIT_TIMEOUT_SEC = 90
POLL_INTERVAL_SEC = 0.02


@dataclass(frozen=True)
class ApiProcess:
    process: subprocess.Popen[bytes]
    url: str


def wait_until(is_satisfied: Callable[[], object]) -> None:
    deadline_sec = time.monotonic() + WAIT_TIMEOUT_SEC
    while not is_satisfied():
        if time.monotonic() > deadline_sec:
            raise TimeoutError(f"is_satisfied returned false for {WAIT_TIMEOUT_SEC} s")
        time.sleep(POLL_INTERVAL_SEC)


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0


def kill_process(process: subprocess.Popen[bytes]) -> None:
    process.kill()
    process.wait()


@contextmanager
def run_module(
    settings: Settings, *arguments: str, stderr: int | None = None
) -> Iterator[subprocess.Popen[bytes]]:
    """Run `python -m` with `arguments`. An unset setting overrides the caller's environment too."""
    environment = os.environ | {"PYTHONPATH": str(SERVER_DIRECTORY), "PGAPPNAME": APPLICATION_NAME}
    for name, value in settings:
        plain_value = value.get_secret_value() if isinstance(value, SecretStr) else value
        environment[name.upper()] = "" if plain_value is None else str(plain_value)
    command = [sys.executable, "-m", *arguments]
    # An empty working directory keeps the process from reading a real `.env`.
    with TemporaryDirectory() as directory:
        process = subprocess.Popen(command, cwd=directory, env=environment, stderr=stderr)
        try:
            yield process
        finally:
            kill_process(process)


@contextmanager
def run_api(settings: Settings, stderr: int | None = None) -> Iterator[ApiProcess]:
    port = find_free_port()
    arguments = ["uvicorn", "mileward.main:app", "--host=127.0.0.1", f"--port={port}"]
    with run_module(settings, *arguments, stderr=stderr) as process:
        wait_until(lambda: is_listening(port))
        yield ApiProcess(process, f"http://127.0.0.1:{port}")
