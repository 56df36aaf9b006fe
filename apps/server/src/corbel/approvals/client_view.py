"""The approval requests that a project's client may see."""

from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Select, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.approvals.models import Approval, ApprovalStatus
from corbel.drawings.models import DrawingRevision
from corbel.projects.models import Project

REQUESTS_PER_PAGE = 10

IS_CURRENT_REVISION = and_(
    DrawingRevision.id == Approval.revision_id, DrawingRevision.superseded_at.is_(None)
)


class ClientRequest(NamedTuple):
    approval: Approval
    # None without a linked drawing, and once its file is no longer served.
    revision: DrawingRevision | None


@dataclass(frozen=True)
class RequestPage:
    pending: list[ClientRequest]
    decided: list[Approval]
    page_number: int
    # The status of the next page's first request, or None on the last page.
    next_status: ApprovalStatus | None


def select_visible_approvals(project: Project) -> Select[Approval]:
    """Build the one visibility rule for requests, which the page and the media route share."""
    return select(Approval).where(
        Approval.project_id == project.id, Approval.status != ApprovalStatus.WITHDRAWN
    )


async def load_approvals_section(
    session: AsyncSession, project: Project, page_number: int = 1
) -> RequestPage | None:
    """Load one page of requests: the pending ones, then the decided ones, each newest first."""
    result = await session.execute(
        select_visible_approvals(project)
        .add_columns(DrawingRevision)
        .outerjoin(DrawingRevision, IS_CURRENT_REVISION)
        .order_by(
            Approval.status != ApprovalStatus.PENDING,
            func.coalesce(Approval.responded_at, Approval.created_at).desc(),
            Approval.id,
        )
        .offset((page_number - 1) * REQUESTS_PER_PAGE)
        .limit(REQUESTS_PER_PAGE + 1)
    )
    requests = [ClientRequest(*row) for row in result]
    if not requests:
        return None
    next_status = requests.pop().approval.status if len(requests) > REQUESTS_PER_PAGE else None
    return RequestPage(
        pending=[request for request in requests if request.approval.responded_at is None],
        decided=[approval for approval, _ in requests if approval.responded_at is not None],
        page_number=page_number,
        next_status=next_status,
    )


async def find_request(
    session: AsyncSession, project: Project, approval_id: UUID
) -> ClientRequest | None:
    """Return the project's request in any status: a withdrawn one has a notice of its own."""
    result = await session.execute(
        select(Approval, DrawingRevision)
        .outerjoin(DrawingRevision, IS_CURRENT_REVISION)
        .where(Approval.project_id == project.id, Approval.id == approval_id)
    )
    row = result.one_or_none()
    return ClientRequest(*row) if row else None
