"""Reads the operator's PMTiles file."""

# The pmtiles reader has no type annotations.
# mypy: allow-untyped-calls

from dataclasses import dataclass
from functools import cache
from pathlib import Path

from pmtiles.reader import MmapSource, Reader
from pmtiles.tile import Compression, MagicNumberNotFound, SpecVersionUnsupported, TileType

HEADER_UNITS_PER_DEGREE = 10_000_000


@dataclass(frozen=True)
class TileArchive:
    reader: Reader
    min_zoom: int
    max_zoom: int
    bounds: tuple[float, float, float, float]

    def read_gzipped_tile(self, zoom: int, x: int, y: int) -> bytes | None:
        if not self.min_zoom <= zoom <= self.max_zoom or max(x, y) >= 2**zoom:
            return None
        tile: bytes | None = self.reader.get(zoom, x, y)
        return tile


@cache
def load_tile_archive(path: Path) -> TileArchive:
    try:
        with path.open("rb") as file:
            reader = Reader(MmapSource(file))
        header = reader.header()
    except (MagicNumberNotFound, SpecVersionUnsupported, ValueError) as error:
        raise ValueError(f"TILES_PATH={path} is not a PMTiles version 3 file") from error
    if (header["tile_type"], header["tile_compression"]) != (TileType.MVT, Compression.GZIP):
        raise ValueError(f"TILES_PATH={path} does not hold gzipped MVT vector tiles")

    west, south, east, north = (
        header[key] / HEADER_UNITS_PER_DEGREE
        for key in ("min_lon_e7", "min_lat_e7", "max_lon_e7", "max_lat_e7")
    )
    return TileArchive(reader, header["min_zoom"], header["max_zoom"], (west, south, east, north))
