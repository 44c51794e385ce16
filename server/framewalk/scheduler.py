from collections.abc import Awaitable, Callable
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.triggers.cron import CronTrigger
from sqlalchemy import func, select

from framewalk.clock import get_system_time
from framewalk.maintenance import delete_expired_rows, merge_score_counts, reset_weekly_points
from framewalk.media.cleanup import delete_expired_media
from framewalk.resources import Resources
from framewalk.transaction import open_transaction

Job = Callable[[Resources], Awaitable[None]]

JOB_TRIGGERS: dict[Job, CronTrigger] = {
    reset_weekly_points: CronTrigger(day_of_week="mon", hour=0, timezone=UTC),
    merge_score_counts: CronTrigger(second=30, timezone=UTC),
    delete_expired_rows: CronTrigger(minute=20, timezone=UTC),
    delete_expired_media: CronTrigger(minute=40, timezone=UTC),
}

logger = structlog.get_logger()


def create_scheduler(resources: Resources) -> AsyncIOScheduler:
    """Each job also runs at start-up, to make up for runs missed while the server was down."""
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, trigger in JOB_TRIGGERS.items():
        scheduler.add_job(
            run_job_exclusively,
            trigger,
            args=[resources, job],
            name=job.__name__,
            next_run_time=get_system_time(),
        )
    return scheduler


async def run_job_exclusively(resources: Resources, job: Job) -> None:
    """Run `job` unless another process is running it."""
    async with open_transaction(resources) as transaction:
        acquire_lock = select(func.pg_try_advisory_xact_lock(func.hashtext(job.__name__)))
        if await transaction.session.scalar(acquire_lock):
            await job(resources)
            logger.info("job_completed", job=job.__name__)
