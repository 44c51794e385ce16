"""A moderator's decisions. Each one can be repeated without a further effect."""

from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.collections.models import Collection, CollectionStatus
from framewalk.collections.queries import build_collection_not_found_error
from framewalk.collections.visibility import IS_PUBLIC, IS_UNDER_MODERATION
from framewalk.framies.removal import hide_framie, restore_framie
from framewalk.live.events import LiveEventKind, publish_event
from framewalk.moderation.models import HiddenTarget, Report, ReportState, ReportTargetType
from framewalk.moderation.reports import publish_queue_change
from framewalk.transaction import Transaction


async def hide_target(
    transaction: Transaction, target_type: ReportTargetType, target_id: UUID
) -> None:
    session = transaction.session
    if target_type is ReportTargetType.FRAMIE:
        await hide_framie(transaction, target_id)
    else:
        await _set_collection_status(session, target_id, CollectionStatus.HIDDEN)
    await session.execute(
        insert(HiddenTarget)
        .values(target_type=target_type, target_id=target_id, hidden_at=transaction.now)
        .on_conflict_do_nothing()
    )
    await _change_report_state(
        session, target_type, target_id, old_state=ReportState.OPEN, new_state=ReportState.ACTIONED
    )
    await publish_event(session, LiveEventKind.MODERATION_CHANGED, user_id=None)


async def restore_target(
    transaction: Transaction, target_type: ReportTargetType, target_id: UUID
) -> None:
    session = transaction.session
    if target_type is ReportTargetType.FRAMIE:
        await restore_framie(transaction, target_id)
    else:
        await _set_collection_status(session, target_id, CollectionStatus.VISIBLE)
    await session.execute(delete(HiddenTarget).where(HiddenTarget.target_id == target_id))
    await _change_report_state(
        session,
        target_type,
        target_id,
        old_state=ReportState.ACTIONED,
        new_state=ReportState.DISMISSED,
    )
    await publish_event(session, LiveEventKind.MODERATION_CHANGED, user_id=None)


async def dismiss_reports(
    session: AsyncSession, target_type: ReportTargetType, target_id: UUID
) -> None:
    await _change_report_state(
        session, target_type, target_id, old_state=ReportState.OPEN, new_state=ReportState.DISMISSED
    )
    await publish_queue_change(session)


async def _set_collection_status(
    session: AsyncSession, collection_id: UUID, status: CollectionStatus
) -> None:
    updated_id = await session.scalar(
        update(Collection)
        .where(Collection.id == collection_id, IS_PUBLIC | IS_UNDER_MODERATION)
        .values(status=status)
        .returning(Collection.id)
    )
    if updated_id is None:
        raise build_collection_not_found_error()


async def _change_report_state(
    session: AsyncSession,
    target_type: ReportTargetType,
    target_id: UUID,
    *,
    old_state: ReportState,
    new_state: ReportState,
) -> None:
    await session.execute(
        update(Report)
        .where(
            Report.target_type == target_type,
            Report.target_id == target_id,
            Report.state == old_state,
        )
        .values(state=new_state)
    )
