import pytest

from framewalk.places.search import MAX_RESULT_COUNT, find_places


def find_first_place(query):
    place = find_places(query)[0]
    return place.name, place.country_code


async def test_result_has_name_region_country_and_position(client):
    results = await client.get_json("/search/places", q="lyon")

    assert results["items"][0] == {
        "name": "Lyon",
        "region": "Auvergne-Rhône-Alpes",
        "country": "France",
        "countryCode": "FR",
        "lat": pytest.approx(45.75, abs=0.02),
        "lng": pytest.approx(4.85, abs=0.02),
    }


async def test_search_requires_a_session(anonymous_client):
    response = await anonymous_client.get("/search/places", params={"q": "lyon"})

    assert response.status_code == 401


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("SAO PAULO", ("São Paulo", "BR")),
        ("lodz", ("Łódź", "PL")),
        ("  Xi’an ", ("Xi’an", "CN")),
        ("xian", ("Xi’an", "CN")),
        ("aix en provence", ("Aix-en-Provence", "FR")),
        ("st tropez", ("Saint-Tropez", "FR")),
        ("saint louis", ("St. Louis", "US")),
    ],
)
def test_case_accents_punctuation_and_abbreviations_are_ignored(query, expected):
    assert find_first_place(query) == expected


def test_exact_match_precedes_a_more_populous_partial_match():
    assert find_first_place("york") == ("York", "GB")


def test_most_populous_namesake_is_first():
    assert find_first_place("paris") == ("Paris", "FR")


def test_prefix_matches_any_word_of_a_name():
    assert find_first_place("janeir") == ("Rio de Janeiro", "BR")


@pytest.mark.parametrize(
    "query", ["paris, texas", "paris texas", "Paris, TEX", "paris, usa", "paris, texas, us"]
)
def test_region_or_country_narrows_the_results(query):
    assert find_places(query)[0].region == "Texas"


def test_country_excludes_namesakes_elsewhere():
    assert {place.country for place in find_places("paris, france")} == {"France"}


def test_trailing_comma_keeps_the_results():
    assert find_places("paris,") == find_places("paris")


def test_district_is_found():
    assert find_first_place("monte carlo") == ("Monte-Carlo", "MC")


def test_country_name_finds_its_most_populous_place():
    assert find_first_place("japan") == ("Tokyo", "JP")


@pytest.mark.parametrize("query", ["qqqzzz", "%", "_", ",", "paris, qqqzzz"])
def test_query_without_a_match_finds_nothing(query):
    assert find_places(query) == []


def test_result_count_is_limited():
    assert len(find_places("s")) == MAX_RESULT_COUNT
