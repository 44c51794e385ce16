from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.notifications.models import MutedNotificationKind, NotificationKind
from framewalk.notifications.schemas import NotificationPreferences, NotificationPreferencesUpdate
from framewalk.users.locking import lock_caller


async def fetch_preferences(session: AsyncSession, user_id: UUID) -> NotificationPreferences:
    muted_kinds = set(
        await session.scalars(
            select(MutedNotificationKind.kind).where(MutedNotificationKind.user_id == user_id)
        )
    )
    return NotificationPreferences.model_validate(
        {kind.value: kind not in muted_kinds for kind in NotificationKind}
    )


async def update_preferences(
    session: AsyncSession, user_id: UUID, update: NotificationPreferencesUpdate
) -> None:
    await lock_caller(session, user_id)
    for kind, is_enabled in update.model_dump(exclude_none=True).items():
        row = {"user_id": user_id, "kind": NotificationKind(kind)}
        if is_enabled:
            await session.execute(delete(MutedNotificationKind).filter_by(**row))
        else:
            await session.execute(
                insert(MutedNotificationKind).values(row).on_conflict_do_nothing()
            )
