"""The job that renders the first page of each PDF revision as its thumbnail."""

import logging
from datetime import timedelta
from uuid import UUID

from anyio import to_thread
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from corbel.context import AppContext
from corbel.database import get_current_time
from corbel.drawings.models import DrawingRevision, PreviewTask
from corbel.errors import NotFoundError
from corbel.media.models import Media
from corbel.media.pdfs import render_pdf_page
from corbel.media.storage import flush_directory
from corbel.media.variants import VariantWidth, get_file_name
from corbel.subprocesses import SubprocessError
from corbel.sync.sequencing import lock_studio

PREVIEW_LONG_EDGE = 2048
MAX_ATTEMPT_COUNT = 3
RETRY_DELAY = timedelta(seconds=10)

logger = logging.getLogger(__name__)


async def render_pending_previews(context: AppContext) -> None:
    """Run the due tasks. A task is locked while it runs, so a restart releases it at once."""
    while True:
        async with context.session_factory.begin() as session:
            task = await session.scalar(
                select(PreviewTask)
                .where(PreviewTask.next_attempt_at <= get_current_time())
                .order_by(PreviewTask.attempt_count, PreviewTask.next_attempt_at)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if task is None:
                return
            await run_task(context, session, task)


async def run_task(context: AppContext, session: AsyncSession, task: PreviewTask) -> None:
    try:
        await render_preview(context, session, task.revision_id)
    except (SubprocessError, OSError, NotFoundError) as error:
        logger.warning("Preview of revision_id=%s failed: %s", task.revision_id, error)
        task.attempt_count += 1
        task.next_attempt_at = get_current_time() + RETRY_DELAY
        if task.attempt_count < MAX_ATTEMPT_COUNT:
            return
    await session.delete(task)


async def render_preview(context: AppContext, session: AsyncSession, revision_id: UUID) -> None:
    media_ids = select(DrawingRevision.media_id).filter_by(id=revision_id)
    media = await session.scalar(select(Media).where(Media.id.in_(media_ids)))
    if media is None:
        return
    storage = context.media_storage
    async with storage.create_staging_directory() as directory:
        max_widths = {directory / get_file_name(width): width.value for width in VariantWidth}
        await render_pdf_page(storage.get_path(media), 0, PREVIEW_LONG_EDGE, max_widths)
        await to_thread.run_sync(flush_directory, directory)
        await lock_studio(session, media.studio_id)
        # The revision can have been deleted during the render.
        if revision := await session.get(DrawingRevision, revision_id):
            await to_thread.run_sync(storage.add_files, directory, media)
            revision.has_preview = True
