from sqlalchemy.ext.asyncio import AsyncSession

from corbel.projects.models import Project


async def load_snags_section(session: AsyncSession, project: Project) -> object | None:
    return None
