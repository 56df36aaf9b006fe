from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import FileResponse

from corbel.auth.dependencies import CurrentMember
from corbel.context import Context
from corbel.drawings import service
from corbel.drawings.models import Drawing, DrawingRevision
from corbel.drawings.pages import PAGE_MIME, get_page_image_path
from corbel.drawings.schemas import (
    DrawingCreate,
    DrawingRead,
    DrawingRevisionCreate,
    DrawingRevisionRead,
    DrawingUpdate,
)
from corbel.sync.dependencies import Write

router = APIRouter(prefix="/drawings", tags=["drawings"])


@router.post("", response_model=DrawingRead)
async def create_drawing(body: DrawingCreate, write: Write) -> Drawing:
    return await write.run_once(service.create_drawing, body)


@router.patch("/{drawing_id}", response_model=DrawingRead)
async def update_drawing(drawing_id: UUID, body: DrawingUpdate, write: Write) -> Drawing:
    return await write.run_once(service.update_drawing, drawing_id, body)


@router.delete("/{drawing_id}", status_code=204)
async def delete_drawing(drawing_id: UUID, write: Write) -> None:
    await write.run_once(service.delete_drawing, drawing_id)


@router.post("/{drawing_id}/revisions", response_model=DrawingRevisionRead)
async def create_revision(
    drawing_id: UUID, body: DrawingRevisionCreate, write: Write
) -> DrawingRevision:
    return await write.run_once(service.create_revision, drawing_id, body)


@router.get(
    "/{drawing_id}/revisions/{revision_id}/pages/{page_number}", response_class=FileResponse
)
async def download_page(
    drawing_id: UUID, revision_id: UUID, page_number: int, member: CurrentMember, context: Context
) -> FileResponse:
    # A session dependency would hold its connection during the render.
    async with context.session_factory() as session:
        media = await service.get_revision_media(session, member.studio_id, drawing_id, revision_id)
    path = await get_page_image_path(context.media_storage, media, page_number)
    return FileResponse(path, media_type=PAGE_MIME)
