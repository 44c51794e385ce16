from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base


class Media(Base):
    __tablename__ = "media"
    __table_args__ = (
        Index(None, "unattached_since", postgresql_where=text("unattached_since IS NOT NULL")),
    )

    path: Mapped[str] = mapped_column(primary_key=True)
    # None for an imported cover, and while the files are being written or await deletion.
    owner_id: Mapped[UUID | None] = mapped_column(ForeignKey("app_user.id"), index=True)
    # None while an avatar, a cover or a match references the path.
    unattached_since: Mapped[datetime | None]
    created_at: Mapped[datetime]
