from uuid import UUID

from sqlalchemy import select

from framewalk.adventures.models import Adventure
from framewalk.adventures.queries import fetch_adventure_detail
from framewalk.adventures.schemas import OwnAdventure
from framewalk.adventures.service import insert_adventure
from framewalk.adventures.stops import fetch_own_stops, fetch_public_stops
from framewalk.framies.models import FramieStatus
from framewalk.idempotency import create_once
from framewalk.locking import lock_framies
from framewalk.notifications.models import NotificationKind
from framewalk.notifications.service import notify_user
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller, lock_users


async def copy_adventure(
    transaction: Transaction, *, source_id: UUID, copy_id: UUID, user_id: UUID
) -> OwnAdventure:
    """Create a private draft from the visible stops of a public or own adventure."""
    session = transaction.session
    source_owner_id = (
        await session.scalar(select(Adventure.owner_id).where(Adventure.id == source_id)) or user_id
    )
    # The owner's view keeps the stops whose creator the user has blocked.
    stops_by_adventure_id = (
        await fetch_own_stops(session, [source_id])
        if source_owner_id == user_id
        else await fetch_public_stops(session, [source_id], user_id)
    )
    framie_ids = [stop.framie_id for stop in stops_by_adventure_id[source_id]]
    framies = await lock_framies(session, framie_ids, is_shared=True)
    await lock_users(session, [user_id, source_owner_id])
    await lock_caller(session, user_id)

    async def create() -> OwnAdventure:
        source = await fetch_adventure_detail(session, adventure_id=source_id, viewer_id=user_id)
        visible_ids = {row.id for row in framies.values() if row.status is FramieStatus.VISIBLE}
        copy = await insert_adventure(
            transaction,
            Adventure(id=copy_id, owner_id=user_id, title=source.title, copied_from_id=source_id),
            [framie_id for framie_id in framie_ids if framie_id in visible_ids],
        )
        await notify_user(
            transaction,
            recipient_id=source_owner_id,
            actor_id=user_id,
            kind=NotificationKind.ADVENTURE_COPIED,
            subject_id=source_id,
        )
        return copy

    return await create_once(
        transaction,
        key=copy_id,
        user_id=user_id,
        operation="copy_adventure",
        response_type=OwnAdventure,
        create=create,
    )
