from fastapi import APIRouter

from corbel.auth.dependencies import CurrentIdentity, CurrentMember
from corbel.context import Transaction
from corbel.data_deletion import service

router = APIRouter(tags=["data deletion"])


@router.delete("/studio", status_code=204)
async def delete_studio(member: CurrentMember, session: Transaction) -> None:
    await service.delete_studio(session, member)


@router.delete("/account", status_code=204)
async def delete_account(identity: CurrentIdentity, session: Transaction) -> None:
    await service.delete_personal_data(session, identity)
