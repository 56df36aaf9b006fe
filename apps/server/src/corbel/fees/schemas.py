import datetime
import re
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, BeforeValidator, WithJsonSchema

from corbel.fees.models import MAX_AMOUNT
from corbel.schemas import CalendarDate, Name, RequestModel
from corbel.sync.schemas import RecordChange, RecordRead

DECIMAL_PATTERN = re.compile(r"-?[0-9]+(\.[0-9]+)?")


def parse_amount(value: object) -> Decimal:
    if not isinstance(value, str) or not DECIMAL_PATTERN.fullmatch(value):
        raise ValueError('amount must be a decimal string such as "1000.50"')
    if len(value.partition(".")[2]) > 2:
        raise ValueError("amount has more than 2 decimal places")
    amount = Decimal(value)
    if amount.copy_abs() > MAX_AMOUNT:
        raise ValueError(f"amount exceeds the limit of {MAX_AMOUNT}")
    # The addition pads to two decimal places and turns -0 into 0.
    return amount + Decimal("0.00")


def reject_negative_amount(amount: Decimal) -> Decimal:
    if amount < 0:
        raise ValueError(f"amount={amount} is negative")
    return amount


def reject_zero_amount(amount: Decimal) -> Decimal:
    if amount == 0:
        raise ValueError("amount must be greater than 0")
    return amount


SignedAmount = Annotated[
    Decimal,
    BeforeValidator(parse_amount),
    WithJsonSchema({"type": "string", "examples": ["1000.50"]}),
]
Amount = Annotated[SignedAmount, AfterValidator(reject_negative_amount)]
PositiveAmount = Annotated[Amount, AfterValidator(reject_zero_amount)]


class MilestoneBaseFields(RequestModel):
    """What was received apart from payments. Each field overrides its `received` counterpart."""

    base_amount: SignedAmount | MISSING = MISSING
    base_date: CalendarDate | MISSING | None = MISSING


class MilestoneCreate(MilestoneBaseFields):
    id: UUID
    project_id: UUID
    name: Name
    billed_amount: Amount
    billed_date: CalendarDate | None = None
    received_amount: Amount
    received_date: CalendarDate | None = None


class MilestoneFields(MilestoneBaseFields):
    name: Name | MISSING = MISSING
    billed_amount: Amount | MISSING = MISSING
    billed_date: CalendarDate | MISSING | None = MISSING
    received_amount: Amount | MISSING = MISSING
    received_date: CalendarDate | MISSING | None = MISSING


class MilestoneUpdate(MilestoneFields):
    previous: MilestoneFields | None = None


class MilestoneRead(RecordRead):
    project_id: UUID
    name: str
    currency: str
    billed_amount: Decimal
    billed_date: datetime.date | None
    base_amount: Decimal
    base_date: datetime.date | None
    received_amount: Decimal
    received_date: datetime.date | None


class PaymentCreate(RequestModel):
    id: UUID | None = None
    amount: PositiveAmount
    date: CalendarDate


class PaymentFields(RequestModel):
    amount: PositiveAmount | MISSING = MISSING
    date: CalendarDate | MISSING = MISSING


class PaymentUpdate(PaymentFields):
    previous: PaymentFields | None = None


class PaymentRead(RecordRead):
    milestone_id: UUID
    project_id: UUID
    amount: Decimal
    date: datetime.date


class MilestoneChange(RecordChange):
    type: Literal["milestone"] = "milestone"
    record: MilestoneRead | None


class PaymentChange(RecordChange):
    type: Literal["payment"] = "payment"
    record: PaymentRead | None
