from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints

from framewalk.moderation.models import ReportState, ReportTargetType
from framewalk.schemas import PrintableText, RequestModel, ResponseModel
from framewalk.users.schemas import UserSummary


class ReportCreate(RequestModel):
    id: UUID = Field(default_factory=uuid4)
    target_type: ReportTargetType
    target_id: UUID
    reason: Annotated[
        str, StringConstraints(strip_whitespace=True, min_length=1, max_length=500), PrintableText
    ]


class ReportDetail(ResponseModel):
    id: UUID
    target_type: ReportTargetType
    target_id: UUID
    reason: str
    state: ReportState
    created_at: datetime


class ReasonCount(ResponseModel):
    reason: str
    report_count: int


class TargetPreview(ResponseModel):
    """`photo_paths` holds a framie's cover, or a collection's first photos.

    `owner` is null for an imported framie.
    """

    title: str
    description: str
    place_label: str | None
    photo_paths: list[str]
    owner: UserSummary | None


class ModerationItem(ResponseModel):
    """`listed_at` is the time of the first open report in the queue, and of hiding otherwise.

    `reasons` holds the ten most frequent.
    """

    target_type: ReportTargetType
    target_id: UUID
    preview: TargetPreview
    report_count: int
    reasons: list[ReasonCount]
    listed_at: datetime
