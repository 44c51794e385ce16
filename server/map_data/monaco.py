"""The features of the Monaco street tiles, from OpenStreetMap."""

from collections import defaultdict
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import shapely
from shapely.geometry.base import BaseGeometry

from map_data.coast import build_sea
from map_data.sources import Tags, read_osm_objects, read_seas
from map_data.tileset import Feature, Tileset, merge_lines

TILESET = Tileset(
    min_zoom=11, max_zoom=15, attribution="© OpenStreetMap contributors", simplification=1
)
# Whole tiles of zoom 11, since a partly filled tile would show an edge against the world map.
COVERAGE = shapely.box(7.20703125, 43.5803909, 7.55859375, 43.8345268)

# Each highway tag's Protomaps kind and first zoom.
ROAD_CLASSES = {
    **dict.fromkeys(["motorway"], ("highway", 11)),
    **dict.fromkeys(["trunk", "primary", "secondary", "tertiary"], ("major_road", 11)),
    **dict.fromkeys(["residential", "unclassified", "living_street"], ("minor_road", 12)),
    **dict.fromkeys(["service"], ("minor_road", 14)),
    **dict.fromkeys(["pedestrian", "footway", "path", "steps", "cycleway", "track"], ("path", 14)),
}
# fmt: off
KIND_KEYS = [
    "tourism", "leisure", "landuse", "natural", "man_made", "amenity", "historic", "railway",
    "highway",
]
LANDUSE_KINDS = {
    "beach", "cemetery", "forest", "garden", "grass", "park", "pedestrian", "pier", "pitch",
    "playground", "scrub", "wood", "zoo",
}
POI_KINDS = {
    "attraction", "beach", "fort", "garden", "marina", "marketplace", "museum", "park",
    "place_of_worship", "stadium", "station", "theatre", "zoo",
}
# fmt: on

OsmObjects = list[tuple[BaseGeometry, Tags]]


class Road(NamedTuple):
    kind: str
    kind_detail: str
    name: str | None = None
    is_tunnel: bool = False


def generate_features(osm_path: Path) -> Iterator[Feature]:
    objects = list(read_osm_objects(osm_path))
    lines = [item for item in objects if isinstance(item[0], shapely.LineString)]
    areas = [item for item in objects if isinstance(item[0], shapely.MultiPolygon)]
    points = [item for item in objects if isinstance(item[0], shapely.Point)]

    coastlines = [line for line, tags in lines if tags.get("natural") == "coastline"]
    sea = build_sea(coastlines, read_seas(), COVERAGE)
    yield Feature("earth", COVERAGE.difference(sea), {"kind": "earth"})
    yield Feature("water", sea, {"kind": "ocean"})
    yield from generate_borders(lines, sea)
    yield from generate_roads(lines)
    yield from generate_areas(areas)
    yield from generate_place_labels(points)
    yield from generate_poi_labels(points + areas)


def find_kind(tags: Tags, kinds: set[str]) -> str | None:
    return next((tags[key] for key in KIND_KEYS if tags.get(key) in kinds), None)


def generate_borders(lines: OsmObjects, sea: BaseGeometry) -> Iterator[Feature]:
    for line, tags in lines:
        if tags.get("admin_level") == "2" and tags.get("maritime") != "yes":
            yield Feature("boundaries", line.difference(sea), {"kind": "country", "kind_detail": 2})


def generate_roads(lines: OsmObjects) -> Iterator[Feature]:
    lines_by_class = defaultdict(list)
    for line, tags in lines:
        if road_class := classify_road(tags, is_closed=line.is_closed):
            lines_by_class[road_class].append(line)
    for (road, min_zoom), road_lines in lines_by_class.items():
        for line in merge_lines(road_lines):
            yield Feature("roads", line, road._asdict(), min_zoom)


def classify_road(tags: Tags, *, is_closed: bool) -> tuple[Road, int] | None:
    """Return the road's properties and first zoom, or None for another kind of line."""
    is_tunnel = tags.get("tunnel", "no") != "no"
    highway = tags.get("highway", "").removesuffix("_link")
    if highway in ROAD_CLASSES and "yes" not in (tags.get("area"), tags.get("indoor")):
        kind, min_zoom = ROAD_CLASSES[highway]
        detail = tags["footway"] if tags.get("footway") in ("sidewalk", "crossing") else highway
        return Road(kind, detail, tags.get("name"), is_tunnel), min_zoom
    if tags.get("railway") == "rail":
        return Road("rail", "rail", is_tunnel=is_tunnel), 12
    if tags.get("man_made") == "pier" and not is_closed:
        return Road("path", "pier"), 14
    return None


def generate_areas(areas: OsmObjects) -> Iterator[Feature]:
    for area, tags in areas:
        is_underground = tags.get("location") == "underground" or "-" in tags.get("layer", "")
        if "building" in tags and not is_underground:
            yield Feature("buildings", area, {"kind": "building"}, min_zoom=13)
        elif tags.get("natural") == "water" or tags.get("leisure") == "swimming_pool":
            yield Feature("water", area, {"kind": "water"}, min_zoom=14)
        elif tags.get("man_made") == "breakwater":
            yield Feature("landuse", area, {"kind": "pier"}, min_zoom=12)
        elif kind := find_kind(tags, LANDUSE_KINDS):
            yield Feature("landuse", area, {"kind": kind}, min_zoom=12)


def generate_place_labels(points: OsmObjects) -> Iterator[Feature]:
    for point, tags in points:
        if tags.get("place") in ("city", "town"):
            properties = {"kind": "locality", "name": tags.get("name"), "population_rank": 12}
            yield Feature("places", point, properties)
        elif tags.get("place") in ("suburb", "neighbourhood"):
            properties = {"kind": "neighbourhood", "name": tags.get("name")}
            yield Feature("places", point, properties, min_zoom=13)


def generate_poi_labels(objects: OsmObjects) -> Iterator[Feature]:
    labelled_names = set()
    for geometry, tags in objects:
        name, kind = tags.get("name"), find_kind(tags, POI_KINDS)
        if name is None or kind is None or name in labelled_names:
            continue
        labelled_names.add(name)
        is_sight = "wikidata" in tags and kind not in ("place_of_worship", "theatre")
        is_notable = is_sight or tags.get("building") == "cathedral"
        # The style hides a label below the zoom in its min_zoom property.
        properties = {"kind": kind, "name": name, "min_zoom": 14 if is_notable else 17}
        yield Feature("pois", geometry.point_on_surface(), properties, min_zoom=14)
