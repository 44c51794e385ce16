import pytest

from framewalk.framies.duplicates import are_titles_similar
from tests.support.api_client import MONACO
from tests.support.records import hide_framie
from tests.support.travel import compute_lat_north_of, list_ids, list_values


async def list_duplicates(client, **params):
    params = {"title": "Harbour steps", **MONACO} | params
    return (await client.get_json("/framies/duplicates", **params))["items"]


@pytest.mark.parametrize(
    ("first_title", "second_title", "expected"),
    [
        ("Gallery stairs", "Gallery staircase", True),
        ("L’ÉGLISE", "l'eglise", True),
        ("Tower, Eiffel", "The Eiffel tower, Paris", True),
        ("東京タワー", "東京タワー展望台", True),
        ("Gallery cafe", "Gallery staircase", False),
        ("North gate", "South gate", False),
        ("%%%", "Harbour steps", False),
        ("___", "Zoo", False),
    ],
)
def test_title_similarity(first_title, second_title, expected):
    assert are_titles_similar(first_title, second_title) is expected


@pytest.mark.parametrize(("distance_m", "expected_distances"), [(29.9, [30]), (30.1, [])])
async def test_warning_covers_30_m(client, distance_m, expected_distances):
    await client.create_framie()

    duplicates = await list_duplicates(client, lat=compute_lat_north_of(MONACO, distance_m))

    assert list_values(duplicates, "distanceM") == expected_distances


async def test_different_title_gives_no_warning(client):
    await client.create_framie(title="Citrus stall")

    assert await list_duplicates(client) == []


@pytest.mark.parametrize(("lat", "lng", "query_lng"), [(-17, 179.9999, -179.9999), (90, 0, 170)])
async def test_warning_works_at_the_antimeridian_and_the_pole(client, lat, lng, query_lng):
    framie = await client.create_framie(lat=lat, lng=lng)

    assert list_ids(await list_duplicates(client, lat=lat, lng=query_lng)) == [framie["id"]]


async def test_edited_framie_is_not_its_own_duplicate(client):
    framie = await client.create_framie()

    assert await list_duplicates(client, excludedId=framie["id"]) == []


async def test_hidden_framie_gives_no_warning(client, other_client, resources):
    await hide_framie(resources, await other_client.create_framie())

    assert await list_duplicates(client) == []


async def test_duplicate_can_still_be_saved(client):
    await client.create_framie()

    assert (await client.post_framie()).status_code == 201
