from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.database import build_id_filter
from framewalk.errors import ErrorCode, UnauthorizedError
from framewalk.users.models import User


async def lock_users(session: AsyncSession, user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock the existing rows of `user_ids` in id order, so that two callers cannot deadlock."""
    users = await session.scalars(
        select(User)
        .where(build_id_filter(User.id, user_ids))
        .order_by(User.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {user.id: user for user in users}


async def lock_caller(session: AsyncSession, user_id: UUID) -> User:
    """Serialise this transaction with every other one that changes the caller's records."""
    users = await lock_users(session, [user_id])
    if user_id not in users:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, f"user_id={user_id} was deleted")
    return users[user_id]
