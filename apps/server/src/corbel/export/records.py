"""Every record of a project, read from one database snapshot."""

from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import select

from corbel.approvals.models import Approval
from corbel.drawings.models import Drawing, DrawingRevision
from corbel.fees.models import Milestone
from corbel.reports.approval_register import list_approvals
from corbel.reports.fee_statement import ReceivedAmount, list_milestones, list_received_amounts
from corbel.reports.scope import ProjectScope
from corbel.reports.snag_list import list_snags
from corbel.snags.models import Snag
from corbel.studios.models import Member
from corbel.visits.models import Visit


class IssuedRevision(NamedTuple):
    drawing: Drawing
    revision: DrawingRevision


@dataclass(frozen=True)
class ProjectRecords:
    member_names: dict[UUID, str]
    visits: Sequence[Visit]
    revisions: Sequence[IssuedRevision]
    approvals: Sequence[Approval]
    snags: Sequence[Snag]
    milestones: Sequence[Milestone]
    received_amounts: Sequence[ReceivedAmount]


async def load_records(scope: ProjectScope) -> ProjectRecords:
    session, project_id = scope.session, scope.project.id
    members = await session.scalars(select(Member).filter_by(studio_id=scope.studio.id))
    visits = await session.scalars(
        select(Visit).filter_by(project_id=project_id).order_by(Visit.date, Visit.logged_at)
    )
    revision_rows = await session.execute(
        select(Drawing, DrawingRevision)
        .join(DrawingRevision, DrawingRevision.drawing_id == Drawing.id)
        .where(Drawing.project_id == project_id)
        .order_by(Drawing.identity_key, DrawingRevision.created_at)
    )
    milestones = await list_milestones(scope)
    return ProjectRecords(
        member_names={member.id: get_member_name(member) for member in members},
        visits=visits.all(),
        revisions=[IssuedRevision(*row) for row in revision_rows],
        approvals=await list_approvals(scope),
        snags=await list_snags(scope),
        milestones=milestones,
        received_amounts=await list_received_amounts(scope, milestones),
    )


def get_member_name(member: Member) -> str:
    return member.display_name or member.email or "A former member"
