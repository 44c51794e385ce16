from datetime import timedelta

from tests.support.travel import (
    complete_adventure,
    create_matches,
    delete_record,
    list_reward_points,
)


def list_completions(result):
    return [(item["id"], item["points"]) for item in result["rewards"]["completedAdventures"]]


async def test_last_match_earns_its_own_points_and_the_completion(client, framies):
    adventure, matches = await complete_adventure(client, framies[:2])

    assert list_reward_points(matches[1]) == [("match", 20), ("adventure_completed", 60)]
    assert list_completions(matches[1]) == [(adventure["id"], 60)]


async def test_one_new_stop_earns_the_full_award(client, framies):
    await complete_adventure(client, framies[:2])

    adventure, matches = await complete_adventure(client, framies)

    assert list_completions(matches[2]) == [(adventure["id"], 65)]


async def test_completion_without_a_new_stop_is_reported_with_zero(client, framies):
    await complete_adventure(client, framies)

    adventure = await client.create_started_adventure(framies[:2])

    assert (list_completions(adventure), list_reward_points(adventure)) == (
        [(adventure["id"], 0)],
        [],
    )


async def test_adventure_with_fewest_stops_is_evaluated_first(client, framies, clock):
    longer = await client.create_started_adventure(framies)
    clock.advance_time(timedelta(minutes=1))
    shorter = await client.create_started_adventure(framies[1:])

    matches = await create_matches(client, framies)

    assert list_completions(matches[2]) == [(shorter["id"], 60), (longer["id"], 65)]


async def test_reopened_adventures_regain_their_earlier_awards_zero_included(client, framies):
    paid, matches = await complete_adventure(client, framies)
    unpaid = await client.create_started_adventure(framies[:2])
    await delete_record(client, "matches", matches[0])

    match = await client.create_match(framies[0])

    assert list_completions(match) == [(unpaid["id"], 0), (paid["id"], 65)]


async def test_recreated_adventure_earns_nothing(client, framies):
    adventure, _ = await complete_adventure(client, framies)
    await delete_record(client, "adventures", adventure)

    await client.create_started_adventure(framies)

    assert await client.get_points_total() == 3 * 20 + 65


async def test_deleting_a_match_reverts_the_award_of_a_deleted_adventure(client, framies):
    adventure, matches = await complete_adventure(client, framies)
    await delete_record(client, "adventures", adventure)

    await delete_record(client, "matches", matches[0])

    assert await client.get_points_total() == 2 * 20


async def test_copy_made_while_the_original_is_reopened_earns_nothing(client, framies):
    _, matches = await complete_adventure(client, framies)
    await delete_record(client, "matches", matches[0])
    await client.create_started_adventure(framies[:2])

    await client.create_match(framies[0])

    assert await client.get_points_total() == 3 * 20 + 65
