from uuid import UUID

from corbel.sync.writes import StudioWrite


async def withdraw_superseded_approvals(write: StudioWrite, revision_id: UUID) -> None:
    """Withdraw the pending approvals of the revision that has just been superseded."""


async def check_drawing_deletable(write: StudioWrite, drawing_id: UUID) -> None:
    """Raise ConflictError `drawing_has_decisions` if a revision has a decided approval."""
