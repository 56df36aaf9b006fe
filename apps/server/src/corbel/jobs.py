"""Background jobs. Every worker runs each job, so a job claims its rows with SKIP LOCKED."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta
from functools import wraps

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from corbel.auth.codes import delete_expired_codes
from corbel.context import AppContext
from corbel.data_deletion.purge import purge_deleted_studios
from corbel.database import (
    PURGE_LOCK_KEY,
    UNAVAILABILITY_ERRORS,
    get_current_time,
    try_shared_advisory_lock,
)
from corbel.drawings.previews import render_pending_previews
from corbel.mail.queue import send_queued_mail
from corbel.media.cleanup import expire_abandoned_uploads, purge_deleted_media
from corbel.team.invitations import delete_expired_invitation_hashes

Job = Callable[[AppContext], Awaitable[None]]

# Jobs that start together each open a connection, which the pool then keeps.
JOB_START_SPACING = timedelta(milliseconds=300)

logger = logging.getLogger(__name__)


def skip_during_backup(job: Job) -> Job:
    """Wrap a job that removes files, which a database dump in progress can still refer to."""

    @wraps(job)
    async def run_unless_paused(context: AppContext) -> None:
        async with context.session_factory.begin() as session:
            if await try_shared_advisory_lock(session, PURGE_LOCK_KEY):
                await job(context)

    return run_unless_paused


JOB_INTERVALS: dict[Job, timedelta] = {
    send_queued_mail: timedelta(seconds=2),
    render_pending_previews: timedelta(seconds=2),
    skip_during_backup(purge_deleted_studios): timedelta(seconds=30),
    skip_during_backup(purge_deleted_media): timedelta(seconds=5),
    expire_abandoned_uploads: timedelta(hours=1),
    delete_expired_codes: timedelta(hours=1),
    delete_expired_invitation_hashes: timedelta(hours=1),
}


async def run_job(job: Job, context: AppContext) -> None:
    try:
        await job(context)
    except UNAVAILABILITY_ERRORS as error:
        logger.warning("job=%s failed and will be repeated: %s", job.__name__, error.args[0])
    except asyncio.CancelledError:
        # Only a shutdown cancels a job, and APScheduler would log that as a crash.
        logger.info("job=%s was interrupted and resumes at the next start", job.__name__)


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    # A job with a backlog outlasts its interval, and APScheduler warns about each skipped run.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC)
    for index, (job, interval) in enumerate(JOB_INTERVALS.items()):
        scheduler.add_job(
            run_job,
            "interval",
            args=[job, context],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=get_current_time() + index * JOB_START_SPACING,
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
