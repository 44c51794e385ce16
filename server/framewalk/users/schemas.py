from uuid import UUID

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
