from collections.abc import Sequence
from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, func, literal, select, text

from framewalk.clock import compute_week_start
from framewalk.rankings.models import ScoreCount
from framewalk.rankings.schemas import RankingEntry, RankingPeriod, Rankings, RankingScope
from framewalk.transaction import Transaction
from framewalk.users.models import HAS_POINTS_TOTAL, HAS_POINTS_WEEK, Follow, User
from framewalk.users.queries import (
    USER_SUMMARY_COLUMNS,
    build_deleted_caller_error,
    build_points_week_column,
)
from framewalk.users.schemas import UserSummary
from framewalk.users.visibility import build_not_blocked_filter

RANKING_SIZE = 100


async def fetch_rankings(
    transaction: Transaction, *, viewer_id: UUID, period: RankingPeriod, scope: RankingScope
) -> Rankings:
    session = transaction.session
    week_start = compute_week_start(transaction.now)
    is_weekly = period is RankingPeriod.WEEK
    current_points = build_points_week_column(transaction.now) if is_weekly else User.points_total

    points: SQLColumnExpression[int]
    filters: list[Any]
    if scope is RankingScope.FOLLOWING:
        points, filters = current_points, [_build_following_filter(viewer_id)]
    elif is_weekly:
        points, filters = User.points_week, [text(HAS_POINTS_WEEK), User.week_start == week_start]
    else:
        points, filters = User.points_total, [text(HAS_POINTS_TOTAL)]

    is_listed = build_not_blocked_filter(viewer_id=viewer_id, author_id=User.id)
    top_rows = await session.execute(
        select(*USER_SUMMARY_COLUMNS, points.label("points"), is_listed.label("is_listed"))
        .where(*filters)
        .order_by(points.desc(), User.handle)
        .limit(RANKING_SIZE)
    )
    items = _assign_ranks(top_rows.all())

    viewer = next((entry for entry in items if entry.user.id == viewer_id), None)
    if viewer is None:
        statement = select(*USER_SUMMARY_COLUMNS, current_points.label("points"))
        row = (await session.execute(statement.where(User.id == viewer_id))).first()
        if row is None:
            raise build_deleted_caller_error(viewer_id)
        if scope is RankingScope.FOLLOWING:
            count_ahead = select(func.count()).where(*filters, points > row.points)
        else:
            count_ahead = _count_users_above(row.points, week_start if is_weekly else None)
        viewer = _build_entry(row, (await session.execute(count_ahead)).scalar_one() + 1)

    week_resets_at = datetime.combine(week_start + timedelta(weeks=1), time.min, UTC)
    return Rankings(items=items, viewer=viewer, week_resets_at=week_resets_at)


def _count_users_above(points: int, week_start: date | None) -> Select[int]:
    """Reads about one row for each distinct score, where a count would read one for each user."""
    return select(func.coalesce(func.sum(ScoreCount.user_count), 0)).where(
        ScoreCount.week_start == week_start, ScoreCount.points > points
    )


def _build_following_filter(viewer_id: UUID) -> ColumnElement[bool]:
    followee_ids = select(Follow.followee_id).where(Follow.follower_id == viewer_id)
    return User.id.in_(followee_ids.union_all(select(literal(viewer_id))))


def _assign_ranks(rows: Sequence[Row[*tuple[Any, ...]]]) -> list[RankingEntry]:
    """Equal scores share a rank. A blocked user is omitted but still occupies their rank."""
    ranks_by_points: dict[int, int] = {}
    for position, row in enumerate(rows, start=1):
        ranks_by_points.setdefault(row.points, position)
    return [_build_entry(row, ranks_by_points[row.points]) for row in rows if row.is_listed]


def _build_entry(row: Row[*tuple[Any, ...]], rank: int) -> RankingEntry:
    return RankingEntry(rank=rank, points=row.points, user=UserSummary.model_validate(row))
