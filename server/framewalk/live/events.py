import enum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.schemas import ResponseModel

EVENT_CHANNEL = "framewalk_events"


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
    payload = LiveEvent(kind=kind, user_id=user_id).model_dump_json()
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, payload)))
