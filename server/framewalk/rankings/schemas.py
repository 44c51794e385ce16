import enum
from datetime import datetime

from framewalk.schemas import ResponseModel
from framewalk.users.schemas import UserSummary


class RankingPeriod(enum.StrEnum):
    WEEK = "week"
    ALL = "all"


class RankingScope(enum.StrEnum):
    GLOBAL = "global"
    FOLLOWING = "following"


class RankingEntry(ResponseModel):
    rank: int
    points: int
    user: UserSummary


class Rankings(ResponseModel):
    items: list[RankingEntry]
    viewer: RankingEntry
    week_resets_at: datetime
