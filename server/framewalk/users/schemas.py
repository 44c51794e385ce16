from datetime import datetime
from uuid import UUID

from framewalk.points.models import MedalCode
from framewalk.schemas import ResponseModel


class UserSummary(ResponseModel):
    """The public identity of a user. `handle` and `display_name` are None before profile setup."""

    id: UUID
    handle: str | None
    display_name: str | None
    avatar_path: str | None


class UserListItem(UserSummary):
    """`is_following` is true when the viewer follows this user."""

    points_total: int
    is_following: bool


class ProfileMedal(ResponseModel):
    """`progress` and `awarded_at` derive from the logbook, so they are None for other viewers."""

    code: MedalCode
    is_awarded: bool
    target: int
    progress: int | None
    awarded_at: datetime | None


class UserProfile(UserListItem):
    """`adventure_count` and `collection_count` are the sizes of the lists on the profile.

    `is_blocked` is true when the viewer has blocked this user.
    """

    points_week: int
    follower_count: int
    following_count: int
    adventure_count: int
    collection_count: int
    is_blocked: bool
    created_at: datetime
    medals: list[ProfileMedal]


class UserExistence(ResponseModel):
    exists: bool
