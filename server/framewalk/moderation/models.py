import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base

IS_OPEN_REPORT = "report.state = 'open'"


class ReportTargetType(enum.StrEnum):
    FRAMIE = "framie"
    COLLECTION = "collection"


class ReportState(enum.StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class Report(Base):
    __tablename__ = "report"
    __table_args__ = (
        Index(
            "uq_report_open",
            "target_id",
            "reporter_id",
            unique=True,
            postgresql_where=text(IS_OPEN_REPORT),
        ),
        Index(None, "created_at", "id", postgresql_where=text(IS_OPEN_REPORT)),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    reporter_id: Mapped[UUID] = mapped_column(
        ForeignKey("app_user.id", ondelete="CASCADE"), index=True
    )
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[str]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[datetime]


class HiddenTarget(Base):
    """One row for each hidden framie or collection, which orders the moderators' hidden list."""

    __tablename__ = "hidden_target"
    __table_args__ = (Index(None, "hidden_at", "target_id"),)

    target_id: Mapped[UUID] = mapped_column(primary_key=True)
    target_type: Mapped[ReportTargetType]
    hidden_at: Mapped[datetime]
