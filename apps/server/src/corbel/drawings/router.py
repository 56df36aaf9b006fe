from uuid import UUID

from fastapi import APIRouter

from corbel.drawings import service
from corbel.drawings.models import Drawing, DrawingRevision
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
