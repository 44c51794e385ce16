from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from framewalk.auth.dependencies import SignedInCaller, require_moderator
from framewalk.moderation import actions, queue, reports
from framewalk.moderation.models import ReportTargetType
from framewalk.moderation.schemas import ModerationItem, ReportCreate, ReportDetail
from framewalk.pagination import Page, PageQuery
from framewalk.rate_limits.dependencies import limit_by_caller
from framewalk.rate_limits.service import REPORTS_PER_USER
from framewalk.transaction import RequestTransaction

router = APIRouter(tags=["moderation"])
moderator_router = APIRouter(prefix="/moderation", dependencies=[Depends(require_moderator)])


@router.post(
    "/reports", status_code=HTTPStatus.CREATED, dependencies=[limit_by_caller(REPORTS_PER_USER)]
)
async def create_report(
    body: ReportCreate, caller: SignedInCaller, transaction: RequestTransaction
) -> ReportDetail:
    """Report a framie or a collection. While a report is open, a second one returns the first."""
    return await reports.create_report(transaction, caller.id, body)


@moderator_router.get("/queue")
async def list_reported_targets(
    page: PageQuery, transaction: RequestTransaction
) -> Page[ModerationItem]:
    return await queue.fetch_queue_page(transaction.session, page)


@moderator_router.get("/hidden")
async def list_hidden_targets(
    page: PageQuery, transaction: RequestTransaction
) -> Page[ModerationItem]:
    return await queue.fetch_hidden_page(transaction.session, page)


@moderator_router.post("/{target_type}/{target_id}/hide", status_code=HTTPStatus.NO_CONTENT)
async def hide_target(
    target_type: ReportTargetType, target_id: UUID, transaction: RequestTransaction
) -> None:
    await actions.hide_target(transaction, target_type, target_id)


@moderator_router.post("/{target_type}/{target_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
async def dismiss_reports(
    target_type: ReportTargetType, target_id: UUID, transaction: RequestTransaction
) -> None:
    await actions.dismiss_reports(transaction.session, target_type, target_id)


@moderator_router.post("/{target_type}/{target_id}/restore", status_code=HTTPStatus.NO_CONTENT)
async def restore_target(
    target_type: ReportTargetType, target_id: UUID, transaction: RequestTransaction
) -> None:
    await actions.restore_target(transaction, target_type, target_id)


router.include_router(moderator_router)
