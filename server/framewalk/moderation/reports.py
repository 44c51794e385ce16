from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.collections.models import Collection
from framewalk.collections.queries import build_collection_not_found_error
from framewalk.collections.visibility import IS_PUBLIC
from framewalk.errors import ErrorCode, InvalidInputError, NotFoundError
from framewalk.framies.models import Framie, FramieStatus
from framewalk.idempotency import create_once
from framewalk.live.events import LiveEventKind, publish_events
from framewalk.locking import lock_framies
from framewalk.moderation.models import Report, ReportState, ReportTargetType
from framewalk.moderation.schemas import ReportCreate, ReportDetail
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller
from framewalk.users.models import IS_MODERATOR, User


async def create_report(
    transaction: Transaction, reporter_id: UUID, fields: ReportCreate
) -> ReportDetail:
    """Store a report, or return the reporter's open report on the same target."""
    session = transaction.session
    if fields.target_type is ReportTargetType.FRAMIE:
        await lock_framies(session, [fields.target_id], is_shared=True)
    await lock_caller(session, reporter_id)
    return await create_once(
        transaction,
        key=fields.id,
        user_id=reporter_id,
        operation="create_report",
        response_type=ReportDetail,
        create=lambda: _store_report(transaction, reporter_id, fields),
    )


async def _store_report(
    transaction: Transaction, reporter_id: UUID, fields: ReportCreate
) -> ReportDetail:
    session = transaction.session
    owner_id = await _lock_target_owner_id(session, fields)
    if owner_id is None:
        raise build_target_not_found_error(fields.target_type)
    if owner_id == reporter_id:
        message = f"target_id={fields.target_id} belongs to the caller"
        raise InvalidInputError(ErrorCode.SELF_TARGET, message)

    report = await session.scalar(
        select(Report).where(
            Report.target_id == fields.target_id,
            Report.reporter_id == reporter_id,
            Report.state == ReportState.OPEN,
        )
    )
    if report is None:
        report = Report(**dict(fields), reporter_id=reporter_id, created_at=transaction.now)
        session.add(report)
        await session.flush()
        await publish_queue_change(session)
    return ReportDetail.model_validate(report)


async def _lock_target_owner_id(session: AsyncSession, fields: ReportCreate) -> UUID | None:
    """Keep a public target from being hidden or deleted until the commit, and return its owner."""
    if fields.target_type is ReportTargetType.FRAMIE:
        return await session.scalar(
            select(Framie.creator_id)
            .where(Framie.id == fields.target_id, Framie.status == FramieStatus.VISIBLE)
            .with_for_update(read=True)
        )
    return await session.scalar(
        select(Collection.owner_id)
        .where(Collection.id == fields.target_id, IS_PUBLIC)
        .with_for_update(read=True)
    )


def build_target_not_found_error(target_type: ReportTargetType) -> NotFoundError:
    if target_type is ReportTargetType.FRAMIE:
        return NotFoundError(ErrorCode.FRAMIE_NOT_FOUND, "framie does not exist")
    return build_collection_not_found_error()


async def publish_queue_change(session: AsyncSession) -> None:
    moderator_ids = await session.scalars(select(User.id).where(text(IS_MODERATOR)))
    await publish_events(
        session, [(LiveEventKind.MODERATION_CHANGED, user_id) for user_id in moderator_ids]
    )
