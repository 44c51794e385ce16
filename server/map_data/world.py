"""The features of the world tiles, from Natural Earth."""

from collections import defaultdict
from collections.abc import Iterator
from itertools import combinations

import shapely

from map_data.sources import NaturalEarth
from map_data.tileset import Feature, Tileset, merge_lines
from map_data.world_labels import convert_zoom, generate_labels

TILESET = Tileset(min_zoom=0, max_zoom=7, attribution="Natural Earth, GeoNames", simplification=3)
COUNTRIES_WITH_REGION_BORDERS = {"ARG", "AUS", "BRA", "CAN", "DEU", "MEX", "USA"}
# Pairs of the least area in km² and the first zoom, largest first.
URBAN_AREA_ZOOMS = [(600, 4), (100, 5), (25, 6)]
MAX_ANTARCTIC_LAT = -60


def generate_features(source: NaturalEarth) -> Iterator[Feature]:
    yield from generate_land(source)
    yield from generate_water(source)
    yield from generate_landcover(source)
    yield from generate_country_borders(source)
    yield from generate_region_borders(source)
    yield from generate_roads(source)
    yield from generate_labels(source)


def generate_land(source: NaturalEarth) -> Iterator[Feature]:
    for name, min_zoom, max_zoom in [("50m_land", 0, 3), ("10m_land", 4, 7)]:
        for geometry, record in source.read_shapes(name):
            if record["featurecla"] != "Null island":
                for polygon in shapely.get_parts(geometry):
                    yield Feature("earth", polygon, {"kind": "earth"}, min_zoom, max_zoom)


def generate_water(source: NaturalEarth) -> Iterator[Feature]:
    for geometry, record in source.read_shapes("10m_lakes"):
        yield Feature("water", geometry, {"kind": "lake"}, min(convert_zoom(record["min_zoom"]), 6))
    for geometry, record in source.read_shapes("10m_rivers_lake_centerlines"):
        if record["featurecla"] == "River":
            min_zoom = max(3, min(convert_zoom(record["min_zoom"]), 6))
            yield Feature("water", geometry, {"kind": "river"}, min_zoom)


def generate_landcover(source: NaturalEarth) -> Iterator[Feature]:
    for geometry, record in source.read_shapes("10m_urban_areas"):
        if zooms := [zoom for area, zoom in URBAN_AREA_ZOOMS if record["area_sqkm"] >= area]:
            yield Feature("landcover", geometry.simplify(0.004), {"kind": "urban_area"}, zooms[0])
    for name, min_zoom, max_zoom in [("50m_glaciated_areas", 0, 4), ("10m_glaciated_areas", 5, 7)]:
        for geometry, _ in source.read_shapes(name):
            if geometry.bounds[1] > MAX_ANTARCTIC_LAT:
                outline = geometry.simplify(0.01)
                yield Feature("landcover", outline, {"kind": "glacier"}, min_zoom, max_zoom)


def generate_country_borders(source: NaturalEarth) -> Iterator[Feature]:
    for geometry, record in source.read_shapes("10m_admin_0_boundary_lines_land"):
        if not record["featurecla"].startswith(("Lease", "Overlay")):
            is_disputed = not record["featurecla"].startswith("International")
            properties = {"kind": "country", "kind_detail": 2, "disputed": is_disputed}
            yield Feature("boundaries", geometry, properties)


def generate_region_borders(source: NaturalEarth) -> Iterator[Feature]:
    """A region border is an edge that two regions of one country share."""
    outlines_by_country = defaultdict(list)
    for geometry, record in source.read_shapes("10m_admin_1_states_provinces_lakes"):
        if record["adm0_a3"] in COUNTRIES_WITH_REGION_BORDERS:
            outlines_by_country[record["adm0_a3"]].append(geometry.boundary)
    for outlines in outlines_by_country.values():
        for first, second in combinations(outlines, 2):
            edge = shapely.line_merge(first.intersection(second, grid_size=1e-5))
            yield Feature("boundaries", edge, {"kind": "region", "kind_detail": 4}, min_zoom=3)


def generate_roads(source: NaturalEarth) -> Iterator[Feature]:
    lines_by_class = defaultdict(list)
    for geometry, record in source.read_shapes("10m_roads"):
        if record["featurecla"] != "Road" or "Ferry" in record["type"] or record["type"] == "Track":
            continue
        is_highway = record["expressway"] == 1 or record["type"] == "Major Highway"
        kind, first_zoom = ("highway", 5) if is_highway else ("major_road", 6)
        min_zoom = max(first_zoom, min(convert_zoom(record["min_zoom"]), TILESET.max_zoom))
        lines_by_class[kind, min_zoom].append(geometry)
    for (kind, min_zoom), lines in lines_by_class.items():
        for line in merge_lines(lines):
            yield Feature("roads", line, {"kind": kind}, min_zoom)
