from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    bindparam,
    exists,
    literal_column,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from framewalk.adventures.models import Adventure, AdventureStatus, AdventureStop
from framewalk.errors import ErrorCode, NotFoundError
from framewalk.framies.models import Framie
from framewalk.framies.schemas import FramieDetail, OwnFramie
from framewalk.matches.models import Match
from framewalk.matches.photos import build_match_photo_bundle
from framewalk.pagination import Page, PageParameters, fetch_page
from framewalk.users.models import User
from framewalk.users.queries import build_user_bundle
from framewalk.users.visibility import build_not_blocked_filter

ViewerId = UUID | SQLColumnExpression[UUID]

# A bound parameter would keep a prepared statement from using the partial viewport index.
IS_VISIBLE = Framie.status == literal_column("'visible'")

_AnyMatch = aliased(Match)
IS_ACTIVE_STOP_OF_OTHER_USER = exists().where(
    AdventureStop.framie_id == Framie.id,
    AdventureStop.adventure_id == Adventure.id,
    Adventure.status == AdventureStatus.ACTIVE,
    Adventure.owner_id.is_distinct_from(Framie.creator_id),
)
IS_POSITION_LOCKED = IS_ACTIVE_STOP_OF_OTHER_USER | exists().where(
    _AnyMatch.framie_id == Framie.id, _AnyMatch.user_id.is_distinct_from(Framie.creator_id)
)
IS_DELETED_AND_UNREFERENCED = (
    (Framie.status == literal_column("'deleted'"))
    & ~exists().where(Match.framie_id == Framie.id)
    & ~exists().where(AdventureStop.framie_id == Framie.id)
)


def build_framie_not_found_error(framie_id: UUID) -> NotFoundError:
    return NotFoundError(ErrorCode.FRAMIE_NOT_FOUND, f"framie_id={framie_id} is not available")


def build_listed_filter(viewer_id: ViewerId) -> ColumnElement[bool]:
    is_not_blocked = build_not_blocked_filter(viewer_id=viewer_id, author_id=Framie.creator_id)
    # IS TRUE keeps the test a row filter. As an anti-join it could discard the index's order.
    return IS_VISIBLE & is_not_blocked.is_(True)


def _build_matched_filter(viewer_id: ViewerId) -> ColumnElement[bool]:
    return exists().where(_AnyMatch.user_id == viewer_id, _AnyMatch.framie_id == Framie.id)


def _select_summary_columns(viewer_id: ViewerId) -> Select[*tuple[Any, ...]]:
    return select(
        Framie.id,
        Framie.title,
        Framie.category,
        Framie.lat,
        Framie.lng,
        Framie.place_label,
        Framie.cover_path,
        Framie.match_count,
        _build_matched_filter(viewer_id).label("is_matched"),
    )


def select_framie_summaries(viewer_id: ViewerId) -> Select[*tuple[Any, ...]]:
    """Select the FramieSummary columns of the visible framies whose creator is not blocked."""
    return _select_summary_columns(viewer_id).where(build_listed_filter(viewer_id))


@cache
def _select_detail() -> Select[*tuple[Any, ...]]:
    viewer_id = bindparam("viewer_id", type_=Uuid)
    is_owner = Framie.creator_id.is_not_distinct_from(viewer_id)
    is_viewer_stop = exists().where(
        AdventureStop.framie_id == Framie.id,
        AdventureStop.adventure_id == Adventure.id,
        Adventure.owner_id == viewer_id,
    )
    # Blocking a creator must not break the viewer's own albums and logbook.
    is_in_viewer_records = IS_VISIBLE & (Match.id.is_not(None) | is_viewer_stop)
    return (
        _select_summary_columns(viewer_id)
        .add_columns(
            Framie.description,
            Framie.country_code,
            Framie.cover_credit,
            Framie.status,
            Framie.created_at,
            Framie.updated_at,
            build_user_bundle("creator"),
            build_match_photo_bundle("viewer_match"),
            is_owner.label("is_owner"),
            (is_owner & IS_POSITION_LOCKED).label("is_position_locked"),
        )
        .outerjoin_from(Framie, User, User.id == Framie.creator_id)
        .outerjoin(Match, (Match.framie_id == Framie.id) & (Match.user_id == viewer_id))
        .where(Framie.id == bindparam("framie_id"))
        .where(is_owner | build_listed_filter(viewer_id) | is_in_viewer_records)
    )


async def fetch_framie_detail(
    session: AsyncSession, *, framie_id: UUID, viewer_id: UUID
) -> FramieDetail:
    parameters = {"framie_id": framie_id, "viewer_id": viewer_id}
    row = (await session.execute(_select_detail(), parameters)).first()
    if row is None:
        raise build_framie_not_found_error(framie_id)
    return FramieDetail.model_validate(row)


async def fetch_own_framies(
    session: AsyncSession, user_id: UUID, page: PageParameters
) -> Page[OwnFramie]:
    return await fetch_page(
        session,
        _select_summary_columns(user_id)
        .add_columns(Framie.status, Framie.created_at)
        .where(Framie.creator_id == user_id),
        page,
        item_type=OwnFramie,
        timestamp_column=Framie.created_at,
        id_column=Framie.id,
    )
