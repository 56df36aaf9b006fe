from uuid import UUID

from fastapi import APIRouter

from corbel.sync.dependencies import Write
from corbel.visits import service
from corbel.visits.models import Visit
from corbel.visits.schemas import VisitCreate, VisitRead, VisitUpdate

router = APIRouter(prefix="/visits", tags=["visits"])


@router.post("", response_model=VisitRead)
async def create_visit(body: VisitCreate, write: Write) -> Visit:
    return await write.run_once(service.create_visit, body)


@router.patch("/{visit_id}", response_model=VisitRead)
async def update_visit(visit_id: UUID, body: VisitUpdate, write: Write) -> Visit:
    return await write.run_once(service.update_visit, visit_id, body)


@router.delete("/{visit_id}", status_code=204)
async def delete_visit(visit_id: UUID, write: Write) -> None:
    await write.run_once(service.delete_visit, visit_id)
