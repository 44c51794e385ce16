from collections.abc import Mapping, Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, delete, insert, select, union
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from framewalk.adventures.models import Adventure, AdventureStatus, AdventureStop
from framewalk.adventures.progress import update_progress
from framewalk.adventures.queries import build_adventure_not_found_error, fetch_own_adventure
from framewalk.adventures.schemas import (
    MAX_STOP_COUNT,
    MIN_STOP_COUNT,
    AdventureCreate,
    AdventureUpdate,
    OwnAdventure,
)
from framewalk.errors import ConflictError, ErrorCode, ForbiddenError
from framewalk.framies.models import Framie, FramieStatus
from framewalk.framies.queries import build_framie_not_found_error
from framewalk.idempotency import create_once
from framewalk.locking import lock_framies, lock_selected_rows
from framewalk.matches.models import Match
from framewalk.points.schemas import Rewards
from framewalk.schemas import Visibility
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller
from framewalk.users.models import User


async def create_adventure(
    transaction: Transaction, owner_id: UUID, draft: AdventureCreate
) -> OwnAdventure:
    framies = await lock_framies(transaction.session, draft.framie_ids, is_shared=True)
    await lock_caller(transaction.session, owner_id)

    async def create() -> OwnAdventure:
        _validate_framies(draft.framie_ids, framies)
        adventure = Adventure(id=draft.id, owner_id=owner_id, title=draft.title)
        return await insert_adventure(transaction, adventure, draft.framie_ids)

    return await create_once(
        transaction,
        key=draft.id,
        user_id=owner_id,
        operation="create_adventure",
        response_type=OwnAdventure,
        create=create,
    )


async def insert_adventure(
    transaction: Transaction, adventure: Adventure, framie_ids: Sequence[UUID]
) -> OwnAdventure:
    """The framies and the owner must be locked."""
    adventure.created_at = transaction.now
    transaction.session.add(adventure)
    await _insert_stops(transaction, adventure, framie_ids)
    return await fetch_own_adventure(transaction.session, adventure.id)


async def update_adventure(
    transaction: Transaction, *, adventure_id: UUID, user_id: UUID, changes: AdventureUpdate
) -> None:
    session = transaction.session
    framies = await lock_framies(session, changes.framie_ids or [], is_shared=True)
    adventure = await _lock_own_adventure(session, adventure_id=adventure_id, user_id=user_id)
    if changes.framie_ids is not None:
        await _replace_stops(transaction, adventure, changes.framie_ids, framies)
    if changes.title is not None:
        adventure.title = changes.title
    if changes.visibility is not None:
        adventure.visibility = changes.visibility


async def add_stop(
    transaction: Transaction, *, adventure_id: UUID, user_id: UUID, framie_id: UUID
) -> None:
    """Append `framie_id` to a draft, unless it is already a stop."""
    session = transaction.session
    framies = await lock_framies(session, [framie_id], is_shared=True)
    adventure = await _lock_own_adventure(session, adventure_id=adventure_id, user_id=user_id)
    _validate_draft_status(adventure)
    positions = await _fetch_stop_positions(session, adventure_id)
    if framie_id in positions:
        return
    _validate_framies([framie_id], framies)
    if len(positions) >= MAX_STOP_COUNT:
        message = f"adventure_id={adventure_id} already has {MAX_STOP_COUNT=} stops"
        raise ConflictError(ErrorCode.TOO_MANY_STOPS, message)
    adventure.completion_points = None
    next_position = max(positions.values(), default=-1) + 1
    await _insert_stops(transaction, adventure, [framie_id], first_position=next_position)


async def start_adventure(
    transaction: Transaction, *, adventure_id: UUID, user_id: UUID
) -> Rewards:
    """Starting again changes nothing, so a client can retry after a lost response."""
    adventure = await _lock_own_adventure(
        transaction.session, adventure_id=adventure_id, user_id=user_id
    )
    if adventure.status is not AdventureStatus.DRAFT:
        return Rewards()
    if adventure.stop_count < MIN_STOP_COUNT:
        message = f"stop_count={adventure.stop_count} is below {MIN_STOP_COUNT=}"
        raise ConflictError(ErrorCode.TOO_FEW_STOPS, message)
    adventure.status = AdventureStatus.ACTIVE
    adventure.started_at = transaction.now
    return await update_progress(transaction, [adventure_id])


