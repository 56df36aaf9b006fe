import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, Field

from corbel.media.schemas import PhotoChanges
from corbel.schemas import ElapsedDate, Instant, LongText, RequestModel
from corbel.sync.schemas import RecordChange, RecordRead
from corbel.visits.models import MAX_VISIT_PHOTO_COUNT


class VisitCreate(RequestModel):
    id: UUID
    project_id: UUID
    date: ElapsedDate
    note: LongText
    photo_ids: Annotated[list[UUID], Field(max_length=MAX_VISIT_PHOTO_COUNT)]
    visible_to_client: bool = True
    logged_at: Instant | None = None


class VisitFields(RequestModel):
    project_id: UUID | MISSING = MISSING
    date: ElapsedDate | MISSING = MISSING
    note: LongText | MISSING = MISSING
    visible_to_client: bool | MISSING = MISSING


class VisitUpdate(VisitFields, PhotoChanges):
    previous: VisitFields | None = None


class VisitRead(RecordRead):
    project_id: UUID
    date: datetime.date
    note: str
    photo_ids: list[UUID]
    visible_to_client: bool
    created_by: UUID
    logged_at: datetime.datetime


class VisitChange(RecordChange):
    type: Literal["visit"] = "visit"
    record: VisitRead | None
