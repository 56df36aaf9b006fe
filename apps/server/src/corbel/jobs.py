"""Background jobs. Every worker runs each job, so a job claims its rows with SKIP LOCKED."""

import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from corbel.auth.codes import delete_expired_codes
from corbel.context import AppContext
from corbel.data_deletion.purge import purge_deleted_studios
from corbel.database import get_current_time
from corbel.drawings.previews import render_pending_previews
from corbel.mail.queue import send_queued_mail
from corbel.media.cleanup import expire_abandoned_uploads, purge_deleted_media

Job = Callable[[AppContext], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    send_queued_mail: timedelta(seconds=2),
    render_pending_previews: timedelta(seconds=2),
    purge_deleted_studios: timedelta(seconds=30),
    purge_deleted_media: timedelta(seconds=5),
    expire_abandoned_uploads: timedelta(hours=1),
    delete_expired_codes: timedelta(hours=1),
}


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
    # A job with a backlog outlasts its interval, and APScheduler warns about each skipped run.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = AsyncIOScheduler(timezone=UTC)
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            job,
            "interval",
            args=[context],
            seconds=interval.total_seconds(),
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
