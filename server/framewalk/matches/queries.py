from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from framewalk.collections.models import Collection, CollectionItem
from framewalk.collections.visibility import IS_PUBLIC
from framewalk.errors import ErrorCode, NotFoundError
from framewalk.framies.models import Framie
from framewalk.framies.queries import IS_VISIBLE
from framewalk.json_rows import select_truncated_json
from framewalk.matches.models import Match
from framewalk.matches.schemas import (
    LogbookCountry,
    LogbookEntry,
    LogbookParameters,
    LogbookSummary,
    MatchCollection,
)
from framewalk.pagination import Page, fetch_page
from framewalk.places.countries import COUNTRY_NAMES

MAX_PIN_COUNT = 10_000
MAX_LISTED_COLLECTION_COUNT = 100

_SELECT_ENTRIES = select(
    Match.id,
    Match.photo_path,
    Match.taken_at,
    Match.taken_utc_offset_minutes,
    Match.taken_lat,
    Match.taken_lng,
    Match.distance_m,
    Match.created_at,
    Match.framie_id,
    Framie.title.label("framie_title"),
    IS_VISIBLE.label("is_framie_visible"),
    Framie.category,
    Framie.place_label,
    Framie.country_code,
    Framie.lat,
    Framie.lng,
).join_from(Match, Framie)
_SELECT_ENTRY = _SELECT_ENTRIES.where(
    Match.id == bindparam("match_id"), Match.user_id == bindparam("user_id")
)

_SELECT_PINS_JSON = select_truncated_json(
    select(Match.id, Framie.title.label("framie_title"), Framie.lat, Framie.lng, Match.photo_path)
    .join_from(Match, Framie)
    .where(Match.user_id == bindparam("user_id", type_=Uuid))
    .order_by(Match.taken_at.desc(), Match.id.desc()),
    MAX_PIN_COUNT,
)


async def fetch_logbook_entry(
    session: AsyncSession, *, match_id: UUID, user_id: UUID
) -> LogbookEntry:
    row = (await session.execute(_SELECT_ENTRY, {"match_id": match_id, "user_id": user_id})).first()
    if row is None:
        raise NotFoundError(ErrorCode.MATCH_NOT_FOUND, f"match_id={match_id} is not the caller's")
    return LogbookEntry.model_validate(row)


async def fetch_logbook_page(
    session: AsyncSession, user_id: UUID, parameters: LogbookParameters
) -> Page[LogbookEntry]:
    statement = _SELECT_ENTRIES.where(Match.user_id == user_id)
    if parameters.country_code is not None:
        statement = statement.where(Framie.country_code == parameters.country_code)
    return await fetch_page(
        session,
        statement,
        parameters,
        item_type=LogbookEntry,
        timestamp_column=Match.taken_at,
        id_column=Match.id,
    )


async def fetch_logbook_summary(session: AsyncSession, user_id: UUID) -> LogbookSummary:
    result = await session.execute(
        select(Framie.country_code, func.count())
        .join(Match)
        .where(Match.user_id == user_id)
        .group_by(Framie.country_code)
        .order_by(func.count().desc(), Framie.country_code)
    )
    rows = result.all()
    return LogbookSummary(
        match_count=sum(match_count for _, match_count in rows),
        countries=[
            LogbookCountry(code=code, name=COUNTRY_NAMES[code], match_count=match_count)
            for code, match_count in rows
            if code
        ],
    )


async def fetch_logbook_pins_json(session: AsyncSession, user_id: UUID) -> str:
    return (await session.execute(_SELECT_PINS_JSON, {"user_id": user_id})).scalar_one()


async def fetch_match_collections(session: AsyncSession, match_id: UUID) -> list[MatchCollection]:
    """Return the collections that hold the match, public ones first."""
    item = aliased(CollectionItem)
    item_count = select(func.count()).where(item.collection_id == Collection.id).scalar_subquery()
    rows = await session.execute(
        select(
            Collection.id,
            Collection.title,
            IS_PUBLIC.label("is_public"),
            item_count.label("item_count"),
        )
        .join(CollectionItem)
        .where(CollectionItem.match_id == match_id)
        .order_by(IS_PUBLIC.desc(), Collection.title)
        .limit(MAX_LISTED_COLLECTION_COUNT)
    )
    return [MatchCollection.model_validate(row) for row in rows]
