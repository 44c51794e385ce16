import enum
from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column, validates

from framewalk.database import Base, build_trigram_index
from framewalk.schemas import Visibility
from framewalk.text import normalize_search_text


class CollectionStatus(enum.StrEnum):
    VISIBLE = "visible"
    HIDDEN = "hidden"


class Collection(Base):
    __tablename__ = "collection"
    __table_args__ = (
        Index(None, "owner_id", "created_at", "id"),
        build_trigram_index("ix_collection_search_trigrams"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id"))
    title: Mapped[str]
    search_text: Mapped[str]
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
