"""Reads CSV and GeoJSON files into rows of named values."""

import csv
import json
from collections.abc import Iterator
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any

COLUMNS_BY_HEADER = {
    **dict.fromkeys(["title", "name"], "title"),
    **dict.fromkeys(["lat", "latitude"], "lat"),
    **dict.fromkeys(["lng", "lon", "long", "longitude"], "lng"),
    **dict.fromkeys(["cover", "photo"], "cover"),
    "category": "category",
    "credit": "credit",
    "description": "description",
}
REQUIRED_COLUMNS = ["title", "lat", "lng", "cover", "credit"]
CSV_DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 50
GEOJSON_SUFFIXES = {".geojson", ".json"}


class ImportFileError(Exception):
    """The file as a whole cannot be read."""


@dataclass(frozen=True)
class SourceRow:
    # For example "line 7" or "feature 3".
    location: str
    values: dict[str, Any] = field(default_factory=dict)
    error: str | None = None


def read_rows(path: Path, encoding: str) -> list[SourceRow]:
    try:
        text = path.read_text(encoding=encoding)
    except (UnicodeError, LookupError) as error:
        raise ImportFileError(
            f"cannot decode the file as {encoding}: save it as UTF-8, or pass its --encoding"
        ) from error
    if path.suffix.lower() in GEOJSON_SUFFIXES:
        return _read_geojson(text)
    return _read_csv(text)


def _find_column(header: str) -> str | None:
    return COLUMNS_BY_HEADER.get(header.strip().lower())


def _read_csv(text: str) -> list[SourceRow]:
    lines = text.split("\n")
    header_index, delimiter = _find_header(lines)
    records = _read_csv_records(lines, header_index, delimiter)
    _, headers = next(records)
    columns = [_find_column(header) for header in headers]
    _reject_repeated_columns(columns)
    return [_build_csv_row(line_number, columns, cells) for line_number, cells in records]


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the index and the delimiter of the first line that names every required column."""
    for index, line in enumerate(lines[:MAX_HEADER_LINE_NUMBER]):
        for delimiter in CSV_DELIMITERS:
            columns = {_find_column(cell.strip(' "')) for cell in line.split(delimiter)}
            if columns.issuperset(REQUIRED_COLUMNS):
                return index, delimiter
    raise ImportFileError(f"no header line has the columns {', '.join(REQUIRED_COLUMNS)}")


def _read_csv_records(
    lines: list[str], start_index: int, delimiter: str
) -> Iterator[tuple[int, list[str]]]:
    """Yield the first line number and the cells of each record that is not empty."""
    reader = csv.reader(
        (line + "\n" for line in lines[start_index:]),
        delimiter=delimiter,
        skipinitialspace=True,
        # Otherwise an unclosed quote would swallow the following rows.
        strict=True,
    )
    line_number = start_index + 1
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells):
                yield line_number, cells
            line_number = start_index + reader.line_num + 1
    except csv.Error as error:
        raise ImportFileError(f"line {line_number}: check the quotes ({error})") from error


def _reject_repeated_columns(columns: list[str | None]) -> None:
    for column in filter(None, columns):
        if columns.count(column) > 1:
            raise ImportFileError(f"more than one column holds {column}: remove or rename one")


def _build_csv_row(line_number: int, columns: list[str | None], cells: list[str]) -> SourceRow:
    location = f"line {line_number}"
    if any(cell.strip() for cell in cells[len(columns) :]):
        error = "has more cells than the header: quote the values that contain the delimiter"
        return SourceRow(location, error=error)
    values = {column: cell for column, cell in zip(columns, cells, strict=False) if column}
    return SourceRow(location, values)


def _read_geojson(text: str) -> list[SourceRow]:
    try:
        document = json.loads(text)
    except json.JSONDecodeError as error:
        raise ImportFileError(f"the file is not valid JSON: {error}") from error
    match document:
        case {"type": "FeatureCollection", "features": list(features)}:
            return [_build_geojson_row(number, item) for number, item in enumerate(features, 1)]
        case _:
            raise ImportFileError("the file is not a GeoJSON FeatureCollection")


def _build_geojson_row(number: int, feature: object) -> SourceRow:
    location = f"feature {number}"
    match feature:
        case {
            "geometry": {"type": "Point", "coordinates": [lng, lat, *_]},
            "properties": dict(properties),
        }:
            values = {
                column: value for key, value in properties.items() if (column := _find_column(key))
            }
            return SourceRow(location, values | {"lat": lat, "lng": lng})
        case _:
            return SourceRow(location, error="is not a Point feature with properties")
