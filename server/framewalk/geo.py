from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_M = 6_371_008.8


class Position(NamedTuple):
    lat: float
    lng: float


def compute_distance_m(start: Position, end: Position) -> float:
    """Return the unrounded haversine distance."""
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(min(1.0, sqrt(haversine)))
