"""The part of deleting an account that concerns framies, adventures and matches."""

from uuid import UUID

from sqlalchemy import delete, select, union, update
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure, AdventureStop
from framewalk.adventures.service import select_copier_ids
from framewalk.database import build_id_filter
from framewalk.framies.models import Framie, FramieStatus
from framewalk.framies.removal import erase_framies, purge_framies, select_stop_owner_ids
from framewalk.locking import IdQuery, lock_selected_rows
from framewalk.matches.models import Match
from framewalk.media.attachments import release_media
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller
from framewalk.users.models import Follow, User


def _select_account_framie_ids(user_id: UUID) -> IdQuery:
    return union(
        select(Framie.id).where(Framie.creator_id == user_id),
        select(Match.framie_id).where(Match.user_id == user_id),
        select(AdventureStop.framie_id)
        .join(Adventure)
        .join(Framie)
        .where(Adventure.owner_id == user_id, Framie.status == FramieStatus.DELETED),
    )


async def lock_account(session: AsyncSession, user_id: UUID) -> User:
    """Lock every framie and user that deleting the account changes, follows included."""
    await lock_selected_rows(
        session,
        framie_query=_select_account_framie_ids(user_id),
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
    deleted_framie_ids = await session.scalars(
        select(Framie.id).where(
            Framie.id.in_(_select_account_framie_ids(user_id)),
            Framie.status == FramieStatus.DELETED,
        )
    )
    await session.execute(delete(Adventure).where(Adventure.owner_id == user_id))
    result = await session.execute(
        delete(Match).where(Match.user_id == user_id).returning(Match.framie_id, Match.photo_path)
    )
    matches = result.all()
    await session.execute(
        update(Framie)
        .where(build_id_filter(Framie.id, [match.framie_id for match in matches]))
        .values(match_count=Framie.match_count - 1)
    )
    await purge_framies(session, deleted_framie_ids.all())
    await erase_framies(transaction, Framie.creator_id == user_id)
    await release_media(transaction, [match.photo_path for match in matches])
