from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from framewalk.adventures import copying, service
from framewalk.adventures.gpx import GpxResponse, build_adventure_gpx
from framewalk.adventures.public import fetch_user_adventures
from framewalk.adventures.queries import (
    fetch_adventure_detail,
    fetch_own_adventure,
    fetch_own_adventures,
)
from framewalk.adventures.schemas import (
    AdventureCopy,
    AdventureCreate,
    AdventureDetail,
    AdventureListParameters,
    AdventureUpdate,
    OwnAdventure,
    OwnAdventurePage,
    PublicAdventureSummary,
    StartedAdventure,
    StopCreate,
)
from framewalk.auth.dependencies import SignedInCaller
from framewalk.pagination import Page, PageQuery
from framewalk.transaction import RequestTransaction
from framewalk.users.queries import require_user

router = APIRouter(tags=["adventures"])


@router.get("/adventures")
async def list_adventures(
    transaction: RequestTransaction,
    caller: SignedInCaller,
    parameters: Annotated[AdventureListParameters, Query()],
) -> OwnAdventurePage:
    return await fetch_own_adventures(transaction.session, caller.id, parameters)


@router.post("/adventures", status_code=HTTPStatus.CREATED)
async def create_adventure(
    transaction: RequestTransaction, caller: SignedInCaller, body: AdventureCreate
) -> OwnAdventure:
    return await service.create_adventure(transaction, caller.id, body)


@router.get("/adventures/{adventure_id}")
async def get_adventure(
    transaction: RequestTransaction, caller: SignedInCaller, adventure_id: UUID
) -> AdventureDetail:
    return await fetch_adventure_detail(
        transaction.session, adventure_id=adventure_id, viewer_id=caller.id
    )


@router.patch("/adventures/{adventure_id}")
async def update_adventure(
    transaction: RequestTransaction,
    caller: SignedInCaller,
    adventure_id: UUID,
    body: AdventureUpdate,
) -> OwnAdventure:
    await service.update_adventure(
        transaction, adventure_id=adventure_id, user_id=caller.id, changes=body
    )
    return await fetch_own_adventure(transaction.session, adventure_id)


@router.delete("/adventures/{adventure_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_adventure(
    transaction: RequestTransaction, caller: SignedInCaller, adventure_id: UUID
) -> None:
    await service.delete_adventure(transaction, adventure_id=adventure_id, user_id=caller.id)


@router.post("/adventures/{adventure_id}/stops")
async def add_adventure_stop(
    transaction: RequestTransaction, caller: SignedInCaller, adventure_id: UUID, body: StopCreate
) -> OwnAdventure:
    await service.add_stop(
        transaction, adventure_id=adventure_id, user_id=caller.id, framie_id=body.framie_id
    )
    return await fetch_own_adventure(transaction.session, adventure_id)


@router.post("/adventures/{adventure_id}/start")
async def start_adventure(
    transaction: RequestTransaction, caller: SignedInCaller, adventure_id: UUID
) -> StartedAdventure:
    rewards = await service.start_adventure(
        transaction, adventure_id=adventure_id, user_id=caller.id
    )
    adventure = await fetch_own_adventure(transaction.session, adventure_id)
    return StartedAdventure(**dict(adventure), rewards=rewards)


@router.post("/adventures/{adventure_id}/copy", status_code=HTTPStatus.CREATED)
async def copy_adventure(
    transaction: RequestTransaction, caller: SignedInCaller, adventure_id: UUID, body: AdventureCopy
) -> OwnAdventure:
    return await copying.copy_adventure(
        transaction, source_id=adventure_id, copy_id=body.id, user_id=caller.id
    )


@router.get(
    "/adventures/{adventure_id}/gpx",
    responses={
        HTTPStatus.OK: {"content": {GpxResponse.media_type: {"schema": {"type": "string"}}}}
    },
    response_class=Response,
)
async def export_adventure_gpx(
    transaction: RequestTransaction, caller: SignedInCaller, adventure_id: UUID
) -> GpxResponse:
    adventure = await fetch_adventure_detail(
        transaction.session, adventure_id=adventure_id, viewer_id=caller.id
    )
    headers = {"Content-Disposition": 'attachment; filename="adventure.gpx"'}
    return GpxResponse(build_adventure_gpx(adventure), headers=headers)


@router.get("/users/{user_id}/adventures")
async def list_user_adventures(
    transaction: RequestTransaction, caller: SignedInCaller, user_id: UUID, page: PageQuery
) -> Page[PublicAdventureSummary]:
    await require_user(transaction.session, user_id)
    return await fetch_user_adventures(
        transaction.session, owner_id=user_id, viewer_id=caller.id, page=page
    )
