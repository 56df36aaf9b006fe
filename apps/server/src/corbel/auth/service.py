"""Accounts and their session tokens."""

import hashlib
from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.codes import consume_code
from corbel.auth.models import Account, AuthSession, DeletedAccount
from corbel.context import AppContext
from corbel.errors import UnauthorizedError
from corbel.studios.models import Member
from corbel.sync.notifications import CHANGE_CHANNEL

TOKEN_ALGORITHM = "HS256"


@dataclass(frozen=True)
class Identity:
    auth_session_id: UUID
    account_id: UUID
    email: str
    member: Member | None


async def exchange_code(context: AppContext, email: str, code: str) -> str:
    """Return a session token for `email`, creating its account on the first sign-in."""
    async with context.session_factory.begin() as session:
        is_valid = await consume_code(session, context.settings, email, code)
        auth_session = await create_auth_session(session, email) if is_valid else None
    if auth_session is None:
        raise UnauthorizedError("invalid_code", "Code not valid")
    claims = {"sub": str(auth_session.account_id), "sid": str(auth_session.id)}
    return jwt.encode(claims, load_signing_key(context), TOKEN_ALGORITHM)


def load_signing_key(context: AppContext) -> jwt.Key:
    return jwt.Key.load(context.settings.secret_key.get_secret_value(), TOKEN_ALGORITHM)


async def create_auth_session(session: AsyncSession, email: str) -> AuthSession:
    # The row lock waits for a concurrent deletion of the account.
    account = await session.scalar(select(Account).filter_by(email=email).with_for_update())
    if account is None:
        account = Account(email=email)
        session.add(account)
        await session.flush()
    auth_session = AuthSession(account_id=account.id)
    session.add(auth_session)
    return auth_session


async def authenticate_token(context: AppContext, token: str) -> Identity:
    """Resolve `token` in a session of its own, so that an upload holds no connection."""
    key = load_signing_key(context)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sub", "sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("invalid_token", "the session token is not valid") from error

    auth_session_id = UUID(claims["sid"])
    async with context.session_factory.begin() as session:
        result = await session.execute(
            select(Account, Member)
            .join(AuthSession, AuthSession.account_id == Account.id)
            .outerjoin(Member, Member.auth_subject == Account.id)
            .where(AuthSession.id == auth_session_id)
        )
        row = result.one_or_none()
        if row is None:
            if await session.get(DeletedAccount, hash_account_id(UUID(claims["sub"]))):
                raise UnauthorizedError("membership_ended", "the token's account was deleted")
            raise UnauthorizedError("invalid_token", "the session token was revoked")
    account, member = row
    return Identity(auth_session_id, account.id, account.email, member)


async def revoke_session(session: AsyncSession, auth_session_id: UUID) -> None:
    await delete_auth_sessions(session, AuthSession.id == auth_session_id)


async def revoke_other_sessions(session: AsyncSession, identity: Identity) -> None:
    is_same_account = AuthSession.account_id == identity.account_id
    is_other_session = AuthSession.id != identity.auth_session_id
    await delete_auth_sessions(session, is_same_account & is_other_session)


async def delete_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    # On commit, the notification makes the studio's WebSockets authenticate again.
    is_affected = Member.auth_subject.in_(select(AuthSession.account_id).where(condition))
    for studio_id in await session.scalars(select(Member.studio_id).where(is_affected)):
        await session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(studio_id))))
    await session.execute(delete(AuthSession).where(condition))


async def lock_membership(session: AsyncSession, identity: Identity) -> Member | None:
    """Serialise the transaction with other changes to the account, and return its member."""
    if await session.get(Account, identity.account_id, with_for_update=True) is None:
        raise UnauthorizedError("membership_ended", f"account_id={identity.account_id} was deleted")
    result = await session.scalars(select(Member).filter_by(auth_subject=identity.account_id))
    return result.one_or_none()


async def end_membership(session: AsyncSession, member: Member) -> None:
    """Delete the member's account. Their next sign-in creates another, without the old tokens."""
    if account_id := member.auth_subject:
        member.auth_subject = None
        await session.flush()
        await delete_account(session, account_id)


async def delete_account(session: AsyncSession, account_id: UUID) -> None:
    await session.execute(delete(Account).where(Account.id == account_id))
    session.add(DeletedAccount(id_hash=hash_account_id(account_id)))


def hash_account_id(account_id: UUID) -> str:
    return hashlib.sha256(account_id.bytes).hexdigest()
