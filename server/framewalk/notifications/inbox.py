"""The stored messages that no device has acknowledged yet."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure
from framewalk.framies.models import Framie
from framewalk.notifications.models import Notification, NotificationKind
from framewalk.notifications.schemas import PendingNotification
from framewalk.pagination import Page, PageParameters, fetch_page
from framewalk.users.models import User
from framewalk.users.visibility import build_not_blocked_filter


async def fetch_pending_notifications(
    session: AsyncSession, user_id: UUID, page: PageParameters
) -> Page[PendingNotification]:
    """Leaves out messages whose subject was deleted or whose actor was blocked since."""
    subject_title = func.coalesce(Framie.title, Adventure.title)
    statement = (
        select(
            Notification.id,
            Notification.kind,
            Notification.subject_id,
            Notification.actor_id,
            Notification.created_at,
            User.handle.label("actor_handle"),
            subject_title.label("subject_title"),
        )
        .outerjoin(User, User.id == Notification.actor_id)
        .outerjoin(Framie, (Framie.id == Notification.subject_id) & (Framie.creator_id == user_id))
        .outerjoin(
            Adventure, (Adventure.id == Notification.subject_id) & (Adventure.owner_id == user_id)
        )
        .where(
            Notification.user_id == user_id,
            (Notification.kind == NotificationKind.NEW_FOLLOWER) | subject_title.is_not(None),
            build_not_blocked_filter(viewer_id=user_id, author_id=Notification.actor_id),
        )
    )
    return await fetch_page(
        session,
        statement,
        page,
        item_type=PendingNotification,
        timestamp_column=Notification.created_at,
        id_column=Notification.id,
    )


async def delete_notifications(session: AsyncSession, user_id: UUID, ids: Sequence[UUID]) -> None:
    await session.execute(
        delete(Notification).where(Notification.user_id == user_id, Notification.id.in_(ids))
    )
