from collections.abc import Iterable
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.errors import ErrorCode, InvalidInputError
from framewalk.users.models import User
from framewalk.users.queries import build_deleted_caller_error, build_user_not_found_error

_LOCK_USERS = (
    select(User)
    .where(User.id == any_(bindparam("user_ids")))
    .order_by(User.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


class UserPair(NamedTuple):
    caller: User
    target: User


async def lock_users(session: AsyncSession, user_ids: Iterable[UUID]) -> dict[UUID, User]:
    """Lock the existing rows of `user_ids` in id order, so that two callers cannot deadlock."""
    users = await session.scalars(_LOCK_USERS, {"user_ids": list(user_ids)})
    return {user.id: user for user in users}


async def lock_caller(session: AsyncSession, user_id: UUID) -> User:
    """Serialise this transaction with every other one that changes the caller's records."""
    users = await lock_users(session, [user_id])
    if user_id not in users:
        raise build_deleted_caller_error(user_id)
    return users[user_id]


async def lock_user_pair(session: AsyncSession, *, caller_id: UUID, target_id: UUID) -> UserPair:
    """Serialise this transaction with every other follow or block between the two users."""
    if caller_id == target_id:
        raise InvalidInputError(ErrorCode.SELF_TARGET, f"user_id={target_id} is the caller")
    users = await lock_users(session, [caller_id, target_id])
    if caller_id not in users:
        raise build_deleted_caller_error(caller_id)
    if target_id not in users:
        raise build_user_not_found_error(target_id)
    return UserPair(users[caller_id], users[target_id])
