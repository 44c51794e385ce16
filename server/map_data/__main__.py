"""Rebuilds the bundled map and place data: `python -m map_data --help`. See docs/map-data.md."""

from pathlib import Path
from typing import Annotated

import typer

from map_data import monaco, world
from map_data.places import write_borders, write_gazetteer
from map_data.sources import NaturalEarth, read_countries, read_places
from map_data.tileset import write_tileset

ASSET_DIRECTORY = Path(__file__).parents[2] / "assets/map"

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("places")
def build_places() -> None:
    """Write the server's gazetteer and country borders."""
    write_gazetteer(read_places())
    write_borders(read_countries())


@cli.command("world")
def build_world(
    natural_earth_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
    output_path: Path = ASSET_DIRECTORY / "world.pmtiles",
) -> None:
    """Write the app's world tiles from Natural Earth shapefiles."""
    features = world.generate_features(NaturalEarth(natural_earth_directory))
    write_tileset(output_path, features, world.TILESET)


@cli.command("monaco")
def build_monaco(
    osm_path: Annotated[Path, typer.Argument(exists=True, dir_okay=False)],
    output_path: Path = ASSET_DIRECTORY / "monaco.pmtiles",
) -> None:
    """Write the app's Monaco street tiles from an OpenStreetMap extract."""
    write_tileset(output_path, monaco.generate_features(osm_path), monaco.TILESET)


if __name__ == "__main__":
    cli()
