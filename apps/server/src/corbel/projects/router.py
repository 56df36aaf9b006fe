from collections.abc import Sequence
from uuid import UUID

from fastapi import APIRouter

from corbel.auth.dependencies import CurrentMember
from corbel.context import Transaction
from corbel.projects import service
from corbel.projects.models import Project
from corbel.projects.schemas import ProjectCreate, ProjectRead, ProjectUpdate
from corbel.sync.deletion import delete_record
from corbel.sync.dependencies import Write

router = APIRouter(prefix="/projects", tags=["projects"])


@router.get("", response_model=list[ProjectRead])
async def list_projects(member: CurrentMember, session: Transaction) -> Sequence[Project]:
    return await service.list_projects(session, member.studio_id)


@router.post("", response_model=ProjectRead)
async def create_project(body: ProjectCreate, write: Write) -> Project:
    return await write.run_once(service.create_project, body)


@router.patch("/{project_id}", response_model=ProjectRead)
async def update_project(project_id: UUID, body: ProjectUpdate, write: Write) -> Project:
    return await write.run_once(service.update_project, project_id, body)


@router.delete("/{project_id}", status_code=204)
async def delete_project(project_id: UUID, write: Write) -> None:
    await write.run_once(delete_record, Project, project_id)


@router.post("/{project_id}/share/regenerate", response_model=ProjectRead)
async def regenerate_share_token(project_id: UUID, write: Write) -> Project:
    return await write.run_once(service.regenerate_share_token, project_id)


@router.post("/share/regenerate", status_code=204)
async def regenerate_all_share_tokens(write: Write) -> None:
    await write.run_once(service.regenerate_all_share_tokens)
