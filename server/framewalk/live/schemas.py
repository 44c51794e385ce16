from typing import Literal

from framewalk.live.events import LiveEventKind
from framewalk.schemas import ResponseModel

MessageKind = LiveEventKind | Literal["subscribed"]


class LiveMessage(ResponseModel):
    """`subscribed` follows each gap in delivery, so the client refetches whatever it shows."""

    kind: MessageKind
