"""Session tokens."""

from dataclasses import dataclass
from uuid import UUID

import jwt
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.codes import consume_code
from corbel.auth.models import Account, AuthSession
from corbel.context import AppContext
from corbel.errors import UnauthorizedError
from corbel.studios.models import Member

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
    account = await session.scalar(select(Account).where(Account.email == email))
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
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], options={"require": ["sid"]})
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
        raise UnauthorizedError("invalid_token", "the session token was revoked")
    account, member = row
    return Identity(auth_session_id, account.id, account.email, member)


async def revoke_session(session: AsyncSession, identity: Identity) -> None:
    await session.execute(delete(AuthSession).where(AuthSession.id == identity.auth_session_id))
