from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from framewalk.schemas import ResponseModel
from framewalk.transaction import RequestTransaction

router = APIRouter(tags=["health"])


class Health(ResponseModel):
    status: Literal["ok"] = "ok"


@router.get("/health")
async def get_health(transaction: RequestTransaction) -> Health:
    await transaction.session.execute(select(1))
    return Health()
