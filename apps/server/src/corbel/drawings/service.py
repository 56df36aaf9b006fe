from uuid import UUID

from pydantic import MISSING
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.drawing_rules import (
    reject_decided_drawing,
    withdraw_drawing_approvals,
    withdraw_superseded_approvals,
)
from corbel.database import get_current_time
from corbel.drawings.models import Drawing, DrawingRevision, PreviewTask
from corbel.drawings.naming import build_identity_key, build_revision_file_name
from corbel.drawings.schemas import (
    DrawingCreate,
    DrawingFields,
    DrawingRevisionCreate,
    DrawingUpdate,
)
from corbel.errors import ConflictError, NotFoundError
from corbel.media.attachments import attach_media
from corbel.media.models import Media, OwnerType
from corbel.media.pdfs import PDF_MIME
from corbel.media.service import get_media
from corbel.projects.models import Project
from corbel.snags.pins import remove_drawing_pins
from corbel.sync.deletion import delete_record
from corbel.sync.edits import apply_edit
from corbel.sync.writes import StudioWrite


async def create_drawing(write: StudioWrite, body: DrawingCreate) -> Drawing:
    if existing_drawing := await write.find_record(Drawing, body.id):
        return existing_drawing
    await write.get_record(Project, body.project_id)
    drawing = Drawing(studio_id=write.studio.id, **body.model_dump())
    await assign_identity_key(write, drawing)
    write.session.add(drawing)
    return drawing


async def update_drawing(write: StudioWrite, drawing_id: UUID, body: DrawingUpdate) -> Drawing:
    drawing = await write.get_record(Drawing, drawing_id)
    apply_edit(drawing, body, DrawingFields)
    await assign_identity_key(write, drawing)
    revision_files = await write.session.execute(
        select(DrawingRevision, Media)
        .join(Media, Media.id == DrawingRevision.media_id)
        .where(DrawingRevision.drawing_id == drawing.id)
    )
    for revision, media in revision_files:
        media.download_name = build_revision_file_name(drawing, revision)
    return drawing


async def delete_drawing(write: StudioWrite, drawing_id: UUID) -> None:
    if await write.is_deleted(Drawing.__tablename__, drawing_id):
        return
    await write.get_record(Drawing, drawing_id)
    await reject_decided_drawing(write, drawing_id)
    await withdraw_drawing_approvals(write, drawing_id)
    await remove_drawing_pins(write, drawing_id)
    await delete_record(write, Drawing, drawing_id)


async def create_revision(
    write: StudioWrite, drawing_id: UUID, body: DrawingRevisionCreate
) -> DrawingRevision:
    drawing = await write.get_record(Drawing, drawing_id)
    if existing_revision := await write.find_record(DrawingRevision, body.id):
        return existing_revision
    check_expected_revision(drawing, body)
    await attach_media(write, OwnerType.DRAWING_REVISION, body.id, [body.media_id])
    media = await write.session.get_one(Media, body.media_id)
    revision = DrawingRevision(
        id=body.id,
        studio_id=write.studio.id,
        drawing_id=drawing.id,
        label=body.label,
        is_gfc=body.is_gfc,
        media_id=media.id,
        mime=media.mime,
        page_count=media.page_count,
        has_preview=media.mime != PDF_MIME,
    )
    media.download_name = build_revision_file_name(drawing, revision)
    write.session.add(revision)
    if not revision.has_preview:
        write.session.add(PreviewTask(revision_id=revision.id))
    await set_current_revision(write, drawing, revision)
    return revision


async def get_revision_media(
    session: AsyncSession, studio_id: UUID, drawing_id: UUID, revision_id: UUID
) -> Media:
    revision = await session.get(DrawingRevision, revision_id)
    if revision is None or (revision.studio_id, revision.drawing_id) != (studio_id, drawing_id):
        raise NotFoundError(
            "not_found", f"drawing_id={drawing_id} has no revision_id={revision_id}"
        )
    return await get_media(session, studio_id, revision.media_id)


def check_expected_revision(drawing: Drawing, body: DrawingRevisionCreate) -> None:
    expected_id = body.expected_revision_id
    if expected_id is not MISSING and expected_id != drawing.current_revision_id:
        detail = (
            f"drawing_id={drawing.id} has currentRevisionId={drawing.current_revision_id}, "
            f"not expectedRevisionId={expected_id}"
        )
        raise ConflictError("revision_conflict", detail)


async def set_current_revision(
    write: StudioWrite, drawing: Drawing, revision: DrawingRevision
) -> None:
    previous_id = drawing.current_revision_id
    drawing.current_revision_id = revision.id
    if previous_id is not None:
        previous_revision = await write.get_record(DrawingRevision, previous_id)
        previous_revision.superseded_at = get_current_time()
        await withdraw_superseded_approvals(write, previous_id)


async def assign_identity_key(write: StudioWrite, drawing: Drawing) -> None:
    identity_key = build_identity_key(drawing.sheet_number, drawing.title)
    duplicate_id = await write.session.scalar(
        select(Drawing.id)
        .filter_by(project_id=drawing.project_id, identity_key=identity_key)
        .where(Drawing.id != drawing.id)
    )
    if duplicate_id is not None:
        detail = f"drawing_id={duplicate_id} has the same sheetNumber and title"
        raise ConflictError("drawing_exists", detail)
    drawing.identity_key = identity_key
