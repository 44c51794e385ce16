import pytest

from tests.support.travel import complete_adventure, create_matches, delete_record, get_progress


@pytest.fixture
async def deleted_match(client, framies):
    match = await client.create_match(framies[0])
    await delete_record(client, "matches", match)
    return match


@pytest.mark.usefixtures("deleted_match")
async def test_deletion_reverts_the_points(client):
    assert await client.get_points_total() == 0


async def test_deletion_lowers_the_match_count(client, deleted_match):
    assert (await client.get_json(f"/framies/{deleted_match['framieId']}"))["matchCount"] == 0


async def test_deletion_removes_the_photo(client, deleted_match):
    assert (await client.get(f"/media/{deleted_match['photoPath']}")).status_code == 404


async def test_deletion_reopens_a_completed_adventure_and_reverts_its_award(client, framies):
    adventure, matches = await complete_adventure(client, framies)

    await delete_record(client, "matches", matches[0])

    assert await get_progress(client, adventure) == ("active", 2, 3)
    assert await client.get_points_total() == 2 * 20


async def test_detail_names_what_the_deletion_takes(client, framies):
    adventure, matches = await complete_adventure(client, framies)
    await client.create_collection(matches[:1])

    detail = await client.get_json(f"/matches/{matches[0]['id']}")

    assert detail["deletionImpact"] == {
        "points": 20 + 65 + 15,
        "reopenedAdventures": [{"id": adventure["id"], "title": adventure["title"]}],
    }


async def test_detail_distinguishes_public_collections_from_private_ones(client, framies):
    matches = await create_matches(client, framies)
    await client.create_collection(matches, visibility="private")
    await client.create_collection(matches[:1])

    collections = (await client.get_json(f"/matches/{matches[0]['id']}"))["collections"]

    assert [(item["isPublic"], item["itemCount"]) for item in collections] == [
        (True, 1),
        (False, 3),
    ]


async def test_album_drops_a_slot_that_cannot_be_matched_again(client, other_client, framies):
    adventure, matches = await complete_adventure(client, framies)
    await delete_record(other_client, "framies", framies[0])

    await delete_record(client, "matches", matches[0])

    assert await get_progress(client, adventure) == ("completed", 2, 2)
    assert await client.get_points_total() == 2 * 20 + 65


async def test_album_without_any_slot_returns_to_draft(client, other_client, framies):
    adventure, matches = await complete_adventure(client, framies)

    for framie, match in zip(framies, matches, strict=True):
        await delete_record(other_client, "framies", framie)
        await delete_record(client, "matches", match)

    assert await get_progress(client, adventure) == ("draft", 0, 0)
    assert await client.get_points_total() == 0


async def test_reopened_adventure_loses_the_stops_of_deleted_framies(client, other_client, framies):
    adventure, matches = await complete_adventure(client, framies)
    await delete_record(other_client, "framies", framies[0])

    await delete_record(client, "matches", matches[1])

    assert await get_progress(client, adventure) == ("active", 1, 2)
