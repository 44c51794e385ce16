"""Changes to collections. The lock on the owner's row serialises them."""

import secrets
from uuid import UUID

from sqlalchemy import delete, exists, insert, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure
from framewalk.collections.models import Collection, CollectionItem
from framewalk.collections.queries import build_collection_not_found_error, fetch_collection_detail
from framewalk.collections.schemas import CollectionCreate, CollectionUpdate, SavedCollection
from framewalk.collections.visibility import build_public_filter
from framewalk.errors import ConflictError, ErrorCode, ForbiddenError, NotFoundError
from framewalk.matches.models import Match
from framewalk.moderation.cleanup import delete_moderation_records
from framewalk.points.collection_awards import update_collection_award
from framewalk.schemas import Visibility
from framewalk.transaction import Transaction
from framewalk.users.models import User

SHARE_SLUG_BYTES = 12
HAS_PHOTOS = exists().where(CollectionItem.collection_id == Collection.id)


async def create_collection(
    transaction: Transaction, owner: User, fields: CollectionCreate
) -> SavedCollection:
    session = transaction.session
    if fields.adventure_id is not None:
        await _require_own_adventure(session, owner_id=owner.id, adventure_id=fields.adventure_id)
    collection = Collection(
        id=fields.id,
        owner_id=owner.id,
        title=fields.title,
        visibility=fields.visibility,
        adventure_id=fields.adventure_id,
        # Hexadecimal, because chat apps drop a final "-" or "_" from a link.
        share_slug=secrets.token_hex(SHARE_SLUG_BYTES),
        created_at=transaction.now,
    )
    session.add(collection)
    await _replace_photos(session, collection, fields.match_ids)
    return await _award_and_fetch_collection(transaction, owner, collection)


async def update_collection(
    transaction: Transaction, owner: User, collection_id: UUID, fields: CollectionUpdate
) -> SavedCollection:
    session = transaction.session
    collection = await _fetch_own_collection(session, owner, collection_id)
    if fields.title is not None:
        collection.title = fields.title
    if fields.match_ids is not None:
        await _replace_photos(session, collection, fields.match_ids)
    if fields.visibility is not None:
        collection.visibility = fields.visibility
    if fields.visibility is Visibility.PUBLIC and not await session.scalar(
        select(HAS_PHOTOS).select_from(Collection).where(Collection.id == collection_id)
    ):
        raise ConflictError(ErrorCode.COLLECTION_EMPTY, "a public collection needs a photo")
    return await _award_and_fetch_collection(transaction, owner, collection)


async def delete_collection(session: AsyncSession, owner: User, collection_id: UUID) -> None:
    await session.delete(await _fetch_own_collection(session, owner, collection_id))
    await session.flush()
    await delete_moderation_records(session, [collection_id])


async def delete_user_collections(session: AsyncSession, owner_id: UUID) -> None:
    collection_ids = await session.scalars(
        delete(Collection).where(Collection.owner_id == owner_id).returning(Collection.id)
    )
    await delete_moderation_records(session, collection_ids.all())


async def remove_match_from_collections(transaction: Transaction, match_id: UUID) -> None:
    """Remove the match's photo from every collection. A collection left empty becomes private."""
    session = transaction.session
    collection_ids = await session.scalars(
        delete(CollectionItem)
        .where(CollectionItem.match_id == match_id)
        .returning(CollectionItem.collection_id)
    )
    await session.execute(
        update(Collection)
        .where(Collection.id.in_(collection_ids.all()), ~HAS_PHOTOS)
        .values(visibility=Visibility.PRIVATE)
    )


async def _fetch_own_collection(
    session: AsyncSession, owner: User, collection_id: UUID
) -> Collection:
    is_readable = (Collection.owner_id == owner.id) | build_public_filter(owner.id)
    collection = await session.scalar(
        select(Collection).where(Collection.id == collection_id, is_readable)
    )
    if collection is None:
        raise build_collection_not_found_error()
    if collection.owner_id != owner.id:
        raise ForbiddenError(
            ErrorCode.FORBIDDEN, f"collection_id={collection_id} has another owner"
        )
    return collection


async def _require_own_adventure(
    session: AsyncSession, *, owner_id: UUID, adventure_id: UUID
) -> None:
    is_owned = exists().where(Adventure.id == adventure_id, Adventure.owner_id == owner_id)
    if not await session.scalar(select(is_owned)):
        message = f"adventure_id={adventure_id} is not an adventure of the caller"
        raise NotFoundError(ErrorCode.ADVENTURE_NOT_FOUND, message)


async def _replace_photos(
    session: AsyncSession, collection: Collection, match_ids: list[UUID]
) -> None:
    owned_ids = await session.scalars(
        select(Match.id).where(Match.id.in_(match_ids), Match.user_id == collection.owner_id)
    )
    if unknown_ids := set(match_ids) - set(owned_ids):
        message = f"match_id={min(unknown_ids)} is not a match of the caller"
        raise NotFoundError(ErrorCode.MATCH_NOT_FOUND, message)
    await session.execute(
        delete(CollectionItem).where(CollectionItem.collection_id == collection.id)
    )
    await session.execute(
        insert(CollectionItem),
        [
            {"collection_id": collection.id, "match_id": match_id, "position": position}
            for position, match_id in enumerate(match_ids)
        ],
    )


async def _award_and_fetch_collection(
    transaction: Transaction, owner: User, collection: Collection
) -> SavedCollection:
    rewards = await update_collection_award(transaction, owner, collection)
    detail = await fetch_collection_detail(
        transaction, Collection.id == collection.id, viewer_id=owner.id
    )
    return SavedCollection(**dict(detail), rewards=rewards)
