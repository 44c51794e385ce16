from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from framewalk.collections.models import CollectionStatus
from framewalk.points.schemas import Rewards
from framewalk.schemas import RequestModel, ResponseModel, Title, Visibility
from framewalk.users.schemas import UserSummary

MAX_PHOTO_COUNT = 50


def reject_repeated_ids(match_ids: list[UUID]) -> list[UUID]:
    if len(set(match_ids)) != len(match_ids):
        raise ValueError("matchIds names a match more than once")
    return match_ids


MatchIds = Annotated[
    list[UUID], Field(min_length=1, max_length=MAX_PHOTO_COUNT), AfterValidator(reject_repeated_ids)
]
ShareSlug = Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{1,64}$")]


class CollectionCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    title: Title
    match_ids: MatchIds
    visibility: Visibility = Visibility.PRIVATE
    adventure_id: UUID | None = None


class CollectionUpdate(RequestModel):
    """An omitted field keeps its value. `match_ids` replaces the photos and their order."""

    title: Title | None = None
    match_ids: MatchIds | None = None
    visibility: Visibility | None = None


class CollectionPhoto(ResponseModel):
    """`framie_id` is None unless the framie is visible; `framie_title` is None if it is hidden."""

    match_id: UUID
    photo_path: str
    framie_id: UUID | None
    framie_title: str | None
    place_label: str | None
    country_code: str | None


class CollectionSummary(ResponseModel):
    id: UUID
    title: str
    visibility: Visibility
    status: CollectionStatus
    owner: UserSummary
    photo_count: int
    preview_photo_paths: list[str]
    created_at: datetime


class CollectionDetail(CollectionSummary):
    """Both URLs answer 404 unless the collection is public and visible.

    `adventure_id` is None for everyone but the owner. `country_names` are distinct and in photo
    order.
    """

    adventure_id: UUID | None
    share_slug: str
    share_url: str
    poster_url: str
    country_names: list[str]
    items: list[CollectionPhoto]


class SavedCollection(CollectionDetail):
    rewards: Rewards
