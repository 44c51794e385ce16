from uuid import UUID

from sqlalchemy import select

from framewalk.adventures.models import Adventure
from framewalk.adventures.queries import fetch_adventure_detail
from framewalk.adventures.schemas import OwnAdventure
from framewalk.adventures.service import insert_adventure
from framewalk.adventures.stops import fetch_public_stops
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
    stops = (await fetch_public_stops(session, [source_id], user_id))[source_id]
    framies = await lock_framies(session, [stop.framie_id for stop in stops], is_shared=True)
    source_owner_id = (
        await session.scalar(select(Adventure.owner_id).where(Adventure.id == source_id)) or user_id
    )
    await lock_users(session, [user_id, source_owner_id])
    await lock_caller(session, user_id)

    async def create() -> OwnAdventure:
        source = await fetch_adventure_detail(session, adventure_id=source_id, viewer_id=user_id)
        visible_ids = {row.id for row in framies.values() if row.status is FramieStatus.VISIBLE}
        copy = await insert_adventure(
            transaction,
            Adventure(id=copy_id, owner_id=user_id, title=source.title, copied_from_id=source_id),
            [stop.framie_id for stop in stops if stop.framie_id in visible_ids],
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
