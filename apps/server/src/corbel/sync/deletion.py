"""Deletion of a record together with its descendants and their media."""

from uuid import UUID

from sqlalchemy import ColumnElement, Table, select

from corbel.database import Base
from corbel.media.attachments import mark_media_deleted
from corbel.media.models import OWNER_TABLE_NAMES, Media
from corbel.sync.models import StudioRecord, Tombstone, get_synced_models
from corbel.sync.writes import StudioWrite


async def delete_record(write: StudioWrite, model: type[StudioRecord], record_id: UUID) -> None:
    """Delete the record. Deleting an id that is already deleted succeeds."""
    if await write.is_deleted(model.__tablename__, record_id):
        return
    record = await write.get_record(model, record_id)
    await add_tombstones(write, Base.metadata.tables[model.__tablename__], model.id == record_id)
    await write.session.delete(record)
    await write.session.flush()


async def add_tombstones(write: StudioWrite, table: Table, condition: ColumnElement[bool]) -> None:
    """Add a tombstone for each matching row, and for each row that its deletion cascades to."""
    record_ids = select(table.c.id).where(condition)
    for child_table_name in get_synced_models():
        child_table = Base.metadata.tables[child_table_name]
        for foreign_key in child_table.foreign_keys:
            if foreign_key.references(table) and foreign_key.ondelete == "CASCADE":
                await add_tombstones(write, child_table, foreign_key.parent.in_(record_ids))

    # Callers choose ids, so a record in another table can have the same one.
    if owner_types := [key for key, name in OWNER_TABLE_NAMES.items() if name == table.name]:
        is_owned = Media.owner_type.in_(owner_types) & Media.owner_id.in_(record_ids)
        await mark_media_deleted(write, is_owned)
    write.session.add_all(
        Tombstone(studio_id=write.studio.id, record_id=record_id, table_name=table.name)
        for record_id in await write.session.scalars(record_ids)
    )
