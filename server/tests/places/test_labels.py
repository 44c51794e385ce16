import json
from pathlib import Path

import pytest

from framewalk.geo import Position
from framewalk.places.countries import COUNTRY_NAMES
from framewalk.places.labels import find_place_label

# acceptable_localities is null where no locality is checked, and empty where none is in range.
CASES = json.loads((Path(__file__).parent / "model_labelled_cases.json").read_bytes())
LOCALITY_CASES = [case for case in CASES if case["acceptable_localities"]]
REMOTE_CASES = [case for case in CASES if case["acceptable_localities"] == []]


def get_case_name(case):
    return case["name"]


def find_case_label(case):
    return find_place_label(Position(case["lat"], case["lng"]))


@pytest.mark.parametrize("case", CASES, ids=get_case_name)
def test_country_is_the_one_that_contains_the_position(case):
    assert find_case_label(case).country_code == case["expected_country_code"]


@pytest.mark.parametrize("case", LOCALITY_CASES, ids=get_case_name)
def test_label_starts_with_the_locality(case):
    locality_name = find_case_label(case).place_label.split(", ")[0]

    assert locality_name in case["acceptable_localities"]


@pytest.mark.parametrize("case", REMOTE_CASES, ids=get_case_name)
def test_label_is_the_country_name_without_a_locality_in_range(case):
    assert find_case_label(case).place_label == COUNTRY_NAMES.get(case["expected_country_code"])


def test_label_of_a_city_state_names_it_once():
    assert find_place_label(Position(41.9022, 12.4539)) == ("Vatican City", "VA")


async def test_route_returns_the_locality_and_its_everyday_country_name(client):
    label = await client.get_json("/places/label", lat=37.5796, lng=126.977)

    assert label == {"placeLabel": "Seoul, South Korea", "countryCode": "KR"}


async def test_route_returns_an_empty_label_at_sea(client):
    label = await client.get_json("/places/label", lat=30, lng=-40)

    assert label == {"placeLabel": None, "countryCode": None}


@pytest.mark.parametrize(("lat", "lng"), [(91, 0), (0, -181), ("nan", 0)])
async def test_route_refuses_an_invalid_position(client, lat, lng):
    response = await client.get("/places/label", params={"lat": lat, "lng": lng})

    assert response.status_code == 422
