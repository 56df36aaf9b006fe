from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, StringConstraints

from corbel.media.pdfs import MAX_PAGE_COUNT
from corbel.media.schemas import PhotoChanges
from corbel.schemas import CalendarDate, Instant, LongText, Name, RequestModel, ShortText
from corbel.snags.models import MAX_SNAG_PHOTO_COUNT, SnagStatus
from corbel.sync.schemas import RecordChange, RecordRead

Description = Annotated[LongText, StringConstraints(strip_whitespace=True, min_length=1)]
# Blank text is stored as null, so that `previous` has one form of "no value" to match.
OptionalText = Annotated[ShortText | None, AfterValidator(lambda text: text or None)]
PageFraction = Annotated[float, Field(ge=0, le=1, allow_inf_nan=False)]
PhotoIds = Annotated[list[UUID], Field(max_length=MAX_SNAG_PHOTO_COUNT)]


class SnagPin(RequestModel):
    """A point on a drawing. `x` and `y` are fractions of the page, from its top left corner."""

    revision_id: UUID
    page_number: Annotated[int, Field(ge=1, le=MAX_PAGE_COUNT)]
    x: PageFraction
    y: PageFraction


class SnagCreate(RequestModel):
    id: UUID
    project_id: UUID
    description: Description
    contractor_name: Name
    photo_ids: PhotoIds
    location: OptionalText = None
    contractor_contact: OptionalText = None
    due_date: CalendarDate | None = None
    pin: SnagPin | None = None
    logged_at: Instant | None = None


class SnagFields(RequestModel):
    description: Description | MISSING = MISSING
    contractor_name: Name | MISSING = MISSING
    location: OptionalText | MISSING = MISSING
    contractor_contact: OptionalText | MISSING = MISSING
    due_date: CalendarDate | MISSING | None = MISSING
    pin: SnagPin | MISSING | None = MISSING


class SnagUpdate(SnagFields, PhotoChanges):
    previous: SnagFields | None = None


class SnagClose(RequestModel):
    photo_ids: PhotoIds
    closed_at: Instant | None = None


class SnagRead(RecordRead):
    project_id: UUID
    number: int
    description: str
    location: str | None
    contractor_name: str
    contractor_contact: str | None
    due_date: date | None
    status: SnagStatus
    photo_ids: list[UUID]
    after_photo_ids: list[UUID]
    pin: SnagPin | None
    created_by: UUID
    logged_at: datetime
    closed_at: datetime | None


class SnagChange(RecordChange):
    type: Literal["snag"] = "snag"
    record: SnagRead | None
