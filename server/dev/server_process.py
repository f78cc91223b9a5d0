"""Runs the server as a subprocess on a free loopback port, for tests and the benchmark."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from pathlib import Path

from dev.databases import SERVER_DIRECTORY

PRODUCTION_ARGUMENTS = ("-m", "uvicorn", "--factory", "tillcast_server.app:create_app")
STARTUP_TIMEOUT_SECONDS = 30


@contextmanager
def run_server(
    environment: Mapping[str, str], log_path: Path, arguments: Sequence[str] = PRODUCTION_ARGUMENTS
) -> Iterator[str]:
    """Yield the base URL of `python <arguments>`, whose output is written to `log_path`."""
    port = _find_free_port()
    port_variables = {"UVICORN_PORT": str(port), "SERVER_PORT": str(port)}
    with (
        log_path.open("wb") as log_file,
        subprocess.Popen(
            [sys.executable, *arguments],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment, **port_variables},
            stdout=log_file,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
            while not _is_listening(port):
                if process.poll() is not None or time.monotonic() > deadline:
                    raise RuntimeError(f"The server did not start:\n{log_path.read_text()}")
                time.sleep(0.05)
            yield f"http://127.0.0.1:{port}"
        finally:
            process.terminate()


def _find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def _is_listening(port: int) -> bool:
    with socket.socket() as connection:
        return connection.connect_ex(("127.0.0.1", port)) == 0
