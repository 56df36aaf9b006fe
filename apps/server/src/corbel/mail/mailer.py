"""Sending of mail."""

from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol
from urllib.parse import urlsplit

import aiosmtplib

from corbel.settings import Settings

SMTP_TIMEOUT_SECONDS = 10


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    body: str


class MailError(Exception):
    """The mail server did not accept a message."""


class Mailer(Protocol):
    async def send_mail(self, mail: Mail) -> None:
        """Send `mail`, or raise MailError."""


class SmtpMailer:
    def __init__(self, settings: Settings) -> None:
        self.settings = settings

    async def send_mail(self, mail: Mail) -> None:
        password = self.settings.smtp_password
        try:
            await aiosmtplib.send(
                self.build_message(mail),
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        # ValueError means an unusable address, which must not block the mail queued behind it.
        except (aiosmtplib.SMTPException, OSError, ValueError) as error:
            raise MailError(f"SMTP_HOST={self.settings.smtp_host} failed: {error}") from error

    def build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_from
        message["To"] = mail.recipient
        # A subject can contain user text, and a header cannot contain a line break. EmailMessage
        # would also decode an RFC 2047 encoded word ("=?...?="), which can hold one.
        message["Subject"] = " ".join(mail.subject.split()).replace("=?", "= ?")
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=urlsplit(self.settings.public_url).hostname)
        message.set_content(mail.body)
        return message
