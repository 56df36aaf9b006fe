from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.drawings.models import Drawing, DrawingRevision
from corbel.projects.models import Project


async def load_drawings_section(session: AsyncSession, project: Project) -> object | None:
    return None


def select_visible_revisions(project: Project) -> Select[DrawingRevision]:
    current_ids = select(Drawing.current_revision_id).where(Drawing.project_id == project.id)
    return select(DrawingRevision).where(DrawingRevision.id.in_(current_ids))
