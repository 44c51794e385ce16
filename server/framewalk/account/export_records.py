"""Selects the records of an export. They name other users by handle only."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure, AdventureStop
from framewalk.collections.models import Collection, CollectionItem
from framewalk.database import Base
from framewalk.framies.models import Framie
from framewalk.matches.models import Match
from framewalk.moderation.models import Report
from framewalk.points.models import Medal, PointEvent
from framewalk.users.models import Block, Follow, User

Record = dict[str, Any]

INTERNAL_COLUMN_NAMES = {"search_text"}


async def fetch_records(session: AsyncSession, user_id: UUID) -> dict[str, list[Record]]:
    """Return each kind of record under its file's name, with the API's camelCase keys."""
    records = {}
    for name, statement in _build_statements(user_id).items():
        result = await session.execute(statement)
        keys = [to_camel(key) for key in result.keys()]  # noqa: SIM118
        records[name] = [dict(zip(keys, row, strict=True)) for row in result]
    return records


def _build_statements(user_id: UUID) -> dict[str, Select[*tuple[Any, ...]]]:
    framie_columns = (Framie.title, Framie.lat, Framie.lng, Framie.place_label, Framie.country_code)
    return {
        "framies": _select_table(Framie)
        .where(Framie.creator_id == user_id)
        .order_by(Framie.created_at),
        "matches": _select_table(Match)
        .add_columns(*framie_columns)
        .join(Framie)
        .where(Match.user_id == user_id)
        .order_by(Match.taken_at),
        "adventures": _select_table(Adventure)
        .where(Adventure.owner_id == user_id)
        .order_by(Adventure.created_at),
        "adventure-stops": _select_table(AdventureStop)
        .add_columns(*framie_columns)
        .join_from(AdventureStop, Adventure)
        .join_from(AdventureStop, Framie)
        .where(Adventure.owner_id == user_id)
        .order_by(AdventureStop.adventure_id, AdventureStop.position),
        "collections": _select_table(Collection)
        .where(Collection.owner_id == user_id)
        .order_by(Collection.created_at),
        "collection-items": _select_table(CollectionItem)
        .join(Collection)
        .where(Collection.owner_id == user_id)
        .order_by(CollectionItem.collection_id, CollectionItem.position),
        "point-events": _select_table(PointEvent)
        .where(PointEvent.user_id == user_id)
        .order_by(PointEvent.created_at),
        "medals": _select_table(Medal).where(Medal.user_id == user_id),
        "reports": _select_table(Report).where(Report.reporter_id == user_id),
        "followers": select(User.handle, Follow.created_at)
        .join(Follow, Follow.follower_id == User.id)
        .where(Follow.followee_id == user_id),
        "following": select(User.handle, Follow.created_at)
        .join(Follow, Follow.followee_id == User.id)
        .where(Follow.follower_id == user_id),
        "blocked-users": select(User.handle, Block.created_at)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == user_id),
    }


def _select_table(model: type[Base]) -> Select[*tuple[Any, ...]]:
    columns = [c for c in model.__table__.columns if c.name not in INTERNAL_COLUMN_NAMES]
    return select(*columns).select_from(model)
