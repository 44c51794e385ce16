"""The bodies of the scheduled jobs. Each is idempotent, and no result depends on its timing."""

from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Delete, Update, delete, select, text, update
from sqlalchemy.orm import InstrumentedAttribute

from framewalk.auth.models import AuthSession, MagicLink
from framewalk.clock import compute_week_start
from framewalk.live.events import LiveEventKind, publish_event
from framewalk.notifications.models import Notification
from framewalk.rate_limits.models import RateLimitWindow
from framewalk.resources import Resources
from framewalk.transaction import open_transaction
from framewalk.users.models import HAS_POINTS_WEEK, User

BATCH_SIZE = 1000
NOTIFICATION_LIFETIME = timedelta(days=30)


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


async def delete_expired_rows(resources: Resources) -> None:
    now = resources.clock()
    for key, is_expired in [
        (AuthSession.id, AuthSession.expires_at <= now),
        (MagicLink.token_hash, MagicLink.expires_at <= now),
        (RateLimitWindow.key, RateLimitWindow.expires_at <= now),
        (Notification.id, Notification.created_at <= now - NOTIFICATION_LIFETIME),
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
            await transaction.session.execute(statement.where(key.in_(keys)))
