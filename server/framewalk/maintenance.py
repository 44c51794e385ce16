"""The bodies of the scheduled jobs. Each is idempotent, and no result depends on its timing."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Delete, Update, delete, func, insert, select, text, update
from sqlalchemy.orm import InstrumentedAttribute

from framewalk.auth.models import AuthSession, MagicLink
from framewalk.clock import compute_week_start
from framewalk.framies.models import Framie
from framewalk.framies.queries import IS_DELETED_AND_UNREFERENCED
from framewalk.live.events import LiveEventKind, publish_event
from framewalk.notifications.models import Notification
from framewalk.rankings.models import ScoreCount
from framewalk.rate_limits.models import RateLimitWindow
from framewalk.resources import Resources
from framewalk.transaction import open_transaction
from framewalk.users.models import HAS_POINTS_WEEK, User

BATCH_SIZE = 1000
NOTIFICATION_LIFETIME = timedelta(days=30)
# Until then, a photo that was queued offline before the deletion can still be matched.
DELETED_FRAMIE_LIFETIME = timedelta(days=30)


async def reset_weekly_points(resources: Resources) -> None:
    week_start = compute_week_start(resources.clock())
    await _execute_in_batches(
        resources,
        update(User).values(points_week=0, week_start=week_start),
        key=User.id,
        condition=(User.week_start < week_start) & text(HAS_POINTS_WEEK),
    )
    async with open_transaction(resources) as transaction:
        await publish_event(transaction.session, LiveEventKind.RANKINGS_CHANGED, user_id=None)


async def merge_score_counts(resources: Resources) -> None:
    """Replace the rows of each score with their sum. One statement, so that no rank changes."""
    columns = (ScoreCount.week_start, ScoreCount.points, ScoreCount.user_count)
    deleted = delete(ScoreCount).returning(*columns).cte()
    user_count = func.sum(deleted.c.user_count)
    sums = (
        select(deleted.c.week_start, deleted.c.points, user_count)
        .group_by(deleted.c.week_start, deleted.c.points)
        .having(user_count != 0)
    )
    async with open_transaction(resources) as transaction:
        await transaction.session.execute(insert(ScoreCount).from_select(columns, sums))


async def delete_expired_rows(resources: Resources) -> None:
    now = resources.clock()
    is_framie_expired = Framie.updated_at <= now - DELETED_FRAMIE_LIFETIME
    for key, is_expired in [
        (AuthSession.id, AuthSession.expires_at <= now),
        (MagicLink.token_hash, MagicLink.expires_at <= now),
        (RateLimitWindow.key, RateLimitWindow.expires_at <= now),
        (Notification.id, Notification.created_at <= now - NOTIFICATION_LIFETIME),
        (Framie.id, IS_DELETED_AND_UNREFERENCED & is_framie_expired),
    ]:
        await _execute_in_batches(resources, delete(key.class_), key=key, condition=is_expired)


async def _execute_in_batches(
    resources: Resources,
    statement: Update | Delete,
    *,
    key: InstrumentedAttribute[Any],
    condition: ColumnElement[bool],
) -> None:
    """Short transactions that skip locked rows neither stall a request nor deadlock with one."""
    select_keys = select(key).where(condition).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    while True:
        async with open_transaction(resources) as transaction:
            keys = (await transaction.session.scalars(select_keys)).all()
            if not keys:
                return
            # The selection's snapshot can miss a reference that was committed before its locks.
            await transaction.session.execute(statement.where(key.in_(keys), condition))
