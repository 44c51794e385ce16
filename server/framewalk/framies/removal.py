"""Hiding, restoring and deleting framies, which also changes other users' adventures."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ColumnElement, Select, func, select, update

from framewalk.adventures.models import Adventure, AdventureStop
from framewalk.adventures.progress import update_stop_availability
from framewalk.database import build_id_filter
from framewalk.framies.models import Framie, FramieStatus
from framewalk.framies.queries import build_framie_not_found_error
from framewalk.framies.service import lock_own_framie
from framewalk.live.events import LiveEventKind, publish_events
from framewalk.locking import lock_framie
from framewalk.media.attachments import release_media
from framewalk.moderation.cleanup import delete_moderation_records
from framewalk.points.ledger import find_unreversed_awards, reverse_awards
from framewalk.points.models import PointEvent
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_users


def select_stop_owner_ids(framie_condition: ColumnElement[bool]) -> Select[UUID]:
    return (
        select(Adventure.owner_id)
        .join(AdventureStop)
        .join(Framie)
        .where(framie_condition)
        .distinct()
    )


async def hide_framie(transaction: Transaction, framie_id: UUID) -> None:
    """Takes framie and user locks, so call it before locking anything else."""
    await _set_moderation_status(transaction, framie_id, FramieStatus.HIDDEN)


async def restore_framie(transaction: Transaction, framie_id: UUID) -> None:
    """Takes framie and user locks, so call it before locking anything else."""
    await _set_moderation_status(transaction, framie_id, FramieStatus.VISIBLE)


async def _set_moderation_status(
    transaction: Transaction, framie_id: UUID, status: FramieStatus
) -> None:
    session = transaction.session
    framie = await lock_framie(session, framie_id)
    if framie is None or framie.status is FramieStatus.DELETED:
        raise build_framie_not_found_error(framie_id)
    if framie.status is status:
        return
    await lock_users(session, await session.scalars(select_stop_owner_ids(Framie.id == framie_id)))
    framie.status = status
    framie.unavailable_since = transaction.now if status is FramieStatus.HIDDEN else None
    await _update_affected_adventures(transaction, [framie_id])


async def delete_framie(transaction: Transaction, *, framie_id: UUID, user_id: UUID) -> None:
    session = transaction.session
    await lock_own_framie(transaction, framie_id=framie_id, user_id=user_id)
    stop_owner_ids = await session.scalars(select_stop_owner_ids(Framie.id == framie_id))
    users = await lock_users(session, [user_id, *stop_owner_ids])
    awards = await find_unreversed_awards(session, user_id, PointEvent.ref_id == framie_id)
    await reverse_awards(transaction, users[user_id], awards)
    await erase_framies(transaction, Framie.id == framie_id)


async def erase_framies(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    """Soft-delete framies. They and the owners of their stops must be locked."""
    session = transaction.session
    framies = (await session.execute(select(Framie.id, Framie.cover_path).where(condition))).all()
    framie_ids = [framie.id for framie in framies]
    await session.execute(
        update(Framie)
        .where(build_id_filter(Framie.id, framie_ids))
        .values(
            status=FramieStatus.DELETED,
            is_deleted_while_hidden=Framie.status == FramieStatus.HIDDEN,
            creator_id=None,
            cover_path=None,
            cover_credit=None,
            description="",
            unavailable_since=func.coalesce(Framie.unavailable_since, transaction.now),
            updated_at=transaction.now,
        )
    )
    await _update_affected_adventures(transaction, framie_ids)
    await delete_moderation_records(session, framie_ids)
    await release_media(transaction, [framie.cover_path for framie in framies])


async def _update_affected_adventures(
    transaction: Transaction, framie_ids: Collection[UUID]
) -> None:
    result = await transaction.session.execute(
        select(Adventure.id, Adventure.owner_id)
        .join(AdventureStop)
        .where(build_id_filter(AdventureStop.framie_id, framie_ids))
    )
    adventures = result.all()
    await update_stop_availability(transaction, {adventure.id for adventure in adventures})
    owner_ids = {adventure.owner_id for adventure in adventures}
    await publish_events(
        transaction.session, [(LiveEventKind.ADVENTURES_CHANGED, user_id) for user_id in owner_ids]
    )
