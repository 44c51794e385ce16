import pytest

from tests.support.api_client import read_error, read_json
from tests.support.records import hide_framie, insert_framies
from tests.support.travel import (
    complete_adventure,
    create_matches,
    delete_record,
    get_progress,
    list_ids,
    list_reward_points,
    list_values,
    patch_adventure,
)


async def post_stop(client, adventure, framie):
    body = {"framieId": framie["id"]}
    return await client.post(f"/adventures/{adventure['id']}/stops", json=body)


async def post_start(client, adventure):
    return await client.post(f"/adventures/{adventure['id']}/start")


def list_stop_ids(adventure):
    return list_values(adventure["stops"], "framieId")


async def test_new_adventure_is_a_private_draft_in_the_given_order(client, framies):
    adventure = await client.create_adventure(framies[::-1])

    assert (adventure["status"], adventure["visibility"]) == ("draft", "private")
    assert list_stop_ids(adventure) == list_ids(framies[::-1])


async def test_repeated_framie_becomes_one_stop(client, framies):
    assert (await client.create_adventure([framies[0], framies[0]]))["stopCount"] == 1


@pytest.mark.parametrize("title", ["ab", "x" * 61])
async def test_title_length_is_checked(client, title):
    assert read_error(await client.post_adventure([], title=title)) == (422, "invalid_request")


async def test_hidden_framie_cannot_become_a_stop(client, framies, resources):
    adventure = await client.create_adventure([])
    await hide_framie(resources, framies[0])

    responses = [
        await client.post_adventure(framies),
        await post_stop(client, adventure, framies[0]),
        await patch_adventure(client, adventure, framieIds=list_ids(framies)),
    ]

    assert {read_error(response) for response in responses} == {(404, "framie_not_found")}


async def test_replay_creates_one_adventure(client, framies):
    adventure = await client.create_adventure(framies)

    assert await client.create_adventure(framies, id=adventure["id"]) == adventure
    assert len((await client.get_json("/adventures"))["items"]) == 1


async def test_stops_can_be_reordered_and_removed(client, framies):
    adventure = await client.create_adventure(framies)
    expected_ids = list_ids([framies[2], framies[0]])

    edited = read_json(await patch_adventure(client, adventure, framieIds=expected_ids))

    assert (list_stop_ids(edited), edited["stopCount"]) == (expected_ids, 2)


async def test_added_stop_goes_last(client, framies):
    adventure = await client.create_adventure(framies[:2])

    edited = read_json(await post_stop(client, adventure, framies[2]))

    assert list_stop_ids(edited) == list_ids(framies)


async def test_adding_a_stop_again_changes_nothing(client, framies):
    adventure = await client.create_adventure(framies)

    assert read_json(await post_stop(client, adventure, framies[0])) == adventure


async def test_31st_stop_is_refused(client, engine):
    framies = await insert_framies(engine, count=31, cover_path=await client.upload_photo())
    adventure = await client.create_adventure(framies[:30])

    assert read_error(await post_stop(client, adventure, framies[30])) == (409, "too_many_stops")


async def test_new_adventure_with_31_stops_is_refused(client, engine):
    framies = await insert_framies(engine, count=31, cover_path=await client.upload_photo())

    assert read_error(await client.post_adventure(framies)) == (422, "invalid_request")


async def test_start_needs_two_stops(client, framies):
    adventure = await client.create_adventure(framies[:1])

    assert read_error(await post_start(client, adventure)) == (409, "too_few_stops")


async def test_start_makes_a_draft_active(client, framies):
    adventure = await client.create_started_adventure(framies[:2])

    assert (adventure["status"], adventure["matchedCount"]) == ("active", 0)
    assert adventure["startedAt"] == "2027-01-06T12:00:00Z"


async def test_active_adventure_has_frozen_stops(client, framies):
    adventure = await client.create_started_adventure(framies[:2])

    responses = [
        await post_stop(client, adventure, framies[2]),
        await patch_adventure(client, adventure, framieIds=[]),
    ]

    assert {read_error(response) for response in responses} == {(409, "adventure_not_draft")}


async def test_active_adventure_can_be_renamed(client, framies):
    adventure = await client.create_started_adventure(framies)

    assert read_json(await patch_adventure(client, adventure, title="Dusk"))["title"] == "Dusk"


async def test_full_draft_does_not_complete(client, framies):
    adventure = await client.create_adventure(framies)

    await create_matches(client, framies)

    assert await get_progress(client, adventure) == ("draft", 3, 3)


async def test_start_completes_a_full_draft(client, framies):
    await create_matches(client, framies)

    adventure = await client.create_started_adventure(framies)

    assert adventure["status"] == "completed"
    assert list_reward_points(adventure) == [("adventure_completed", 65)]


async def test_second_start_changes_nothing(client, framies):
    adventure, _ = await complete_adventure(client, framies)

    result = read_json(await post_start(client, adventure))

    assert (result["status"], list_reward_points(result)) == ("completed", [])


async def test_deleted_adventure_is_not_found(client, framies):
    adventure = await client.create_adventure(framies)

    await delete_record(client, "adventures", adventure)

    assert (await client.get(f"/adventures/{adventure['id']}")).status_code == 404


async def test_deletion_keeps_the_matches_and_the_collection(client, framies):
    adventure, matches = await complete_adventure(client, framies)
    collection = await client.create_collection(matches, adventureId=adventure["id"])

    await delete_record(client, "adventures", adventure)

    detail = await client.get_json(f"/matches/{matches[0]['id']}")
    assert list_ids(detail["collections"]) == [collection["id"]]
