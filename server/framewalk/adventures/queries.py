from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure
from framewalk.adventures.public import AdventureRow, find_public_adventure
from framewalk.adventures.schemas import (
    PREVIEW_STOP_COUNT,
    AdventureDetail,
    AdventureListParameters,
    AdventureStatusCounts,
    OwnAdventure,
    OwnAdventurePage,
    OwnAdventureSummary,
)
from framewalk.adventures.stops import StopRow, compute_route_length_m, fetch_own_stops
from framewalk.collections.models import Collection
from framewalk.errors import ErrorCode, NotFoundError
from framewalk.pagination import fetch_page_rows

_SELECT_OWN_ADVENTURES = select(
    Adventure.id,
    Adventure.owner_id,
    Adventure.title,
    Adventure.status,
    Adventure.visibility,
    Adventure.copied_from_id,
    Adventure.stop_count,
    Adventure.matched_count,
    Adventure.completion_points,
    Adventure.started_at,
    Adventure.completed_at,
    Adventure.created_at,
)
_SELECT_OWN_ADVENTURE = _SELECT_OWN_ADVENTURES.add_columns(
    select(Collection.id)
    .where(Collection.adventure_id == Adventure.id)
    .order_by(Collection.created_at.desc(), Collection.id.desc())
    .limit(1)
    .label("collection_id")
).where(Adventure.id == bindparam("adventure_id"))


def build_adventure_not_found_error(adventure_id: UUID) -> NotFoundError:
    message = f"adventure_id={adventure_id} is not available"
    return NotFoundError(ErrorCode.ADVENTURE_NOT_FOUND, message)


async def fetch_adventure_detail(
    session: AsyncSession, *, adventure_id: UUID, viewer_id: UUID
) -> AdventureDetail:
    row = (await session.execute(_SELECT_OWN_ADVENTURE, {"adventure_id": adventure_id})).first()
    if row is not None and row.owner_id == viewer_id:
        return await _build_own_adventure(session, row)
    adventure = await find_public_adventure(session, adventure_id=adventure_id, viewer_id=viewer_id)
    if adventure is None:
        raise build_adventure_not_found_error(adventure_id)
    return adventure


async def fetch_own_adventure(session: AsyncSession, adventure_id: UUID) -> OwnAdventure:
    """The caller has already checked the owner."""
    result = await session.execute(_SELECT_OWN_ADVENTURE, {"adventure_id": adventure_id})
    return await _build_own_adventure(session, result.one())


async def _build_own_adventure(session: AsyncSession, row: AdventureRow) -> OwnAdventure:
    stops = (await fetch_own_stops(session, [row.id]))[row.id]
    route_length_m = compute_route_length_m([stop for stop in stops if stop.is_available])
    return OwnAdventure(**row._asdict(), route_length_m=route_length_m, stops=stops)


async def fetch_own_adventures(
    session: AsyncSession, owner_id: UUID, parameters: AdventureListParameters
) -> OwnAdventurePage:
    is_own = Adventure.owner_id == owner_id
    statement = _SELECT_OWN_ADVENTURES.where(is_own)
    if parameters.status:
        statement = statement.where(Adventure.status.in_(parameters.status))
    rows, next_cursor = await fetch_page_rows(
        session,
        statement,
        parameters,
        timestamp_column=Adventure.created_at,
        id_column=Adventure.id,
    )
    stops = await fetch_own_stops(session, [row.id for row in rows])
    counts = await session.execute(
        select(Adventure.status, func.count()).where(is_own).group_by(Adventure.status)
    )
    return OwnAdventurePage(
        items=[_build_summary(row, stops[row.id], parameters.framie_id) for row in rows],
        next_cursor=next_cursor,
        status_counts=AdventureStatusCounts(**{status.value: count for status, count in counts}),
    )


def _build_summary(
    row: AdventureRow, stops: list[StopRow], framie_id: UUID | None
) -> OwnAdventureSummary:
    available_stops = [stop for stop in stops if stop.is_available]
    return OwnAdventureSummary(
        **row._asdict(),
        route_length_m=compute_route_length_m(available_stops),
        preview_stops=available_stops[:PREVIEW_STOP_COUNT],
        next_stop=next((stop for stop in available_stops if stop.match is None), None),
        contains_framie=any(stop.framie_id == framie_id for stop in stops),
    )
