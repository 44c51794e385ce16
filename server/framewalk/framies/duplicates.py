from difflib import SequenceMatcher
from math import cos, degrees, radians
from uuid import UUID

from sqlalchemy import ColumnElement, Uuid, literal, or_
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.framies.models import Framie
from framewalk.framies.queries import select_framie_summaries
from framewalk.framies.schemas import DuplicateFramie
from framewalk.framies.viewport import build_box_filter
from framewalk.geo import EARTH_RADIUS_M, Position, compute_distance_m
from framewalk.text import normalize_search_text

DUPLICATE_RADIUS_M = 30
MAX_CANDIDATE_COUNT = 500
MAX_DUPLICATE_COUNT = 5
# "Gallery stairs" resembles "Gallery staircase", and "Gallery cafe" does not.
MIN_TITLE_SIMILARITY = 0.82


async def find_duplicates(
    session: AsyncSession,
    *,
    title: str,
    position: Position,
    viewer_id: UUID | None = None,
    excluded_id: UUID | None = None,
) -> list[DuplicateFramie]:
    """Return the visible framies within 30 m that have a similar title, nearest first."""
    rows = await session.execute(
        select_framie_summaries(literal(viewer_id, Uuid))
        .where(_build_nearby_filter(position))
        .where(Framie.id.is_distinct_from(excluded_id))
        .limit(MAX_CANDIDATE_COUNT)
    )
    duplicates = []
    for row in rows.mappings():
        distance_m = compute_distance_m(position, Position(row["lat"], row["lng"]))
        if distance_m <= DUPLICATE_RADIUS_M and are_titles_similar(title, row["title"]):
            duplicates.append(DuplicateFramie(**row, distance_m=round(distance_m)))
    return sorted(duplicates, key=lambda framie: framie.distance_m)[:MAX_DUPLICATE_COUNT]


def _build_nearby_filter(position: Position) -> ColumnElement[bool]:
    lat_margin = degrees(DUPLICATE_RADIUS_M / EARTH_RADIUS_M)
    south, north = position.lat - lat_margin, position.lat + lat_margin
    lng_margin = min(180, lat_margin / cos(radians(min(90, abs(position.lat) + lat_margin))))
    # The copies one turn to the west and to the east cover the antimeridian.
    center_lngs = (position.lng - 360, position.lng, position.lng + 360)
    return or_(
        *(build_box_filter(lng - lng_margin, south, lng + lng_margin, north) for lng in center_lngs)
    )


def are_titles_similar(first_title: str, second_title: str) -> bool:
    texts = map(normalize_search_text, (first_title, second_title))
    shorter, longer = sorted(texts, key=len)
    # Substrings rather than whole words, because Chinese and Japanese titles have no spaces.
    is_contained = all(word in longer for word in shorter.split())
    return is_contained or SequenceMatcher(None, shorter, longer).ratio() >= MIN_TITLE_SIMILARITY
