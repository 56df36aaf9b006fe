from datetime import UTC, datetime, time
from uuid import UUID

from pydantic import MISSING
from sqlalchemy import func, select

from corbel.database import get_current_time
from corbel.errors import InvalidInputError
from corbel.media.attachments import apply_photo_changes, attach_media, check_photo_limit
from corbel.media.models import OwnerType
from corbel.projects.models import Project
from corbel.sync.deletion import delete_record
from corbel.sync.edits import apply_edit
from corbel.sync.writes import StudioWrite
from corbel.visits.models import MAX_VISIT_PHOTO_COUNT, Visit
from corbel.visits.schemas import VisitCreate, VisitFields, VisitUpdate


async def create_visit(write: StudioWrite, body: VisitCreate) -> Visit:
    if existing_visit := await write.find_record(Visit, body.id):
        return existing_visit
    project = await write.get_record(Project, body.project_id)
    visit = Visit(
        id=body.id,
        studio_id=write.studio.id,
        project_id=project.id,
        date=body.date,
        note=body.note,
        photo_ids=await attach_media(write, OwnerType.VISIT, body.id, body.photo_ids),
        visible_to_client=body.visible_to_client,
        created_by=write.member.id,
        logged_at=body.logged_at or get_current_time(),
    )
    validate_content(visit)
    write.session.add(visit)
    await refresh_last_visit(write, project.id)
    return visit


async def update_visit(write: StudioWrite, visit_id: UUID, body: VisitUpdate) -> Visit:
    visit = await write.get_record(Visit, visit_id)
    previous_project_id = visit.project_id
    if body.project_id is not MISSING:
        await write.get_record(Project, body.project_id)
    apply_edit(visit, body, VisitFields)
    visit.photo_ids = await apply_photo_changes(
        write, OwnerType.VISIT, visit.id, visit.photo_ids, body
    )
    validate_content(visit)
    for project_id in {previous_project_id, visit.project_id}:
        await refresh_last_visit(write, project_id)
    return visit


async def delete_visit(write: StudioWrite, visit_id: UUID) -> None:
    if await write.is_deleted(Visit.__tablename__, visit_id):
        return
    visit = await write.get_record(Visit, visit_id)
    await delete_record(write, Visit, visit_id)
    await refresh_last_visit(write, visit.project_id)


def validate_content(visit: Visit) -> None:
    check_photo_limit(visit.photo_ids, MAX_VISIT_PHOTO_COUNT)
    if not visit.photo_ids and not visit.note.strip():
        raise InvalidInputError("empty_visit", f"visit_id={visit.id} needs a photo or a note")


async def refresh_last_visit(write: StudioWrite, project_id: UUID) -> None:
    project = await write.get_record(Project, project_id)
    query = select(func.max(Visit.date)).where(Visit.project_id == project_id)
    latest_date = await write.session.scalar(query)
    project.last_visit_at = datetime.combine(latest_date, time(), UTC) if latest_date else None
