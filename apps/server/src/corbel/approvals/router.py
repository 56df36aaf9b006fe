from uuid import UUID

from fastapi import APIRouter

from corbel.approvals import service
from corbel.approvals.models import Approval
from corbel.approvals.schemas import ApprovalCreate, ApprovalRead
from corbel.sync.dependencies import Write

router = APIRouter(prefix="/approvals", tags=["approvals"])


@router.post("", response_model=ApprovalRead)
async def create_approval(body: ApprovalCreate, write: Write) -> Approval:
    return await write.run_once(service.create_approval, body)


@router.post("/{approval_id}/withdraw", response_model=ApprovalRead)
async def withdraw_approval(approval_id: UUID, write: Write) -> Approval:
    return await write.run_once(service.withdraw_approval, approval_id)
