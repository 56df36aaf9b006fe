"""Serves the application without a database, for the browser test and screenshot of an outage.

It prints its URL when it is ready, and stops when its standard input closes.
"""

import logging
import sys
from pathlib import Path
from tempfile import TemporaryDirectory
from uuid import uuid4

from corbel.app import create_app
from dev.databases import build_database_url
from dev.mailers import RecordingMailer
from dev.server_thread import find_free_port, run_server
from dev.settings import build_settings


def run_sandbox() -> None:
    # Each job and request would log its failed connection.
    logging.getLogger("corbel").setLevel(logging.CRITICAL)
    database_url = build_database_url(f"corbel_missing_{uuid4().hex}")
    port = find_free_port()
    with TemporaryDirectory() as directory:
        app = create_app(build_settings(database_url, Path(directory), port), RecordingMailer())
        with run_server(app, port) as url:
            print(url, flush=True)
            sys.stdin.read()


if __name__ == "__main__":
    run_sandbox()
