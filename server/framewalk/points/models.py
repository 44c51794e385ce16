import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base


class PointEventKind(enum.StrEnum):
    FRAMIE_CREATED = "framie_created"
    MATCH = "match"
    ADVENTURE_COMPLETED = "adventure_completed"
    COLLECTION_SHARED = "collection_shared"


class MedalCode(enum.StrEnum):
    FIRST_MATCH = "first_match"
    EXPLORER_10 = "explorer_10"
    ALBUM_COMPLETE = "album_complete"
    EXPLORER_50 = "explorer_50"
    CREATOR_10 = "creator_10"
    GLOBETROTTER_5 = "globetrotter_5"


class PointEvent(Base):
    """An append-only ledger row. A reversal is a further row with negated `points`."""

    __tablename__ = "point_event"
    __table_args__ = (Index(None, "user_id", "created_at", "id"), Index(None, "user_id", "ref_id"))

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id", ondelete="CASCADE"))
    kind: Mapped[PointEventKind]
    points: Mapped[int]
    ref_id: Mapped[UUID]
    # The title at the time of the event, because ref_id may be deleted later.
    subject_title: Mapped[str]
    reversed_event_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("point_event.id", ondelete="CASCADE"), unique=True
    )
    # Set on an award that was reversed and is regained. It counts in the week of this time.
    first_earned_at: Mapped[datetime | None]
    created_at: Mapped[datetime]


class AwardFramie(Base):
    """A framie whose match counted towards a completion, a publication or a reversed match award.

    The row outlives the framie, the match, the adventure and the collection, so that deleting and
    recreating any of them cannot earn the award twice.
    """

    __tablename__ = "award_framie"
    __table_args__ = (Index(None, "user_id", "framie_id"),)

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("point_event.id", ondelete="CASCADE"), primary_key=True
    )
    framie_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID]


class CollectionPublication(Base):
    """Records that a collection has been public at least once."""

    __tablename__ = "collection_publication"

    collection_id: Mapped[UUID] = mapped_column(
        ForeignKey("collection.id", ondelete="CASCADE"), primary_key=True
    )


class Medal(Base):
    __tablename__ = "medal"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("app_user.id", ondelete="CASCADE"), primary_key=True
    )
    code: Mapped[MedalCode] = mapped_column(primary_key=True)
    awarded_at: Mapped[datetime]
