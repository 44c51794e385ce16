"""Street tiles are open data, and MapLibre requests them without the session token."""

import asyncio
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Path, Response

from framewalk.errors import ErrorCode, NotFoundError
from framewalk.resources import AppResources
from framewalk.settings import Settings
from framewalk.tiles.archive import TileArchive, load_tile_archive
from framewalk.tiles.schemas import PackStyle, PackStyleSource, StreetTiles, TileCoverage

CACHE_HEADERS = {"Cache-Control": "public, max-age=604800"}
SOURCE_ID = "streets"

router = APIRouter(prefix="/tiles", tags=["tiles"])


class VectorTileResponse(Response):
    media_type = "application/vnd.mapbox-vector-tile"


async def require_archive(resources: AppResources) -> TileArchive:
    if resources.settings.tiles_path is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "this server has no street tiles")
    return load_tile_archive(resources.settings.tiles_path)


ConfiguredArchive = Annotated[TileArchive, Depends(require_archive)]
TileCoordinate = Annotated[int, Path(ge=0)]


def describe_archive(archive: TileArchive, settings: Settings) -> StreetTiles:
    return StreetTiles(
        tile_url=settings.public_url + "/tiles/{z}/{x}/{y}",
        style_url=settings.public_url + "/tiles/style.json",
        bounds=archive.bounds,
        min_zoom=archive.min_zoom,
        max_zoom=archive.max_zoom,
    )


@router.get("")
async def get_tile_coverage(resources: AppResources) -> TileCoverage:
    """Return the area and zooms that have street tiles, or null when there are none."""
    settings = resources.settings
    if settings.tiles_path is None:
        return TileCoverage(street_tiles=None)
    archive = load_tile_archive(settings.tiles_path)
    return TileCoverage(street_tiles=describe_archive(archive, settings))


@router.get("/style.json")
async def get_pack_style(resources: AppResources, archive: ConfiguredArchive) -> PackStyle:
    """Return a style that only names the tiles. MapLibre finds packed tiles by URL template."""
    tiles = describe_archive(archive, resources.settings)
    source = PackStyleSource(
        tiles=[tiles.tile_url], bounds=tiles.bounds, minzoom=tiles.min_zoom, maxzoom=tiles.max_zoom
    )
    layer = {"id": "earth", "type": "fill", "source": SOURCE_ID, "source-layer": "earth"}
    return PackStyle(sources={SOURCE_ID: source}, layers=[layer])


@router.get(
    "/{z}/{x}/{y}",
    response_class=VectorTileResponse,
    responses={HTTPStatus.NO_CONTENT.value: {"description": "The archive has no such tile"}},
)
async def get_tile(
    archive: ConfiguredArchive, z: TileCoordinate, x: TileCoordinate, y: TileCoordinate
) -> Response:
    tile = await asyncio.to_thread(archive.read_gzipped_tile, z, x, y)
    if tile is None:
        return Response(status_code=HTTPStatus.NO_CONTENT, headers=CACHE_HEADERS)
    return VectorTileResponse(tile, headers=CACHE_HEADERS | {"Content-Encoding": "gzip"})
