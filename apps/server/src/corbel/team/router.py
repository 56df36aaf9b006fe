from uuid import UUID

from fastapi import APIRouter

from corbel.auth.dependencies import CurrentIdentity
from corbel.context import Context, Transaction
from corbel.studios.models import Member
from corbel.studios.schemas import MemberRead
from corbel.sync.dependencies import Write
from corbel.team import invitations, members
from corbel.team.models import Invitation
from corbel.team.schemas import (
    InvitationCreate,
    InvitationRead,
    MemberUpdate,
    ReceivedInvitationRead,
)

router = APIRouter(tags=["team"])


@router.post("/invitations", response_model=InvitationRead)
async def create_invitation(body: InvitationCreate, write: Write, context: Context) -> Invitation:
    return await write.run_once(invitations.create_invitation, context.settings, body)


@router.delete("/invitations/{invitation_id}", status_code=204)
async def cancel_invitation(invitation_id: UUID, write: Write) -> None:
    await write.run_once(invitations.cancel_invitation, invitation_id)


@router.get("/account/invitations")
async def list_received_invitations(
    identity: CurrentIdentity, session: Transaction
) -> list[ReceivedInvitationRead]:
    return await invitations.list_received_invitations(session, identity.email)


@router.post("/invitations/{invitation_id}/accept", response_model=MemberRead)
async def accept_invitation(
    invitation_id: UUID, identity: CurrentIdentity, session: Transaction
) -> Member:
    return await invitations.accept_invitation(session, identity, invitation_id)


@router.patch("/members/{member_id}", response_model=MemberRead)
async def update_member(member_id: UUID, body: MemberUpdate, write: Write) -> Member:
    return await write.run_once(members.update_member, member_id, body)


@router.delete("/members/{member_id}", status_code=204)
async def remove_member(member_id: UUID, write: Write) -> None:
    await write.run_once(members.remove_member, member_id)


@router.post("/members/{member_id}/transfer-ownership", response_model=MemberRead)
async def transfer_ownership(member_id: UUID, write: Write) -> Member:
    return await write.run_once(members.transfer_ownership, member_id)