def select_copier_ids(source_condition: ColumnElement[bool]) -> Select[UUID]:
    copy = aliased(Adventure)
    return select(copy.owner_id).where(copy.copied_from_id == Adventure.id, source_condition)


async def delete_adventure(transaction: Transaction, *, adventure_id: UUID, user_id: UUID) -> None:
    """The matches and any completion award stay."""
    session = transaction.session
    # The foreign key clears copied_from_id in the copies, so their owners are locked too.
    copier_ids = select_copier_ids((Adventure.id == adventure_id) & (Adventure.owner_id == user_id))
    await lock_selected_rows(
        session, user_query=union(select(User.id).where(User.id == user_id), copier_ids)
    )
    await session.delete(
        await _lock_own_adventure(session, adventure_id=adventure_id, user_id=user_id)
    )


async def _lock_own_adventure(
    session: AsyncSession, *, adventure_id: UUID, user_id: UUID
) -> Adventure:
    await lock_caller(session, user_id)
    adventure = await session.get(Adventure, adventure_id, populate_existing=True)
    if adventure is not None and adventure.owner_id == user_id:
        return adventure
    if adventure is not None and adventure.visibility is Visibility.PUBLIC:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"adventure_id={adventure_id} has another owner")
    raise build_adventure_not_found_error(adventure_id)


def _validate_draft_status(adventure: Adventure) -> None:
    if adventure.status is not AdventureStatus.DRAFT:
        message = f"the stops of an adventure with status={adventure.status} are frozen"
        raise ConflictError(ErrorCode.ADVENTURE_NOT_DRAFT, message)


def _validate_framies(framie_ids: Sequence[UUID], locked_framies: Mapping[UUID, Framie]) -> None:
    for framie_id in framie_ids:
        framie = locked_framies.get(framie_id)
        if framie is None or framie.status is not FramieStatus.VISIBLE:
            raise build_framie_not_found_error(framie_id)


async def _fetch_stop_positions(session: AsyncSession, adventure_id: UUID) -> dict[UUID, int]:
    rows = await session.execute(
        select(AdventureStop.framie_id, AdventureStop.position).where(
            AdventureStop.adventure_id == adventure_id
        )
    )
    return {row.framie_id: row.position for row in rows}


async def _replace_stops(
    transaction: Transaction,
    adventure: Adventure,
    framie_ids: Sequence[UUID],
    locked_framies: Mapping[UUID, Framie],
) -> None:
    """A stop whose framie is hidden can be kept and moved, but not added."""
    _validate_draft_status(adventure)
    previous_ids = set(await _fetch_stop_positions(transaction.session, adventure.id))
    added_ids = [framie_id for framie_id in framie_ids if framie_id not in previous_ids]
    _validate_framies(added_ids, locked_framies)
    if set(framie_ids) != previous_ids:
        # An award remembered from before a reopening belongs to the previous stops.
        adventure.completion_points = None
    await transaction.session.execute(
        delete(AdventureStop).where(AdventureStop.adventure_id == adventure.id)
    )
    await _insert_stops(transaction, adventure, framie_ids)


async def _insert_stops(
    transaction: Transaction,
    adventure: Adventure,
    framie_ids: Sequence[UUID],
    *,
    first_position: int = 0,
) -> None:
    result = await transaction.session.execute(
        select(Framie.id, Framie.status, Match.id.label("match_id"))
        .outerjoin(Match, (Match.framie_id == Framie.id) & (Match.user_id == adventure.owner_id))
        .where(Framie.id.in_(framie_ids))
    )
    stops = [
        {
            "adventure_id": adventure.id,
            "framie_id": row.id,
            "position": first_position + framie_ids.index(row.id),
            "is_available": row.status is FramieStatus.VISIBLE,
            "match_id": row.match_id,
        }
        for row in result
    ]
    if stops:
        await transaction.session.execute(
            insert(AdventureStop).execution_options(render_nulls=True), stops
        )
    await update_progress(transaction, [adventure.id])
