import json
from functools import cache
from itertools import pairwise
from pathlib import Path

import numpy as np
import shapely

from framewalk.geo import Position

DATA_DIRECTORY = Path(__file__).parent / "data"
BORDERS_PATH = DATA_DIRECTORY / "borders.npz"
# Border coordinates are stored as integers of this precision, about one metre.
UNITS_PER_DEGREE = 100_000

COUNTRY_NAMES: dict[str, str] = json.loads((DATA_DIRECTORY / "country_names.json").read_bytes())


class BorderIndex:
    """Countries with their territorial waters, cut into small polygons, smallest country first."""

    def __init__(self, path: Path) -> None:
        with np.load(path) as arrays:
            self._vertices = np.cumsum(arrays["coordinate_deltas"], axis=0, dtype=np.int32)
            self._ring_offsets = arrays["ring_offsets"]
            self._polygon_offsets = arrays["polygon_offsets"]
            self._country_codes = arrays["country_codes"]
        # Only bounds are indexed, because polygon objects would take three times the memory.
        first_vertex_indexes = self._ring_offsets[self._polygon_offsets[:-1]]
        west, south = np.minimum.reduceat(self._vertices, first_vertex_indexes).T
        east, north = np.maximum.reduceat(self._vertices, first_vertex_indexes).T
        self._tree = shapely.STRtree(np.asarray(shapely.box(west, south, east, north)))

    def find_country_code(self, position: Position) -> str | None:
        point = shapely.Point(position.lng * UNITS_PER_DEGREE, position.lat * UNITS_PER_DEGREE)
        # Where polygons overlap, the smaller country wins: Vatican City lies within Italy.
        for index in sorted(self._tree.query(point)):
            if self._build_polygon(index).intersects(point):
                return str(self._country_codes[index])
        return None

    def _build_polygon(self, index: int) -> shapely.Polygon:
        first_ring, end_ring = self._polygon_offsets[index : index + 2]
        ring_ranges = pairwise(self._ring_offsets[first_ring : end_ring + 1])
        shell, *holes = (self._vertices[start:stop] for start, stop in ring_ranges)
        return shapely.Polygon(shell, holes)


@cache
def load_border_index() -> BorderIndex:
    return BorderIndex(BORDERS_PATH)
