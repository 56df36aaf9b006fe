from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from corbel.auth.service import Identity, authenticate_token
from corbel.context import Context
from corbel.errors import NotFoundError, UnauthorizedError
from corbel.studios.models import Member

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_identity(context: Context, credentials: Credentials) -> Identity:
    if credentials is None:
        raise UnauthorizedError("invalid_token", "the Authorization header has no bearer token")
    return await authenticate_token(context, credentials.credentials)


CurrentIdentity = Annotated[Identity, Depends(get_identity)]


async def get_member(identity: CurrentIdentity) -> Member:
    if identity.member is None:
        raise NotFoundError("studio_required", "the account is not a member of a studio")
    return identity.member


CurrentMember = Annotated[Member, Depends(get_member)]
