from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from framewalk.auth.dependencies import SignedInCaller
from framewalk.framies import removal, service
from framewalk.framies.duplicates import find_duplicates
from framewalk.framies.models import Category
from framewalk.framies.queries import fetch_framie_detail, fetch_own_framies
from framewalk.framies.quota import fetch_framie_quota
from framewalk.framies.schemas import (
    CreatedFramie,
    DuplicateFramies,
    DuplicateParameters,
    FramieCreate,
    FramieDetail,
    FramieQuota,
    FramieSummary,
    FramieUpdate,
    OwnFramie,
)
from framewalk.framies.viewport import fetch_viewport_json, parse_bounding_box
from framewalk.geo import Position
from framewalk.json_rows import RawJsonResponse, TruncatedList
from framewalk.pagination import Page, PageQuery
from framewalk.transaction import RequestTransaction

router = APIRouter(tags=["framies"])


@router.get("/framies", response_model=TruncatedList[FramieSummary])
async def list_framies(
    transaction: RequestTransaction,
    caller: SignedInCaller,
    bbox: Annotated[str, Query(max_length=200, description="west,south,east,north")],
    category: Category | None = None,
) -> RawJsonResponse:
    """The 200 most matched framies in `bbox`. West exceeds east across the antimeridian."""
    content = await fetch_viewport_json(
        transaction.session, viewer_id=caller.id, box=parse_bounding_box(bbox), category=category
    )
    return RawJsonResponse(content)


@router.post("/framies", status_code=HTTPStatus.CREATED)
async def create_framie(
    transaction: RequestTransaction, caller: SignedInCaller, body: FramieCreate
) -> CreatedFramie:
    return await service.create_framie(transaction, caller.id, body)


@router.get("/framies/duplicates")
async def list_duplicate_framies(
    transaction: RequestTransaction,
    caller: SignedInCaller,
    parameters: Annotated[DuplicateParameters, Query()],
) -> DuplicateFramies:
    """Framies within 30 m with a similar title. `excludedId` is the framie being edited."""
    items = await find_duplicates(
        transaction.session,
        title=parameters.title,
        position=Position(parameters.lat, parameters.lng),
        viewer_id=caller.id,
        excluded_id=parameters.excluded_id,
    )
    return DuplicateFramies(items=items)


@router.get("/framies/{framie_id}")
async def get_framie(
    transaction: RequestTransaction, caller: SignedInCaller, framie_id: UUID
) -> FramieDetail:
    return await fetch_framie_detail(transaction.session, framie_id=framie_id, viewer_id=caller.id)


@router.patch("/framies/{framie_id}")
async def update_framie(
    transaction: RequestTransaction, caller: SignedInCaller, framie_id: UUID, body: FramieUpdate
) -> FramieDetail:
    await service.update_framie(transaction, framie_id=framie_id, user_id=caller.id, changes=body)
    return await fetch_framie_detail(transaction.session, framie_id=framie_id, viewer_id=caller.id)


@router.delete("/framies/{framie_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_framie(
    transaction: RequestTransaction, caller: SignedInCaller, framie_id: UUID
) -> None:
    await removal.delete_framie(transaction, framie_id=framie_id, user_id=caller.id)


@router.get("/me/framies")
async def list_own_framies(
    transaction: RequestTransaction, caller: SignedInCaller, page: PageQuery
) -> Page[OwnFramie]:
    return await fetch_own_framies(transaction.session, caller.id, page)


@router.get("/me/framie-quota")
async def get_framie_quota(transaction: RequestTransaction, caller: SignedInCaller) -> FramieQuota:
    return await fetch_framie_quota(transaction, caller.id)
