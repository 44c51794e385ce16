from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from framewalk.framies.models import Category, FramieStatus
from framewalk.matches.schemas import MatchPhoto
from framewalk.points.schemas import Rewards
from framewalk.schemas import (
    Latitude,
    Longitude,
    MediaPath,
    PrintableText,
    RequestModel,
    ResponseModel,
    Title,
)
from framewalk.users.schemas import UserSummary

Description = Annotated[
    str, StringConstraints(strip_whitespace=True, max_length=500), PrintableText
]


class FramieCreate(RequestModel):
    id: UUID
    title: Title
    description: Description = ""
    category: Category
    lat: Latitude
    lng: Longitude
    cover_path: MediaPath


class FramieUpdate(RequestModel):
    """An omitted or null field keeps its value."""

    title: Title | None = None
    description: Description | None = None
    category: Category | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    cover_path: MediaPath | None = None


class DuplicateParameters(RequestModel):
    title: Title
    lat: Latitude
    lng: Longitude
    excluded_id: UUID | None = None


class FramieSummary(ResponseModel):
    id: UUID
    title: str
    category: Category
    lat: float
    lng: float
    place_label: str | None
    cover_path: str
    match_count: int
    is_matched: bool


class OwnFramie(FramieSummary):
    status: FramieStatus
    created_at: datetime


class FramieDetail(FramieSummary):
    """`creator` is null for an imported framie.

    Only the creator sees the status `hidden` or a true `is_position_locked`.
    """

    description: str
    country_code: str | None
    cover_credit: str | None
    status: FramieStatus
    creator: UserSummary | None
    is_owner: bool
    is_position_locked: bool
    viewer_match: MatchPhoto | None
    created_at: datetime
    updated_at: datetime


class CreatedFramie(FramieDetail):
    rewards: Rewards


class DuplicateFramie(FramieSummary):
    distance_m: int


class DuplicateFramies(ResponseModel):
    items: list[DuplicateFramie]


class FramieQuota(ResponseModel):
    """`next_points` is what a framie created now would earn."""

    next_points: int
    remaining_count: int
    resets_at: datetime
