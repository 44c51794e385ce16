from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import Bundle, aliased

from framewalk.bundles import NullableBundle
from framewalk.clock import compute_week_start
from framewalk.errors import ErrorCode, NotFoundError, UnauthorizedError
from framewalk.users.models import Follow, User

USER_SUMMARY_COLUMNS = (User.id, User.handle, User.display_name, User.avatar_path)


def build_user_bundle(name: str) -> Bundle[Any]:
    """Return a nested row that validates as UserSummary."""
    return NullableBundle(name, *USER_SUMMARY_COLUMNS)


def build_user_not_found_error(user_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.USER_NOT_FOUND, f"user_id={user_id} does not exist")


def build_deleted_caller_error(user_id: UUID) -> UnauthorizedError:
    return UnauthorizedError(ErrorCode.UNAUTHENTICATED, f"user_id={user_id} was deleted")


async def has_user(session: AsyncSession, user_id: UUID) -> bool:
    return bool(await session.scalar(select(exists().where(User.id == user_id))))


async def require_user(session: AsyncSession, user_id: UUID) -> None:
    if not await has_user(session, user_id):
        raise build_user_not_found_error(user_id)


def build_points_week_column(now: datetime) -> ColumnElement[int]:
    """A stored weekly score counts only in its own week, whether or not the reset job has run."""
    return case((User.week_start == compute_week_start(now), User.points_week), else_=0)


def select_user_list_items(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    viewer_follow = aliased(Follow)
    is_following = exists().where(
        viewer_follow.follower_id == viewer_id, viewer_follow.followee_id == User.id
    )
    return select(*USER_SUMMARY_COLUMNS, User.points_total, is_following.label("is_following"))
