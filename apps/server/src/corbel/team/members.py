from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.service import end_membership
from corbel.errors import ConflictError, ForbiddenError
from corbel.mail.mailer import Mail
from corbel.mail.queue import cancel_queued_mail, enqueue_mail
from corbel.studios.models import Member, MemberRole, Studio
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
    """End a membership. The owner can end any other, and a member only their own."""
    is_leaving = member_id == write.member.id
    if not is_leaving:
        write.require_owner()
    member = await write.get_record(Member, member_id)
    reject_owner_removal(member)
    if member.is_active:
        await cancel_queued_mail(write.session, write.studio.id, member.email)
        await end_membership(write.session, member)
    if is_leaving:
        await enqueue_departure_mail(
            write.session, write.studio.id, member.display_name or member.email
        )


async def enqueue_departure_mail(session: AsyncSession, studio_id: UUID, member_name: str) -> None:
    """Notify the owner of a departure, after which the client links are known to a non-member."""
    studio = await session.get_one(Studio, studio_id)
    query = select(Member.email).filter_by(studio_id=studio_id, role=MemberRole.OWNER)
    mail = Mail(
        recipient=(await session.scalars(query)).one(),
        subject=f"{member_name} has left {studio.name}",
        body=(
            f"{member_name} has left {studio.name} on Corbel and can no longer open it in the app. "
            "What they logged stays with the studio.\n\n"
            "They may still have your client links. To replace them, open Settings, then Team, and "
            "choose Regenerate client links. You'll then need to send each client their new link.\n"
        ),
    )
    enqueue_mail(session, studio_id, mail)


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
