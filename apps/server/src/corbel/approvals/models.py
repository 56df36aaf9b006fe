from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from corbel.projects.models import ProjectRecord

MAX_APPROVAL_PHOTO_COUNT = 5


class ApprovalType(StrEnum):
    MATERIAL = "material"
    DRAWING = "drawing"


class ApprovalStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


DECIDED_STATUSES = (ApprovalStatus.APPROVED, ApprovalStatus.REJECTED)


class WithdrawalReason(StrEnum):
    MANUAL = "manual"
    REVISION_SUPERSEDED = "revisionSuperseded"
    DRAWING_DELETED = "drawingDeleted"


class Approval(ProjectRecord):
    """A request and its outcome. The row holds a copy of everything that its receipt prints."""

    __tablename__ = "approvals"

    type: Mapped[ApprovalType]
    title: Mapped[str]
    description: Mapped[str]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("members.id"), index=True)
    status: Mapped[ApprovalStatus]

    photo_ids: Mapped[list[UUID]]
    # Both are keyed by photo id. `option_labels` is empty unless the photos are alternatives.
    photo_hashes: Mapped[dict[str, str]] = mapped_column(JSONB)
    option_labels: Mapped[dict[str, str]] = mapped_column(JSONB)

    # No foreign key: a withdrawn request outlives its drawing.
    revision_id: Mapped[UUID | None] = mapped_column(index=True)
    # Copied from the drawing when the request is created.
    sheet_number: Mapped[str | None]
    drawing_title: Mapped[str | None]
    revision_label: Mapped[str | None]
    revision_hash: Mapped[str | None]

    responded_at: Mapped[datetime | None]
    responder_name: Mapped[str | None]
    responder_comment: Mapped[str | None]
    responder_ip_hash: Mapped[str | None]
    chosen_photo_id: Mapped[UUID | None]
    # Copied from the studio and the project when the request is decided.
    studio_name: Mapped[str | None]
    project_name: Mapped[str | None]
    time_zone: Mapped[str | None]

    withdrawn_at: Mapped[datetime | None]
    withdrawal_reason: Mapped[WithdrawalReason | None]

    @property
    def chosen_option_label(self) -> str | None:
        return self.option_labels.get(str(self.chosen_photo_id))
