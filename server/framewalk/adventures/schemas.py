from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from framewalk.adventures.models import AdventureStatus
from framewalk.framies.models import Category
from framewalk.matches.schemas import MatchPhoto
from framewalk.pagination import Page, PageParameters
from framewalk.points.schemas import Rewards
from framewalk.schemas import RequestModel, ResponseModel, Title, Visibility
from framewalk.users.schemas import UserSummary

MIN_STOP_COUNT = 2
MAX_STOP_COUNT = 30
PREVIEW_STOP_COUNT = 4


def remove_duplicates(framie_ids: list[UUID]) -> list[UUID]:
    return list(dict.fromkeys(framie_ids))


FramieIds = Annotated[
    list[UUID], Field(max_length=MAX_STOP_COUNT), AfterValidator(remove_duplicates)
]


class AdventureCreate(RequestModel):
    id: UUID
    title: Title
    framie_ids: FramieIds = Field(default_factory=list)


class AdventureUpdate(RequestModel):
    """An omitted or null field keeps its value. `framie_ids` replaces a draft's stops."""

    title: Title | None = None
    visibility: Visibility | None = None
    framie_ids: FramieIds | None = None


class AdventureCopy(RequestModel):
    id: UUID


class StopCreate(RequestModel):
    framie_id: UUID


class AdventureListParameters(PageParameters):
    status: list[AdventureStatus] = Field(default_factory=list, max_length=3)
    framie_id: UUID | None = Field(default=None, description="Sets `containsFramie` on each item.")


class PublicStop(ResponseModel):
    framie_id: UUID
    title: str
    category: Category
    lat: float
    lng: float
    place_label: str | None
    cover_path: str | None


class OwnStop(PublicStop):
    """An unavailable stop is left out of the counts.

    When `is_framie_visible` is false, the framie was hidden or deleted: it has no cover and no
    detail, and cannot be matched. A completed album keeps such a slot available.
    """

    is_available: bool
    is_framie_visible: bool
    match: MatchPhoto | None


class OwnAdventureFields(ResponseModel):
    """`completion_points` is null until the first completion."""

    id: UUID
    title: str
    status: AdventureStatus
    visibility: Visibility
    copied_from_id: UUID | None
    stop_count: int
    matched_count: int
    route_length_m: int
    completion_points: int | None
    started_at: datetime | None
    completed_at: datetime | None
    created_at: datetime


class OwnAdventure(OwnAdventureFields):
    """`collection_id` is the newest collection that was made from the adventure."""

    view: Literal["owner"] = "owner"
    collection_id: UUID | None
    stops: list[OwnStop]


class StartedAdventure(OwnAdventure):
    rewards: Rewards


class OwnAdventureSummary(OwnAdventureFields):
    preview_stops: list[OwnStop]
    next_stop: OwnStop | None
    contains_framie: bool


class AdventureStatusCounts(ResponseModel):
    draft: int = 0
    active: int = 0
    completed: int = 0


class OwnAdventurePage(Page[OwnAdventureSummary]):
    """`status_counts` covers all of the caller's adventures, whatever the filter."""

    status_counts: AdventureStatusCounts


class PublicAdventureSummary(ResponseModel):
    """`place_label` is the first stop's."""

    id: UUID
    title: str
    owner: UserSummary
    stop_count: int
    route_length_m: int
    place_label: str | None
    cover_paths: list[str]
    created_at: datetime


class PublicAdventure(PublicAdventureSummary):
    view: Literal["public"] = "public"
    stops: list[PublicStop]


AdventureDetail = Annotated[OwnAdventure | PublicAdventure, Field(discriminator="view")]
