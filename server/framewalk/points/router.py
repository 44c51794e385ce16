from fastapi import APIRouter

from framewalk.auth.dependencies import SignedInCaller
from framewalk.pagination import Page, PageQuery
from framewalk.points.history import fetch_point_history
from framewalk.points.schemas import PointEventItem
from framewalk.transaction import RequestTransaction

router = APIRouter(tags=["points"])


@router.get("/me/points")
async def list_point_events(
    transaction: RequestTransaction, caller: SignedInCaller, page: PageQuery
) -> Page[PointEventItem]:
    return await fetch_point_history(transaction.session, caller.id, page)
