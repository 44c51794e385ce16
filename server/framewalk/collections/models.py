import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.orm import Mapped, mapped_column, validates

from framewalk.database import Base
from framewalk.schemas import Visibility
from framewalk.search.indexes import build_search_indexes
from framewalk.text import normalize_search_text

PUBLIC_COLLECTION_PREDICATE = "collection.visibility = 'public' AND collection.status = 'visible'"


class CollectionStatus(enum.StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class Collection(Base):
    __tablename__ = "collection"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        *build_search_indexes(
            "collection", predicate=PUBLIC_COLLECTION_PREDICATE, included_column="owner_id"
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"))
    title: Mapped[str]
    search_text: Mapped[str] = mapped_column(Text(collation="C"))
    visibility: Mapped[Visibility]
    adventure_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("adventure.id", ondelete="SET NULL"), index=True
    )
    share_slug: Mapped[str] = mapped_column(unique=True)
    status: Mapped[CollectionStatus] = mapped_column(default=CollectionStatus.VISIBLE)
    created_at: Mapped[datetime]

    @validates("title")
    def update_search_text(self, _: str, title: str) -> str:
        self.search_text = normalize_search_text(title)
        return title


class CollectionItem(Base):
    __tablename__ = "collection_item"

    collection_id: Mapped[UUID] = mapped_column(
        ForeignKey("collection.id", ondelete="CASCADE"), primary_key=True
    )
    match_id: Mapped[UUID] = mapped_column(
        ForeignKey("match.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    position: Mapped[int]
