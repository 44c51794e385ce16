import enum
from datetime import date, datetime
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base
from framewalk.search.indexes import build_search_indexes

# These are SQL text, because a bound parameter keeps a prepared statement off a partial index.
HAS_PROFILE = "app_user.handle IS NOT NULL"
HAS_POINTS_TOTAL = f"{HAS_PROFILE} AND app_user.points_total > 0"
HAS_POINTS_WEEK = f"{HAS_PROFILE} AND app_user.points_week > 0"
IS_MODERATOR = "app_user.role = 'moderator'"
USER_SEARCH_DOCUMENT = "(handle || ' '::text) || search_text"


class Role(enum.StrEnum):
    TRAVELLER = "traveller"
    MODERATOR = "moderator"


class User(Base):
    __tablename__ = "app_user"
    __table_args__ = (
        CheckConstraint("handle ~ '^[a-z0-9_]{3,20}$'", name="handle_format"),
        CheckConstraint("follower_count >= 0 AND following_count >= 0", name="follow_counts"),
        Index(None, "role", postgresql_where=text(IS_MODERATOR)),
        Index(None, "points_total", postgresql_where=text(HAS_POINTS_TOTAL)),
        Index(None, "week_start", "points_week", postgresql_where=text(HAS_POINTS_WEEK)),
        *build_search_indexes(
            "app_user",
            predicate=HAS_PROFILE,
            included_column="handle",
            document=USER_SEARCH_DOCUMENT,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified_at: Mapped[datetime | None]
    password_hash: Mapped[str | None]
    handle: Mapped[str | None] = mapped_column(Text(collation="C"), unique=True)
    display_name: Mapped[str | None]
    # normalize_search_text(display_name)
    search_text: Mapped[str] = mapped_column(Text(collation="C"), default="")
    # No foreign key, because media.owner_id references this table and would close a cycle.
    avatar_path: Mapped[str | None] = mapped_column(index=True)
    role: Mapped[Role] = mapped_column(default=Role.TRAVELLER)
    points_total: Mapped[int] = mapped_column(default=0)
    # The score of the week that starts on week_start. A reader must check that it is current.
    points_week: Mapped[int] = mapped_column(default=0)
    week_start: Mapped[date]
    follower_count: Mapped[int] = mapped_column(default=0)
    following_count: Mapped[int] = mapped_column(default=0)
    push_token: Mapped[str | None]
    created_at: Mapped[datetime]


class Follow(Base):
    __tablename__ = "follow"
    __table_args__ = (
        CheckConstraint("follower_id <> followee_id", name="distinct_users"),
        Index(None, "followee_id", "created_at", "follower_id"),
        Index(None, "follower_id", "created_at", "followee_id"),
    )

    follower_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"), primary_key=True)
    followee_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"), primary_key=True)
    created_at: Mapped[datetime]


class Block(Base):
    __tablename__ = "block"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(
        ForeignKey("app_user.id", ondelete="CASCADE"), primary_key=True
    )
    blocked_id: Mapped[UUID] = mapped_column(
        ForeignKey("app_user.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
