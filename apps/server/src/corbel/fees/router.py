from uuid import UUID

from fastapi import APIRouter

from corbel.fees import service
from corbel.fees.models import Milestone, Payment
from corbel.fees.schemas import (
    MilestoneCreate,
    MilestoneRead,
    MilestoneUpdate,
    PaymentCreate,
    PaymentRead,
    PaymentUpdate,
)
from corbel.sync.deletion import delete_record
from corbel.sync.dependencies import Write

router = APIRouter(tags=["fees"])


@router.post("/milestones", response_model=MilestoneRead)
async def create_milestone(body: MilestoneCreate, write: Write) -> Milestone:
    return await write.run_once(service.create_milestone, body)


@router.patch("/milestones/{milestone_id}", response_model=MilestoneRead)
async def update_milestone(milestone_id: UUID, body: MilestoneUpdate, write: Write) -> Milestone:
    return await write.run_once(service.update_milestone, milestone_id, body)


@router.delete("/milestones/{milestone_id}", status_code=204)
async def delete_milestone(milestone_id: UUID, write: Write) -> None:
    await write.run_once(delete_record, Milestone, milestone_id)


@router.post("/milestones/{milestone_id}/payments", response_model=MilestoneRead)
async def create_payment(milestone_id: UUID, body: PaymentCreate, write: Write) -> Milestone:
    return await write.run_once(service.create_payment, milestone_id, body)


@router.patch("/payments/{payment_id}", response_model=PaymentRead)
async def update_payment(payment_id: UUID, body: PaymentUpdate, write: Write) -> Payment:
    return await write.run_once(service.update_payment, payment_id, body)


@router.delete("/payments/{payment_id}", status_code=204)
async def delete_payment(payment_id: UUID, write: Write) -> None:
    await write.run_once(service.delete_payment, payment_id)
