"""Runs the production entry on a temporary database and a local SMTP server.

As a script, it serves the app's tests and the browser tests: it prints one JSON line when it is
ready, and stops when its standard input closes.
"""

import json
import sys
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.databases import create_temporary_database
from dev.production_entry import build_environment, run_production_entry
from dev.smtp_server import DirectoryInbox, run_smtp_server

UVICORN_OPTIONS = ["--log-level", "warning", "--timeout-keep-alive", "600"]


@dataclass(frozen=True)
class Sandbox:
    url: str
    database_url: str
    media_directory: Path
    inbox: DirectoryInbox
    process_id: int


@contextmanager
def run_sandbox(worker_count: int = 1) -> Iterator[Sandbox]:
    with TemporaryDirectory() as directory, create_temporary_database() as database_url:
        media_directory, inbox = Path(directory, "media"), DirectoryInbox(Path(directory, "mail"))
        with run_smtp_server(inbox) as smtp_port:
            environment = build_environment(database_url, media_directory, smtp_port)
            options = [*UVICORN_OPTIONS, "--workers", str(worker_count)]
            with run_production_entry(environment, *options) as process:
                url = environment["PUBLIC_URL"]
                yield Sandbox(url, database_url, media_directory, inbox, process.pid)


if __name__ == "__main__":
    with run_sandbox() as sandbox:
        description = {
            "url": sandbox.url,
            "databaseUrl": sandbox.database_url,
            "mailDirectory": str(sandbox.inbox.directory),
        }
        print(json.dumps(description), flush=True)
        sys.stdin.read()
