import logging
from uuid import UUID

from anyio import to_thread
from sqlalchemy import delete, select
from sqlalchemy.exc import OperationalError

from corbel.context import AppContext
from corbel.media.storage import remove_directory
from corbel.studios.models import Studio

logger = logging.getLogger(__name__)


async def purge_deleted_studios(context: AppContext) -> None:
    """Remove every row and file of each studio whose owner asked for its deletion."""
    async with context.session_factory() as session:
        query = select(Studio.id).where(Studio.deleted_at.is_not(None)).order_by(Studio.deleted_at)
        studio_ids = (await session.scalars(query)).all()
    for studio_id in studio_ids:
        try:
            await purge_studio(context, studio_id)
        except (OSError, OperationalError):
            logger.exception("Purge of studio_id=%s failed and will be repeated", studio_id)


async def purge_studio(context: AppContext, studio_id: UUID) -> None:
    """Remove the files first and the row last, so that an interrupted run is repeated."""
    async with context.session_factory.begin() as session:
        claim = select(Studio.id).filter_by(id=studio_id).with_for_update(skip_locked=True)
        if await session.scalar(claim) is None:
            return
        directory = context.media_storage.get_studio_directory(studio_id)
        await to_thread.run_sync(remove_directory, directory)
        # Every table with studio data has a cascading foreign key.
        await session.execute(delete(Studio).filter_by(id=studio_id))
