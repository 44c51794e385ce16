import pytest

from framewalk.json_rows import TruncatedList
from framewalk.matches.schemas import LogbookPin
from tests.support.api_client import read_error
from tests.support.travel import create_matches, list_ids, list_values


async def test_entry_keeps_the_date_of_the_capture_site(client):
    framie = await client.create_framie(lat=35.6586, lng=139.7454)
    await client.create_match(framie, takenAt="2026-03-02T08:00:00+09:00")

    [entry] = (await client.get_json("/matches"))["items"]

    assert entry["takenAt"] == "2026-03-02T08:00:00+09:00"


async def test_pages_are_ordered_by_capture_time_not_upload_time(client, framies):
    for framie, day in zip(framies, (2, 3, 1), strict=True):
        await client.create_match(framie, takenAt=f"2027-01-0{day}T10:00:00-03:30")

    first_page = await client.get_json("/matches", limit=2)
    last_page = await client.get_json("/matches", limit=2, cursor=first_page["nextCursor"])

    titles = list_values(first_page["items"] + last_page["items"], "framieTitle")
    assert titles == ["Framie 1", "Framie 0", "Framie 2"]


async def test_country_filters_the_entries(client, framies):
    await client.create_match(framies[0])
    french_match = await client.create_match(await client.create_framie(lat=48.86, lng=2.29))

    page = await client.get_json("/matches", countryCode="FR")

    assert list_ids(page["items"]) == [french_match["id"]]


async def test_summary_counts_matches_and_named_countries(client, framies):
    in_france = await client.create_framie(lat=48.86, lng=2.29)
    at_sea = await client.create_framie(lat=0, lng=-30)
    await create_matches(client, [*framies, in_france, at_sea])

    assert await client.get_json("/matches/summary") == {
        "matchCount": 5,
        "countries": [
            {"code": "MC", "name": "Monaco", "matchCount": 3},
            {"code": "FR", "name": "France", "matchCount": 1},
        ],
    }


async def test_pins_equal_their_declared_model(client, framies):
    match = await client.create_match(framies[0])

    pins = await client.get_json("/matches/pins")

    pin = LogbookPin(
        id=match["id"],
        framie_title=match["framieTitle"],
        lat=match["lat"],
        lng=match["lng"],
        photo_path=match["photoPath"],
    )
    expected = TruncatedList[LogbookPin](items=[pin], is_truncated=False)
    assert pins == expected.model_dump(mode="json", by_alias=True)


@pytest.mark.parametrize("url", ["/matches", "/matches/pins"])
async def test_lists_hold_only_the_callers_matches(client, other_client, framies, url):
    await client.create_match(framies[0])

    assert (await other_client.get_json(url))["items"] == []


@pytest.mark.parametrize("method", ["GET", "DELETE"])
async def test_another_users_match_is_not_found(client, other_client, framies, method):
    match = await client.create_match(framies[0])

    response = await other_client.request(method, f"/matches/{match['id']}")

    assert read_error(response) == (404, "match_not_found")
