from typing import Annotated

from fastapi import APIRouter, Query

from framewalk.adventures.public import build_public_summaries, select_public_adventures
from framewalk.adventures.schemas import PublicAdventureSummary
from framewalk.auth.dependencies import SignedInCaller
from framewalk.collections.queries import SELECT_COLLECTION_SUMMARIES
from framewalk.collections.schemas import CollectionSummary
from framewalk.collections.visibility import IS_PUBLIC
from framewalk.framies.queries import select_framie_summaries
from framewalk.framies.schemas import FramieSummary
from framewalk.pagination import Page
from framewalk.search import sources
from framewalk.search.results import SearchParameters, fetch_search_rows
from framewalk.transaction import RequestTransaction
from framewalk.users.queries import select_user_list_items
from framewalk.users.schemas import UserListItem

SearchQuery = Annotated[SearchParameters, Query()]

router = APIRouter(prefix="/search", tags=["search"])


@router.get("/users")
async def search_users(
    search: SearchQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[UserListItem]:
    """Search handles and display names. A leading "@" is ignored."""
    search.q = search.q.removeprefix("@")
    statement = select_user_list_items(caller.id)
    rows, next_cursor = await fetch_search_rows(
        transaction.session, statement, sources.USERS, search, viewer_id=caller.id
    )
    return Page(items=[UserListItem.model_validate(row) for row in rows], next_cursor=next_cursor)


@router.get("/adventures")
async def search_adventures(
    search: SearchQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[PublicAdventureSummary]:
    statement = select_public_adventures(caller.id)
    rows, next_cursor = await fetch_search_rows(
        transaction.session, statement, sources.ADVENTURES, search, viewer_id=caller.id
    )
    items = await build_public_summaries(transaction.session, rows, caller.id)
    return Page(items=items, next_cursor=next_cursor)


@router.get("/collections")
async def search_collections(
    search: SearchQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[CollectionSummary]:
    statement = SELECT_COLLECTION_SUMMARIES.where(IS_PUBLIC)
    rows, next_cursor = await fetch_search_rows(
        transaction.session, statement, sources.COLLECTIONS, search, viewer_id=caller.id
    )
    items = [CollectionSummary.model_validate(row) for row in rows]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/framies")
async def search_framies(
    search: SearchQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[FramieSummary]:
    statement = select_framie_summaries(caller.id)
    rows, next_cursor = await fetch_search_rows(
        transaction.session, statement, sources.FRAMIES, search, viewer_id=caller.id
    )
    return Page(items=[FramieSummary.model_validate(row) for row in rows], next_cursor=next_cursor)
