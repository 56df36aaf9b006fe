"""Reading of the change feed."""

from collections.abc import Iterable
from typing import cast

from sqlalchemy import ColumnElement, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.feed.schemas import CHANGE_SCHEMAS, Change, ChangePage
from corbel.studios.models import Studio
from corbel.sync.models import StudioRecord, SyncedRecord, Tombstone

PAGE_SIZE = 500
CURSOR_PATTERN = r"^([0-9a-f]{32}\.[0-9]{1,18})?$"

FeedModel = type[SyncedRecord] | type[Tombstone]

FEED_MODELS: list[FeedModel] = [*CHANGE_SCHEMAS, Tombstone]
SCHEMAS_BY_TABLE = {model.__tablename__: schema for model, schema in CHANGE_SCHEMAS.items()}


async def read_change_page(session: AsyncSession, studio: Studio, cursor: str) -> ChangePage:
    start_sequence = parse_cursor(studio, cursor)
    has_changes = start_sequence < studio.latest_sequence
    changes = await read_changes(session, studio, start_sequence) if has_changes else []
    is_page_full = len(changes) == PAGE_SIZE
    end_sequence = changes[-1].change_sequence if is_page_full else studio.latest_sequence
    return ChangePage(
        changes=changes,
        cursor=f"{studio.sync_epoch.hex}.{end_sequence}",
        has_more=end_sequence < studio.latest_sequence,
        is_reset=start_sequence == 0,
    )


def parse_cursor(studio: Studio, cursor: str) -> int:
    """Return the cursor's sequence, or 0 when this database did not issue the cursor."""
    epoch, _, sequence = cursor.partition(".")
    if epoch != studio.sync_epoch.hex or int(sequence) > studio.latest_sequence:
        return 0
    return int(sequence)


async def read_changes(session: AsyncSession, studio: Studio, start_sequence: int) -> list[Change]:
    """Find the page's sequences in the indexes, then load rows from the tables that have any."""
    index_queries = [
        select(literal(model.__tablename__).label("table_name"), model.change_sequence)
        .where(build_studio_filter(model, studio), model.change_sequence > start_sequence)
        .order_by(model.change_sequence)
        .limit(PAGE_SIZE)
        for model in FEED_MODELS
    ]
    page_query = union_all(*index_queries).order_by("change_sequence").limit(PAGE_SIZE)
    entries = (await session.execute(page_query)).all()
    changed_tables = {entry.table_name for entry in entries}

    changes: list[Change] = []
    for model in FEED_MODELS:
        if model.__tablename__ in changed_tables:
            is_in_page = model.change_sequence.between(
                start_sequence + 1, entries[-1].change_sequence
            )
            query = select(model).where(build_studio_filter(model, studio), is_in_page)
            rows = cast(Iterable[SyncedRecord | Tombstone], await session.scalars(query))
            changes.extend(build_change(row) for row in rows)
    return sorted(changes, key=lambda change: change.change_sequence)


def build_studio_filter(model: FeedModel, studio: Studio) -> ColumnElement[bool]:
    if issubclass(model, StudioRecord | Tombstone):
        return model.studio_id == studio.id
    return model.id == studio.id


def build_change(row: SyncedRecord | Tombstone) -> Change:
    if isinstance(row, Tombstone):
        schema = SCHEMAS_BY_TABLE[row.table_name]
        return schema(id=row.record_id, change_sequence=row.change_sequence, record=None)
    values = {"id": row.id, "change_sequence": row.change_sequence, "record": row}
    return CHANGE_SCHEMAS[type(row)].model_validate(values)
