from datetime import UTC, datetime, time, timedelta
from uuid import UUID

from sqlalchemy import bindparam, func, select

from framewalk.framies.schemas import FramieQuota
from framewalk.points.models import PointEvent, PointEventKind
from framewalk.transaction import Transaction

FRAMIE_POINTS = 10
DAILY_PAID_FRAMIE_COUNT = 10

_COUNT_PAID_FRAMIES = select(func.count()).where(
    PointEvent.user_id == bindparam("user_id"),
    PointEvent.created_at >= bindparam("day_start"),
    PointEvent.created_at < bindparam("day_end"),
    PointEvent.kind == PointEventKind.FRAMIE_CREATED,
    PointEvent.points > 0,
)


async def fetch_framie_quota(transaction: Transaction, user_id: UUID) -> FramieQuota:
    """Reversed awards still count, so deleting a framie does not restore the quota."""
    day_start = datetime.combine(transaction.now.astimezone(UTC).date(), time.min, UTC)
    day_end = day_start + timedelta(days=1)
    result = await transaction.session.execute(
        _COUNT_PAID_FRAMIES, {"user_id": user_id, "day_start": day_start, "day_end": day_end}
    )
    remaining_count = DAILY_PAID_FRAMIE_COUNT - result.scalar_one()
    return FramieQuota(
        next_points=FRAMIE_POINTS if remaining_count > 0 else 0,
        remaining_count=remaining_count,
        resets_at=day_end,
    )
