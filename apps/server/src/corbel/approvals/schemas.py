from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from corbel.approvals.models import (
    MAX_APPROVAL_PHOTO_COUNT,
    ApprovalStatus,
    ApprovalType,
    WithdrawalReason,
)
from corbel.schemas import LongText, Name, RequestModel
from corbel.sync.schemas import RecordChange, RecordRead


class ApprovalCreate(RequestModel):
    id: UUID
    project_id: UUID
    type: ApprovalType
    title: Name
    description: LongText
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_APPROVAL_PHOTO_COUNT)]
    revision_id: UUID | None = None
    option_labels: dict[UUID, Name] = Field(
        default_factory=dict,
        description="A label for each photo id, when the client is to choose one of the photos.",
    )


class ApprovalRead(RecordRead):
    project_id: UUID
    type: ApprovalType
    title: str
    description: str
    created_by: UUID
    status: ApprovalStatus
    photo_ids: list[UUID]
    option_labels: dict[str, str]
    revision_id: UUID | None
    sheet_number: str | None
    drawing_title: str | None
    revision_label: str | None
    responded_at: datetime | None
    responder_name: str | None
    responder_comment: str | None
    chosen_photo_id: UUID | None
    withdrawn_at: datetime | None
    withdrawal_reason: WithdrawalReason | None


class ApprovalChange(RecordChange):
    type: Literal["approval"] = "approval"
    record: ApprovalRead | None
