"""The sample content, read from the TOML files beside this module."""

import tomllib
from pathlib import Path
from typing import Any

from pydantic import BaseModel, TypeAdapter

from framewalk.framies.models import Category
from framewalk.moderation.models import ReportTargetType
from framewalk.schemas import Visibility
from framewalk.users.models import Role

SEED_DIRECTORY = Path(__file__).parent
PHOTO_DIRECTORY = SEED_DIRECTORY / "photos"


class SampleTraveller(BaseModel):
    display_name: str
    role: Role = Role.TRAVELLER
    avatar: str | None = None
    follows: list[str]


class SampleFramie(BaseModel):
    title: str
    category: Category
    lat: float
    lng: float
    creator: str
    description: str


class SampleCollection(BaseModel):
    title: str
    visibility: Visibility


class SampleTrip(BaseModel):
    traveller: str
    title: str
    stops: list[str]
    matched_count: int | None = None
    weeks_ago: int
    utc_offset_minutes: int
    visibility: Visibility = Visibility.PRIVATE
    collection: SampleCollection | None = None


class SampleReport(BaseModel):
    reporter: str
    target_type: ReportTargetType
    target_title: str
    reason: str


class SampleActivity(BaseModel):
    trips: list[SampleTrip]
    reports: list[SampleReport]


class PhotoCredit(BaseModel):
    author: str | None
    licence: str


def read_toml(file_name: str) -> dict[str, Any]:
    return tomllib.loads((SEED_DIRECTORY / file_name).read_text(encoding="utf-8"))


TRAVELLERS = TypeAdapter(dict[str, SampleTraveller]).validate_python(read_toml("travellers.toml"))
FRAMIES = TypeAdapter(dict[str, SampleFramie]).validate_python(read_toml("framies.toml"))
ACTIVITY = SampleActivity.model_validate(read_toml("activity.toml"))
PHOTO_CREDITS = TypeAdapter(dict[str, PhotoCredit]).validate_json(
    (PHOTO_DIRECTORY / "credits.json").read_bytes()
)
