from sqlalchemy import func, select

from corbel.errors import ConflictError
from corbel.projects.models import Project, ProjectStatus
from corbel.studios.models import Plan
from corbel.sync.writes import StudioWrite

FREE_ACTIVE_PROJECT_LIMIT = 2


async def check_project_limit(write: StudioWrite) -> None:
    """Refuse an active project beyond the plan's limit. The studio lock serialises this."""
    if write.studio.plan != Plan.FREE:
        return
    query = select(func.count()).where(
        Project.studio_id == write.studio.id, Project.status == ProjectStatus.ACTIVE
    )
    if (await write.session.execute(query)).scalar_one() >= FREE_ACTIVE_PROJECT_LIMIT:
        detail = f"plan=free has a limit of {FREE_ACTIVE_PROJECT_LIMIT} active projects"
        raise ConflictError("plan_limit", detail)
