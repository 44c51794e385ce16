from tests.support.api_client import MONACO, read_error, read_json
from tests.support.records import hide_framie
from tests.support.social import block_user

PARIS = {"lat": 48.8584, "lng": 2.2945}


async def patch_framie(client, framie, **fields):
    return await client.patch(f"/framies/{framie['id']}", json=fields)


async def test_detail_names_the_creator(client, framies):
    detail = await client.get_json(f"/framies/{framies[0]['id']}")

    assert (detail["creator"]["handle"], detail["isOwner"]) == ("bob", False)


async def test_detail_has_only_the_viewers_match(client, other_client, framies):
    match = await client.create_match(framies[0])
    url = f"/framies/{framies[0]['id']}"

    assert (await client.get_json(url))["viewerMatch"]["id"] == match["id"]
    assert (await other_client.get_json(url))["viewerMatch"] is None


async def test_hidden_framie_opens_for_its_creator_only(client, other_client, framies, resources):
    await client.create_match(framies[0])
    await hide_framie(resources, framies[0])
    url = f"/framies/{framies[0]['id']}"

    assert (await other_client.get_json(url))["status"] == "hidden"
    assert read_error(await client.get(url)) == (404, "framie_not_found")


async def test_blocked_creators_framie_opens_only_from_own_records(client, other_client, framies):
    await client.create_match(framies[0])
    await client.create_adventure([framies[1]])
    await block_user(client, other_client)

    responses = [await client.get(f"/framies/{framie['id']}") for framie in framies]

    assert [response.status_code for response in responses] == [200, 200, 404]


async def test_edit_changes_only_the_given_fields(client):
    framie = await client.create_framie(description="Look up.")

    edited = read_json(await patch_framie(client, framie, title="Old gate", category="art"))

    assert (edited["title"], edited["category"]) == ("Old gate", "art")
    assert edited["description"] == "Look up."


async def test_moving_a_framie_updates_its_label(client):
    edited = read_json(await patch_framie(client, await client.create_framie(), **PARIS))

    assert (edited["placeLabel"], edited["countryCode"]) == ("Paris, France", "FR")


async def test_new_cover_deletes_the_previous_file(client):
    framie = await client.create_framie()

    read_json(await patch_framie(client, framie, coverPath=await client.upload_photo()))

    assert (await client.get(f"/media/{framie['coverPath']}")).status_code == 404


async def test_another_user_cannot_edit(client, framies):
    assert read_error(await patch_framie(client, framies[0], title="Mine")) == (403, "forbidden")


async def test_another_users_match_locks_the_position(client, other_client, framies):
    await client.create_match(framies[0])

    response = await patch_framie(other_client, framies[0], **PARIS)

    assert read_error(response) == (409, "framie_position_locked")


async def test_another_users_active_adventure_locks_the_position(client, other_client, framies):
    await client.create_started_adventure(framies)

    response = await patch_framie(other_client, framies[0], **PARIS)

    assert read_error(response) == (409, "framie_position_locked")


async def test_drafts_and_own_records_do_not_lock_the_position(client, other_client, framies):
    await client.create_adventure(framies)
    await other_client.create_started_adventure(framies)
    await other_client.create_match(framies[0])

    assert (await patch_framie(other_client, framies[0], **PARIS)).status_code == 200


async def test_locked_framie_accepts_an_edit_that_repeats_its_position(
    client, other_client, framies
):
    await client.create_match(framies[0])

    edited = read_json(await patch_framie(other_client, framies[0], title="Old gate", **MONACO))

    assert (edited["title"], edited["isPositionLocked"]) == ("Old gate", True)
