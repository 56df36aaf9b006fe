"""Seeds the demo studio once, then serves a new copy of it for each line on stdin."""

import json
import shutil
import sys
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from psycopg import sql
from sqlalchemy import make_url

from corbel.mail.mailer import Mail
from dev.app import create_development_app
from dev.databases import connect_to_server, create_temporary_database
from dev.mailers import RecordingMailer
from dev.seed.studio import seed_demo_studio
from dev.server_thread import find_free_port, run_server
from dev.settings import build_settings


class FileMailer(RecordingMailer):
    """Also writes each recipient's latest message to a file in `directory`."""

    def __init__(self, directory: Path) -> None:
        super().__init__()
        self.directory = directory

    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        (self.directory / mail.recipient).write_text(f"{mail.subject}\n{mail.body}")


@contextmanager
def serve_api(database_url: str, media_directory: Path, mailer: FileMailer) -> Iterator[str]:
    port = find_free_port()
    settings = build_settings(database_url, media_directory, port)
    app = create_development_app(settings, mailer)
    with run_server(app, port) as server_url:
        yield server_url


@contextmanager
def copy_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a copy of the idle database at `database_url`, and drop it on exit."""
    url = make_url(database_url)
    copy_name = f"{url.database}_copy"
    names = {"copy": sql.Identifier(copy_name), "source": sql.Identifier(str(url.database))}
    with connect_to_server() as connection:
        connection.execute(sql.SQL("CREATE DATABASE {copy} TEMPLATE {source}").format(**names))
        try:
            yield url.set(database=copy_name).render_as_string(hide_password=False)
        finally:
            connection.execute(sql.SQL("DROP DATABASE {copy} WITH (FORCE)").format(**names))


def serve_demo_copies(database_url: str, directory: Path) -> None:
    mailer = FileMailer(directory)
    with serve_api(database_url, directory / "media", mailer) as server_url:
        seed_demo_studio(server_url, mailer, database_url)
    with ExitStack() as stack:
        for _ in sys.stdin:
            stack.close()
            copy_url = stack.enter_context(copy_database(database_url))
            media_directory = Path(stack.enter_context(TemporaryDirectory()))
            shutil.copytree(directory / "media", media_directory, dirs_exist_ok=True)
            server_url = stack.enter_context(serve_api(copy_url, media_directory, mailer))
            sandbox = {"url": server_url, "databaseUrl": copy_url, "mailDirectory": str(directory)}
            print(json.dumps(sandbox), flush=True)


if __name__ == "__main__":
    with create_temporary_database() as seed_url, TemporaryDirectory() as seed_directory:
        serve_demo_copies(seed_url, Path(seed_directory))
