import asyncio
from uuid import uuid4

import pytest

from framewalk.live.events import LiveEvent, LiveEventKind
from framewalk.live.hub import LiveHub

USER_ID = uuid4()
BROADCAST = LiveEvent(kind=LiveEventKind.RANKINGS_CHANGED, user_id=None)
USER_EVENT = LiveEvent(kind=LiveEventKind.POINTS_CHANGED, user_id=USER_ID)


@pytest.fixture
def broadcast_interval_s():
    return 3600


@pytest.fixture
async def hub(broadcast_interval_s):
    hub = LiveHub(broadcast_interval_s=broadcast_interval_s)
    task = asyncio.create_task(hub.deliver_broadcasts())
    yield hub
    task.cancel()


@pytest.fixture
def subscription(hub):
    with hub.subscribe(USER_ID) as subscription:
        yield subscription


async def test_undelivered_events_of_one_kind_are_merged(hub, subscription):
    for _ in range(100):
        hub.dispatch_event(USER_EVENT)

    assert await subscription.take_kinds() == ["points_changed"]


async def test_broadcast_within_the_interval_is_withheld(hub, subscription):
    hub.dispatch_event(BROADCAST)
    await subscription.take_kinds()

    hub.dispatch_event(BROADCAST)
    await asyncio.sleep(0)
    hub.dispatch_event(USER_EVENT)

    assert await subscription.take_kinds() == ["points_changed"]


@pytest.mark.parametrize("broadcast_interval_s", [0.01])
async def test_withheld_broadcast_is_sent_after_the_interval(hub, subscription):
    hub.dispatch_event(BROADCAST)
    await subscription.take_kinds()

    hub.dispatch_event(BROADCAST)

    assert await subscription.take_kinds() == ["rankings_changed"]
