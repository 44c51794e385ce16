from tests.support.api_client import read_error, read_json
from tests.support.records import hide_framie, restore_framie
from tests.support.travel import (
    complete_adventure,
    create_matches,
    delete_record,
    get_adventure,
    get_progress,
    list_ids,
    list_values,
    patch_adventure,
)


async def test_deleted_framie_leaves_drafts_and_active_adventures(client, other_client, framies):
    adventures = [
        await client.create_adventure(framies),
        await client.create_started_adventure(framies),
    ]

    await delete_record(other_client, "framies", framies[1])

    for adventure in adventures:
        stops = (await get_adventure(client, adventure))["stops"]
        assert list_values(stops, "framieId") == list_ids([framies[0], framies[2]])


async def test_deleting_the_last_open_stop_completes_the_adventure(client, other_client, framies):
    adventure = await client.create_started_adventure(framies)
    await create_matches(client, framies[:2])

    await delete_record(other_client, "framies", framies[2])

    assert await get_progress(client, adventure) == ("completed", 2, 2)
    assert await client.get_points_total() == 2 * 20 + 60


async def test_hidden_framies_stop_is_kept_without_cover_and_not_counted(
    client, framies, resources
):
    adventure = await client.create_started_adventure(framies)
    await client.create_match(framies[0])

    await hide_framie(resources, framies[0])

    stop = (await get_adventure(client, adventure))["stops"][0]
    assert (stop["isAvailable"], stop["coverPath"]) == (False, None)
    assert await get_progress(client, adventure) == ("active", 0, 2)


async def test_restore_reinstates_the_stop(client, framies, resources):
    adventure = await client.create_started_adventure(framies)
    await client.create_match(framies[0])
    await hide_framie(resources, framies[0])

    await restore_framie(resources, framies[0])

    assert await get_progress(client, adventure) == ("active", 1, 3)


async def test_restore_does_not_reopen_an_adventure_completed_without_the_stop(
    client, framies, resources
):
    adventure = await client.create_started_adventure(framies)
    await create_matches(client, framies[:2])
    await hide_framie(resources, framies[2])

    await restore_framie(resources, framies[2])

    assert await get_progress(client, adventure) == ("completed", 2, 2)


async def test_active_adventure_without_a_counted_stop_returns_to_draft(
    client, other_client, framies, resources
):
    adventure = await client.create_started_adventure(framies[:2])

    await hide_framie(resources, framies[0])
    await delete_record(other_client, "framies", framies[1])

    assert await get_progress(client, adventure) == ("draft", 0, 0)


async def test_completed_album_keeps_its_slots(client, other_client, framies, resources):
    adventure, matches = await complete_adventure(client, framies)

    await hide_framie(resources, framies[0])
    await delete_record(other_client, "framies", framies[1])

    stops = (await get_adventure(client, adventure))["stops"]
    assert [stop["match"]["id"] for stop in stops] == list_ids(matches)
    assert await get_progress(client, adventure) == ("completed", 3, 3)


async def test_draft_with_a_hidden_stop_can_be_reordered(client, framies, resources):
    adventure = await client.create_adventure(framies)
    await hide_framie(resources, framies[0])

    edited = read_json(await patch_adventure(client, adventure, framieIds=list_ids(framies[::-1])))

    assert list_values(edited["stops"], "isAvailable") == [True, True, False]


async def test_hidden_stop_does_not_count_towards_the_minimum(client, framies, resources):
    adventure = await client.create_adventure(framies[:2])
    await hide_framie(resources, framies[0])

    response = await client.post(f"/adventures/{adventure['id']}/start")

    assert read_error(response) == (409, "too_few_stops")
