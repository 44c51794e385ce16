import asyncio
import json

import asyncpg
import pytest

from framewalk.live.events import EVENT_CHANNEL
from tests.support.records import (
    hide_framie,
)


@pytest.fixture
async def collect_events(database_url):
    """Returns a function that runs an action and returns the events that it published."""
    connection = await asyncpg.connect(database_url)

    async def collect(action):
        payloads = asyncio.Queue()
        await connection.add_listener(EVENT_CHANNEL, lambda *args: payloads.put_nowait(args[-1]))
        await action
        # Notifications arrive in commit order, so the empty one is the last.
        await connection.execute(f"NOTIFY {EVENT_CHANNEL}")
        events = set()
        while payload := await payloads.get():
            events.add(tuple(json.loads(payload).values()))
        return events

    yield collect
    await connection.close()


async def test_award_tells_the_user_and_every_rankings_screen(client, collect_events):
    events = await collect_events(client.create_framie())

    assert events == {("points_changed", client.user_id), ("rankings_changed", None)}


async def test_hiding_a_framie_tells_the_owners_of_its_stops(
    client, framies, resources, collect_events
):
    await client.create_adventure(framies)

    events = await collect_events(hide_framie(resources, framies[0]))

    assert events == {("adventures_changed", client.user_id)}
