from datetime import timedelta

import pytest

from framewalk.maintenance import DELETED_FRAMIE_LIFETIME, delete_expired_rows
from tests.support.records import execute_sql
from tests.support.travel import complete_adventure, delete_record, list_reward_points

CAPTURE_TIME = "2027-01-06T11:59:00Z"


@pytest.fixture
def run_cleanup_after(resources, clock):
    async def run_cleanup(duration):
        clock.advance_time(duration)
        await delete_expired_rows(resources)

    return run_cleanup


async def count_deleted_framies(engine):
    return len(await execute_sql(engine, "SELECT id FROM framie WHERE status = 'deleted'"))


async def test_queued_photo_of_a_deleted_framie_is_accepted(
    client, other_client, framies, run_cleanup_after
):
    await delete_record(other_client, "framies", framies[0])
    await run_cleanup_after(DELETED_FRAMIE_LIFETIME - timedelta(seconds=1))

    match = await client.create_match(framies[0], takenAt=CAPTURE_TIME)

    assert list_reward_points(match) == [("match", 20)]


async def test_queued_photo_of_a_deleted_accounts_active_stop_is_accepted(
    client, other_client, framies
):
    await client.create_started_adventure(framies)
    await other_client.delete("/me")

    match = await client.create_match(framies[0], takenAt=CAPTURE_TIME)

    assert list_reward_points(match) == [("match", 20)]


async def test_unreferenced_row_expires(client, engine, run_cleanup_after):
    await delete_record(client, "framies", await client.create_framie())

    await run_cleanup_after(DELETED_FRAMIE_LIFETIME)

    assert await count_deleted_framies(engine) == 0


async def test_row_of_a_former_active_stop_expires(
    client, other_client, framies, engine, run_cleanup_after
):
    await client.create_started_adventure(framies)
    await other_client.delete("/me")

    await run_cleanup_after(DELETED_FRAMIE_LIFETIME)

    assert await count_deleted_framies(engine) == 0


async def test_matched_row_does_not_expire(
    client, other_client, framies, engine, run_cleanup_after
):
    await client.create_match(framies[0])
    await delete_record(other_client, "framies", framies[0])

    await run_cleanup_after(DELETED_FRAMIE_LIFETIME)

    assert await count_deleted_framies(engine) == 1


async def test_row_expires_after_its_last_album_is_deleted(
    client, other_client, framies, engine, run_cleanup_after
):
    adventure, matches = await complete_adventure(client, framies)
    await delete_record(other_client, "framies", framies[0])
    await delete_record(client, "matches", matches[0])
    await delete_record(client, "adventures", adventure)

    await run_cleanup_after(DELETED_FRAMIE_LIFETIME)

    assert await count_deleted_framies(engine) == 0


async def test_account_deletion_removes_the_rows_of_framies_deleted_earlier(client, engine):
    await delete_record(client, "framies", await client.create_framie())

    await client.delete("/me")

    assert await count_deleted_framies(engine) == 0
