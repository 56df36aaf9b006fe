from typing import Annotated

from fastapi import Depends, Header, Request

from corbel.auth.dependencies import CurrentMember
from corbel.context import Transaction
from corbel.sync.writes import StudioWrite, begin_write

IdempotencyKey = Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)]


async def begin_request_write(
    request: Request, member: CurrentMember, session: Transaction, key: IdempotencyKey = None
) -> StudioWrite:
    # The route is part of the key, so a replay always returns the route's own record type.
    scoped_key = f"{request.method} {request.url.path} {key}" if key else None
    return await begin_write(session, member, scoped_key)


Write = Annotated[StudioWrite, Depends(begin_request_write)]
