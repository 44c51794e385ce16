"""Builds a sea polygon from an extract whose coastline stops at its own edges."""

import shapely
from shapely.geometry.base import BaseGeometry

from map_data.tileset import merge_lines

# About one centimetre, in degrees.
PRECISION = 1e-7


def build_sea(
    coastlines: list[BaseGeometry], coarse_seas: BaseGeometry, coverage: shapely.Polygon
) -> BaseGeometry:
    """Follow `coastlines` where they exist, and `coarse_seas` in the rest of `coverage`."""
    nearby_seas = shapely.clip_by_rect(coarse_seas, *coverage.buffer(0.01).bounds)
    coarse_sea = shapely.make_valid(nearby_seas).intersection(coverage)
    lines = merge_lines(coastlines, is_directed=True)
    connectors = [
        shapely.shortest_line(end, coarse_sea.boundary)
        for line in lines
        for end in shapely.get_parts(line.boundary)
    ]
    edges = shapely.union_all(
        [coverage.boundary, coarse_sea.boundary, *lines, *connectors], grid_size=PRECISION
    )

    # OpenStreetMap draws a coastline with the land on its left.
    land_side = shapely.union_all([line.offset_curve(10 * PRECISION) for line in lines])
    sea_side = shapely.union_all([line.offset_curve(-10 * PRECISION) for line in lines])

    def is_sea(face: BaseGeometry) -> bool:
        sea_excess = face.intersection(sea_side).length - face.intersection(land_side).length
        if sea_excess == 0:
            return coarse_sea.contains(face.point_on_surface())
        return sea_excess > 0

    faces = shapely.get_parts(shapely.polygonize([edges]))
    return shapely.union_all([face for face in faces if is_sea(face)])
