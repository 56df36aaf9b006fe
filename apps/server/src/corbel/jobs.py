"""Background jobs. Every worker runs each job, so a job claims its rows with SKIP LOCKED."""

from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from corbel.auth.codes import delete_expired_codes
from corbel.context import AppContext
from corbel.database import get_current_time
from corbel.media.cleanup import expire_abandoned_uploads, purge_deleted_media

Job = Callable[[AppContext], Awaitable[None]]

JOB_INTERVALS: dict[Job, timedelta] = {
    purge_deleted_media: timedelta(seconds=5),
    expire_abandoned_uploads: timedelta(hours=1),
    delete_expired_codes: timedelta(hours=1),
}


@asynccontextmanager
async def run_scheduler(context: AppContext) -> AsyncIterator[None]:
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
