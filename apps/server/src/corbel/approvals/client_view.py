from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.models import Approval
from corbel.projects.models import Project


async def load_approvals_section(session: AsyncSession, project: Project) -> object | None:
    return None


def select_visible_approvals(project: Project) -> Select[Approval]:
    return select(Approval).where(Approval.project_id == project.id)
