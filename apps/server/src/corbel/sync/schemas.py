from datetime import datetime
from uuid import UUID

from corbel.schemas import ApiModel


class RecordRead(ApiModel):
    id: UUID
    created_at: datetime
    updated_at: datetime


class RecordChange(ApiModel):
    """A change feed entry: the record's current state, or `record=None` once it is deleted."""

    type: str
    id: UUID
    change_sequence: int
    record: RecordRead | None
