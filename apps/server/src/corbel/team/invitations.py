from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.service import Identity, lock_membership
from corbel.context import AppContext
from corbel.database import get_current_time
from corbel.errors import ConflictError, RateLimitError
from corbel.formatting import format_local_date
from corbel.hashing import compute_keyed_hash
from corbel.mail.mailer import Mail
from corbel.mail.queue import enqueue_mail
from corbel.settings import Settings
from corbel.studios.models import Member, MemberRole, Studio
from corbel.studios.service import add_member
from corbel.sync.deletion import delete_record
from corbel.sync.sequencing import lock_studio
from corbel.sync.writes import StudioWrite, build_not_found_error
from corbel.team.models import INVITATION_LIFETIME, Invitation, SentInvitation
from corbel.team.schemas import InvitationCreate, ReceivedInvitationRead

MAX_DAILY_INVITATIONS_PER_STUDIO = 20
MAX_DAILY_INVITATIONS_PER_EMAIL = 3
RATE_LIMIT_WINDOW = timedelta(days=1)


async def create_invitation(
    write: StudioWrite, settings: Settings, body: InvitationCreate
) -> Invitation:
    """Invite `body.email`, replacing its earlier invitation.

    The result does not reveal whether that address has an account.
    """
    write.require_owner()
    if existing_invitation := await write.find_record(Invitation, body.id):
        return existing_invitation
    fields = {"studio_id": write.studio.id, "email": body.email}
    is_active = Member.auth_subject.is_not(None)
    if await write.session.scalar(select(Member).filter_by(**fields).where(is_active)):
        raise ConflictError("already_in_team", f"email={body.email} is a member of the studio")
    await consume_rate_limit(write, compute_keyed_hash(settings, "invitation", body.email))

    if earlier_id := await write.session.scalar(select(Invitation.id).filter_by(**fields)):
        await delete_record(write, Invitation, earlier_id)
    invitation = Invitation(id=body.id, created_at=get_current_time(), **fields)
    write.session.add(invitation)
    enqueue_mail(write.session, write.studio.id, build_invitation_mail(write, invitation))
    return invitation


async def consume_rate_limit(write: StudioWrite, email_hash: str) -> None:
    query = select(SentInvitation.email_hash).where(
        SentInvitation.studio_id == write.studio.id,
        SentInvitation.created_at >= get_current_time() - RATE_LIMIT_WINDOW,
    )
    email_hashes = (await write.session.scalars(query)).all()
    if (
        len(email_hashes) >= MAX_DAILY_INVITATIONS_PER_STUDIO
        or email_hashes.count(email_hash) >= MAX_DAILY_INVITATIONS_PER_EMAIL
    ):
        detail = (
            f"the daily limit is {MAX_DAILY_INVITATIONS_PER_STUDIO} invitations, "
            f"and {MAX_DAILY_INVITATIONS_PER_EMAIL} per email"
        )
        raise RateLimitError("too_many_invitations", detail)
    write.session.add(SentInvitation(studio_id=write.studio.id, email_hash=email_hash))


async def delete_expired_invitation_hashes(context: AppContext) -> None:
    async with context.session_factory.begin() as session:
        cutoff = get_current_time() - RATE_LIMIT_WINDOW
        await session.execute(delete(SentInvitation).where(SentInvitation.created_at < cutoff))


def build_invitation_mail(write: StudioWrite, invitation: Invitation) -> Mail:
    expiry_date = format_local_date(invitation.expires_at, write.studio.time_zone)
    return Mail(
        recipient=invitation.email,
        subject=f"Join {write.studio.name} on Corbel",
        body=(
            f"{write.member.email} has invited you to join {write.studio.name} on Corbel, "
            "the studio's site diary.\n\n"
            f"Open the Corbel app, sign in as {invitation.email} and choose Join.\n\n"
            f"This invitation expires after {INVITATION_LIFETIME.days} days, on {expiry_date}. "
            "If you miss it, ask them to invite you again.\n\n"
            "You can be in one studio at a time. If you're already in another, leave it first "
            "with Leave studio in Settings.\n"
            "If you weren't expecting this, you can ignore this email.\n"
        ),
    )


async def cancel_invitation(write: StudioWrite, invitation_id: UUID) -> None:
    write.require_owner()
    await delete_record(write, Invitation, invitation_id)


def build_open_invitation_filter(email: str) -> ColumnElement[bool]:
    cutoff = get_current_time() - INVITATION_LIFETIME
    return (Invitation.email == email) & (Invitation.created_at > cutoff)


async def list_received_invitations(
    session: AsyncSession, email: str
) -> list[ReceivedInvitationRead]:
    rows = await session.execute(
        select(Invitation.id, Studio.name.label("studio_name"), Member.email.label("owner_email"))
        .join(Studio, Studio.id == Invitation.studio_id)
        .join(Member, Member.studio_id == Studio.id)
        .where(build_open_invitation_filter(email), Member.role == MemberRole.OWNER)
        .order_by(Invitation.created_at.desc())
    )
    return [ReceivedInvitationRead.model_validate(row) for row in rows]


async def accept_invitation(
    session: AsyncSession, identity: Identity, invitation_id: UUID
) -> Member:
    is_open = build_open_invitation_filter(identity.email)
    query = select(Invitation.studio_id).filter_by(id=invitation_id).where(is_open)
    studio_id = await session.scalar(query)
    studio = await lock_studio(session, studio_id) if studio_id else None
    # The invitation can be cancelled while this transaction waits for the lock.
    if studio is None or await session.scalar(query) is None:
        raise build_not_found_error(Invitation, invitation_id)
    if member := await lock_membership(session, identity):
        raise ConflictError("already_member", f"the account is in studio_id={member.studio_id}")

    member = add_member(session, studio, identity, MemberRole.MEMBER)
    await delete_record(StudioWrite(session, studio, member, None), Invitation, invitation_id)
    return member
