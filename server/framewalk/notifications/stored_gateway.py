from uuid import UUID

from sqlalchemy import delete, insert, update
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.live.events import LiveEventKind, publish_event
from framewalk.notifications.models import Notification
from framewalk.notifications.schemas import PushMessage
from framewalk.users.models import User


class StoredPushGateway:
    """Needs no vendor: it stores each message until a device fetches and acknowledges it."""

    async def register(self, session: AsyncSession, user_id: UUID, token: str) -> None:
        await session.execute(update(User).where(User.id == user_id).values(push_token=token))

    async def send(self, session: AsyncSession, user_id: UUID, message: PushMessage) -> None:
        if message.actor_id is not None:
            # A repeated action, such as following again, replaces its pending message.
            await session.execute(
                delete(Notification).filter_by(
                    user_id=user_id, **message.model_dump(exclude={"created_at"})
                )
            )
        await session.execute(insert(Notification).values(user_id=user_id, **message.model_dump()))
        await publish_event(session, LiveEventKind.NOTIFICATION_CREATED, user_id=user_id)
