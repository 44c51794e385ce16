"""Derives adventures' counters and status from their stops. Their owners must be locked."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, select, update

from framewalk.adventures.models import Adventure, AdventureStatus, AdventureStop
from framewalk.database import build_id_filter
from framewalk.framies.models import Framie, FramieStatus
from framewalk.points.completion_awards import award_completion
from framewalk.points.medals import award_medals
from framewalk.points.models import MedalCode
from framewalk.points.schemas import CompletedAdventure, Rewards
from framewalk.transaction import Transaction

_IS_COUNTED_STOP = (AdventureStop.adventure_id == Adventure.id) & AdventureStop.is_available
_UPDATE_COUNTS = (
    update(Adventure)
    .where(Adventure.id == any_(bindparam("adventure_ids")))
    .values(
        stop_count=select(func.count()).where(_IS_COUNTED_STOP).scalar_subquery(),
        matched_count=select(func.count(AdventureStop.match_id))
        .where(_IS_COUNTED_STOP)
        .scalar_subquery(),
    )
    .returning(Adventure)
    .execution_options(populate_existing=True, synchronize_session=False)
)


async def update_stop_availability(
    transaction: Transaction, adventure_ids: Collection[UUID]
) -> None:
    """Apply the framies' statuses to the stops. Completed albums keep their slots."""
    is_affected = (
        build_id_filter(Adventure.id, adventure_ids)
        & (Adventure.status != AdventureStatus.COMPLETED)
        & (AdventureStop.adventure_id == Adventure.id)
        & (AdventureStop.framie_id == Framie.id)
    )
    is_visible = Framie.status == FramieStatus.VISIBLE
    await transaction.session.execute(
        delete(AdventureStop).where(is_affected, Framie.status == FramieStatus.DELETED)
    )
    await transaction.session.execute(
        update(AdventureStop)
        .where(is_affected, AdventureStop.is_available != is_visible)
        .values(is_available=is_visible)
    )
    await update_progress(transaction, adventure_ids)


async def update_progress(transaction: Transaction, adventure_ids: Collection[UUID]) -> Rewards:
    """Recount the stops, then complete each full active adventure, fewest stops first."""
    rewards = Rewards()
    if not adventure_ids:
        return rewards
    adventures = await transaction.session.scalars(
        _UPDATE_COUNTS, {"adventure_ids": list(adventure_ids)}
    )
    for adventure in sorted(adventures, key=lambda row: (row.stop_count, row.created_at, row.id)):
        if adventure.status is not AdventureStatus.ACTIVE:
            continue
        if adventure.stop_count == 0:
            adventure.status = AdventureStatus.DRAFT
            adventure.started_at = None
        elif adventure.matched_count == adventure.stop_count:
            await _complete_adventure(transaction, adventure, rewards)
    return rewards


async def _complete_adventure(
    transaction: Transaction, adventure: Adventure, rewards: Rewards
) -> None:
    event = await award_completion(transaction, adventure)
    adventure.status = AdventureStatus.COMPLETED
    adventure.completed_at = transaction.now
    adventure.completion_points = 0 if event is None else event.points
    if event is not None:
        rewards.point_events.append(event)
    rewards.new_medals += await award_medals(
        transaction, adventure.owner_id, MedalCode.ALBUM_COMPLETE
    )
    rewards.completed_adventures.append(
        CompletedAdventure(
            id=adventure.id,
            title=adventure.title,
            stop_count=adventure.stop_count,
            points=adventure.completion_points,
        )
    )
