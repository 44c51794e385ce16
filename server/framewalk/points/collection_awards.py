from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from framewalk.collections.models import Collection, CollectionItem
from framewalk.matches.models import Match
from framewalk.points.ledger import (
    IS_UNREVERSED_AWARD,
    award_points,
    find_first_earned_at,
    find_uncounted_framie_ids,
    find_unreversed_awards,
    record_award_framies,
)
from framewalk.points.models import CollectionPublication, PointEvent, PointEventKind
from framewalk.points.schemas import Rewards
from framewalk.schemas import Visibility
from framewalk.transaction import Transaction
from framewalk.users.models import User

COLLECTION_POINTS = 15


async def update_collection_award(
    transaction: Transaction, owner: User, collection: Collection
) -> Rewards:
    """Call after every create or edit of `collection`, with `owner` locked.

    Pays for the first publication. Photos added to a paid collection cannot pay for another one.
    """
    session = transaction.session
    framie_ids = await session.scalars(
        select(Match.framie_id)
        .join(CollectionItem)
        .where(CollectionItem.collection_id == collection.id)
    )
    # A photo is identified by its framie, so that deleting and retaking it does not renew it.
    uncounted_ids = await find_uncounted_framie_ids(
        session,
        user_id=owner.id,
        framie_ids=framie_ids.all(),
        award_condition=(PointEvent.kind == PointEventKind.COLLECTION_SHARED) & IS_UNREVERSED_AWARD,
    )
    is_first_publication = await _record_publication(transaction, collection)
    rewards = Rewards()
    if not uncounted_ids:
        return rewards

    if is_first_publication:
        event = await award_points(
            transaction,
            owner,
            kind=PointEventKind.COLLECTION_SHARED,
            points=COLLECTION_POINTS,
            ref_id=collection.id,
            subject_title=collection.title,
            first_earned_at=await find_first_earned_at(
                session,
                user_id=owner.id,
                kind=PointEventKind.COLLECTION_SHARED,
                framie_ids=uncounted_ids,
            ),
        )
        rewards.point_events.append(event)
    for award in await find_unreversed_awards(
        session, owner.id, PointEvent.ref_id == collection.id
    ):
        await record_award_framies(
            session, user_id=owner.id, event_id=award.id, framie_ids=uncounted_ids
        )
    return rewards


async def _record_publication(transaction: Transaction, collection: Collection) -> bool:
    """Return whether `collection` is public for the first time."""
    if collection.visibility is not Visibility.PUBLIC:
        return False
    inserted_id = await transaction.session.scalar(
        insert(CollectionPublication)
        .values(collection_id=collection.id)
        .on_conflict_do_nothing()
        .returning(CollectionPublication.collection_id)
    )
    return inserted_id is not None
