from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.plans.limits import check_project_limit
from corbel.projects.models import Project, ProjectStatus, generate_share_token
from corbel.projects.schemas import ProjectCreate, ProjectFields, ProjectUpdate
from corbel.sync.edits import apply_edit
from corbel.sync.writes import StudioWrite


async def list_projects(session: AsyncSession, studio_id: UUID) -> Sequence[Project]:
    query = select(Project).where(Project.studio_id == studio_id).order_by(Project.created_at)
    return (await session.scalars(query)).all()


async def create_project(write: StudioWrite, body: ProjectCreate) -> Project:
    if existing_project := await write.find_record(Project, body.id):
        return existing_project
    if body.status == ProjectStatus.ACTIVE:
        await check_project_limit(write)
    project = Project(studio_id=write.studio.id, **body.model_dump())
    write.session.add(project)
    return project


async def update_project(write: StudioWrite, project_id: UUID, body: ProjectUpdate) -> Project:
    project = await write.get_record(Project, project_id)
    if body.status == ProjectStatus.ACTIVE and project.status != ProjectStatus.ACTIVE:
        await check_project_limit(write)
    apply_edit(project, body, ProjectFields)
    return project


async def regenerate_share_token(write: StudioWrite, project_id: UUID) -> Project:
    project = await write.get_record(Project, project_id)
    project.share_token = generate_share_token()
    return project


async def regenerate_all_share_tokens(write: StudioWrite) -> None:
    write.require_owner()
    for project in await list_projects(write.session, write.studio.id):
        project.share_token = generate_share_token()
