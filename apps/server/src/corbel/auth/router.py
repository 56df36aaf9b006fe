from fastapi import APIRouter

from corbel.auth import codes, service
from corbel.auth.dependencies import CurrentIdentity
from corbel.auth.schemas import (
    CodeRequest,
    CodeRequestRead,
    CodeVerification,
    SessionRead,
    SessionRevocation,
    TokenRead,
)
from corbel.context import ClientAddress, Context, Transaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code")
async def request_code(
    body: CodeRequest, context: Context, ip_address: ClientAddress
) -> CodeRequestRead:
    await codes.send_code(context, body.email, ip_address)
    return CodeRequestRead(expires_in_seconds=int(codes.CODE_LIFETIME.total_seconds()))


@router.post("/verify")
async def verify_code(body: CodeVerification, context: Context) -> TokenRead:
    token = await service.exchange_code(context, body.email, body.code)
    session = SessionRead.model_validate(await service.authenticate_token(context, token))
    return TokenRead(token=token, email=session.email, member=session.member)


@router.get("/session")
async def get_session(identity: CurrentIdentity) -> SessionRead:
    return SessionRead.model_validate(identity)


@router.delete("/session", status_code=204)
async def revoke_session(identity: CurrentIdentity, session: Transaction) -> None:
    await service.revoke_session(session, identity.auth_session_id)


@router.post("/revoke", status_code=204)
async def revoke_session_by_id(body: SessionRevocation, session: Transaction) -> None:
    """Take no token, so that a phone that signs out offline need not keep one."""
    await service.revoke_session(session, body.session_id)


@router.delete("/other-sessions", status_code=204)
async def revoke_other_sessions(identity: CurrentIdentity, session: Transaction) -> None:
    await service.revoke_other_sessions(session, identity)
