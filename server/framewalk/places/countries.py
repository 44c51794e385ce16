import json
from functools import cache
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
            polygons = shapely.from_ragged_array(
                shapely.GeometryType.POLYGON,
                np.cumsum(arrays["coordinate_deltas"], axis=0) / UNITS_PER_DEGREE,
                (arrays["ring_offsets"], arrays["polygon_offsets"]),
            )
            self._country_codes = arrays["country_codes"]
        self._tree = shapely.STRtree(polygons)

    def find_country_code(self, position: Position) -> str | None:
        point = shapely.Point(position.lng, position.lat)
        indexes = self._tree.query(point, predicate="intersects")
        if indexes.size == 0:
            return None
        # Where polygons overlap, the smaller country wins: Vatican City lies within Italy.
        return str(self._country_codes[indexes.min()])


@cache
def load_border_index() -> BorderIndex:
    return BorderIndex(BORDERS_PATH)
