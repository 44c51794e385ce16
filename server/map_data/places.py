"""Writes the arrays behind the server's place labels and place search."""

from collections.abc import Iterable, Iterator

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from framewalk.places.countries import BORDERS_PATH, UNITS_PER_DEGREE
from framewalk.places.gazetteer import GAZETTEER_PATH, build_search_key
from framewalk.places.packed_strings import pack_strings
from map_data.sources import DISTRICT_CODE, Place

MAX_POLYGON_VERTEX_COUNT = 1000
# About 30 m, in degrees.
BORDER_TOLERANCE = 0.0003


def write_gazetteer(places: Iterable[Place]) -> None:
    rows = sorted(places, key=lambda place: (place.lat, place.lng, place.name))
    region_names, region_indexes = np.unique([row.region_name for row in rows], return_inverse=True)
    np.savez_compressed(
        GAZETTEER_PATH,
        names=pack_strings([row.name.encode() for row in rows]),
        search_keys=pack_strings([build_search_key(row.name) for row in rows]),
        region_indexes=region_indexes.astype(np.uint16),
        country_codes=np.array([row.country_code for row in rows]),
        lats=np.array([row.lat for row in rows]),
        lngs=np.array([row.lng for row in rows]),
        populations=np.array([row.population for row in rows], np.int32),
        is_district=np.array([row.feature_code == DISTRICT_CODE for row in rows]),
        region_names=region_names,
        region_search_keys=np.array([build_search_key(name) for name in region_names]),
    )


def write_borders(countries: Iterable[tuple[str, BaseGeometry]]) -> None:
    """`countries` holds pairs of a country code and its area."""
    rows = [
        (country_code, polygon)
        for country_code, area in sorted(countries, key=lambda country: country[1].area)
        for polygon in subdivide_area(
            shapely.make_valid(area.simplify(BORDER_TOLERANCE), method="structure")
        )
    ]
    _, coordinates, offsets = shapely.to_ragged_array([polygon for _, polygon in rows])
    units = np.round(coordinates * UNITS_PER_DEGREE)
    np.savez_compressed(
        BORDERS_PATH,
        country_codes=np.array([country_code for country_code, _ in rows]),
        # Differences between neighbouring vertices compress better than the vertices.
        coordinate_deltas=np.diff(units, axis=0, prepend=0).astype(np.int32),
        ring_offsets=offsets[0],
        polygon_offsets=offsets[1],
    )


def subdivide_area(area: BaseGeometry) -> Iterator[shapely.Polygon]:
    """Cut polygons into quadrants until each is small, which bounds the time of a lookup."""
    for part in shapely.get_parts(area):
        if not isinstance(part, shapely.Polygon) or part.is_empty:
            continue
        if shapely.get_num_coordinates(part) <= MAX_POLYGON_VERTEX_COUNT:
            yield part
            continue
        west, south, east, north = part.bounds
        center_lng, center_lat = (west + east) / 2, (south + north) / 2
        for lng in (west, east):
            for lat in (south, north):
                quadrant = shapely.box(lng, lat, center_lng, center_lat)
                yield from subdivide_area(part.intersection(quadrant))
