"""Mail that is stored with a write and sent by a job, so that an SMTP outage fails no request."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.context import AppContext
from corbel.database import get_current_time
from corbel.mail.mailer import Mail, MailError
from corbel.mail.models import QueuedMail

FIRST_RETRY_DELAY = timedelta(seconds=10)
MAX_DELAY_DOUBLING_COUNT = 6
MAX_MAIL_AGE = timedelta(days=7)

logger = logging.getLogger(__name__)


def enqueue_mail(session: AsyncSession, studio_id: UUID | None, mail: Mail) -> None:
    session.add(
        QueuedMail(
            studio_id=studio_id, recipient=mail.recipient, subject=mail.subject, body=mail.body
        )
    )


async def cancel_queued_mail(session: AsyncSession, studio_id: UUID, recipient: str) -> None:
    """Delete the studio's unsent mail to `recipient`, without waiting for a send in progress."""
    mail_ids = select(QueuedMail.id).filter_by(studio_id=studio_id, recipient=recipient)
    is_cancelled = QueuedMail.id.in_(mail_ids.with_for_update(skip_locked=True))
    await session.execute(delete(QueuedMail).where(is_cancelled))


async def send_queued_mail(context: AppContext) -> None:
    next_due_mail = (
        select(QueuedMail)
        .where(QueuedMail.next_attempt_at <= get_current_time())
        .order_by(QueuedMail.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with context.session_factory.begin() as session:
            queued_mail = await session.scalar(next_due_mail)
            if queued_mail is None:
                return
            await attempt_delivery(context, session, queued_mail)


async def attempt_delivery(context: AppContext, session: AsyncSession, mail: QueuedMail) -> None:
    try:
        await context.mailer.send_mail(Mail(mail.recipient, mail.subject, mail.body))
    except MailError as error:
        logger.warning("mail_id=%s was not sent: %s", mail.id, error)
        now = get_current_time()
        if now - mail.created_at < MAX_MAIL_AGE:
            doubling_count = min(mail.attempt_count, MAX_DELAY_DOUBLING_COUNT)
            mail.next_attempt_at = now + FIRST_RETRY_DELAY * 2**doubling_count
            mail.attempt_count += 1
            return
    await session.delete(mail)
