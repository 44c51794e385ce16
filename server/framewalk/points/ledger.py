"""The only writer of point events and of a user's scores. Callers hold the user's row lock."""

from collections.abc import Collection, Sequence
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, bindparam, exists, func, insert, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from framewalk.clock import compute_week_start
from framewalk.live.events import LiveEventKind, publish_events
from framewalk.points.models import AwardFramie, PointEvent, PointEventKind
from framewalk.points.schemas import PointEventItem
from framewalk.transaction import Transaction
from framewalk.users.models import User

_Reversal = aliased(PointEvent)
IS_UNREVERSED_AWARD = (PointEvent.points > 0) & ~exists().where(
    _Reversal.reversed_event_id == PointEvent.id
)
_SELECT_FIRST_AWARD_TIMES = (
    select(func.min(PointEvent.created_at))
    .join(AwardFramie)
    .where(
        AwardFramie.user_id == bindparam("user_id"),
        AwardFramie.framie_id.in_(bindparam("framie_ids")),
        PointEvent.kind == bindparam("kind"),
    )
    .group_by(AwardFramie.framie_id)
)


async def award_points(
    transaction: Transaction,
    user: User,
    *,
    kind: PointEventKind,
    points: int,
    ref_id: UUID,
    subject_title: str,
    first_earned_at: datetime | None = None,
) -> PointEventItem:
    """A regained award passes `first_earned_at`, so that redoing it cannot score in a new week."""
    event = PointEvent(
        kind=kind,
        points=points,
        ref_id=ref_id,
        subject_title=subject_title,
        first_earned_at=first_earned_at,
    )
    await _append_event(transaction, user, event, earned_at=first_earned_at or transaction.now)
    return PointEventItem.model_validate(event)


async def find_unreversed_awards(
    session: AsyncSession, user_id: UUID, condition: ColumnElement[bool]
) -> Sequence[PointEvent]:
    awards = await session.scalars(
        select(PointEvent).where(PointEvent.user_id == user_id, IS_UNREVERSED_AWARD, condition)
    )
    return awards.all()


async def reverse_awards(
    transaction: Transaction, user: User, awards: Sequence[PointEvent]
) -> None:
    for award in awards:
        reversal = PointEvent(
            kind=award.kind,
            points=-award.points,
            ref_id=award.ref_id,
            subject_title=award.subject_title,
            reversed_event_id=award.id,
        )
        earned_at = award.first_earned_at or award.created_at
        await _append_event(transaction, user, reversal, earned_at=earned_at)


async def record_award_framies(
    session: AsyncSession, *, user_id: UUID, event_id: UUID, framie_ids: Collection[UUID]
) -> None:
    rows = [
        {"user_id": user_id, "event_id": event_id, "framie_id": framie_id}
        for framie_id in framie_ids
    ]
    await session.execute(insert(AwardFramie), rows)


async def find_uncounted_framie_ids(
    session: AsyncSession,
    *,
    user_id: UUID,
    framie_ids: Collection[UUID],
    award_condition: ColumnElement[bool],
) -> set[UUID]:
    """Return the `framie_ids` that counted towards no award that meets `award_condition`."""
    counted_ids = await session.scalars(
        select(AwardFramie.framie_id)
        .join(PointEvent)
        .where(AwardFramie.user_id == user_id, AwardFramie.framie_id.in_(framie_ids))
        .where(award_condition)
    )
    return set(framie_ids) - set(counted_ids)


async def find_first_earned_at(
    session: AsyncSession, *, user_id: UUID, kind: PointEventKind, framie_ids: Collection[UUID]
) -> datetime | None:
    """Return when all `framie_ids` had first counted towards `kind`, or None if one never has."""
    parameters = {"user_id": user_id, "framie_ids": list(framie_ids), "kind": kind}
    award_times = (await session.scalars(_SELECT_FIRST_AWARD_TIMES, parameters)).all()
    return max(award_times) if len(award_times) == len(framie_ids) else None


async def _append_event(
    transaction: Transaction, user: User, event: PointEvent, *, earned_at: datetime
) -> None:
    """The weekly score changes only when `earned_at` is in the current week."""
    event.id = uuid4()
    event.user_id = user.id
    event.created_at = transaction.now
    transaction.session.add(event)

    current_week_start = compute_week_start(transaction.now)
    if user.week_start < current_week_start:
        user.week_start = current_week_start
        user.points_week = 0
    if compute_week_start(earned_at) == user.week_start:
        user.points_week += event.points
    user.points_total += event.points

    await publish_events(
        transaction.session,
        [(LiveEventKind.POINTS_CHANGED, user.id), (LiveEventKind.RANKINGS_CHANGED, None)],
    )
