"""The effects of a drawing's changes on its approval requests."""

from uuid import UUID

from sqlalchemy import Select, select

from corbel.approvals.models import DECIDED_STATUSES, Approval, ApprovalStatus, WithdrawalReason
from corbel.approvals.service import mark_withdrawn
from corbel.drawings.models import DrawingRevision
from corbel.errors import ConflictError
from corbel.sync.writes import StudioWrite


async def withdraw_superseded_approvals(write: StudioWrite, revision_id: UUID) -> None:
    """Withdraw the pending approvals of the revision that has just been superseded."""
    query = select(Approval).filter_by(revision_id=revision_id, status=ApprovalStatus.PENDING)
    for approval in await write.session.scalars(query):
        mark_withdrawn(approval, WithdrawalReason.REVISION_SUPERSEDED)


async def reject_decided_drawing(write: StudioWrite, drawing_id: UUID) -> None:
    query = select_drawing_approvals(drawing_id).where(Approval.status.in_(DECIDED_STATUSES))
    if approval := await write.session.scalar(query.limit(1)):
        detail = f"drawing_id={drawing_id} has the decided approval_id={approval.id}"
        raise ConflictError("drawing_has_decisions", detail)


async def withdraw_drawing_approvals(write: StudioWrite, drawing_id: UUID) -> None:
    """Withdraw the pending approvals of a drawing that is about to be deleted."""
    query = select_drawing_approvals(drawing_id).filter_by(status=ApprovalStatus.PENDING)
    for approval in await write.session.scalars(query):
        mark_withdrawn(approval, WithdrawalReason.DRAWING_DELETED)


def select_drawing_approvals(drawing_id: UUID) -> Select[Approval]:
    revision_ids = select(DrawingRevision.id).filter_by(drawing_id=drawing_id)
    return select(Approval).where(Approval.revision_id.in_(revision_ids))
