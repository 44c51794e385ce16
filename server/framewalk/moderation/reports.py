from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.collections.models import Collection
from framewalk.collections.queries import build_collection_not_found_error
from framewalk.collections.visibility import IS_PUBLIC
from framewalk.errors import ErrorCode, InvalidInputError
from framewalk.framies.models import Framie
from framewalk.framies.queries import IS_VISIBLE, build_framie_not_found_error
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
    if await _lock_target(session, fields) == reporter_id:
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


async def _lock_target(session: AsyncSession, fields: ReportCreate) -> UUID | None:
    """Keep a public target from being hidden or deleted until the commit.

    Return its owner's id, which is None for an imported framie.
    """
    if fields.target_type is ReportTargetType.FRAMIE:
        result = await session.execute(
            select(Framie.creator_id)
            .where(Framie.id == fields.target_id, IS_VISIBLE)
            .with_for_update(read=True)
        )
        framie = result.first()
        if framie is None:
            raise build_framie_not_found_error(fields.target_id)
        return framie[0]

    owner_id = await session.scalar(
        select(Collection.owner_id)
        .where(Collection.id == fields.target_id, IS_PUBLIC)
        .with_for_update(read=True)
    )
    if owner_id is None:
        raise build_collection_not_found_error()
    return owner_id


async def publish_queue_change(session: AsyncSession) -> None:
    moderator_ids = await session.scalars(select(User.id).where(text(IS_MODERATOR)))
    await publish_events(
        session, [(LiveEventKind.MODERATION_CHANGED, user_id) for user_id in moderator_ids]
    )
