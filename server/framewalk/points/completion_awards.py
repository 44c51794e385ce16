from sqlalchemy import bindparam, select

from framewalk.adventures.models import Adventure, AdventureStop
from framewalk.points.ledger import award_points, find_first_earned_at, record_award_framies
from framewalk.points.models import PointEventKind
from framewalk.points.schemas import PointEventItem
from framewalk.transaction import Transaction
from framewalk.users.models import User

COMPLETION_BASE_POINTS = 50
COMPLETION_POINTS_PER_STOP = 5

_SELECT_COUNTED_FRAMIE_IDS = select(AdventureStop.framie_id).where(
    AdventureStop.adventure_id == bindparam("adventure_id"), AdventureStop.is_available
)


async def award_completion(transaction: Transaction, adventure: Adventure) -> PointEventItem | None:
    """Return None when the completion pays nothing. The owner must be locked."""
    session = transaction.session
    result = await session.scalars(_SELECT_COUNTED_FRAMIE_IDS, {"adventure_id": adventure.id})
    framie_ids = result.all()
    # Reversed awards count too: a reopened adventure regains its award, so its stops stay used.
    first_earned_at = await find_first_earned_at(
        session,
        user_id=adventure.owner_id,
        kind=PointEventKind.ADVENTURE_COMPLETED,
        framie_ids=framie_ids,
    )
    points = _compute_points(adventure, has_uncounted_stop=first_earned_at is None)
    if points == 0:
        return None
    event = await award_points(
        transaction,
        await session.get_one(User, adventure.owner_id),
        kind=PointEventKind.ADVENTURE_COMPLETED,
        points=points,
        ref_id=adventure.id,
        subject_title=adventure.title,
        first_earned_at=first_earned_at,
    )
    await record_award_framies(
        session, user_id=adventure.owner_id, event_id=event.id, framie_ids=framie_ids
    )
    return event


def _compute_points(adventure: Adventure, *, has_uncounted_stop: bool) -> int:
    if adventure.completion_points is not None:
        return adventure.completion_points
    if not has_uncounted_stop:
        return 0
    return COMPLETION_BASE_POINTS + COMPLETION_POINTS_PER_STOP * adventure.stop_count
