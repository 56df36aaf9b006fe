"""Jobs that remove media files."""

from datetime import timedelta

from anyio import to_thread
from sqlalchemy import select, update

from corbel.context import AppContext
from corbel.database import get_current_time
from corbel.media.models import Media
from corbel.media.storage import remove_directory

PURGE_BATCH_SIZE = 100
UNATTACHED_MEDIA_RETENTION = timedelta(days=30)
STAGING_RETENTION = timedelta(hours=1)


async def purge_deleted_media(context: AppContext) -> None:
    """Remove the files first and the row last, so that an interrupted run is repeated."""
    query = (
        select(Media)
        .where(Media.is_deleted)
        .limit(PURGE_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with context.session_factory.begin() as session:
            batch = (await session.scalars(query)).all()
            for media in batch:
                directory = context.media_storage.get_directory(media)
                await to_thread.run_sync(remove_directory, directory)
                await session.delete(media)
        if len(batch) < PURGE_BATCH_SIZE:
            return


async def expire_abandoned_uploads(context: AppContext) -> None:
    is_expired = Media.created_at < get_current_time() - UNATTACHED_MEDIA_RETENTION
    expired_ids = (
        select(Media.id).where(~Media.is_attached, is_expired).with_for_update(skip_locked=True)
    )
    async with context.session_factory.begin() as session:
        await session.execute(
            update(Media).where(Media.id.in_(expired_ids)).values(is_deleted=True)
        )
    storage = context.media_storage
    await to_thread.run_sync(storage.remove_stale_staging_directories, STAGING_RETENTION)
