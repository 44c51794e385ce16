from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from framewalk.auth.dependencies import SignedInCaller
from framewalk.collections import service
from framewalk.collections.models import Collection
from framewalk.collections.queries import fetch_collection_detail, fetch_collection_page
from framewalk.collections.schemas import (
    CollectionCreate,
    CollectionDetail,
    CollectionSummary,
    CollectionUpdate,
    SavedCollection,
    ShareSlug,
)
from framewalk.collections.visibility import build_public_filter, build_readable_filter
from framewalk.idempotency import create_once
from framewalk.pagination import Page, PageQuery
from framewalk.transaction import RequestTransaction
from framewalk.users.locking import lock_caller
from framewalk.users.queries import require_user

router = APIRouter(tags=["collections"])


@router.post("/collections", status_code=HTTPStatus.CREATED)
async def create_collection(
    body: CollectionCreate, caller: SignedInCaller, transaction: RequestTransaction
) -> SavedCollection:
    owner = await lock_caller(transaction.session, caller.id)
    return await create_once(
        transaction,
        key=body.id,
        user_id=caller.id,
        operation="create_collection",
        response_type=SavedCollection,
        create=lambda: service.create_collection(transaction, owner, body),
    )


@router.get("/collections")
async def list_collections(
    page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[CollectionSummary]:
    """List the caller's collections, private and hidden ones included."""
    return await fetch_collection_page(transaction.session, page, Collection.owner_id == caller.id)


@router.get("/users/{user_id}/collections")
async def list_user_collections(
    user_id: UUID, page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[CollectionSummary]:
    """List a user's public collections."""
    await require_user(transaction.session, user_id)
    return await fetch_collection_page(
        transaction.session, page, Collection.owner_id == user_id, build_public_filter(caller.id)
    )


@router.get("/collections/by-slug/{share_slug}")
async def get_collection_by_slug(
    share_slug: ShareSlug, caller: SignedInCaller, transaction: RequestTransaction
) -> CollectionDetail:
    return await fetch_collection_detail(
        transaction,
        Collection.share_slug == share_slug,
        build_readable_filter(caller),
        viewer_id=caller.id,
    )


@router.get("/collections/{collection_id}")
async def get_collection(
    collection_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> CollectionDetail:
    return await fetch_collection_detail(
        transaction,
        Collection.id == collection_id,
        build_readable_filter(caller),
        viewer_id=caller.id,
    )


@router.patch("/collections/{collection_id}")
async def update_collection(
    collection_id: UUID,
    body: CollectionUpdate,
    caller: SignedInCaller,
    transaction: RequestTransaction,
) -> SavedCollection:
    owner = await lock_caller(transaction.session, caller.id)
    return await service.update_collection(transaction, owner, collection_id, body)


@router.delete("/collections/{collection_id}", status_code=HTTPStatus.NO_CONTENT)
async def delete_collection(
    collection_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    owner = await lock_caller(transaction.session, caller.id)
    await service.delete_collection(transaction.session, owner, collection_id)
