from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base


class Match(Base):
    __tablename__ = "match"
    __table_args__ = (
        UniqueConstraint("user_id", "framie_id"),
        Index(None, "user_id", "taken_at", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"))
    framie_id: Mapped[UUID] = mapped_column(ForeignKey("framie.id"), index=True)
    photo_path: Mapped[str] = mapped_column(ForeignKey("media.path"), index=True)
    taken_lat: Mapped[float]
    taken_lng: Mapped[float]
    distance_m: Mapped[int]
    taken_at: Mapped[datetime]
    taken_utc_offset_minutes: Mapped[int]
    created_at: Mapped[datetime]
