from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from framewalk.errors import ConflictError, ErrorCode, ForbiddenError
from framewalk.framies.models import Framie, FramieStatus
from framewalk.framies.queries import (
    IS_POSITION_LOCKED,
    build_framie_not_found_error,
    fetch_framie_detail,
)
from framewalk.framies.quota import fetch_framie_quota
from framewalk.framies.schemas import CreatedFramie, FramieCreate, FramieUpdate
from framewalk.geo import Position
from framewalk.idempotency import create_once
from framewalk.locking import lock_framie
from framewalk.media.attachments import attach_media, release_media
from framewalk.places.labels import find_place_label
from framewalk.points.ledger import award_points
from framewalk.points.medals import award_medals
from framewalk.points.models import MedalCode, PointEventKind
from framewalk.points.schemas import Rewards
from framewalk.text import normalize_search_text
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller
from framewalk.users.models import User


async def insert_framie(
    transaction: Transaction,
    draft: FramieCreate,
    *,
    creator_id: UUID | None = None,
    cover_credit: str | None = None,
) -> Framie:
    """Store a labelled framie without awarding points. Its cover must be attached already."""
    framie = await transaction.session.scalar(
        insert(Framie)
        .values(
            **draft.model_dump(),
            **find_place_label(Position(draft.lat, draft.lng))._asdict(),
            search_text=normalize_search_text(draft.title),
            creator_id=creator_id,
            cover_credit=cover_credit,
            created_at=transaction.now,
            updated_at=transaction.now,
        )
        .on_conflict_do_nothing()
        .returning(Framie)
    )
    if framie is None:
        raise ConflictError(ErrorCode.ID_CONFLICT, f"id={draft.id} is already in use")
    return framie


async def create_framie(
    transaction: Transaction, creator_id: UUID, draft: FramieCreate
) -> CreatedFramie:
    creator = await lock_caller(transaction.session, creator_id)
    return await create_once(
        transaction,
        key=draft.id,
        user_id=creator_id,
        operation="create_framie",
        response_type=CreatedFramie,
        create=lambda: _insert_rewarded_framie(transaction, creator, draft),
    )


async def _insert_rewarded_framie(
    transaction: Transaction, creator: User, draft: FramieCreate
) -> CreatedFramie:
    await attach_media(transaction, owner_id=creator.id, path=draft.cover_path)
    framie = await insert_framie(transaction, draft, creator_id=creator.id)
    rewards = Rewards(new_medals=await award_medals(transaction, creator.id, MedalCode.CREATOR_10))
    quota = await fetch_framie_quota(transaction, creator.id)
    if quota.next_points > 0:
        event = await award_points(
            transaction,
            creator,
            kind=PointEventKind.FRAMIE_CREATED,
            points=quota.next_points,
            ref_id=framie.id,
            subject_title=framie.title,
        )
        rewards.point_events.append(event)
    detail = await fetch_framie_detail(
        transaction.session, framie_id=framie.id, viewer_id=creator.id
    )
    return CreatedFramie(**dict(detail), rewards=rewards)


async def lock_own_framie(transaction: Transaction, *, framie_id: UUID, user_id: UUID) -> Framie:
    framie = await lock_framie(transaction.session, framie_id)
    if framie is not None and framie.creator_id == user_id:
        return framie
    if framie is not None and framie.status is FramieStatus.VISIBLE:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"framie_id={framie_id} has another creator")
    raise build_framie_not_found_error(framie_id)


async def update_framie(
    transaction: Transaction, *, framie_id: UUID, user_id: UUID, changes: FramieUpdate
) -> None:
    framie = await lock_own_framie(transaction, framie_id=framie_id, user_id=user_id)
    await lock_caller(transaction.session, user_id)
    position = Position(
        framie.lat if changes.lat is None else changes.lat,
        framie.lng if changes.lng is None else changes.lng,
    )
    if position != framie.position:
        await _move_framie(transaction, framie, position)
    if changes.title is not None:
        framie.title = changes.title
    if changes.description is not None:
        framie.description = changes.description
    if changes.category is not None:
        framie.category = changes.category
    if changes.cover_path is not None and changes.cover_path != framie.cover_path:
        await attach_media(transaction, owner_id=user_id, path=changes.cover_path)
        previous_path = framie.cover_path
        framie.cover_path = changes.cover_path
        await release_media(transaction, [previous_path])
    framie.updated_at = transaction.now


async def _move_framie(transaction: Transaction, framie: Framie, position: Position) -> None:
    is_locked = await transaction.session.scalar(
        select(Framie.id).where(Framie.id == framie.id, IS_POSITION_LOCKED)
    )
    if is_locked:
        message = f"another user has matched framie_id={framie.id} or has it as an active stop"
        raise ConflictError(ErrorCode.FRAMIE_POSITION_LOCKED, message)
    framie.lat, framie.lng = position
    framie.place_label, framie.country_code = find_place_label(position)
