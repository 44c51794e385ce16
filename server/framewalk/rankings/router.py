from fastapi import APIRouter

from framewalk.auth.dependencies import SignedInCaller
from framewalk.rankings.queries import fetch_rankings
from framewalk.rankings.schemas import RankingPeriod, Rankings, RankingScope
from framewalk.transaction import RequestTransaction

router = APIRouter(tags=["rankings"])


@router.get("/rankings")
async def get_rankings(
    caller: SignedInCaller,
    transaction: RequestTransaction,
    period: RankingPeriod = RankingPeriod.WEEK,
    scope: RankingScope = RankingScope.GLOBAL,
) -> Rankings:
    return await fetch_rankings(transaction, viewer_id=caller.id, period=period, scope=scope)
