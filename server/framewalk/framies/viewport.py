from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Double,
    Select,
    Uuid,
    bindparam,
    func,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.errors import ErrorCode, InvalidInputError
from framewalk.framies.models import Category, Framie
from framewalk.framies.queries import select_framie_summaries
from framewalk.json_rows import select_truncated_json

MAX_VIEWPORT_COUNT = 200
MAX_INTEGER = 2**31 - 1

Coordinate = float | ColumnElement[Any]


class BoundingBox(NamedTuple):
    """`west` is greater than `east` when the box crosses the antimeridian."""

    west: float
    south: float
    east: float
    north: float


def parse_bounding_box(text: str) -> BoundingBox:
    error = InvalidInputError(
        ErrorCode.INVALID_REQUEST,
        "bbox must be west,south,east,north with longitudes in [-180, 180], "
        "latitudes in [-90, 90] and south <= north",
    )
    try:
        west, south, east, north = map(float, text.split(","))
    except ValueError as cause:
        raise error from cause
    if not (abs(west) <= 180 and abs(east) <= 180 and -90 <= south <= north <= 90):
        raise error
    return BoundingBox(west, south, east, north)


def build_box_filter(
    west: Coordinate, south: Coordinate, east: Coordinate, north: Coordinate
) -> ColumnElement[bool]:
    box = func.box(func.point(west, south), func.point(east, north))
    return func.point(Framie.lng, Framie.lat).bool_op("<@")(box)


def _select_most_matched(
    west: Coordinate, east: Coordinate, *, has_category: bool
) -> Select[*tuple[Any, ...]]:
    south, north = bindparam("south", type_=Double), bindparam("north", type_=Double)
    statement = select_framie_summaries(bindparam("viewer_id", type_=Uuid))
    if has_category:
        statement = statement.where(Framie.category == bindparam("category"))
    return (
        statement.where(build_box_filter(west, south, east, north))
        # GiST returns rows by distance, so the distance to the largest integer is a descending
        # order that the scan can stop in, however many rows the box holds.
        .order_by(Framie.match_count.op("<->")(literal_column(str(MAX_INTEGER))))
        # The planner underestimates large boxes and, given a known limit, would sort all their
        # rows. A subquery hides the limit, which makes it prefer the ordered scan.
        .limit(select(literal_column(str(MAX_VIEWPORT_COUNT + 1))).scalar_subquery())
    )


@cache
def select_viewport_json(*, crosses_antimeridian: bool, has_category: bool) -> Select[str]:
    west, east = bindparam("west", type_=Double), bindparam("east", type_=Double)
    if crosses_antimeridian:
        rows = union_all(
            _select_most_matched(west, 180.0, has_category=has_category),
            _select_most_matched(-180.0, east, has_category=has_category),
        ).subquery()
    else:
        rows = _select_most_matched(west, east, has_category=has_category).subquery()
    ordered_rows = select(rows).order_by(rows.c.match_count.desc(), rows.c.id)
    return select_truncated_json(ordered_rows, MAX_VIEWPORT_COUNT)


async def fetch_viewport_json(
    session: AsyncSession, *, viewer_id: UUID, box: BoundingBox, category: Category | None
) -> str:
    statement = select_viewport_json(
        crosses_antimeridian=box.west > box.east, has_category=category is not None
    )
    parameters = {**box._asdict(), "viewer_id": viewer_id, "category": category}
    return (await session.execute(statement, parameters)).scalar_one()
