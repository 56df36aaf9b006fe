from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, StringConstraints

from corbel.schemas import ApiModel, RequestModel
from corbel.studios.schemas import Email
from corbel.sync.schemas import RecordChange, RecordRead

DisplayName = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=80)]


class MemberFields(RequestModel):
    display_name: DisplayName | MISSING | None = MISSING


class MemberUpdate(MemberFields):
    previous: MemberFields | None = None


class InvitationCreate(RequestModel):
    id: UUID
    email: Email


class InvitationRead(RecordRead):
    email: str
    expires_at: datetime


class ReceivedInvitationRead(ApiModel):
    id: UUID
    studio_name: str
    owner_email: str


class InvitationChange(RecordChange):
    type: Literal["invitation"] = "invitation"
    record: InvitationRead | None
