"""Who may read a media file."""

from sqlalchemy import ColumnElement, Select, bindparam, exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.auth.sessions import Caller
from framewalk.collections.models import Collection, CollectionItem
from framewalk.collections.visibility import IS_PUBLIC, IS_UNDER_MODERATION
from framewalk.framies.models import Framie, FramieStatus
from framewalk.matches.models import Match
from framewalk.media.models import Media
from framewalk.users.models import Role, User


def _build_collection_filter(condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(
        Match.photo_path == Media.path,
        CollectionItem.match_id == Match.id,
        Collection.id == CollectionItem.collection_id,
        condition,
    )


def _build_cover_filter(status: FramieStatus) -> ColumnElement[bool]:
    return exists().where(Framie.cover_path == Media.path, Framie.status == status)


def _build_query(*grants: ColumnElement[bool]) -> Select[str]:
    return select(Media.path).where(Media.path == bindparam("path"), or_(*grants))


ANONYMOUS_GRANTS = [_build_collection_filter(IS_PUBLIC)]
TRAVELLER_GRANTS = [
    Media.owner_id == bindparam("caller_id"),
    _build_cover_filter(FramieStatus.VISIBLE),
    exists().where(User.avatar_path == Media.path),
    *ANONYMOUS_GRANTS,
]
MODERATOR_GRANTS = [
    *TRAVELLER_GRANTS,
    _build_cover_filter(FramieStatus.HIDDEN),
    _build_collection_filter(IS_UNDER_MODERATION),
]
ANONYMOUS_QUERY = _build_query(*ANONYMOUS_GRANTS)
QUERIES_BY_ROLE = {
    Role.TRAVELLER: _build_query(*TRAVELLER_GRANTS),
    Role.MODERATOR: _build_query(*MODERATOR_GRANTS),
}


async def can_read_media(session: AsyncSession, *, caller: Caller | None, path: str) -> bool:
    if caller is None:
        return await session.scalar(ANONYMOUS_QUERY, {"path": path}) is not None
    parameters = {"path": path, "caller_id": caller.id}
    return await session.scalar(QUERIES_BY_ROLE[caller.role], parameters) is not None
