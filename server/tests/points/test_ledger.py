from datetime import UTC, datetime, timedelta

from tests.support.travel import (
    create_framies,
    create_matches,
    delete_record,
    get_scores,
    list_reward_points,
)

SUNDAY_NIGHT = datetime(2027, 1, 10, 23, 59, tzinfo=UTC)


async def test_only_the_first_ten_framies_of_a_day_earn_points(client):
    framies = await create_framies(client, 11)

    expected = [[("framie_created", 10)]] * 10 + [[]]
    assert [list_reward_points(framie) for framie in framies] == expected


async def test_exhausted_quota_names_its_reset_time(client):
    await create_framies(client, 10)

    quota = await client.get_json("/me/framie-quota")

    assert quota == {"nextPoints": 0, "remainingCount": 0, "resetsAt": "2027-01-07T00:00:00Z"}


async def test_quota_renews_at_midnight_utc(client, clock):
    await create_framies(client, 10)

    clock.advance_time(timedelta(hours=12))

    assert list_reward_points(await client.create_framie()) == [("framie_created", 10)]


async def test_deleting_a_framie_reverts_its_points_but_not_the_quota(client):
    framies = await create_framies(client, 10)

    await delete_record(client, "framies", framies[0])
    await client.create_framie()

    assert await client.get_points_total() == 90


async def test_deleting_an_unpaid_framie_reverts_nothing(client):
    framies = await create_framies(client, 11)

    await delete_record(client, "framies", framies[10])

    assert await client.get_points_total() == 100


async def test_weekly_score_restarts_on_monday_without_the_job(client, framies, clock):
    clock.now = SUNDAY_NIGHT
    await client.create_match(framies[0])
    clock.advance_time(timedelta(minutes=2))

    await client.create_match(framies[1])

    assert await get_scores(client) == (20, 40)


async def test_request_that_began_before_monday_does_not_count_in_the_new_week(
    client, framies, clock
):
    clock.now = SUNDAY_NIGHT + timedelta(minutes=1)
    await client.create_match(framies[0])
    clock.now = SUNDAY_NIGHT

    await client.create_match(framies[1])

    clock.advance_time(timedelta(minutes=2))
    assert await get_scores(client) == (20, 40)


async def test_reversal_in_the_same_week_lowers_the_weekly_score(client, framies):
    matches = await create_matches(client, framies)

    await delete_record(client, "matches", matches[0])

    assert await get_scores(client) == (40, 40)


async def test_reversal_of_an_earlier_week_keeps_the_weekly_score(client, framies, clock):
    earlier_match = await client.create_match(framies[0])
    clock.advance_time(timedelta(days=7))
    await client.create_match(framies[1])

    await delete_record(client, "matches", earlier_match)

    assert await get_scores(client) == (20, 20)


async def test_match_queued_last_week_counts_in_the_week_of_its_upload(client, framies, clock):
    clock.now = SUNDAY_NIGHT + timedelta(days=1)

    await client.create_match(framies[0], takenAt=SUNDAY_NIGHT.isoformat())

    assert await get_scores(client) == (20, 20)
