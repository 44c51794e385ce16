from datetime import UTC, datetime, timedelta, timezone
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from framewalk.framies.models import Category
from framewalk.pagination import PageParameters
from framewalk.points.schemas import Rewards
from framewalk.schemas import Latitude, Longitude, MediaPath, RequestModel, ResponseModel


class MatchCreate(RequestModel):
    id: UUID
    framie_id: UUID
    photo_path: MediaPath
    taken_lat: Latitude
    taken_lng: Longitude
    accuracy_m: float = Field(ge=0)
    taken_at: AwareDatetime = Field(ge=datetime(1900, 1, 1, tzinfo=UTC))


class LogbookParameters(PageParameters):
    country_code: Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")] | None = None


class MatchPhoto(ResponseModel):
    """`taken_at` is written with the UTC offset of the capture site."""

    id: UUID
    photo_path: str
    taken_at: datetime
    taken_utc_offset_minutes: int

    @model_validator(mode="after")
    def apply_capture_offset(self) -> Self:
        offset = timedelta(minutes=self.taken_utc_offset_minutes)
        self.taken_at = self.taken_at.astimezone(timezone(offset))
        return self


class LogbookEntry(MatchPhoto):
    """`lat` and `lng` are the framie's. Only a visible framie can be opened or rematched."""

    framie_id: UUID
    framie_title: str
    is_framie_visible: bool
    category: Category
    place_label: str | None
    country_code: str | None
    lat: float
    lng: float
    taken_lat: float
    taken_lng: float
    distance_m: int
    created_at: datetime


class CreatedMatch(LogbookEntry):
    """After a replacement, `id` is the existing match's and the photo is the newer of the two."""

    rewards: Rewards


class AffectedAdventure(ResponseModel):
    id: UUID
    title: str


class MatchCollection(ResponseModel):
    """A collection with an `item_count` of 1 becomes private when the match is deleted."""

    id: UUID
    title: str
    is_public: bool
    item_count: int


class DeletionImpact(ResponseModel):
    """`points` is the positive sum that the deletion takes off the total."""

    points: int
    reopened_adventures: list[AffectedAdventure]


class MatchDetail(LogbookEntry):
    """`collections` lose the photo on deletion, and show the new one after a replacement."""

    collections: list[MatchCollection]
    deletion_impact: DeletionImpact


class LogbookCountry(ResponseModel):
    code: str
    name: str
    match_count: int


class LogbookSummary(ResponseModel):
    match_count: int
    countries: list[LogbookCountry]


class LogbookPin(ResponseModel):
    id: UUID
    framie_title: str
    lat: float
    lng: float
    photo_path: str
