from math import cos, degrees, radians
from typing import NamedTuple

import numpy as np

from framewalk.geo import EARTH_RADIUS_M, Position
from framewalk.places.countries import COUNTRY_NAMES, load_border_index
from framewalk.places.gazetteer import load_gazetteer

MAX_DISTANCE_KM = 30
MIN_POPULATION = 500
POPULATION_EXPONENT = 0.4
DEGREES_PER_KM = degrees(1000 / EARTH_RADIUS_M)


class PlaceLabel(NamedTuple):
    place_label: str | None
    country_code: str | None


def find_place_label(position: Position) -> PlaceLabel:
    """Return "locality, country", else the country's name. Both fields are None at sea.

    A lookup is brief enough to run on the event loop.
    """
    country_code = load_border_index().find_country_code(position)
    if country_code is None:
        return PlaceLabel(None, None)
    locality_name = _find_locality_name(position, country_code)
    country_name = COUNTRY_NAMES[country_code]
    if locality_name in (None, country_name):
        return PlaceLabel(country_name, country_code)
    return PlaceLabel(f"{locality_name}, {country_name}", country_code)


def _find_locality_name(position: Position, country_code: str) -> str | None:
    """Distance is weighed against population, since a sight's nearest place is often a suburb."""
    gazetteer = load_gazetteer()
    lat_margin = MAX_DISTANCE_KM * DEGREES_PER_KM
    start, stop = gazetteer.lats.searchsorted(
        [position.lat - lat_margin, position.lat + lat_margin]
    )
    is_in_country = gazetteer.country_codes[start:stop] == country_code
    indexes = start + np.flatnonzero(is_in_country & ~gazetteer.is_district[start:stop])

    lat_offsets = gazetteer.lats[indexes] - position.lat
    lng_offsets = (gazetteer.lngs[indexes] - position.lng + 180) % 360 - 180
    distances_km = np.hypot(lat_offsets, lng_offsets * cos(radians(position.lat))) / DEGREES_PER_KM
    is_near = distances_km <= MAX_DISTANCE_KM
    if not is_near.any():
        return None

    near_indexes = indexes[is_near]
    populations = np.maximum(gazetteer.populations[near_indexes], MIN_POPULATION)
    scores = (distances_km[is_near] + 1) / populations**POPULATION_EXPONENT
    return gazetteer.names[near_indexes[scores.argmin()]]
