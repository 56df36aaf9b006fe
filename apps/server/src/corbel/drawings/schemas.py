from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import MISSING, AfterValidator, Field, StringConstraints

from corbel.schemas import Name, RequestModel
from corbel.sync.schemas import RecordChange, RecordRead

SheetNumber = Annotated[
    Annotated[str, StringConstraints(strip_whitespace=True, max_length=40)] | None,
    AfterValidator(lambda value: value or None),
]
RevisionLabel = Annotated[
    str, StringConstraints(strip_whitespace=True, min_length=1, max_length=20)
]


class DrawingCreate(RequestModel):
    id: UUID
    project_id: UUID
    title: Name
    sheet_number: SheetNumber = None


class DrawingFields(RequestModel):
    title: Name | MISSING = MISSING
    sheet_number: SheetNumber | MISSING = MISSING


class DrawingUpdate(DrawingFields):
    previous: DrawingFields | None = None


class DrawingRevisionCreate(RequestModel):
    id: UUID
    label: RevisionLabel
    is_gfc: bool = Field(alias="isGFC")
    media_id: UUID
    expected_revision_id: UUID | MISSING | None = Field(
        default=MISSING,
        description="The revision that this one replaces, or null for a drawing's first revision.",
    )


class DrawingRead(RecordRead):
    project_id: UUID
    title: str
    sheet_number: str | None
    current_revision_id: UUID | None


class DrawingRevisionRead(RecordRead):
    drawing_id: UUID
    label: str
    is_gfc: bool = Field(alias="isGFC")
    media_id: UUID
    file_url: str
    mime: str
    page_count: int
    has_preview: bool
    uploaded_at: datetime
    superseded_at: datetime | None


class DrawingChange(RecordChange):
    type: Literal["drawing"] = "drawing"
    record: DrawingRead | None


class DrawingRevisionChange(RecordChange):
    type: Literal["drawingRevision"] = "drawingRevision"
    record: DrawingRevisionRead | None
