from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from framewalk.notifications.models import NotificationKind
from framewalk.schemas import PrintableText, RequestModel, ResponseModel


class PushMessage(ResponseModel):
    """Holds ids only. `actor_id` is None for a match, whose traveller stays anonymous."""

    kind: NotificationKind
    subject_id: UUID
    actor_id: UUID | None
    created_at: datetime


class PendingNotification(PushMessage):
    """`subjectId` is the follower, the matched framie or the copied adventure, by `kind`."""

    id: UUID
    actor_handle: str | None
    subject_title: str | None


class Acknowledgement(RequestModel):
    ids: list[UUID] = Field(max_length=100)


class PushTokenRegistration(RequestModel):
    token: Annotated[str, StringConstraints(min_length=1, max_length=4096), PrintableText]


class NotificationPreferences(ResponseModel):
    """Each field is named after a NotificationKind, and is true when that kind is sent."""

    new_follower: bool
    framie_matched: bool
    adventure_copied: bool


class NotificationPreferencesUpdate(RequestModel):
    new_follower: bool | None = None
    framie_matched: bool | None = None
    adventure_copied: bool | None = None
