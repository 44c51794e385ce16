"""The part of deleting an account that concerns framies, adventures and matches."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure
from framewalk.adventures.service import select_copier_ids
from framewalk.database import build_id_filter
from framewalk.framies.models import Framie, FramieStatus
from framewalk.framies.queries import IS_ACTIVE_STOP_OF_OTHER_USER, IS_DELETED_AND_UNREFERENCED
from framewalk.framies.removal import erase_framies, select_stop_owner_ids
from framewalk.idempotency import IdempotencyRecord
from framewalk.locking import IdQuery, lock_selected_rows
from framewalk.matches.models import Match
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller
from framewalk.users.models import Follow, User


def _select_created_framie_ids(user_id: UUID) -> IdQuery:
    """A deleted framie has no creator, but its id is still one of the user's idempotency keys."""
    return union(
        select(Framie.id).where(Framie.creator_id == user_id),
        select(Framie.id)
        .join(IdempotencyRecord, IdempotencyRecord.id == Framie.id)
        .where(IdempotencyRecord.user_id == user_id, Framie.status == FramieStatus.DELETED),
    )


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Lock every framie and user that deleting the account changes, follows included."""
    await lock_selected_rows(
        session,
        framie_query=union(
            _select_created_framie_ids(user_id),
            select(Match.framie_id).where(Match.user_id == user_id),
        ),
        user_query=union(
            select(User.id).where(User.id == user_id),
            select_stop_owner_ids(Framie.creator_id == user_id),
            select_copier_ids(Adventure.owner_id == user_id),
            select(Follow.follower_id).where(Follow.followee_id == user_id),
            select(Follow.followee_id).where(Follow.follower_id == user_id),
        ),
    )
    return await lock_caller(session, user_id)


async def delete_travel_records(transaction: Transaction, user_id: UUID) -> None:
    """Delete the user's adventures, matches and framies. Call `lock_account` first."""
    session = transaction.session
    await session.execute(delete(Adventure).where(Adventure.owner_id == user_id))
    matched_framie_ids = await session.scalars(
        delete(Match).where(Match.user_id == user_id).returning(Match.framie_id)
    )
    await session.execute(
        update(Framie)
        .where(build_id_filter(Framie.id, matched_framie_ids))
        .values(match_count=Framie.match_count - 1)
    )
    # The row of an active stop stays until it expires: its traveller may have a photo queued.
    removable_ids = await session.scalars(
        select(Framie.id).where(
            Framie.id.in_(_select_created_framie_ids(user_id)), ~IS_ACTIVE_STOP_OF_OTHER_USER
        )
    )
    await erase_framies(transaction, Framie.creator_id == user_id)
    await session.execute(
        delete(Framie).where(build_id_filter(Framie.id, removable_ids), IS_DELETED_AND_UNREFERENCED)
    )
