import enum
from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base


class NotificationKind(enum.StrEnum):
    NEW_FOLLOWER = "new_follower"
    FRAMIE_MATCHED = "framie_matched"
    ADVENTURE_COPIED = "adventure_copied"


class Notification(Base):
    __tablename__ = "notification"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id", ondelete="CASCADE"))
    kind: Mapped[NotificationKind]
    subject_id: Mapped[UUID]
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("app_user.id", ondelete="CASCADE"), index=True
    )
    created_at: Mapped[datetime] = mapped_column(index=True)


class MutedNotificationKind(Base):
    __tablename__ = "muted_notification_kind"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("app_user.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)
