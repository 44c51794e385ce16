from fastapi import APIRouter
from sqlalchemy import select

from framewalk.auth.dependencies import SignedInCaller
from framewalk.pagination import Page, PageQuery, fetch_page_rows
from framewalk.points.models import PointEvent
from framewalk.points.schemas import PointEventItem
from framewalk.transaction import RequestTransaction

router = APIRouter(tags=["points"])


@router.get("/me/points")
async def list_point_events(
    transaction: RequestTransaction, caller: SignedInCaller, page: PageQuery
) -> Page[PointEventItem]:
    rows, next_cursor = await fetch_page_rows(
        transaction.session,
        select(*PointEvent.__table__.columns).where(PointEvent.user_id == caller.id),
        page,
        timestamp_column=PointEvent.created_at,
        id_column=PointEvent.id,
    )
    return Page(items=[PointEventItem.model_validate(row) for row in rows], next_cursor=next_cursor)
