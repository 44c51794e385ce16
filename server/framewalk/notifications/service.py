from uuid import UUID

from sqlalchemy import Uuid, bindparam, exists, select

from framewalk.notifications.models import MutedNotificationKind, NotificationKind
from framewalk.notifications.schemas import PushMessage
from framewalk.transaction import Transaction
from framewalk.users.visibility import build_not_blocked_filter

_RECIPIENT_ID = bindparam("recipient_id", type_=Uuid)
_IS_MUTED = exists().where(
    MutedNotificationKind.user_id == _RECIPIENT_ID, MutedNotificationKind.kind == bindparam("kind")
)
_IS_ACTOR_ALLOWED = build_not_blocked_filter(
    viewer_id=_RECIPIENT_ID, author_id=bindparam("actor_id")
)
_SELECT_IS_DELIVERABLE = select(~_IS_MUTED & _IS_ACTOR_ALLOWED)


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
    parameters = {"recipient_id": recipient_id, "actor_id": actor_id, "kind": kind}
    if not await transaction.session.scalar(_SELECT_IS_DELIVERABLE, parameters):
        return
    message = PushMessage(
        kind=kind,
        subject_id=subject_id,
        actor_id=None if kind is NotificationKind.FRAMIE_MATCHED else actor_id,
        created_at=transaction.now,
    )
    await transaction.resources.push_gateway.send(transaction.session, recipient_id, message)
