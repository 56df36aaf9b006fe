"""Development entry: migrates, seeds and serves, and prints mail instead of sending it."""

import argparse
import secrets
import signal
from contextlib import suppress

from corbel.settings import Settings
from dev.app import create_development_app
from dev.databases import (
    SERVER_DIRECTORY,
    create_database,
    migrate_database,
)
from dev.mailers import RecordingMailer
from dev.seed.studio import DEMO_EMAIL, seed_demo_studio
from dev.server_thread import run_server
from dev.settings import build_settings

DATA_DIRECTORY = SERVER_DIRECTORY / ".data"


def serve_demo(settings: Settings, host: str, port: int) -> None:
    mailer = RecordingMailer()
    app = create_development_app(settings, mailer)
    with run_server(app, port, host) as server_url:
        projects = seed_demo_studio(server_url, mailer, settings.database_url)
        mailer.is_printing = True
        print(f"API: {settings.public_url}")
        if projects:
            print(f"Client link: {settings.public_url}/c/{projects[0]['shareToken']}")
        print(f"Demo login: {DEMO_EMAIL} (its sign-in code is printed here)", flush=True)
        while True:
            signal.pause()


def run_development_server() -> None:
    parser = argparse.ArgumentParser()
    parser.add_argument("--host", default="0.0.0.0", help="the default admits phones on the LAN")
    parser.add_argument("--port", type=int, default=8000)
    arguments = parser.parse_args()
    signal.signal(signal.SIGTERM, signal.default_int_handler)

    database_url = create_database(get_checkout_database_name())
    migrate_database(database_url)
    settings = build_settings(database_url, DATA_DIRECTORY / "media", arguments.port)
    with suppress(KeyboardInterrupt):
        serve_demo(settings, arguments.host, arguments.port)


def get_checkout_database_name() -> str:
    """Return the name of the database whose media files are in this checkout's DATA_DIRECTORY."""
    name_file = DATA_DIRECTORY / "database-name"
    if not name_file.exists():
        DATA_DIRECTORY.mkdir(exist_ok=True)
        name_file.write_text(f"corbel_dev_{secrets.token_hex(4)}")
    return name_file.read_text()


if __name__ == "__main__":
    run_development_server()
