"""The moderators' two lists: reported targets and hidden targets."""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, func, select, text, tuple_
from sqlalchemy.dialects.postgresql import array
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from framewalk.collections.models import Collection
from framewalk.collections.queries import SELECT_COLLECTION_SUMMARIES
from framewalk.framies.models import Framie
from framewalk.moderation.models import IS_OPEN_REPORT, HiddenTarget, Report, ReportState
from framewalk.moderation.schemas import ModerationItem, ReasonCount, TargetPreview
from framewalk.pagination import Page, PageParameters, fetch_page_rows
from framewalk.users.models import User
from framewalk.users.queries import build_user_bundle

MAX_REASON_COUNT = 10


async def fetch_queue_page(session: AsyncSession, page: PageParameters) -> Page[ModerationItem]:
    """List each target that has open reports once, at the time of the first of them."""
    earlier = aliased(Report)
    has_earlier_report = exists().where(
        earlier.target_id == Report.target_id,
        earlier.state == ReportState.OPEN,
        tuple_(earlier.created_at, earlier.id) < tuple_(Report.created_at, Report.id),
    )
    statement = select(
        Report.target_type, Report.target_id, Report.created_at.label("listed_at")
    ).where(text(IS_OPEN_REPORT), ~has_earlier_report)
    rows, next_cursor = await fetch_page_rows(
        session, statement, page, timestamp_column=Report.created_at, id_column=Report.id
    )
    return Page(items=await _build_items(session, rows, ReportState.OPEN), next_cursor=next_cursor)


async def fetch_hidden_page(session: AsyncSession, page: PageParameters) -> Page[ModerationItem]:
    statement = select(
        HiddenTarget.target_type, HiddenTarget.target_id, HiddenTarget.hidden_at.label("listed_at")
    )
    rows, next_cursor = await fetch_page_rows(
        session,
        statement,
        page,
        timestamp_column=HiddenTarget.hidden_at,
        id_column=HiddenTarget.target_id,
    )
    items = await _build_items(session, rows, ReportState.ACTIONED)
    return Page(items=items, next_cursor=next_cursor)


async def _build_items(
    session: AsyncSession, rows: Sequence[Row[*tuple[Any, ...]]], report_state: ReportState
) -> list[ModerationItem]:
    target_ids = [row.target_id for row in rows]
    previews = await _fetch_previews(session, target_ids)
    reasons = await _fetch_reasons(session, target_ids, report_state)
    return [
        ModerationItem(
            target_type=row.target_type,
            target_id=row.target_id,
            preview=previews[row.target_id],
            report_count=sum(reason.report_count for reason in reasons[row.target_id]),
            reasons=reasons[row.target_id][:MAX_REASON_COUNT],
            listed_at=row.listed_at,
        )
        for row in rows
        # A target can be deleted between the two queries.
        if row.target_id in previews
    ]


async def _fetch_previews(
    session: AsyncSession, target_ids: list[UUID]
) -> dict[UUID, TargetPreview]:
    framies = await session.execute(
        select(
            Framie.id,
            Framie.title,
            Framie.description,
            Framie.place_label,
            array([Framie.cover_path]).label("photo_paths"),
            build_user_bundle("owner"),
        )
        .outerjoin_from(Framie, User)
        .where(Framie.id.in_(target_ids))
    )
    previews = {framie.id: TargetPreview.model_validate(framie) for framie in framies}
    for collection in await session.execute(
        SELECT_COLLECTION_SUMMARIES.where(Collection.id.in_(target_ids))
    ):
        previews[collection.id] = TargetPreview(
            title=collection.title,
            description="",
            place_label=None,
            photo_paths=collection.preview_photo_paths,
            owner=collection.owner,
        )
    return previews


async def _fetch_reasons(
    session: AsyncSession, target_ids: list[UUID], report_state: ReportState
) -> dict[UUID, list[ReasonCount]]:
    rows = await session.execute(
        select(Report.target_id, Report.reason, func.count().label("report_count"))
        .where(Report.target_id.in_(target_ids), Report.state == report_state)
        .group_by(Report.target_id, Report.reason)
        .order_by(func.count().desc(), Report.reason)
    )
    reasons = defaultdict(list)
    for row in rows:
        reasons[row.target_id].append(ReasonCount.model_validate(row))
    return reasons
