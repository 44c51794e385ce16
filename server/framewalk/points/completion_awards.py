from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from framewalk.adventures.models import Adventure, AdventureStop
from framewalk.points.ledger import (
    award_points,
    find_first_earned_at,
    find_uncounted_framie_ids,
    record_award_framies,
)
from framewalk.points.models import PointEvent, PointEventKind
from framewalk.points.schemas import PointEventItem
from framewalk.transaction import Transaction
from framewalk.users.models import User

COMPLETION_BASE_POINTS = 50
COMPLETION_POINTS_PER_STOP = 5


async def award_completion(transaction: Transaction, adventure: Adventure) -> PointEventItem | None:
    """Return None when the completion pays nothing. The owner must be locked."""
    session = transaction.session
    result = await session.scalars(
        select(AdventureStop.framie_id).where(
            AdventureStop.adventure_id == adventure.id, AdventureStop.is_available
        )
    )
    framie_ids = result.all()
    points = await _compute_points(transaction, adventure, framie_ids)
    if points == 0:
        return None
    event = await award_points(
        transaction,
        await session.get_one(User, adventure.owner_id),
        kind=PointEventKind.ADVENTURE_COMPLETED,
        points=points,
        ref_id=adventure.id,
        subject_title=adventure.title,
        first_earned_at=await find_first_earned_at(
            session,
            user_id=adventure.owner_id,
            kind=PointEventKind.ADVENTURE_COMPLETED,
            framie_ids=framie_ids,
        ),
    )
    await record_award_framies(
        session, user_id=adventure.owner_id, event_id=event.id, framie_ids=framie_ids
    )
    return event


async def _compute_points(
    transaction: Transaction, adventure: Adventure, framie_ids: Sequence[UUID]
) -> int:
    if adventure.completion_points is not None:
        return adventure.completion_points
    # Reversed awards count too: a reopened adventure regains its award, so its stops stay used.
    uncounted_ids = await find_uncounted_framie_ids(
        transaction.session,
        user_id=adventure.owner_id,
        framie_ids=framie_ids,
        award_condition=PointEvent.kind == PointEventKind.ADVENTURE_COMPLETED,
    )
    if not uncounted_ids:
        return 0
    return COMPLETION_BASE_POINTS + COMPLETION_POINTS_PER_STOP * len(framie_ids)
