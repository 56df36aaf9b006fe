"""What a project's client may see of its snags: counts only."""

from dataclasses import dataclass

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.projects.models import Project
from corbel.snags.models import Snag, SnagStatus


@dataclass(frozen=True)
class SnagSummary:
    total_count: int
    closed_count: int


async def load_snags_section(session: AsyncSession, project: Project) -> SnagSummary | None:
    query = select(func.count(), func.count().filter(Snag.status == SnagStatus.CLOSED))
    result = await session.execute(query.where(Snag.project_id == project.id))
    total_count, closed_count = result.one()
    return SnagSummary(total_count, closed_count) if total_count else None
