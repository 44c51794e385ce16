from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from framewalk.auth.dependencies import SignedInCaller
from framewalk.json_rows import RawJsonResponse, TruncatedList
from framewalk.matches import deletion, queries, service
from framewalk.matches.schemas import (
    CreatedMatch,
    LogbookEntry,
    LogbookParameters,
    LogbookPin,
    LogbookSummary,
    MatchCreate,
    MatchDetail,
)
from framewalk.pagination import Page
from framewalk.transaction import RequestTransaction

router = APIRouter(prefix="/matches", tags=["matches"])


@router.post("", status_code=HTTPStatus.CREATED)
async def create_match(
    transaction: RequestTransaction, caller: SignedInCaller, body: MatchCreate
) -> CreatedMatch:
    """Match a framie, or replace the photo of the caller's existing match."""
    return await service.create_match(transaction, caller.id, body)


@router.get("")
async def list_matches(
    transaction: RequestTransaction,
    caller: SignedInCaller,
    parameters: Annotated[LogbookParameters, Query()],
) -> Page[LogbookEntry]:
    """The caller's logbook, latest capture first."""
    return await queries.fetch_logbook_page(transaction.session, caller.id, parameters)


@router.get("/summary")
async def get_logbook_summary(
    transaction: RequestTransaction, caller: SignedInCaller
) -> LogbookSummary:
    return await queries.fetch_logbook_summary(transaction.session, caller.id)


@router.get("/pins", response_model=TruncatedList[LogbookPin])
async def list_logbook_pins(
    transaction: RequestTransaction, caller: SignedInCaller
) -> RawJsonResponse:
    """The caller's latest 10,000 matches, for the logbook map."""
    return RawJsonResponse(await queries.fetch_logbook_pins_json(transaction.session, caller.id))


@router.get("/{match_id}")
async def get_match(
    transaction: RequestTransaction, caller: SignedInCaller, match_id: UUID
) -> MatchDetail:
    session = transaction.session
    match = await queries.fetch_logbook_entry(session, match_id=match_id, user_id=caller.id)
    plan = await deletion.plan_deletion(session, caller.id, match)
    return MatchDetail(
        **dict(match),
        collections=await queries.fetch_match_collections(session, match_id),
        deletion_impact=plan.build_impact(),
    )


@router.delete("/{match_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_match(
    transaction: RequestTransaction, caller: SignedInCaller, match_id: UUID
) -> None:
    await deletion.delete_match(transaction, match_id=match_id, user_id=caller.id)
