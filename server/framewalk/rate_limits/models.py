from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_window"

    # A keyed hash, so that the table holds no email, address or user id.
    key: Mapped[str] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(index=True)
