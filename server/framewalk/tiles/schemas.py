from typing import Literal

from pydantic import BaseModel, Field

from framewalk.schemas import ResponseModel

Bounds = tuple[float, float, float, float]


class StreetTiles(ResponseModel):
    tile_url: str = Field(description="A template with {z}, {x} and {y}")
    style_url: str = Field(description="The style from which an offline pack is downloaded")
    bounds: Bounds = Field(description="West, south, east, north")
    min_zoom: int
    max_zoom: int


class TileCoverage(ResponseModel):
    street_tiles: StreetTiles | None


class PackStyleSource(BaseModel):
    type: Literal["vector"] = "vector"
    tiles: list[str]
    bounds: Bounds
    minzoom: int
    maxzoom: int


class PackStyle(BaseModel):
    """A MapLibre style document, which keeps the field names of the style specification."""

    version: Literal[8] = 8
    sources: dict[str, PackStyleSource]
    layers: list[dict[str, str]]
