import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, validates

from framewalk.database import Base
from framewalk.schemas import Visibility
from framewalk.search.indexes import build_search_indexes
from framewalk.text import normalize_search_text

PUBLIC_ADVENTURE_PREDICATE = "adventure.visibility = 'public'"


class AdventureStatus(enum.StrEnum):
    DRAFT = "draft"
    ACTIVE = "active"
    COMPLETED = "completed"


class Adventure(Base):
    __tablename__ = "adventure"
    __table_args__ = (
        CheckConstraint("matched_count BETWEEN 0 AND stop_count", name="counts"),
        Index(None, "owner_id", "created_at", "id"),
        *build_search_indexes(
            "adventure", predicate=PUBLIC_ADVENTURE_PREDICATE, included_column="owner_id"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"))
    title: Mapped[str]
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    status: Mapped[AdventureStatus] = mapped_column(default=AdventureStatus.DRAFT)
    visibility: Mapped[Visibility] = mapped_column(default=Visibility.PRIVATE)
    copied_from_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("adventure.id", ondelete="SET NULL"), index=True
    )
    stop_count: Mapped[int] = mapped_column(default=0)
    matched_count: Mapped[int] = mapped_column(default=0)
    # The award of the first completion. It is kept after reopening, for the next completion.
    completion_points: Mapped[int | None]
    started_at: Mapped[datetime | None]
    completed_at: Mapped[datetime | None]
    created_at: Mapped[datetime]

    @validates("title")
    def update_search_text(self, _: str, title: str) -> str:
        self.search_text = normalize_search_text(title)
        return title


class AdventureStop(Base):
    __tablename__ = "adventure_stop"
    __table_args__ = (UniqueConstraint("adventure_id", "framie_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    adventure_id: Mapped[UUID] = mapped_column(ForeignKey("adventure.id", ondelete="CASCADE"))
    framie_id: Mapped[UUID] = mapped_column(ForeignKey("framie.id"), index=True)
    position: Mapped[int]
    # False while the framie is hidden, and frozen while the adventure is completed. Only available
    # stops count in stop_count and matched_count.
    is_available: Mapped[bool] = mapped_column(default=True)
    match_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("match.id", ondelete="SET NULL"), index=True
    )
