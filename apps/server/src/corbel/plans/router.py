from fastapi import APIRouter

from corbel.auth.dependencies import CurrentMember
from corbel.context import Context
from corbel.plans import service
from corbel.plans.schemas import ReceiptSubmission
from corbel.studios.models import Studio
from corbel.studios.schemas import StudioRead

router = APIRouter(tags=["plans"])


@router.post("/studio/plan", response_model=StudioRead)
async def redeem_receipt(
    body: ReceiptSubmission, member: CurrentMember, context: Context
) -> Studio:
    return await service.redeem_receipt(context, member, body.receipt)
