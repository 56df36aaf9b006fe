from uuid import UUID

from fastapi import APIRouter

from corbel.snags import service
from corbel.snags.models import Snag
from corbel.snags.schemas import SnagClose, SnagCreate, SnagRead, SnagUpdate
from corbel.sync.deletion import delete_record
from corbel.sync.dependencies import Write

router = APIRouter(prefix="/snags", tags=["snags"])


@router.post("", response_model=SnagRead)
async def create_snag(body: SnagCreate, write: Write) -> Snag:
    return await write.run_once(service.create_snag, body)


@router.patch("/{snag_id}", response_model=SnagRead)
async def update_snag(snag_id: UUID, body: SnagUpdate, write: Write) -> Snag:
    return await write.run_once(service.update_snag, snag_id, body)


@router.post("/{snag_id}/close", response_model=SnagRead)
async def close_snag(snag_id: UUID, body: SnagClose, write: Write) -> Snag:
    return await write.run_once(service.close_snag, snag_id, body)


@router.post("/{snag_id}/reopen", response_model=SnagRead)
async def reopen_snag(snag_id: UUID, write: Write) -> Snag:
    return await write.run_once(service.reopen_snag, snag_id)


@router.delete("/{snag_id}", status_code=204)
async def delete_snag(snag_id: UUID, write: Write) -> None:
    await write.run_once(delete_record, Snag, snag_id)
