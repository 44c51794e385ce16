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
def test_label_is_the_locality(case):
    assert find_case_label(case).place_label in case["acceptable_localities"]


@pytest.mark.parametrize("case", REMOTE_CASES, ids=get_case_name)
def test_label_is_the_country_name_without_a_locality_in_range(case):
    assert find_case_label(case).place_label == COUNTRY_NAMES.get(case["expected_country_code"])
