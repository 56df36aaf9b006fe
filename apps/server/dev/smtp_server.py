"""A local SMTP server that stores mail in a directory."""

from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from pathlib import Path

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.mailers import parse_latest_code
from dev.server_thread import find_free_port


class DirectoryInbox:
    """Appends the subject and text of each message to `<directory>/<recipient>`."""

    def __init__(self, directory: Path) -> None:
        self.directory = directory
        directory.mkdir(exist_ok=True)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        with (self.directory / envelope.rcpt_tos[0]).open("a", encoding="utf-8") as file:
            file.write(f"{message['Subject']}\n{message.get_content()}\n")
        return "250 OK"

    def read_mail(self, email: str) -> str:
        path = self.directory / email
        return path.read_text("utf-8") if path.exists() else ""

    def get_latest_code(self, email: str) -> str:
        return parse_latest_code(self.read_mail(email))


@contextmanager
def run_smtp_server(inbox: DirectoryInbox, port: int | None = None) -> Iterator[int]:
    """Yield the server's port, which is a free one unless `port` is given."""
    controller = Controller(inbox, "127.0.0.1", port or find_free_port())
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()
