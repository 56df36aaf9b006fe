"""The record types of the change feed. A new type adds its model and change schema here."""

from typing import Annotated

from pydantic import Field

from corbel.approvals.models import Approval
from corbel.approvals.schemas import ApprovalChange
from corbel.drawings.models import Drawing, DrawingRevision
from corbel.drawings.schemas import DrawingChange, DrawingRevisionChange
from corbel.fees.models import Milestone, Payment
from corbel.fees.schemas import MilestoneChange, PaymentChange
from corbel.projects.models import Project
from corbel.projects.schemas import ProjectChange
from corbel.schemas import ApiModel
from corbel.snags.models import Snag
from corbel.snags.schemas import SnagChange
from corbel.studios.models import Member, Studio
from corbel.studios.schemas import MemberChange, StudioChange
from corbel.sync.models import SyncedRecord
from corbel.team.models import Invitation
from corbel.team.schemas import InvitationChange
from corbel.visits.models import Visit
from corbel.visits.schemas import VisitChange

Change = (
    StudioChange
    | MemberChange
    | ProjectChange
    | VisitChange
    | DrawingChange
    | DrawingRevisionChange
    | ApprovalChange
    | SnagChange
    | MilestoneChange
    | PaymentChange
    | InvitationChange
)

CHANGE_SCHEMAS: dict[type[SyncedRecord], type[Change]] = {
    Studio: StudioChange,
    Member: MemberChange,
    Project: ProjectChange,
    Visit: VisitChange,
    Drawing: DrawingChange,
    DrawingRevision: DrawingRevisionChange,
    Approval: ApprovalChange,
    Snag: SnagChange,
    Milestone: MilestoneChange,
    Payment: PaymentChange,
    Invitation: InvitationChange,
}


class ChangePage(ApiModel):
    changes: list[Annotated[Change, Field(discriminator="type")]]
    cursor: str
    has_more: bool
    is_reset: bool = Field(
        description="The feed starts from its beginning; drop records that it does not repeat."
    )
