from datetime import date

from sqlalchemy import BigInteger, Identity
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base


class ScoreCount(Base):
    """The sum of `user_count` for a score is the number of ranked users who have that score.

    A trigger on app_user appends a row of -1 for each old score and +1 for each new one, so that
    concurrent awards share no row lock. `merge_score_counts` keeps the table small.
    """

    __tablename__ = "score_count"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # None for an all-time score.
    week_start: Mapped[date | None]
    points: Mapped[int]
    user_count: Mapped[int]
