from typing import Literal

from corbel.sync.schemas import RecordChange, RecordRead


class InvitationRead(RecordRead):
    pass


class InvitationChange(RecordChange):
    type: Literal["invitation"] = "invitation"
    record: InvitationRead | None
