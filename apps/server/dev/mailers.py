"""Stand-ins for the SMTP mailer."""

import re
from typing import Protocol

from corbel.mail.mailer import Mail


class Inbox(Protocol):
    def get_latest_code(self, email: str) -> str:
        """Return the sign-in code that was last sent to `email`."""


class RecordingMailer:
    """Keeps every message, and prints it while `is_printing` is true."""

    def __init__(self) -> None:
        self.messages: list[Mail] = []
        self.is_printing = False

    async def send_mail(self, mail: Mail) -> None:
        self.messages.append(mail)
        if self.is_printing:
            print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}", flush=True)

    def get_latest_code(self, email: str) -> str:
        bodies = "".join(mail.body for mail in self.messages if mail.recipient == email)
        return parse_latest_code(bodies)


def parse_latest_code(mail_text: str) -> str:
    code: str = re.findall(r"code is (\d{6})", mail_text)[-1]
    return code
