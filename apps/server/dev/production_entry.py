"""The production entry in a subprocess, on loopback."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import httpx

from dev.server_thread import find_free_port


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
