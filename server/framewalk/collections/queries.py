from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, case, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.collections.models import Collection, CollectionItem
from framewalk.collections.schemas import CollectionDetail, CollectionPhoto, CollectionSummary
from framewalk.errors import ErrorCode, NotFoundError
from framewalk.framies.models import Framie, FramieStatus
from framewalk.matches.models import Match
from framewalk.pagination import Page, PageParameters, fetch_page
from framewalk.places.countries import COUNTRY_NAMES
from framewalk.transaction import Transaction
from framewalk.users.models import User
from framewalk.users.queries import build_user_bundle

PREVIEW_PHOTO_COUNT = 4

_IS_OWN_ITEM = CollectionItem.collection_id == Collection.id
_PREVIEW_ITEMS = (
    select(CollectionItem.match_id, CollectionItem.position)
    .where(_IS_OWN_ITEM)
    .order_by(CollectionItem.position)
    .limit(PREVIEW_PHOTO_COUNT)
    .correlate(Collection)
    .subquery()
)
_PREVIEW_PHOTO_PATHS = (
    select(Match.photo_path)
    .join(_PREVIEW_ITEMS, _PREVIEW_ITEMS.c.match_id == Match.id)
    .order_by(_PREVIEW_ITEMS.c.position)
)
SELECT_COLLECTION_SUMMARIES: Select[*tuple[Any, ...]] = select(
    Collection.id,
    Collection.title,
    Collection.visibility,
    Collection.status,
    Collection.created_at,
    select(func.count()).where(_IS_OWN_ITEM).label("photo_count"),
    func.array(_PREVIEW_PHOTO_PATHS.scalar_subquery()).label("preview_photo_paths"),
    build_user_bundle("owner"),
).join_from(Collection, User)
_IS_TITLE_HIDDEN = (Framie.status == FramieStatus.HIDDEN) | Framie.is_deleted_while_hidden
_SELECT_PHOTOS = (
    select(
        CollectionItem.match_id,
        Match.photo_path,
        case((Framie.status == FramieStatus.VISIBLE, Framie.id)).label("framie_id"),
        case((~_IS_TITLE_HIDDEN, Framie.title)).label("framie_title"),
        Framie.place_label,
        Framie.country_code,
    )
    .join_from(CollectionItem, Match)
    .join_from(Match, Framie)
    .order_by(CollectionItem.position)
)


def build_collection_not_found_error() -> NotFoundError:
    return NotFoundError(ErrorCode.COLLECTION_NOT_FOUND, "collection does not exist")


async def fetch_collection_page(
    session: AsyncSession, page: PageParameters, *conditions: ColumnElement[bool]
) -> Page[CollectionSummary]:
    return await fetch_page(
        session,
        SELECT_COLLECTION_SUMMARIES.where(*conditions),
        page,
        item_type=CollectionSummary,
        timestamp_column=Collection.created_at,
        id_column=Collection.id,
    )


async def fetch_collection_detail(
    transaction: Transaction, *conditions: ColumnElement[bool], viewer_id: UUID | None
) -> CollectionDetail:
    """Return the collection that satisfies `conditions`, or raise NotFoundError."""
    session = transaction.session
    statement = SELECT_COLLECTION_SUMMARIES.add_columns(
        Collection.share_slug,
        case((Collection.owner_id == viewer_id, Collection.adventure_id)).label("adventure_id"),
    )
    row = (await session.execute(statement.where(*conditions))).mappings().first()
    if row is None:
        raise build_collection_not_found_error()
    photos = await session.execute(_SELECT_PHOTOS.where(CollectionItem.collection_id == row["id"]))
    items = [CollectionPhoto.model_validate(photo) for photo in photos]
    country_codes = dict.fromkeys(item.country_code for item in items)
    share_url = f"{transaction.resources.settings.public_url}/c/{row['share_slug']}"
    return CollectionDetail(
        **row,
        share_url=share_url,
        poster_url=f"{share_url}/poster.jpg",
        country_names=[COUNTRY_NAMES[code] for code in country_codes if code],
        items=items,
    )
