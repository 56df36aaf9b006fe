"""Short-lived Python subprocesses, for native libraries that are unsafe inside an API worker."""

import asyncio
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from pathlib import Path

MAX_SUBPROCESS_COUNT = 3
MAX_ERROR_LENGTH = 1000

# Each thread waits for one subprocess, so the pool bounds their number in one worker.
EXECUTOR = ThreadPoolExecutor(MAX_SUBPROCESS_COUNT, thread_name_prefix="subprocess")


class SubprocessError(Exception):
    """The subprocess did not exit with status 0."""


class SubprocessTimeoutError(SubprocessError):
    """The subprocess was killed because it exceeded its timeout."""


async def run_module(module: str, *arguments: str | Path, timeout: timedelta) -> bytes:
    """Run `python -m module` and return its stdout. `timeout` excludes the time in the queue."""
    return await asyncio.wrap_future(EXECUTOR.submit(execute_module, module, arguments, timeout))


def execute_module(module: str, arguments: tuple[str | Path, ...], timeout: timedelta) -> bytes:
    try:
        result = subprocess.run(
            [sys.executable, "-m", module, *arguments],
            stdin=subprocess.DEVNULL,
            capture_output=True,
            timeout=timeout.total_seconds(),
        )
    except subprocess.TimeoutExpired as error:
        raise SubprocessTimeoutError(f"module={module} exceeded timeout={timeout}") from error
    if result.returncode != 0:
        stderr = result.stderr.decode(errors="replace")[-MAX_ERROR_LENGTH:]
        raise SubprocessError(f"module={module} exited with status={result.returncode}: {stderr}")
    return result.stdout
