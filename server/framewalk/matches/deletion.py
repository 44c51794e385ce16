"""One plan serves both the deletion of a match and the confirmation that precedes it."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from framewalk.adventures.models import Adventure, AdventureStatus, AdventureStop
from framewalk.adventures.progress import update_stop_availability
from framewalk.collections.service import remove_match_from_collections
from framewalk.database import build_id_filter
from framewalk.framies.models import Framie
from framewalk.locking import lock_framie
from framewalk.matches.models import Match
from framewalk.matches.queries import fetch_logbook_entry
from framewalk.matches.schemas import AffectedAdventure, DeletionImpact, LogbookEntry
from framewalk.media.attachments import release_media
from framewalk.points.ledger import find_unreversed_awards, record_award_framies, reverse_awards
from framewalk.points.models import AwardFramie, PointEvent, PointEventKind
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller


@dataclass(frozen=True)
class DeletionPlan:
    reopened_adventures: list[AffectedAdventure]
    reversed_awards: Sequence[PointEvent]

    def build_impact(self) -> DeletionImpact:
        points = sum(award.points for award in self.reversed_awards)
        return DeletionImpact(points=points, reopened_adventures=self.reopened_adventures)


async def plan_deletion(session: AsyncSession, user_id: UUID, match: LogbookEntry) -> DeletionPlan:
    statement = (
        select(Adventure.id, Adventure.title)
        .join(AdventureStop)
        .where(AdventureStop.match_id == match.id, AdventureStop.is_available)
        .where(Adventure.status == AdventureStatus.COMPLETED)
        .order_by(Adventure.created_at, Adventure.id)
    )
    if not match.is_framie_visible:
        # The slot stops counting, so an album with other slots is still full. Reopening it and
        # paying again at once would move an old award into this week's score.
        statement = statement.where(Adventure.stop_count == 1)
    adventures = [AffectedAdventure.model_validate(row) for row in await session.execute(statement)]
    is_dependent = _build_dependent_award_filter(
        user_id, match.framie_id, reopened_ids=[adventure.id for adventure in adventures]
    )
    awards = [
        *await find_unreversed_awards(session, user_id, PointEvent.ref_id == match.id),
        *await find_unreversed_awards(session, user_id, is_dependent),
    ]
    return DeletionPlan(adventures, awards)


def _build_dependent_award_filter(
    user_id: UUID, framie_id: UUID, *, reopened_ids: list[UUID]
) -> ColumnElement[bool]:
    """A completion depends on each of its matches, and a publication on the last one left."""
    event_ids = select(AwardFramie.event_id).where(
        AwardFramie.user_id == user_id, AwardFramie.framie_id == framie_id
    )
    is_adventure_deleted = ~exists().where(Adventure.id == PointEvent.ref_id)
    is_lost_completion = (PointEvent.kind == PointEventKind.ADVENTURE_COMPLETED) & (
        is_adventure_deleted | build_id_filter(PointEvent.ref_id, reopened_ids)
    )
    other = aliased(AwardFramie)
    is_lost_publication = (PointEvent.kind == PointEventKind.COLLECTION_SHARED) & ~exists().where(
        other.event_id == PointEvent.id,
        other.framie_id != framie_id,
        Match.framie_id == other.framie_id,
        Match.user_id == user_id,
    )
    return PointEvent.id.in_(event_ids) & (is_lost_completion | is_lost_publication)


async def delete_match(transaction: Transaction, *, match_id: UUID, user_id: UUID) -> None:
    session = transaction.session
    match = await fetch_logbook_entry(session, match_id=match_id, user_id=user_id)
    await lock_framie(session, match.framie_id)
    user = await lock_caller(session, user_id)
    # The match may have been replaced or deleted before the locks were held.
    match = await fetch_logbook_entry(session, match_id=match_id, user_id=user_id)
    plan = await plan_deletion(session, user_id, match)

    await reverse_awards(transaction, user, plan.reversed_awards)
    for award in plan.reversed_awards:
        if award.kind is PointEventKind.MATCH:
            # A later match of this framie has another id, and finds this award by the framie.
            await record_award_framies(
                session, user_id=user_id, event_id=award.id, framie_ids=[match.framie_id]
            )
    await remove_match_from_collections(transaction, match_id)
    await _clear_slots(transaction, match, [row.id for row in plan.reopened_adventures])
    await session.execute(delete(Match).where(Match.id == match_id))
    await session.execute(
        update(Framie)
        .where(Framie.id == match.framie_id)
        .values(match_count=Framie.match_count - 1)
    )
    await release_media(transaction, [match.photo_path])


async def _clear_slots(
    transaction: Transaction, match: LogbookEntry, reopened_ids: list[UUID]
) -> None:
    await transaction.session.execute(
        update(Adventure)
        .where(build_id_filter(Adventure.id, reopened_ids))
        .values(status=AdventureStatus.ACTIVE, completed_at=None)
    )
    adventure_ids = await transaction.session.scalars(
        update(AdventureStop)
        .where(AdventureStop.match_id == match.id)
        .values(match_id=None, is_available=AdventureStop.is_available & match.is_framie_visible)
        .returning(AdventureStop.adventure_id)
    )
    await update_stop_availability(transaction, adventure_ids.all())
