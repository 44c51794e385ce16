from datetime import datetime
from uuid import UUID

from pydantic import Field

from framewalk.points.models import MedalCode, PointEventKind
from framewalk.schemas import ResponseModel


class PointEventItem(ResponseModel):
    """`points` is negative for a reversal. `ref_id` may name a record that no longer exists."""

    id: UUID
    kind: PointEventKind
    points: int
    ref_id: UUID
    subject_title: str
    created_at: datetime


class CompletedAdventure(ResponseModel):
    """`points` is 0 when every stop had already counted towards a paid completion."""

    id: UUID
    title: str
    stop_count: int
    points: int


class Rewards(ResponseModel):
    point_events: list[PointEventItem] = Field(default_factory=list)
    new_medals: list[MedalCode] = Field(default_factory=list)
    completed_adventures: list[CompletedAdventure] = Field(default_factory=list)


class MedalProgress(ResponseModel):
    """`progress` is at most `target`, and equals it once `awarded_at` is set."""

    code: MedalCode
    progress: int
    target: int
    awarded_at: datetime | None
