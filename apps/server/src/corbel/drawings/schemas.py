from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field

from corbel.sync.schemas import RecordChange, RecordRead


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
    mime: str
    has_preview: bool
    superseded_at: datetime | None


class DrawingChange(RecordChange):
    type: Literal["drawing"] = "drawing"
    record: DrawingRead | None


class DrawingRevisionChange(RecordChange):
    type: Literal["drawingRevision"] = "drawingRevision"
    record: DrawingRevisionRead | None
