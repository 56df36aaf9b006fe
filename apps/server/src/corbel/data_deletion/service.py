"""The immediate part of "Delete my data". `corbel.data_deletion.purge` does the rest."""

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.service import Identity, delete_account, end_membership, lock_membership
from corbel.database import get_current_time
from corbel.mail.mailer import Mail
from corbel.mail.queue import cancel_queued_mail, enqueue_mail
from corbel.projects.service import list_projects
from corbel.studios.models import Member, Studio
from corbel.sync.sequencing import lock_studio
from corbel.sync.writes import begin_write
from corbel.team.members import enqueue_departure_mail, reject_owner_removal
from corbel.team.models import Invitation


async def delete_studio(session: AsyncSession, owner: Member) -> None:
    await lock_studios_of_email(session, owner.email)
    write = await begin_write(session, owner)
    write.require_owner()
    studio = write.studio
    studio.deleted_at = get_current_time()
    # The owner can restore the purchase in a new studio before the purge.
    studio.purchase_id = None
    for project in await list_projects(session, studio.id):
        project.share_enabled = False
    await session.execute(delete(Invitation).filter_by(studio_id=studio.id))
    for member in await session.scalars(select(Member).filter_by(studio_id=studio.id)):
        await end_membership(session, member)
    enqueue_mail(session, None, build_confirmation_mail(studio, owner.email))
    await erase_personal_details(session, owner.email)


async def delete_personal_data(session: AsyncSession, identity: Identity) -> None:
    await lock_studios_of_email(session, identity.email)
    if member := await lock_membership(session, identity):
        reject_owner_removal(member)
        await enqueue_departure_mail(session, member.studio_id, "A member")
    await erase_personal_details(session, identity.email)
    await delete_account(session, identity.account_id)


async def lock_studios_of_email(session: AsyncSession, email: str) -> None:
    """Lock each studio that `email` is or was a member of, in id order to prevent deadlocks."""
    studio_ids = select(Member.studio_id).filter_by(email=email)
    query = select(Studio.id).where(Studio.id.in_(studio_ids)).order_by(Studio.id)
    await session.execute(query.with_for_update(key_share=True))


async def erase_personal_details(session: AsyncSession, email: str) -> None:
    """Anonymise each member row of `email`, including those that an earlier removal left."""
    for member in await session.scalars(select(Member).filter_by(email=email)):
        await lock_studio(session, member.studio_id)
        member.auth_subject = None
        member.email = ""
        member.display_name = None
        await session.flush()
        await cancel_queued_mail(session, member.studio_id, email)


def build_confirmation_mail(studio: Studio, email: str) -> Mail:
    return Mail(
        recipient=email,
        subject=f"{studio.name} has been deleted from Corbel",
        body=(
            f"As you asked, we have deleted {studio.name}.\n\n"
            "Its client links have stopped working and everyone has been signed out. Its projects, "
            "photos and drawings are being erased from our server, which usually takes a few "
            "minutes and at most 30 days.\n\n"
            "You can sign in with this address at any time to start a new studio.\n"
        ),
    )
