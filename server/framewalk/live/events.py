import enum
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import ARRAY, Text, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.schemas import ResponseModel

EVENT_CHANNEL = "framewalk_events"
NOTIFY_PAYLOADS = select(
    func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text))))
)


class LiveEventKind(enum.StrEnum):
    ADVENTURES_CHANGED = "adventures_changed"
    FOLLOWS_CHANGED = "follows_changed"
    MODERATION_CHANGED = "moderation_changed"
    NOTIFICATION_CREATED = "notification_created"
    POINTS_CHANGED = "points_changed"
    RANKINGS_CHANGED = "rankings_changed"
    SESSIONS_REVOKED = "sessions_revoked"


class LiveEvent(ResponseModel):
    kind: LiveEventKind
    user_id: UUID | None


async def publish_event(
    session: AsyncSession, kind: LiveEventKind, *, user_id: UUID | None
) -> None:
    """Deliver an event after the commit to the sockets of `user_id`, or to all when it is None."""
    await publish_events(session, [(kind, user_id)])


async def publish_events(
    session: AsyncSession, events: Iterable[tuple[LiveEventKind, UUID | None]]
) -> None:
    payloads = [LiveEvent(kind=kind, user_id=user_id).model_dump_json() for kind, user_id in events]
    await session.execute(NOTIFY_PAYLOADS, {"payloads": payloads})
