import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from framewalk import maintenance
from framewalk.auth.models import AuthSession, MagicLink
from framewalk.auth.sessions import SESSION_LIFETIME
from framewalk.maintenance import NOTIFICATION_LIFETIME, delete_expired_rows, reset_weekly_points
from framewalk.notifications.models import Notification
from framewalk.notifications.stored_gateway import StoredPushGateway
from framewalk.rate_limits.models import RateLimitWindow
from framewalk.scheduler import JOB_TRIGGERS, run_job_exclusively
from framewalk.users.models import User
from tests.support.accounts import EMAIL
from tests.support.records import count_rows

NEXT_MONDAY = datetime(2027, 1, 11, tzinfo=UTC)


@pytest.fixture
def push_gateway():
    return StoredPushGateway()


async def fetch_stored_points(engine):
    async with engine.connect() as connection:
        return (await connection.execute(select(User.points_week, User.points_total))).all()


def test_weekly_reset_is_due_on_monday_at_midnight_utc(clock):
    assert JOB_TRIGGERS[reset_weekly_points].get_next_fire_time(None, clock.now) == NEXT_MONDAY


async def test_weekly_reset_covers_every_batch(create_client, resources, clock, monkeypatch):
    monkeypatch.setattr(maintenance, "BATCH_SIZE", 2)
    for _ in range(3):
        await (await create_client()).create_framie()
    clock.now = NEXT_MONDAY

    await reset_weekly_points(resources)

    assert await fetch_stored_points(resources.engine) == [(0, 10)] * 3


async def test_late_weekly_reset_keeps_the_new_weeks_points(client, resources, clock):
    await client.create_framie()
    clock.now = NEXT_MONDAY + timedelta(minutes=1)
    await client.create_framie()

    await reset_weekly_points(resources)

    assert await fetch_stored_points(resources.engine) == [(10, 20)]


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (AuthSession, SESSION_LIFETIME),
        (MagicLink, timedelta(minutes=15)),
        (RateLimitWindow, timedelta(hours=1)),
        (Notification, NOTIFICATION_LIFETIME),
    ],
)
async def test_rows_are_deleted_at_expiry(client, other_client, resources, clock, model, lifetime):
    await client.post("/auth/magic", json={"email": EMAIL})
    await client.put(f"/users/{other_client.user_id}/follow")
    clock.advance_time(lifetime - timedelta(seconds=1))
    await delete_expired_rows(resources)
    assert await count_rows(resources.engine, model) > 0

    clock.advance_time(timedelta(seconds=1))
    await delete_expired_rows(resources)

    assert await count_rows(resources.engine, model) == 0


async def test_running_job_is_not_started_again(resources):
    started_runs = asyncio.Queue()
    may_finish = asyncio.Event()

    async def run_blocking_job(_):
        started_runs.put_nowait(None)
        await may_finish.wait()

    first_run = asyncio.create_task(run_job_exclusively(resources, run_blocking_job))
    await started_runs.get()

    await asyncio.wait_for(run_job_exclusively(resources, run_blocking_job), timeout=30)
    may_finish.set()
    await first_run

    assert started_runs.empty()


async def test_failed_job_releases_its_lock(resources):
    async def run_failing_job(_):
        raise ValueError("job failed")

    for _ in range(2):
        with pytest.raises(ValueError, match="job failed"):
            await run_job_exclusively(resources, run_failing_job)
