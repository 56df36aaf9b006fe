from typing import Literal
from uuid import UUID

from corbel.sync.schemas import RecordChange, RecordRead


class MilestoneRead(RecordRead):
    project_id: UUID


class PaymentRead(RecordRead):
    milestone_id: UUID


class MilestoneChange(RecordChange):
    type: Literal["milestone"] = "milestone"
    record: MilestoneRead | None


class PaymentChange(RecordChange):
    type: Literal["payment"] = "payment"
    record: PaymentRead | None
