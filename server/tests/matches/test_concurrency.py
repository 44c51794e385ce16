import asyncio
import random
from contextlib import suppress
from uuid import uuid4

import pytest

from framewalk.errors import NotFoundError
from tests.support.api_client import MONACO
from tests.support.records import (
    execute_sql,
    find_invariant_violations,
    hide_framie,
    restore_framie,
)
from tests.support.servers import wait_until
from tests.support.travel import (
    create_framies,
    delete_record,
    get_progress,
    list_ids,
    patch_adventure,
    post_copy,
    publish_adventure,
)


async def test_same_match_sent_20_times_awards_once(client, framies, engine):
    fields = {"id": str(uuid4()), "photoPath": await client.upload_photo()}

    results = await asyncio.gather(*(client.create_match(framies[0], **fields) for _ in range(20)))

    assert results == [results[0]] * 20
    assert await client.get_points_total() == 20
    assert await find_invariant_violations(engine) == []


async def test_parallel_captures_of_one_framie_make_one_match(client, framies):
    results = await asyncio.gather(*(client.create_match(framies[0]) for _ in range(10)))

    assert len(set(list_ids(results))) == 1
    assert await client.get_points_total() == 20


async def test_two_last_stops_matched_at_once_complete_once(client, framies, engine):
    adventure = await client.create_started_adventure(framies[:2])
    photo_path = await client.upload_photo()

    results = await asyncio.gather(
        *(client.create_match(framie, photoPath=photo_path) for framie in framies[:2])
    )

    assert sorted(len(result["rewards"]["completedAdventures"]) for result in results) == [0, 1]
    assert await get_progress(client, adventure) == ("completed", 2, 2)
    assert await client.get_points_total() == 2 * 20 + 60


async def test_parallel_framies_respect_the_daily_quota(client):
    cover_path = await client.upload_photo()

    await asyncio.gather(*(client.create_framie(coverPath=cover_path) for _ in range(15)))

    assert await client.get_points_total() == 100


async def wait_for_lock_waiters(engine, waiter_count):
    statement = """SELECT pid FROM pg_stat_activity
        WHERE datname = current_database() AND wait_event_type = 'Lock'"""

    async def has_every_waiter():
        return len(await execute_sql(engine, statement)) >= waiter_count

    await wait_until(has_every_waiter)


async def run_overlapping(engine, blocked_client, requests):
    """Starts the requests in order while a user's row is locked, so that all are in progress."""
    tasks = []
    async with engine.begin() as connection:
        await connection.exec_driver_sql(
            "SELECT FROM app_user WHERE id = $1 FOR NO KEY UPDATE", (blocked_client.user_id,)
        )
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_lock_waiters(engine, len(tasks))
    return await asyncio.gather(*tasks)


@pytest.mark.parametrize("is_match_first", [True, False])
async def test_framie_deleted_during_a_match_keeps_the_photo(
    client, other_client, framies, engine, is_match_first
):
    adventure = await client.create_started_adventure(framies)
    requests = [
        client.create_match(framies[0], photoPath=await client.upload_photo()),
        delete_record(other_client, "framies", framies[0]),
    ]

    await run_overlapping(engine, client, requests if is_match_first else requests[::-1])

    assert len((await client.get_json("/matches"))["items"]) == 1
    assert await get_progress(client, adventure) == ("active", 0, 2)
    assert await find_invariant_violations(engine) == []


async def test_match_that_commits_during_account_deletion_is_removed(client, framies, engine):
    requests = [
        client.create_match(framies[0], photoPath=await client.upload_photo()),
        client.delete("/me"),
    ]

    _, deletion = await run_overlapping(engine, client, requests)

    assert deletion.status_code == 204
    assert await execute_sql(engine, "SELECT id FROM match") == []
    assert await find_invariant_violations(engine) == []


async def hide_and_restore_framie(resources, framie):
    with suppress(NotFoundError):
        await hide_framie(resources, framie)
        await restore_framie(resources, framie)


async def prepare_conflicting_requests(client, own_framies, framies, other_adventure):
    photo_path = await client.upload_photo()
    draft = await client.create_adventure(framies)
    await client.create_started_adventure(framies[::-1])
    match = await client.create_match(framies[1])
    await client.create_collection([match])
    return [
        *(client.post_match(framie, photoPath=photo_path) for framie in framies),
        client.delete(f"/matches/{match['id']}"),
        client.delete(f"/framies/{own_framies[0]['id']}"),
        client.patch(f"/framies/{own_framies[1]['id']}", json={"lat": MONACO["lat"] + 0.0001}),
        client.post_adventure(framies),
        client.post(f"/adventures/{draft['id']}/start"),
        client.post_collection([match]),
        patch_adventure(client, draft, framieIds=list_ids(framies[1:])),
        post_copy(client, other_adventure),
        client.delete(f"/adventures/{other_adventure['id']}"),
    ]


@pytest.mark.parametrize("seed", range(3))
async def test_conflicting_writes_neither_deadlock_nor_miscount(create_client, resources, seed):
    clients = [await create_client() for _ in range(3)]
    own_framies = [await create_framies(client, 2) for client in clients]
    framies = [framie for pair in own_framies for framie in pair]
    source = await publish_adventure(clients[0], await clients[0].create_adventure(framies))
    requests = [clients[2].delete("/me"), hide_and_restore_framie(resources, framies[3])]
    for client, pair in zip(clients, own_framies, strict=True):
        requests += await prepare_conflicting_requests(client, pair, framies, source)
    random.Random(seed).shuffle(requests)

    responses = await asyncio.gather(*requests)

    assert [response.text for response in responses if response and response.is_server_error] == []
    assert await find_invariant_violations(resources.engine) == []
