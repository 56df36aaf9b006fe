"""The visits that a project's client may see."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.projects.models import Project
from corbel.visits.models import Visit

VISITS_PER_PAGE = 10


@dataclass(frozen=True)
class Timeline:
    visits: Sequence[Visit]
    page_number: int
    has_next_page: bool


def select_visible_visits(project: Project) -> Select[Visit]:
    """Build the one visibility rule for visits, which the page and the media route share."""
    return (
        select(Visit)
        .where(Visit.project_id == project.id, Visit.visible_to_client)
        .order_by(Visit.date.desc(), Visit.logged_at.desc(), Visit.id.desc())
    )


async def load_timeline(session: AsyncSession, project: Project, page_number: int) -> Timeline:
    offset = (page_number - 1) * VISITS_PER_PAGE
    query = select_visible_visits(project).offset(offset).limit(VISITS_PER_PAGE + 1)
    visits = (await session.scalars(query)).all()
    return Timeline(visits[:VISITS_PER_PAGE], page_number, len(visits) > VISITS_PER_PAGE)


async def find_cover_photo_id(session: AsyncSession, project: Project) -> UUID | None:
    has_photos = func.cardinality(Visit.photo_ids) > 0
    visit = await session.scalar(select_visible_visits(project).where(has_photos).limit(1))
    return visit.photo_ids[0] if visit else None
