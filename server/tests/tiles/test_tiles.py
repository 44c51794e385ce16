import gzip

import pytest
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write

from framewalk.tiles.archive import load_tile_archive

TILE_CONTENT = b"vector tile"


def write_archive(path, *, tile_type=TileType.MVT):
    with write(path) as writer:
        writer.write_tile(zxy_to_tileid(11, 1066, 746), gzip.compress(b"overview tile"))
        writer.write_tile(zxy_to_tileid(15, 17059, 11948), gzip.compress(TILE_CONTENT))
        header = {
            "tile_type": tile_type,
            "tile_compression": Compression.GZIP,
            "min_lon_e7": 74_000_000,
            "min_lat_e7": 437_000_000,
            "max_lon_e7": 75_000_000,
            "max_lat_e7": 438_000_000,
        }
        writer.finalize(header, {})
    return path


@pytest.fixture
def archive(settings, tmp_path):
    settings.tiles_path = write_archive(tmp_path / "streets.pmtiles")


async def test_coverage_is_null_without_an_archive(anonymous_client):
    assert await anonymous_client.get_json("/tiles") == {"streetTiles": None}


@pytest.mark.parametrize("url", ["/tiles/style.json", "/tiles/15/17059/11948"])
async def test_routes_answer_404_without_an_archive(anonymous_client, url):
    assert (await anonymous_client.get(url)).status_code == 404


async def test_coverage_describes_the_archive(anonymous_client, archive):
    coverage = await anonymous_client.get_json("/tiles")

    assert coverage["streetTiles"] == {
        "tileUrl": "https://framewalk.test/tiles/{z}/{x}/{y}",
        "styleUrl": "https://framewalk.test/tiles/style.json",
        "bounds": [7.4, 43.7, 7.5, 43.8],
        "minZoom": 11,
        "maxZoom": 15,
    }


async def test_tile_is_served_as_a_vector_tile(anonymous_client, archive):
    response = await anonymous_client.get("/tiles/15/17059/11948")

    assert response.content == TILE_CONTENT
    assert response.headers["Content-Type"] == "application/vnd.mapbox-vector-tile"


@pytest.mark.parametrize("coordinates", ["15/0/0", "3/0/0", "99/0/0", "15/99999999/0"])
async def test_missing_tile_is_empty(anonymous_client, archive, coordinates):
    assert (await anonymous_client.get(f"/tiles/{coordinates}")).status_code == 204


async def test_pack_style_uses_the_tile_url_of_the_app(anonymous_client, archive):
    tiles = (await anonymous_client.get_json("/tiles"))["streetTiles"]

    style = await anonymous_client.get_json(tiles["styleUrl"])

    assert [source["tiles"] for source in style["sources"].values()] == [[tiles["tileUrl"]]]


def test_file_of_another_format_is_refused(tmp_path):
    path = tmp_path / "streets.mbtiles"
    path.write_bytes(b"SQLite format 3" + bytes(200))

    with pytest.raises(ValueError, match="is not a PMTiles version 3 file"):
        load_tile_archive(path)


def test_raster_archive_is_refused(tmp_path):
    path = write_archive(tmp_path / "raster.pmtiles", tile_type=TileType.PNG)

    with pytest.raises(ValueError, match="does not hold gzipped MVT"):
        load_tile_archive(path)
