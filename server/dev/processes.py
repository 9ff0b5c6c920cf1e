"""Runs server processes on loopback for the tests and benchmarks."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping, Sequence
from contextlib import contextmanager
from typing import IO

import httpx

from dev.databases import SERVER_DIRECTORY
from paceful_api.settings import CoachSettings, Settings

LOOPBACK_HOST = "127.0.0.1"
PROCESS_TIMEOUT_SECONDS = 120
SETTING_NAMES = {name.upper() for name in (*Settings.model_fields, *CoachSettings.model_fields)}


def create_environment(settings: Mapping[str, str]) -> dict[str, str]:
    """Replace all of the server's variables, so that a developer's real model is never called."""
    inherited = {name: value for name, value in os.environ.items() if name not in SETTING_NAMES}
    return {**inherited, "API_HOST": LOOPBACK_HOST, **settings}


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


def wait_until_serving(process: subprocess.Popen[bytes], port: int) -> None:
    """Wait for an HTTP response of any status; the port opens before startup has finished."""
    deadline = time.monotonic() + PROCESS_TIMEOUT_SECONDS
    with httpx.Client(timeout=PROCESS_TIMEOUT_SECONDS, trust_env=False) as client:
        while process.poll() is None and time.monotonic() < deadline:
            try:
                client.get(f"http://{LOOPBACK_HOST}:{port}/health")
            except httpx.TransportError:
                time.sleep(0.05)
            else:
                return
    raise RuntimeError(f"{process.args!r} is not serving on port {port}")


@contextmanager
def run_server_process(
    module_arguments: Sequence[str],
    settings: Mapping[str, str],
    log_file: IO[bytes] | None = None,
) -> Iterator[int]:
    """Run `python -m MODULE_ARGUMENTS`, yield its port, and terminate it at exit."""
    port = find_free_port()
    with subprocess.Popen(
        [sys.executable, "-m", *module_arguments],
        cwd=SERVER_DIRECTORY,
        env=create_environment({**settings, "API_PORT": str(port)}),
        stdout=log_file or subprocess.DEVNULL,
        stderr=log_file,
    ) as process:
        try:
            wait_until_serving(process, port)
            yield port
        finally:
            process.terminate()
