import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, false, text
from sqlalchemy.orm import Mapped, mapped_column, validates

from framewalk.database import Base
from framewalk.geo import Position
from framewalk.search.indexes import build_search_indexes
from framewalk.text import normalize_search_text

VISIBLE_FRAMIE_PREDICATE = "framie.status = 'visible'"


class Category(enum.StrEnum):
    LANDMARK = "landmark"
    NATURE = "nature"
    ART = "art"
    FOOD = "food"
    VIEWPOINT = "viewpoint"
    OTHER = "other"


class FramieStatus(enum.StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    # Kept, without creator, cover or description, for queued photos and referencing records.
    DELETED = "deleted"


class Framie(Base):
    __tablename__ = "framie"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="position"),
        CheckConstraint("match_count >= 0", name="match_count"),
        Index(
            "ix_framie_viewport",
            "category",
            text("point(lng, lat)"),
            "match_count",
            postgresql_using="gist",
            postgresql_where=text("status = 'visible'"),
        ),
        Index(None, "creator_id", "created_at", "id"),
        Index(None, "updated_at", postgresql_where=text("status = 'deleted'")),
        *build_search_indexes(
            "framie", predicate=VISIBLE_FRAMIE_PREDICATE, included_column="creator_id"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id"))
    title: Mapped[str]
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    description: Mapped[str]
    category: Mapped[Category]
    lat: Mapped[float]
    lng: Mapped[float]
    place_label: Mapped[str | None]
    country_code: Mapped[str | None]
    cover_path: Mapped[str | None] = mapped_column(ForeignKey("media.path"), index=True)
    # The author and licence of an imported cover.
    cover_credit: Mapped[str | None]
    match_count: Mapped[int] = mapped_column(default=0)
    status: Mapped[FramieStatus] = mapped_column(default=FramieStatus.VISIBLE)
    # When the framie was hidden or deleted. None while it is visible.
    unavailable_since: Mapped[datetime | None]
    # Its title then stays out of collections, where no moderator could hide it again.
    is_deleted_while_hidden: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    @property
    def position(self) -> Position:
        return Position(self.lat, self.lng)

    @validates("title")
    def update_search_text(self, _: str, title: str) -> str:
        self.search_text = normalize_search_text(title)
        return title
