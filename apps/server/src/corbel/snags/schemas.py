from typing import Literal
from uuid import UUID

from corbel.sync.schemas import RecordChange, RecordRead


class SnagRead(RecordRead):
    project_id: UUID


class SnagChange(RecordChange):
    type: Literal["snag"] = "snag"
    record: SnagRead | None
