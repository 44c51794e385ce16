from datetime import timedelta

from tests.support.travel import complete_adventure, delete_record, get_scores

ONE_WEEK = timedelta(days=7)


async def redo_match(client, match, framie):
    await delete_record(client, "matches", match)
    return await client.create_match(framie)


async def test_match_redone_in_the_same_week_keeps_the_weekly_score(client, framies):
    await redo_match(client, await client.create_match(framies[0]), framies[0])

    assert await get_scores(client) == (20, 20)


async def test_match_redone_in_a_later_week_adds_no_weekly_points(client, framies, clock):
    match = await client.create_match(framies[0])
    clock.advance_time(ONE_WEEK)

    await redo_match(client, match, framies[0])

    assert await get_scores(client) == (0, 20)


async def test_regained_completion_adds_no_weekly_points(client, framies, clock):
    _, matches = await complete_adventure(client, framies)
    clock.advance_time(ONE_WEEK)

    await redo_match(client, matches[0], framies[0])

    assert await get_scores(client) == (0, 3 * 20 + 65)


async def test_regained_publication_adds_no_weekly_points(client, framies, clock):
    match = await client.create_match(framies[0])
    await client.create_collection([match])
    clock.advance_time(ONE_WEEK)

    await client.create_collection([await redo_match(client, match, framies[0])])

    assert await get_scores(client) == (0, 20 + 15)


async def test_publication_with_a_new_photo_counts_in_the_current_week(client, framies, clock):
    match = await client.create_match(framies[0])
    await client.create_collection([match])
    clock.advance_time(ONE_WEEK)
    matches = [await redo_match(client, match, framies[0]), await client.create_match(framies[1])]

    await client.create_collection(matches)

    assert await get_scores(client) == (20 + 15, 2 * 20 + 15)


async def test_reversal_of_a_regained_award_keeps_the_weekly_score(client, framies, clock):
    match = await client.create_match(framies[0])
    clock.advance_time(ONE_WEEK)
    redone_match = await redo_match(client, match, framies[0])
    await client.create_match(framies[1])

    await delete_record(client, "matches", redone_match)

    assert await get_scores(client) == (20, 20)


async def test_redone_match_does_not_notify_the_creator_again(client, framies, push_gateway):
    await redo_match(client, await client.create_match(framies[0]), framies[0])

    assert len(push_gateway.messages) == 1
