from datetime import date
from decimal import Decimal
from uuid import UUID, uuid4

from pydantic import MISSING
from sqlalchemy import func, select

from corbel.errors import InvalidInputError
from corbel.fees.models import MAX_AMOUNT, Milestone, Payment
from corbel.fees.schemas import (
    MilestoneCreate,
    MilestoneFields,
    MilestoneUpdate,
    PaymentCreate,
    PaymentFields,
    PaymentUpdate,
)
from corbel.fees.totals import calculate_fee_totals
from corbel.projects.models import Project
from corbel.sync.deletion import delete_record
from corbel.sync.edits import apply_edit
from corbel.sync.writes import StudioWrite


async def create_milestone(write: StudioWrite, body: MilestoneCreate) -> Milestone:
    if existing_milestone := await write.find_record(Milestone, body.id):
        return existing_milestone
    project = await write.get_record(Project, body.project_id)
    base_amount = body.received_amount if body.base_amount is MISSING else body.base_amount
    milestone = Milestone(
        id=body.id,
        studio=write.studio,
        project_id=project.id,
        name=body.name,
        billed_amount=body.billed_amount,
        billed_date=body.billed_date,
        base_amount=base_amount,
        base_date=body.received_date if body.base_date is MISSING else body.base_date,
        received_amount=base_amount,
    )
    write.session.add(milestone)
    await refresh_totals(write, milestone)
    return milestone


async def update_milestone(
    write: StudioWrite, milestone_id: UUID, body: MilestoneUpdate
) -> Milestone:
    milestone = await write.get_record(Milestone, milestone_id)
    payment_sum, latest_payment_date = await summarize_payments(write, milestone_id)
    apply_edit(milestone, body, MilestoneFields)
    if body.received_amount is not MISSING and body.base_amount is MISSING:
        milestone.base_amount = body.received_amount - payment_sum
    if body.received_date is not MISSING and body.base_date is MISSING:
        if latest_payment_date and (body.received_date or date.min) < latest_payment_date:
            detail = f"received_date={body.received_date} must not precede {latest_payment_date}"
            raise InvalidInputError("date_before_payment", detail)
        milestone.base_date = body.received_date
    await refresh_totals(write, milestone)
    return milestone


async def create_payment(write: StudioWrite, milestone_id: UUID, body: PaymentCreate) -> Milestone:
    milestone = await write.get_record(Milestone, milestone_id)
    if body.id and (existing_payment := await write.find_record(Payment, body.id)):
        return await write.get_record(Milestone, existing_payment.milestone_id)
    payment = Payment(
        id=body.id or uuid4(),
        studio_id=write.studio.id,
        project_id=milestone.project_id,
        milestone_id=milestone.id,
        amount=body.amount,
        date=body.date,
    )
    write.session.add(payment)
    await refresh_totals(write, milestone)
    return milestone


async def update_payment(write: StudioWrite, payment_id: UUID, body: PaymentUpdate) -> Payment:
    payment = await write.get_record(Payment, payment_id)
    apply_edit(payment, body, PaymentFields)
    await refresh_totals(write, await write.get_record(Milestone, payment.milestone_id))
    return payment


async def delete_payment(write: StudioWrite, payment_id: UUID) -> None:
    if await write.is_deleted(Payment.__tablename__, payment_id):
        return
    payment = await write.get_record(Payment, payment_id)
    await delete_record(write, Payment, payment_id)
    await refresh_totals(write, await write.get_record(Milestone, payment.milestone_id))


async def summarize_payments(write: StudioWrite, milestone_id: UUID) -> tuple[Decimal, date | None]:
    """Return the sum and the latest date of the milestone's payments."""
    query = select(func.coalesce(func.sum(Payment.amount), 0), func.max(Payment.date))
    result = await write.session.execute(query.where(Payment.milestone_id == milestone_id))
    payment_sum, latest_date = result.one()
    return payment_sum, latest_date


async def refresh_totals(write: StudioWrite, milestone: Milestone) -> None:
    """Derive the milestone's received amount and date, and refuse a total that is out of range."""
    payment_sum, latest_payment_date = await summarize_payments(write, milestone.id)
    received_amount = milestone.base_amount + payment_sum
    validate_total("received_amount", received_amount)
    milestone.received_amount = received_amount
    dates = [value for value in (milestone.base_date, latest_payment_date) if value]
    milestone.received_date = max(dates, default=None)

    totals = await calculate_fee_totals(write.session, milestone.project_id)
    validate_total("project_billed_amount", totals.billed_amount)
    validate_total("project_received_amount", totals.received_amount)


def validate_total(name: str, total: Decimal) -> None:
    if total < 0:
        raise InvalidInputError("negative_total", f"{name}={total} is negative")
    if total > MAX_AMOUNT:
        detail = f"{name}={total} exceeds the limit of {MAX_AMOUNT}"
        raise InvalidInputError("total_too_large", detail)
