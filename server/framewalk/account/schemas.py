import re
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from framewalk.schemas import (
    MediaPath,
    PrintableText,
    RequestModel,
    ResponseModel,
    SingleLineText,
    VisibleText,
)
from framewalk.users.models import Role

HANDLE_PATTERN = r"^[a-z0-9_]{3,20}$"


def normalize_handle(text: str) -> str:
    handle = text.strip().lower()
    if not re.fullmatch(HANDLE_PATTERN, handle):
        raise ValueError("handle must have 3 to 20 characters from a-z, 0-9 and _")
    return handle


Handle = Annotated[
    str, AfterValidator(normalize_handle), Field(json_schema_extra={"pattern": HANDLE_PATTERN})
]
DisplayName = Annotated[
    str, StringConstraints(min_length=1, max_length=50), SingleLineText, PrintableText, VisibleText
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=128), PrintableText]
NewPassword = Annotated[str, StringConstraints(min_length=8, max_length=128), PrintableText]


class CurrentUser(ResponseModel):
    """The caller's own account. `handle` and `displayName` are null before profile setup."""

    id: UUID
    email: str
    handle: str | None
    display_name: str | None
    avatar_path: str | None
    role: Role
    has_password: bool
    requires_current_password: bool = Field(
        description="False without a password, and for an hour after a magic link sign-in."
    )
    points_total: int
    points_week: int
    follower_count: int
    following_count: int
    created_at: datetime


class ProfileUpdate(RequestModel):
    """An omitted field keeps its value. A null `avatarPath` removes the avatar."""

    handle: Handle | None = None
    display_name: DisplayName | None = None
    avatar_path: MediaPath | None = None


class PasswordUpdate(RequestModel):
    current_password: Password | None = None
    new_password: NewPassword
