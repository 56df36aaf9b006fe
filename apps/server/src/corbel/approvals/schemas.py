from typing import Literal
from uuid import UUID

from corbel.approvals.models import ApprovalStatus
from corbel.sync.schemas import RecordChange, RecordRead


class ApprovalRead(RecordRead):
    project_id: UUID
    status: ApprovalStatus


class ApprovalChange(RecordChange):
    type: Literal["approval"] = "approval"
    record: ApprovalRead | None
