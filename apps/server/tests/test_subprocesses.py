import asyncio
import subprocess
import sys
from datetime import timedelta

import pytest

from corbel.subprocesses import SubprocessError, SubprocessTimeoutError, run_module

TIMEOUT = timedelta(seconds=30)


def test_module_output_is_returned():
    assert b"January 2027" in asyncio.run(run_module("calendar", "2027", "1", timeout=TIMEOUT))


def test_failure_names_the_module_and_its_exit_status():
    with pytest.raises(SubprocessError, match="module=calendar exited with status=2"):
        asyncio.run(run_module("calendar", "not-a-year", timeout=TIMEOUT))


def test_module_is_killed_after_its_timeout():
    with pytest.raises(SubprocessTimeoutError):
        asyncio.run(
            run_module("timeit", "import time; time.sleep(60)", timeout=timedelta(seconds=0.2))
        )


@pytest.mark.parametrize(
    "module", ["corbel.media.image_worker", "corbel.media.pdf_worker", "corbel.reports.worker"]
)
def test_worker_starts_without_importing_the_frameworks(module):
    command = [sys.executable, "-c", f"import sys, {module}; print(*sys.modules)"]

    module_names = subprocess.check_output(command, text=True).split()

    assert {"fastapi", "pydantic", "sqlalchemy"}.intersection(module_names) == set()
