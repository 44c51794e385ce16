from uuid import UUID

from sqlalchemy import func, select

from framewalk.adventures.models import Adventure
from framewalk.collections.models import Collection
from framewalk.collections.visibility import build_public_filter
from framewalk.points.medals import list_medal_progress
from framewalk.points.schemas import MedalProgress
from framewalk.schemas import Visibility
from framewalk.transaction import Transaction
from framewalk.users.models import User
from framewalk.users.queries import (
    build_points_week_column,
    build_user_not_found_error,
    select_user_list_items,
)
from framewalk.users.schemas import ProfileMedal, UserProfile
from framewalk.users.visibility import build_not_blocked_filter


async def fetch_profile(transaction: Transaction, *, viewer_id: UUID, user_id: UUID) -> UserProfile:
    is_owner = viewer_id == user_id
    is_not_blocked = build_not_blocked_filter(viewer_id=viewer_id, author_id=user_id)
    adventure_count = select(func.count()).where(
        Adventure.owner_id == user_id, Adventure.visibility == Visibility.PUBLIC, is_not_blocked
    )
    collection_count = select(func.count()).where(Collection.owner_id == user_id)
    if not is_owner:
        collection_count = collection_count.where(build_public_filter(viewer_id))

    statement = select_user_list_items(viewer_id).add_columns(
        build_points_week_column(transaction.now).label("points_week"),
        User.follower_count,
        User.following_count,
        User.created_at,
        adventure_count.label("adventure_count"),
        collection_count.label("collection_count"),
        (~is_not_blocked).label("is_blocked"),
    )
    result = await transaction.session.execute(statement.where(User.id == user_id))
    row = result.mappings().first()
    if row is None:
        raise build_user_not_found_error(user_id)

    medals = await list_medal_progress(transaction.session, user_id)
    return UserProfile(**row, medals=[_build_medal(medal, is_owner=is_owner) for medal in medals])


def _build_medal(medal: MedalProgress, *, is_owner: bool) -> ProfileMedal:
    return ProfileMedal(
        code=medal.code,
        is_awarded=medal.awarded_at is not None,
        target=medal.target,
        progress=medal.progress if is_owner else None,
        awarded_at=medal.awarded_at if is_owner else None,
    )
