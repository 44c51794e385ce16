"""The labels of the world tiles, from Natural Earth and GeoNames."""

from bisect import bisect_right
from collections import defaultdict
from collections.abc import Iterator
from itertools import product
from math import asinh, dist, floor, pi, radians, tan

import shapely

from map_data.sources import DISTRICT_CODE, NaturalEarth, Place, read_places
from map_data.tileset import Feature

TILE_SIZE_PX = 512
LAST_ZOOM = 7
# Their labels would displace larger cities, such as the Vatican's that of Rome.
MICROSTATES = {"AND", "GIB", "LIE", "MCO", "SMR", "VAT"}
MIN_TERRITORY_POPULATION = 300_000
CAPITAL_CODE = "PPLC"
IMPORTANCE_FACTORS = {CAPITAL_CODE: 8, "PPLA": 3.5}
# Each zoom with the least importance of a labelled city and the least spacing in pixels.
CITY_LEVELS = [(3, 2.5e6, 55), (4, 5e5, 46), (5, 1.4e5, 38), (6, 4e4, 40), (7, 1e4, 26)]
# The populations at which the Protomaps population_rank increases.
RANK_POPULATIONS = [1, 200, 1e3, 2e3, 5e3, 1e4, 2e4, 5e4, 1e5, 2e5, 5e5, 1e6, 5e6, 1e7]


def convert_zoom(natural_earth_zoom: float | None, offset: float = 1) -> int:
    """Natural Earth's zooms assume 256 px tiles. A smaller `offset` delays a feature."""
    return max(0, floor((natural_earth_zoom or LAST_ZOOM) - offset))


def generate_labels(source: NaturalEarth) -> Iterator[Feature]:
    yield from generate_water_labels(source)
    yield from generate_country_labels(source)
    yield from generate_city_labels()


def generate_water_labels(source: NaturalEarth) -> Iterator[Feature]:
    for geometry, record in source.read_shapes("10m_lakes"):
        if name := record["name"]:
            point = shapely.point_on_surface(geometry)
            min_zoom = max(4, convert_zoom(record["min_label"], offset=0))
            yield Feature("water", point, {"kind": "lake", "name": name}, min_zoom)
    for geometry, record in source.read_shapes("10m_geography_marine_polys"):
        if (name := record["name"]) and record["featurecla"] in ("bay", "gulf", "ocean", "sea"):
            polygon = shapely.make_valid(max(shapely.get_parts(geometry), key=shapely.area))
            center = shapely.Point(shapely.maximum_inscribed_circle(polygon, 0.05).coords[0])
            properties = {
                "kind": "ocean" if record["featurecla"] == "ocean" else "sea",
                "name": name.title() if name.isupper() else name,
            }
            yield Feature("water", center, properties, convert_zoom(record["min_label"], 0.5))


def generate_country_labels(source: NaturalEarth) -> Iterator[Feature]:
    for _, record in source.read_shapes("10m_admin_0_countries"):
        has_iso_code = record["iso_a2_eh"] != "-99"
        if not has_iso_code and record["pop_est"] <= MIN_TERRITORY_POPULATION:
            continue
        is_microstate = record["adm0_a3"] in MICROSTATES
        min_zoom = LAST_ZOOM if is_microstate else convert_zoom(record["min_label"], offset=0.7)
        is_abbreviated = "." in record["name"]
        name = record["name_en"] if is_abbreviated else record["name"]
        properties = {
            "kind": "country",
            "name": name.removesuffix(" of America"),
            "min_zoom": min_zoom,
            "population": int(record["pop_est"]),
        }
        point = shapely.Point(record["label_x"], record["label_y"])
        yield Feature("places", point, properties, min_zoom)


def generate_city_labels() -> Iterator[Feature]:
    """A city is labelled from the first zoom at which no more important one is too close."""
    cities = [place for place in read_places() if place.feature_code != DISTRICT_CODE]
    cities.sort(key=compute_importance, reverse=True)
    min_zooms: dict[Place, int] = {}
    for zoom, min_importance, spacing_px in CITY_LEVELS:
        grid = SpacingGrid(zoom, spacing_px)
        for city in min_zooms:
            grid.add_city(city)
        for city in cities:
            if compute_importance(city) >= min_importance and grid.has_room(city):
                grid.add_city(city)
                min_zooms[city] = zoom

    for city, min_zoom in min_zooms.items():
        properties = {
            "kind": "locality",
            "name": city.name,
            "min_zoom": min_zoom,
            "population_rank": bisect_right(RANK_POPULATIONS, city.population),
            "capital": "yes" if city.feature_code == CAPITAL_CODE else None,
        }
        yield Feature("places", shapely.Point(city.lng, city.lat), properties, min_zoom)


def compute_importance(city: Place) -> float:
    return city.population * IMPORTANCE_FACTORS.get(city.feature_code, 1)


class SpacingGrid:
    """Web Mercator positions in units of the label spacing, indexed by unit square."""

    def __init__(self, zoom: int, spacing_px: int) -> None:
        self.scale = TILE_SIZE_PX * 2**zoom / spacing_px
        self.points_by_cell: dict[tuple[int, int], list[tuple[float, float]]] = defaultdict(list)

    def project_city(self, city: Place) -> tuple[float, float]:
        return city.lng / 360 * self.scale, asinh(tan(radians(city.lat))) / (2 * pi) * self.scale

    def add_city(self, city: Place) -> None:
        x, y = self.project_city(city)
        self.points_by_cell[floor(x), floor(y)].append((x, y))

    def has_room(self, city: Place) -> bool:
        x, y = self.project_city(city)
        cells = product(range(floor(x) - 1, floor(x) + 2), range(floor(y) - 1, floor(y) + 2))
        return all(dist(p, (x, y)) >= 1 for cell in cells for p in self.points_by_cell[cell])
