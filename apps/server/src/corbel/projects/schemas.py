from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, StringConstraints

from corbel.projects.models import ProjectStatus
from corbel.schemas import Name, RequestModel, ShortText
from corbel.sync.schemas import RecordChange, RecordRead

SiteAddress = Annotated[str, StringConstraints(strip_whitespace=True, max_length=500)]


class ProjectCreate(RequestModel):
    id: UUID
    name: Name
    client_name: ShortText
    site_address: SiteAddress | None = None
    status: ProjectStatus = ProjectStatus.ACTIVE
    share_enabled: bool = True
    show_fees_to_client: bool = False


class ProjectFields(RequestModel):
    name: Name | MISSING = MISSING
    client_name: ShortText | MISSING = MISSING
    site_address: SiteAddress | MISSING | None = MISSING
    status: ProjectStatus | MISSING = MISSING
    share_enabled: bool | MISSING = MISSING
    show_fees_to_client: bool | MISSING = MISSING


class ProjectUpdate(ProjectFields):
    previous: ProjectFields | None = None


class ProjectRead(RecordRead):
    studio_id: UUID
    name: str
    client_name: str
    site_address: str | None
    status: ProjectStatus
    share_token: str
    share_enabled: bool
    show_fees_to_client: bool
    last_visit_at: datetime | None


class ProjectChange(RecordChange):
    type: Literal["project"] = "project"
    record: ProjectRead | None
