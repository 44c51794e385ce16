from collections import defaultdict
from collections.abc import Collection, Sequence
from itertools import pairwise
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, any_, bindparam, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import AdventureStop
from framewalk.framies.models import Framie
from framewalk.framies.queries import IS_VISIBLE, build_listed_filter
from framewalk.geo import Position, compute_distance_m
from framewalk.matches.models import Match
from framewalk.matches.photos import build_match_photo_bundle

# A row validates as OwnStop or PublicStop. A list of adventures shows only a few of its hundreds of
# stops, so validation is left to the caller.
StopRow = Row[*tuple[Any, ...]]

_SELECT_STOPS = (
    select(
        AdventureStop.adventure_id,
        AdventureStop.framie_id,
        Framie.title,
        Framie.category,
        Framie.lat,
        Framie.lng,
        Framie.place_label,
        case((IS_VISIBLE, Framie.cover_path)).label("cover_path"),
    )
    .join_from(AdventureStop, Framie)
    .where(AdventureStop.adventure_id == any_(bindparam("adventure_ids")))
    .order_by(AdventureStop.position)
)
_SELECT_OWN_STOPS = _SELECT_STOPS.add_columns(
    AdventureStop.is_available,
    IS_VISIBLE.label("is_framie_visible"),
    build_match_photo_bundle("match"),
).outerjoin(Match, Match.id == AdventureStop.match_id)


async def fetch_own_stops(
    session: AsyncSession, adventure_ids: Collection[UUID]
) -> defaultdict[UUID, list[StopRow]]:
    return await _fetch_stops(session, _SELECT_OWN_STOPS, adventure_ids)


async def fetch_public_stops(
    session: AsyncSession, adventure_ids: Collection[UUID], viewer_id: UUID
) -> defaultdict[UUID, list[StopRow]]:
    """Filters on the framies alone, because a stop's availability would reveal progress."""
    statement = _SELECT_STOPS.where(build_listed_filter(viewer_id))
    return await _fetch_stops(session, statement, adventure_ids)


async def _fetch_stops(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    adventure_ids: Collection[UUID],
) -> defaultdict[UUID, list[StopRow]]:
    rows = await session.execute(statement, {"adventure_ids": list(adventure_ids)})
    stops_by_adventure_id = defaultdict(list)
    for row in rows:
        stops_by_adventure_id[row.adventure_id].append(row)
    return stops_by_adventure_id


def compute_route_length_m(stops: Sequence[StopRow]) -> int:
    positions = [Position(stop.lat, stop.lng) for stop in stops]
    return round(sum(compute_distance_m(start, end) for start, end in pairwise(positions)))
