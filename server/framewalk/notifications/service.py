from uuid import UUID

from sqlalchemy import exists, select

from framewalk.notifications.models import MutedNotificationKind, NotificationKind
from framewalk.notifications.schemas import PushMessage
from framewalk.transaction import Transaction
from framewalk.users.visibility import build_not_blocked_filter


async def notify_user(
    transaction: Transaction,
    *,
    recipient_id: UUID,
    actor_id: UUID,
    kind: NotificationKind,
    subject_id: UUID,
) -> None:
    """Send a message unless the recipient is the actor, muted `kind` or blocked the actor."""
    if recipient_id == actor_id:
        return
    is_muted = exists().where(
        MutedNotificationKind.user_id == recipient_id, MutedNotificationKind.kind == kind
    )
    is_actor_allowed = build_not_blocked_filter(viewer_id=recipient_id, author_id=actor_id)
    if not await transaction.session.scalar(select(~is_muted & is_actor_allowed)):
        return
    message = PushMessage(
        kind=kind,
        subject_id=subject_id,
        actor_id=None if kind is NotificationKind.FRAMIE_MATCHED else actor_id,
        created_at=transaction.now,
    )
    await transaction.resources.push_gateway.send(transaction.session, recipient_id, message)
