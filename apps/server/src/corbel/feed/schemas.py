"""The record types of the change feed. A new type adds its model and change schema here."""

from typing import Annotated

from pydantic import Field

from corbel.projects.models import Project
from corbel.projects.schemas import ProjectChange
from corbel.schemas import ApiModel
from corbel.studios.models import Member, Studio
from corbel.studios.schemas import MemberChange, StudioChange
from corbel.sync.models import SyncedRecord
from corbel.visits.models import Visit
from corbel.visits.schemas import VisitChange

Change = StudioChange | MemberChange | ProjectChange | VisitChange

CHANGE_SCHEMAS: dict[type[SyncedRecord], type[Change]] = {
    Studio: StudioChange,
    Member: MemberChange,
    Project: ProjectChange,
    Visit: VisitChange,
}


class ChangePage(ApiModel):
    changes: list[Annotated[Change, Field(discriminator="type")]]
    cursor: str
    has_more: bool
    is_reset: bool = Field(
        description="The feed starts from its beginning; drop records that it does not repeat."
    )
