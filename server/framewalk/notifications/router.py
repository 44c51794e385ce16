from http import HTTPStatus

from fastapi import APIRouter

from framewalk.auth.dependencies import SignedInCaller
from framewalk.notifications.inbox import delete_notifications, fetch_pending_notifications
from framewalk.notifications.preferences import fetch_preferences, update_preferences
from framewalk.notifications.schemas import (
    Acknowledgement,
    NotificationPreferences,
    NotificationPreferencesUpdate,
    PendingNotification,
    PushTokenRegistration,
)
from framewalk.pagination import Page, PageQuery
from framewalk.transaction import RequestTransaction

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[PendingNotification]:
    """The unacknowledged messages, newest first."""
    return await fetch_pending_notifications(transaction.session, caller.id, page)


@router.post("/acknowledge", status_code=HTTPStatus.NO_CONTENT)
async def acknowledge_notifications(
    body: Acknowledgement, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    await delete_notifications(transaction.session, caller.id, body.ids)


@router.put("/token", status_code=HTTPStatus.NO_CONTENT)
async def register_push_token(
    body: PushTokenRegistration, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    await transaction.resources.push_gateway.register(transaction.session, caller.id, body.token)


@router.get("/preferences")
async def get_notification_preferences(
    caller: SignedInCaller, transaction: RequestTransaction
) -> NotificationPreferences:
    return await fetch_preferences(transaction.session, caller.id)


@router.patch("/preferences")
async def update_notification_preferences(
    body: NotificationPreferencesUpdate, caller: SignedInCaller, transaction: RequestTransaction
) -> NotificationPreferences:
    await update_preferences(transaction.session, caller.id, body)
    return await fetch_preferences(transaction.session, caller.id)
