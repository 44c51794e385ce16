"""What other users see of a public adventure: never its status, progress or match photos."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure
from framewalk.adventures.schemas import (
    PREVIEW_STOP_COUNT,
    PublicAdventure,
    PublicAdventureSummary,
)
from framewalk.adventures.stops import StopRow, compute_route_length_m, fetch_public_stops
from framewalk.pagination import Page, PageParameters, fetch_page_rows
from framewalk.schemas import Visibility
from framewalk.users.models import User
from framewalk.users.queries import build_user_bundle
from framewalk.users.visibility import build_not_blocked_filter

AdventureRow = Row[*tuple[Any, ...]]


def select_public_adventures(viewer_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the rows that `build_public_summaries` takes."""
    return (
        select(Adventure.id, Adventure.title, Adventure.created_at, build_user_bundle("owner"))
        .join_from(Adventure, User)
        .where(Adventure.visibility == Visibility.PUBLIC)
        .where(build_not_blocked_filter(viewer_id=viewer_id, author_id=Adventure.owner_id))
    )


async def build_public_summaries(
    session: AsyncSession, rows: Sequence[AdventureRow], viewer_id: UUID
) -> list[PublicAdventureSummary]:
    stops = await fetch_public_stops(session, [row.id for row in rows], viewer_id)
    return [_build_summary(row, stops[row.id]) for row in rows]


async def find_public_adventure(
    session: AsyncSession, *, adventure_id: UUID, viewer_id: UUID
) -> PublicAdventure | None:
    statement = select_public_adventures(viewer_id).where(Adventure.id == adventure_id)
    row = (await session.execute(statement)).first()
    if row is None:
        return None
    stops = (await fetch_public_stops(session, [adventure_id], viewer_id))[adventure_id]
    return PublicAdventure(**dict(_build_summary(row, stops)), stops=stops)


async def fetch_user_adventures(
    session: AsyncSession, *, owner_id: UUID, viewer_id: UUID, page: PageParameters
) -> Page[PublicAdventureSummary]:
    rows, next_cursor = await fetch_page_rows(
        session,
        select_public_adventures(viewer_id).where(Adventure.owner_id == owner_id),
        page,
        timestamp_column=Adventure.created_at,
        id_column=Adventure.id,
    )
    items = await build_public_summaries(session, rows, viewer_id)
    return Page(items=items, next_cursor=next_cursor)


def _build_summary(row: AdventureRow, stops: list[StopRow]) -> PublicAdventureSummary:
    return PublicAdventureSummary(
        id=row.id,
        title=row.title,
        owner=row.owner,
        stop_count=len(stops),
        route_length_m=compute_route_length_m(stops),
        place_label=stops[0].place_label if stops else None,
        cover_paths=[stop.cover_path for stop in stops[:PREVIEW_STOP_COUNT] if stop.cover_path],
        created_at=row.created_at,
    )
