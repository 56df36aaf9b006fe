from uuid import UUID

from corbel.auth.service import end_membership
from corbel.errors import ConflictError, ForbiddenError
from corbel.mail.queue import cancel_queued_mail
from corbel.studios.models import Member, MemberRole
from corbel.sync.edits import apply_edit
from corbel.sync.writes import StudioWrite
from corbel.team.schemas import MemberFields, MemberUpdate


async def update_member(write: StudioWrite, member_id: UUID, body: MemberUpdate) -> Member:
    member = await write.get_record(Member, member_id)
    if member.id != write.member.id:
        raise ForbiddenError("forbidden", f"member_id={member_id} is not the caller")
    apply_edit(member, body, MemberFields)
    return member


async def remove_member(write: StudioWrite, member_id: UUID) -> None:
    write.require_owner()
    member = await write.get_record(Member, member_id)
    reject_owner_removal(member)
    if member.is_active:
        await cancel_queued_mail(write.session, write.studio.id, member.email)
        await end_membership(write.session, member)


def reject_owner_removal(member: Member) -> None:
    if member.role == MemberRole.OWNER:
        detail = f"member_id={member.id} must transfer ownership or delete the studio"
        raise ConflictError("owner_cannot_leave", detail)


async def transfer_ownership(write: StudioWrite, member_id: UUID) -> Member:
    write.require_owner()
    member = await write.get_record(Member, member_id)
    if not member.is_active:
        raise ConflictError("member_removed", f"member_id={member_id} left the studio")
    write.member.role = MemberRole.MEMBER
    member.role = MemberRole.OWNER
    return member
