from fastapi import APIRouter

from corbel.auth.dependencies import CurrentIdentity, CurrentMember
from corbel.context import Transaction
from corbel.studios import service
from corbel.studios.models import Studio
from corbel.studios.schemas import StudioCreate, StudioRead, StudioUpdate
from corbel.sync.dependencies import Write

router = APIRouter(prefix="/studio", tags=["studio"])


@router.post("", response_model=StudioRead)
async def create_studio(
    body: StudioCreate, identity: CurrentIdentity, session: Transaction
) -> Studio:
    return await service.create_studio(session, identity, body)


@router.get("", response_model=StudioRead)
async def get_studio(member: CurrentMember, session: Transaction) -> Studio:
    return await session.get_one(Studio, member.studio_id)


@router.patch("", response_model=StudioRead)
async def update_studio(body: StudioUpdate, write: Write) -> Studio:
    return await write.run_once(service.update_studio, body)
