"""Finds gazetteer places by name. A search scans every name, so run it off the event loop."""

import numpy as np
from numpy.typing import NDArray

from framewalk.places.countries import COUNTRY_NAMES
from framewalk.places.gazetteer import Gazetteer, build_search_key, load_gazetteer
from framewalk.places.schemas import Place

MAX_RESULT_COUNT = 10
MAX_QUALIFIER_WORD_COUNT = 3
COUNTRY_ALIASES = {"holland": "NL", "uae": "AE", "uk": "GB", "usa": "US"}
COUNTRY_CODES_BY_SEARCH_KEY = {
    **{build_search_key(name): code for code, name in COUNTRY_NAMES.items()},
    **{build_search_key(alias): code for alias, code in COUNTRY_ALIASES.items()},
}

Indexes = NDArray[np.intp]


def find_places(query: str) -> list[Place]:
    """Return exact matches and then word-prefix matches, each by descending population.

    A region or a country may follow the name: "paris, texas" or "paris france".
    """
    gazetteer = load_gazetteer()
    for name, *qualifiers in _list_interpretations(query):
        indexes = _rank_matches(gazetteer, name, qualifiers)
        if indexes.size > 0:
            return [_build_place(gazetteer, index) for index in indexes[:MAX_RESULT_COUNT]]
    return []


def _list_interpretations(query: str) -> list[list[str]]:
    """Return the ways to split `query` into a name and its qualifiers, likeliest first."""
    if "," in query:
        return [query.split(",", MAX_QUALIFIER_WORD_COUNT), [query]]
    words = query.split()
    qualifier_word_counts = range(1, min(len(words), MAX_QUALIFIER_WORD_COUNT + 1))
    splits = [[" ".join(words[:-n]), " ".join(words[-n:])] for n in qualifier_word_counts]
    return [[query], *splits]


def _rank_matches(gazetteer: Gazetteer, name: str, qualifiers: list[str]) -> Indexes:
    name_key = build_search_key(name)
    if not name_key:
        return np.empty(0, np.intp)
    is_match = gazetteer.search_keys.match_substring(name_key)
    is_exact = is_match & (gazetteer.search_keys.lengths == len(name_key))
    # The gazetteer has no rows for countries, so a country's name stands for its places.
    if country_code := COUNTRY_CODES_BY_SEARCH_KEY.get(name_key):
        is_exact |= gazetteer.country_codes == country_code

    indexes = np.flatnonzero(is_match | is_exact)
    for qualifier in qualifiers:
        indexes = _filter_by_area(gazetteer, indexes, qualifier)
    return indexes[np.lexsort((-gazetteer.populations[indexes], ~is_exact[indexes]))]


def _filter_by_area(gazetteer: Gazetteer, indexes: Indexes, qualifier: str) -> Indexes:
    """Keep the places whose region, country or country code matches `qualifier`."""
    key = build_search_key(qualifier)
    country_codes = [
        code
        for country_key, code in COUNTRY_CODES_BY_SEARCH_KEY.items()
        if key in country_key or code == qualifier.strip().upper()
    ]
    is_in_country = np.isin(gazetteer.country_codes[indexes], country_codes)
    is_matching_region = np.strings.find(gazetteer.region_search_keys, key) >= 0
    return indexes[is_in_country | is_matching_region[gazetteer.region_indexes[indexes]]]


def _build_place(gazetteer: Gazetteer, index: int) -> Place:
    country_code = str(gazetteer.country_codes[index])
    return Place(
        name=gazetteer.names[index],
        region=gazetteer.get_region_name(index),
        country=COUNTRY_NAMES[country_code],
        country_code=country_code,
        lat=gazetteer.lats[index],
        lng=gazetteer.lngs[index],
    )
