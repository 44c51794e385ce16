from typing import Protocol
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.notifications.schemas import PushMessage


class PushGateway(Protocol):
    """Delivers messages to a user's device. `session` is the calling request's transaction."""

    async def register(self, session: AsyncSession, user_id: UUID, token: str) -> None: ...

    async def send(self, session: AsyncSession, user_id: UUID, message: PushMessage) -> None: ...
