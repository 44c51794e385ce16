from tests.support.api_client import MONACO
from tests.support.travel import (
    complete_adventure,
    compute_lat_north_of,
    create_framies,
    create_matches,
    list_ids,
    list_values,
)


async def test_item_previews_four_stops_and_names_the_next_open_one(client):
    framies = await create_framies(client, 6)
    await client.create_started_adventure(framies)
    await create_matches(client, framies[:5])

    [item] = (await client.get_json("/adventures"))["items"]

    assert list_values(item["previewStops"], "framieId") == list_ids(framies[:4])
    assert item["nextStop"]["framieId"] == framies[5]["id"]


async def test_route_length_sums_the_legs(client):
    framies = [
        await client.create_framie(lat=compute_lat_north_of(MONACO, distance_m))
        for distance_m in (0, 300, 100)
    ]
    await client.create_adventure(framies)

    [item] = (await client.get_json("/adventures"))["items"]

    assert item["routeLengthM"] == 300 + 200


async def test_completed_item_has_its_award(client, framies):
    await complete_adventure(client, framies)

    [item] = (await client.get_json("/adventures"))["items"]

    assert (item["completionPoints"], item["nextStop"]) == (65, None)


async def test_status_filters_the_items_but_not_the_counts(client, framies):
    await complete_adventure(client, framies[:2])
    active = await client.create_started_adventure(framies)
    draft = await client.create_adventure([])

    page = await client.get_json("/adventures", status=["draft", "active"])

    assert set(list_ids(page["items"])) == {active["id"], draft["id"]}
    assert page["statusCounts"] == {"draft": 1, "active": 1, "completed": 1}


async def test_picker_learns_which_adventures_hold_a_framie(client, framies):
    holder = await client.create_adventure(framies)
    await client.create_adventure(framies[1:])

    page = await client.get_json("/adventures", framieId=framies[0]["id"])

    assert [item["id"] for item in page["items"] if item["containsFramie"]] == [holder["id"]]


async def test_pages_cover_each_own_adventure_once(client, other_client):
    adventures = [await client.create_adventure([]) for _ in range(3)]
    await other_client.create_adventure([])

    first_page = await client.get_json("/adventures", limit=2)
    last_page = await client.get_json("/adventures", limit=2, cursor=first_page["nextCursor"])

    assert sorted(list_ids(first_page["items"] + last_page["items"])) == sorted(
        list_ids(adventures)
    )
