from datetime import datetime
from uuid import UUID

from framewalk.notifications.models import NotificationKind
from framewalk.schemas import ResponseModel


class PushMessage(ResponseModel):
    """Holds ids only. `actor_id` is None for a match, whose traveller stays anonymous."""

    kind: NotificationKind
    subject_id: UUID
    actor_id: UUID | None
    created_at: datetime
