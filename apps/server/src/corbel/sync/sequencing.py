"""The studio lock, under which each changed row gets the studio's next change sequence."""

from uuid import UUID

from sqlalchemy import event, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Session

from corbel.database import get_current_time
from corbel.errors import NotFoundError
from corbel.studios.models import Studio
from corbel.sync.models import SyncedRecord, Tombstone
from corbel.sync.notifications import CHANGE_CHANNEL

LOCKED_STUDIO_KEY = "locked_studio"


async def lock_studio(session: AsyncSession, studio_id: UUID) -> Studio:
    """Serialise the transaction with the studio's other writes. Read its records after this."""
    # FOR NO KEY UPDATE still admits inserts of unsynced rows that reference the studio.
    studio = await session.get(
        Studio, studio_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if studio is None:
        raise NotFoundError("not_found", f"studio_id={studio_id} does not exist")
    session.info[LOCKED_STUDIO_KEY] = studio
    return studio


async def insert_studio(session: AsyncSession, studio: Studio) -> None:
    """Insert `studio`, which counts as locked because no other transaction can see it."""
    session.info[LOCKED_STUDIO_KEY] = studio
    studio.latest_sequence = 0
    session.add(studio)
    await session.flush()


@event.listens_for(Session, "before_flush")
def assign_change_sequences(session: Session, flush_context: object, instances: object) -> None:
    changed_rows = [*session.new, *filter(session.is_modified, session.dirty)]
    feed_rows = [row for row in changed_rows if isinstance(row, SyncedRecord | Tombstone)]
    if not feed_rows:
        return
    studio: Studio | None = session.info.get(LOCKED_STUDIO_KEY)
    if studio is None:
        raise RuntimeError(f"table={feed_rows[0].__tablename__} changed without lock_studio()")

    for row in feed_rows:
        studio.latest_sequence += 1
        row.change_sequence = studio.latest_sequence
        if isinstance(row, SyncedRecord):
            row.updated_at = get_current_time()
    # PostgreSQL delivers the notification on commit, once per transaction.
    session.execute(select(func.pg_notify(CHANGE_CHANNEL, str(studio.id))))
