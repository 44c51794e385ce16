from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure
from framewalk.collections.models import Collection
from framewalk.framies.models import Framie
from framewalk.matches.models import Match
from framewalk.pagination import Page, PageParameters, fetch_page
from framewalk.points.models import PointEvent
from framewalk.points.schemas import PointEventItem

# The subject's current title, or the stored one after its deletion.
_SUBJECT_TITLE = func.coalesce(
    select(Framie.title).where(Framie.id == PointEvent.ref_id).scalar_subquery(),
    select(Framie.title).join(Match).where(Match.id == PointEvent.ref_id).scalar_subquery(),
    select(Adventure.title).where(Adventure.id == PointEvent.ref_id).scalar_subquery(),
    select(Collection.title).where(Collection.id == PointEvent.ref_id).scalar_subquery(),
    PointEvent.subject_title,
)
_SELECT_EVENTS = select(
    PointEvent.id,
    PointEvent.kind,
    PointEvent.points,
    PointEvent.ref_id,
    PointEvent.created_at,
    _SUBJECT_TITLE.label("subject_title"),
)


async def fetch_point_history(
    session: AsyncSession, user_id: UUID, page: PageParameters
) -> Page[PointEventItem]:
    return await fetch_page(
        session,
        _SELECT_EVENTS.where(PointEvent.user_id == user_id),
        page,
        item_type=PointEventItem,
        timestamp_column=PointEvent.created_at,
        id_column=PointEvent.id,
    )
