"""The rules that tie a snag's pin to a drawing revision."""

from uuid import UUID

from sqlalchemy import select

from corbel.drawings.models import Drawing, DrawingRevision
from corbel.snags.models import Snag
from corbel.snags.schemas import SnagPin
from corbel.sync.writes import StudioWrite


async def resolve_pin(write: StudioWrite, project_id: UUID, pin: SnagPin | None) -> SnagPin | None:
    """Return `pin`, or None if its page does not exist or is in another project of the studio."""
    if pin is None or await write.is_deleted(DrawingRevision.__tablename__, pin.revision_id):
        return None
    revision = await write.find_record(DrawingRevision, pin.revision_id)
    # A revision that was queued for a deleted project never arrives, and so has no tombstone.
    if revision is None or pin.page_number > revision.page_count:
        return None
    drawing = await write.get_record(Drawing, revision.drawing_id)
    return pin if drawing.project_id == project_id else None


async def remove_drawing_pins(write: StudioWrite, drawing_id: UUID) -> None:
    """Unpin through the session, because the foreign key's SET NULL bypasses the change feed."""
    revision_ids = select(DrawingRevision.id).filter_by(drawing_id=drawing_id)
    query = select(Snag).where(Snag.pin_revision_id.in_(revision_ids))
    for snag in await write.session.scalars(query):
        snag.pin = None
