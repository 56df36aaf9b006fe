"""Access to media through a client link. An owner type without a rule is never served."""

from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.client_view import select_visible_approvals
from corbel.client_page.links import ClientLink, ContentUnavailableError
from corbel.drawings.client_view import select_visible_revisions
from corbel.media.models import Media, OwnerType
from corbel.projects.models import Project
from corbel.studios.models import Studio
from corbel.visits.client_view import select_visible_visits


def select_project_studio(project: Project) -> Select[Studio]:
    return select(Studio).where(Studio.id == project.studio_id)


VISIBLE_OWNER_QUERIES: dict[OwnerType, Callable[[Project], Select[Any]]] = {
    OwnerType.STUDIO_LOGO: select_project_studio,
    OwnerType.APPROVAL: select_visible_approvals,
    OwnerType.DRAWING_REVISION: select_visible_revisions,
    OwnerType.VISIT: select_visible_visits,
}


async def get_visible_media(session: AsyncSession, link: ClientLink, media_id: UUID) -> Media:
    media = await session.scalar(
        select(Media).filter_by(
            id=media_id, studio_id=link.studio.id, is_attached=True, is_deleted=False
        )
    )
    if media is None or media.owner_type not in VISIBLE_OWNER_QUERIES:
        raise ContentUnavailableError(link)
    owner_query = VISIBLE_OWNER_QUERIES[media.owner_type](link.project).filter_by(id=media.owner_id)
    if not await session.scalar(select(owner_query.exists())):
        raise ContentUnavailableError(link)
    return media
