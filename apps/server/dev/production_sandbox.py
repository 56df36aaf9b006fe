"""Runs the production entry on a temporary database and a local SMTP server.

The app's tests and the browser tests use it. It prints one JSON line when it is ready, and stops
when its standard input closes.
"""

import json
import os
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from email import message_from_bytes, policy
from pathlib import Path
from tempfile import TemporaryDirectory

import httpx
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.databases import create_temporary_database
from dev.server_thread import find_free_port


class MailDirectoryHandler:
    """Appends the subject and text of each message to `<mail_directory>/<recipient>`."""

    def __init__(self, mail_directory: Path) -> None:
        self.mail_directory = mail_directory

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        with (self.mail_directory / envelope.rcpt_tos[0]).open("a", encoding="utf-8") as file:
            file.write(f"{message['Subject']}\n{message.get_content()}\n")
        return "250 OK"


@contextmanager
def run_smtp_server(mail_directory: Path) -> Iterator[int]:
    mail_directory.mkdir(exist_ok=True)
    controller = Controller(MailDirectoryHandler(mail_directory), "127.0.0.1", find_free_port())
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()


def build_environment(database_url: str, media_directory: Path, smtp_port: int) -> dict[str, str]:
    return {
        "DATABASE_URL": database_url,
        "SECRET_KEY": "sandbox-secret-key-never-used-in-production",
        "PUBLIC_URL": f"http://127.0.0.1:{find_free_port()}",
        "MEDIA_DIRECTORY": str(media_directory),
        "MAIL_FROM": "corbel@example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_port),
        "SMTP_SECURITY": "none",
    }


@contextmanager
def run_production_entry(
    environment: dict[str, str], *uvicorn_options: str
) -> Iterator[subprocess.Popen[bytes]]:
    url = httpx.URL(environment["PUBLIC_URL"])
    command = [sys.executable, "-m", "uvicorn", "corbel.main:app", "--port", str(url.port)]
    with subprocess.Popen([*command, *uvicorn_options], env=os.environ | environment) as process:
        try:
            wait_until_healthy(process, url)
            yield process
        finally:
            process.terminate()


def wait_until_healthy(process: subprocess.Popen[bytes], url: httpx.URL) -> None:
    with httpx.Client(base_url=url, trust_env=False) as client:
        while process.poll() is None:
            with suppress(httpx.TransportError):
                client.get("/health").raise_for_status()
                return
            time.sleep(0.1)
    raise SystemExit(f"uvicorn exited with returncode={process.returncode}")


def run_sandbox() -> None:
    with (
        TemporaryDirectory() as directory,
        create_temporary_database() as database_url,
        run_smtp_server(Path(directory, "mail")) as smtp_port,
    ):
        environment = build_environment(database_url, Path(directory, "media"), smtp_port)
        options = ["--log-level", "warning", "--timeout-keep-alive", "600"]
        with run_production_entry(environment, *options):
            description = {
                "url": environment["PUBLIC_URL"],
                "databaseUrl": database_url,
                "mailDirectory": str(Path(directory, "mail")),
            }
            print(json.dumps(description), flush=True)
            sys.stdin.read()


if __name__ == "__main__":
    run_sandbox()
