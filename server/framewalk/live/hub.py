"""Routes events to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from framewalk.live.events import LiveEvent
from framewalk.live.schemas import MessageKind


class Subscription:
    """Keeps each kind once, so a slow client needs no growing queue."""

    def __init__(self) -> None:
        self._pending_kinds: dict[MessageKind, None] = {}
        self._has_pending_kinds = asyncio.Event()

    def add_kind(self, kind: MessageKind) -> None:
        self._pending_kinds[kind] = None
        self._has_pending_kinds.set()

    async def take_kinds(self) -> list[MessageKind]:
        await self._has_pending_kinds.wait()
        kinds = list(self._pending_kinds)
        self._pending_kinds.clear()
        self._has_pending_kinds.clear()
        return kinds


class LiveHub:
    def __init__(self, *, broadcast_interval_s: float) -> None:
        self._broadcast_interval_s = broadcast_interval_s
        self._subscriptions: defaultdict[UUID, set[Subscription]] = defaultdict(set)
        self._broadcasts = Subscription()
        self._is_listening = False

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[Subscription]:
        subscription = Subscription()
        if self._is_listening:
            subscription.add_kind("subscribed")
        self._subscriptions[user_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions[user_id].remove(subscription)
            if not self._subscriptions[user_id]:
                del self._subscriptions[user_id]

    def set_listening(self, is_listening: bool) -> None:
        self._is_listening = is_listening
        if is_listening:
            self._add_to_all("subscribed")

    def dispatch_event(self, event: LiveEvent) -> None:
        if event.user_id is None:
            self._broadcasts.add_kind(event.kind)
            return
        for subscription in self._subscriptions.get(event.user_id, ()):
            subscription.add_kind(event.kind)

    async def deliver_broadcasts(self) -> None:
        """Send the first broadcast at once, and each kind at most once per interval after it."""
        while True:
            for kind in await self._broadcasts.take_kinds():
                self._add_to_all(kind)
            await asyncio.sleep(self._broadcast_interval_s)

    def _add_to_all(self, kind: MessageKind) -> None:
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add_kind(kind)
