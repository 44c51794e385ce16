import re
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from email.message import EmailMessage
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.notifications.schemas import PushMessage

logger = structlog.get_logger()


def read_plain_text(message: EmailMessage) -> str:
    body = message.get_body(preferencelist=("plain",))
    return body.get_content() if body else ""


def find_link(message: EmailMessage) -> str | None:
    match = re.search(r"https?://\S+", read_plain_text(message))
    return match.group() if match else None


@dataclass
class FakeMailer:
    messages: list[EmailMessage] = field(default_factory=list)
    on_send: Callable[[str], None] | None = None

    async def send_message(self, message: EmailMessage) -> None:
        self.messages.append(message)
        if self.on_send:
            self.on_send(f"Mail to {message['To']}: {find_link(message)}")


@dataclass
class FakePushGateway:
    tokens: dict[UUID, str] = field(default_factory=dict)
    messages: list[tuple[UUID, PushMessage]] = field(default_factory=list)

    async def register(self, session: AsyncSession, user_id: UUID, token: str) -> None:
        self.tokens[user_id] = token

    async def send(self, session: AsyncSession, user_id: UUID, message: PushMessage) -> None:
        logger.info("push_message_sent", user_id=str(user_id), kind=message.kind)
        self.messages.append((user_id, message))


@dataclass
class FakeClock:
    now: datetime

    def __call__(self) -> datetime:
        return self.now

    def advance_time(self, duration: timedelta) -> None:
        self.now += duration
