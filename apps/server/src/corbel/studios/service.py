from uuid import UUID, uuid4

from pydantic import MISSING
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.auth.service import Identity, lock_membership
from corbel.errors import ConflictError, NotFoundError
from corbel.media.attachments import attach_media, find_removed_media_ids, remove_media
from corbel.media.models import OwnerType
from corbel.studios.models import Member, MemberRole, Studio
from corbel.studios.schemas import StudioCreate, StudioFields, StudioUpdate
from corbel.sync.edits import apply_edit
from corbel.sync.sequencing import insert_studio
from corbel.sync.writes import StudioWrite


async def create_studio(session: AsyncSession, identity: Identity, body: StudioCreate) -> Studio:
    member = await lock_membership(session, identity)
    if existing_studio := await session.get(Studio, body.id):
        if member is None or member.studio_id != body.id:
            raise NotFoundError("not_found", f"studios has no record with id={body.id}")
        return existing_studio
    if member is not None:
        raise ConflictError("already_member", f"the account is in studio_id={member.studio_id}")

    studio = Studio(**body.model_dump())
    await insert_studio(session, studio)
    add_member(session, studio, identity, MemberRole.OWNER)
    return studio


def add_member(
    session: AsyncSession, studio: Studio, identity: Identity, role: MemberRole
) -> Member:
    member = Member(
        id=uuid4(),
        studio_id=studio.id,
        auth_subject=identity.account_id,
        email=identity.email,
        role=role,
    )
    session.add(member)
    return member


async def update_studio(write: StudioWrite, body: StudioUpdate) -> Studio:
    write.require_owner()
    apply_edit(write.studio, body, StudioFields)
    if body.logo_id is not MISSING:
        await set_logo(write, body.logo_id)
    return write.studio


async def set_logo(write: StudioWrite, logo_id: UUID | None) -> None:
    write.require_owner()
    if logo_id == write.studio.logo_id:
        return
    if logo_id is not None:
        if await find_removed_media_ids(write, [logo_id]):
            return
        await attach_media(write, OwnerType.STUDIO_LOGO, write.studio.id, [logo_id])
    if write.studio.logo_id is not None:
        await remove_media(write, [write.studio.logo_id])
    write.studio.logo_id = logo_id
