from collections import defaultdict
from collections.abc import Collection, Sequence
from itertools import pairwise
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, case, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import AdventureStop
from framewalk.adventures.schemas import OwnStop, PublicStop
from framewalk.database import build_id_filter
from framewalk.framies.models import Framie
from framewalk.framies.queries import IS_VISIBLE, build_listed_filter
from framewalk.geo import Position, compute_distance_m
from framewalk.matches.models import Match
from framewalk.matches.photos import build_match_photo_bundle

Stop = TypeVar("Stop", bound=PublicStop)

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
    .order_by(AdventureStop.position)
)
_SELECT_OWN_STOPS = _SELECT_STOPS.add_columns(
    AdventureStop.is_available,
    IS_VISIBLE.label("is_framie_visible"),
    build_match_photo_bundle("match"),
).outerjoin(Match, Match.id == AdventureStop.match_id)


async def fetch_own_stops(
    session: AsyncSession, adventure_ids: Collection[UUID]
) -> defaultdict[UUID, list[OwnStop]]:
    return await _fetch_stops(session, _SELECT_OWN_STOPS, adventure_ids, OwnStop)


async def fetch_public_stops(
    session: AsyncSession, adventure_ids: Collection[UUID], viewer_id: UUID
) -> defaultdict[UUID, list[PublicStop]]:
    """Filters on the framies alone, because a stop's availability would reveal progress."""
    statement = _SELECT_STOPS.where(build_listed_filter(viewer_id))
    return await _fetch_stops(session, statement, adventure_ids, PublicStop)


async def _fetch_stops(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    adventure_ids: Collection[UUID],
    stop_type: type[Stop],
) -> defaultdict[UUID, list[Stop]]:
    rows = await session.execute(
        statement.where(build_id_filter(AdventureStop.adventure_id, adventure_ids))
    )
    stops_by_adventure_id = defaultdict(list)
    for row in rows:
        stops_by_adventure_id[row.adventure_id].append(stop_type.model_validate(row._asdict()))
    return stops_by_adventure_id


def compute_route_length_m(stops: Sequence[PublicStop]) -> int:
    positions = [Position(stop.lat, stop.lng) for stop in stops]
    return round(sum(compute_distance_m(start, end) for start, end in pairwise(positions)))
