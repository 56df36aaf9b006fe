"""Issue and verification of sign-in codes."""

import hmac
import logging
import secrets
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.models import SignInCode
from corbel.context import AppContext
from corbel.database import acquire_advisory_lock, get_current_time
from corbel.errors import RateLimitError, UnavailableError
from corbel.hashing import compute_keyed_hash
from corbel.mail.mailer import Mail, MailError
from corbel.settings import Settings

CODE_LIFETIME = timedelta(minutes=10)
CODE_RETENTION = timedelta(days=1)
MAX_ATTEMPTS_PER_CODE = 5
MAX_FAILED_ATTEMPTS_PER_DAY = 20
MAX_HOURLY_CODES_PER_EMAIL = 10
MAX_HOURLY_CODES_PER_IP_ADDRESS = 60

logger = logging.getLogger(__name__)


async def send_code(context: AppContext, email: str, ip_address: str) -> None:
    code = f"{secrets.randbelow(1_000_000):06d}"
    row = SignInCode(
        email_hash=compute_keyed_hash(context.settings, "email", email),
        ip_hash=compute_keyed_hash(context.settings, "ip", ip_address),
        code_hash=compute_keyed_hash(context.settings, "code", f"{email}:{code}"),
    )
    async with context.session_factory.begin() as session:
        await acquire_advisory_lock(session, row.ip_hash)
        await acquire_advisory_lock(session, row.email_hash)
        is_same_email = SignInCode.email_hash == row.email_hash
        is_same_ip_address = SignInCode.ip_hash == row.ip_hash
        await check_hourly_limit(session, is_same_email, MAX_HOURLY_CODES_PER_EMAIL)
        await check_hourly_limit(session, is_same_ip_address, MAX_HOURLY_CODES_PER_IP_ADDRESS)
        session.add(row)

    try:
        await context.mailer.send_mail(build_code_mail(email, code))
    except MailError as error:
        logger.error("Sign-in code was not sent: %s", error)
        # An unsent code neither replaces the previous one nor counts towards the hourly limit.
        async with context.session_factory.begin() as session:
            await session.execute(delete(SignInCode).filter_by(id=row.id, failed_attempt_count=0))
        raise UnavailableError("mail_unavailable", "the sign-in code was not sent") from error


async def check_hourly_limit(
    session: AsyncSession, condition: ColumnElement[bool], limit: int
) -> None:
    is_recent = SignInCode.created_at > get_current_time() - timedelta(hours=1)
    result = await session.execute(select(func.count()).where(condition, is_recent))
    if result.scalar_one() >= limit:
        raise RateLimitError("too_many_codes", f"the limit of {limit} codes per hour is reached")


def build_code_mail(email: str, code: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{code} is your Corbel code",
        body=(
            f"Your Corbel sign-in code is {code}\n\n"
            "It works once, within 10 minutes.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def consume_code(session: AsyncSession, settings: Settings, email: str, code: str) -> bool:
    """Return whether `code` is valid. The caller commits either way, to count a failed attempt."""
    email_hash = compute_keyed_hash(settings, "email", email)
    await acquire_advisory_lock(session, email_hash)
    now = get_current_time()
    result = await session.scalars(
        select(SignInCode)
        .where(SignInCode.email_hash == email_hash, SignInCode.created_at > now - CODE_RETENTION)
        .order_by(SignInCode.created_at.desc())
    )
    rows = result.all()
    if not rows:
        return False
    if sum(row.failed_attempt_count for row in rows) >= MAX_FAILED_ATTEMPTS_PER_DAY:
        detail = f"the limit of {MAX_FAILED_ATTEMPTS_PER_DAY} failed attempts per day is reached"
        raise RateLimitError("too_many_attempts", detail)

    latest = rows[0]
    is_expired = latest.created_at < now - CODE_LIFETIME
    if latest.is_used or is_expired or latest.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE:
        return False
    code_hash = compute_keyed_hash(settings, "code", f"{email}:{code}")
    if not hmac.compare_digest(latest.code_hash, code_hash):
        latest.failed_attempt_count += 1
        return False
    latest.is_used = True
    return True


async def delete_expired_codes(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        cutoff = get_current_time() - CODE_RETENTION
        await session.execute(delete(SignInCode).where(SignInCode.created_at < cutoff))
