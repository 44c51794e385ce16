"""Cuts features in the Protomaps v4 schema into a PMTiles file with tippecanoe."""

import json
import shutil
import subprocess
from collections.abc import Iterable
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry


@dataclass(frozen=True)
class Tileset:
    min_zoom: int
    max_zoom: int
    attribution: str
    # The tolerance, in 1/4096 of a tile.
    simplification: float


@dataclass(frozen=True)
class Feature:
    layer: str
    geometry: BaseGeometry
    properties: dict[str, Any]
    min_zoom: int = 0
    max_zoom: int = 15


def merge_lines(lines: Iterable[BaseGeometry], *, is_directed: bool = False) -> list[Any]:
    """Join lines that meet end to end, which makes tiles smaller and gives labels more room."""
    multi_line = shapely.multilinestrings(shapely.get_parts(list(lines)))
    return list(shapely.get_parts(shapely.line_merge(multi_line, directed=is_directed)))


def write_tileset(output_path: Path, features: Iterable[Feature], tileset: Tileset) -> None:
    if shutil.which("tippecanoe") is None:
        raise SystemExit("tippecanoe 2.17 or later must be on PATH")
    with TemporaryDirectory() as directory:
        with Path(directory, "features.geojsonl").open("w", encoding="utf-8") as file:
            for feature in features:
                if not feature.geometry.is_empty and feature.min_zoom <= tileset.max_zoom:
                    file.write(serialize_feature(feature) + "\n")
        # Relative paths keep local directory names out of the archive's metadata.
        command = [
            "tippecanoe",
            "--output=tiles.pmtiles",
            f"--minimum-zoom={tileset.min_zoom}",
            f"--maximum-zoom={tileset.max_zoom}",
            f"--attribution={tileset.attribution}",
            f"--simplification={tileset.simplification}",
            "--drop-rate=1",
            "--no-tile-stats",
            "features.geojsonl",
        ]
        subprocess.run(command, cwd=directory, check=True)
        shutil.move(Path(directory, "tiles.pmtiles"), output_path)


def serialize_feature(feature: Feature) -> str:
    """The map style tests flags for presence, so None and False are left out."""
    properties = {
        name: value
        for name, value in feature.properties.items()
        if value is not None and value is not False
    }
    placement = {"layer": feature.layer, "minzoom": feature.min_zoom, "maxzoom": feature.max_zoom}
    return json.dumps(
        {
            "type": "Feature",
            "tippecanoe": placement,
            "properties": properties,
            "geometry": mapping(feature.geometry),
        }
    )
