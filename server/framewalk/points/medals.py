from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import ScalarSelect, Select, bindparam, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.adventures.models import Adventure, AdventureStatus
from framewalk.framies.models import Framie
from framewalk.matches.models import Match
from framewalk.points.models import Medal, MedalCode
from framewalk.points.schemas import MedalProgress
from framewalk.transaction import Transaction


class MedalRule(NamedTuple):
    counted_rows: Select[Any]
    target: int


_USER_ID = bindparam("user_id", type_=Medal.user_id.type)
_MATCHES = select(Match.framie_id).where(Match.user_id == _USER_ID)
_COMPLETED_ADVENTURES = select(Adventure.id).where(
    Adventure.owner_id == _USER_ID, Adventure.status == AdventureStatus.COMPLETED
)
_CREATED_FRAMIES = select(Framie.id).where(Framie.creator_id == _USER_ID)
_MATCHED_COUNTRIES = (
    select(Framie.country_code)
    .join(Match)
    .where(Match.user_id == _USER_ID, Framie.country_code != "")
    .distinct()
)

MEDAL_RULES = {
    MedalCode.FIRST_MATCH: MedalRule(_MATCHES, 1),
    MedalCode.EXPLORER_10: MedalRule(_MATCHES, 10),
    MedalCode.ALBUM_COMPLETE: MedalRule(_COMPLETED_ADVENTURES, 1),
    MedalCode.EXPLORER_50: MedalRule(_MATCHES, 50),
    MedalCode.CREATOR_10: MedalRule(_CREATED_FRAMIES, 10),
    MedalCode.GLOBETROTTER_5: MedalRule(_MATCHED_COUNTRIES, 5),
}


def _build_progress_column(rule: MedalRule) -> ScalarSelect[int]:
    bounded_rows = rule.counted_rows.limit(rule.target).subquery()
    return select(func.count()).select_from(bounded_rows).scalar_subquery()


def _build_award_time_column(code: MedalCode) -> ScalarSelect[Any]:
    award_time = select(Medal.awarded_at).where(Medal.user_id == _USER_ID, Medal.code == code)
    return award_time.scalar_subquery()


_SELECT_PROGRESS = select(
    *(_build_award_time_column(code).label(f"{code}_awarded_at") for code in MEDAL_RULES),
    *(_build_progress_column(rule).label(code.value) for code, rule in MEDAL_RULES.items()),
)


async def list_medal_progress(session: AsyncSession, user_id: UUID) -> list[MedalProgress]:
    """Return all six medals in display order."""
    row = (await session.execute(_SELECT_PROGRESS, {"user_id": user_id})).mappings().one()
    medals = []
    for code, rule in MEDAL_RULES.items():
        awarded_at = row[f"{code}_awarded_at"]
        progress = rule.target if awarded_at else row[code.value]
        medals.append(
            MedalProgress(code=code, progress=progress, target=rule.target, awarded_at=awarded_at)
        )
    return medals


async def award_medals(transaction: Transaction, user_id: UUID) -> list[MedalCode]:
    """Store and return the medals whose target is newly reached. The user's row must be locked."""
    new_codes = [
        medal.code
        for medal in await list_medal_progress(transaction.session, user_id)
        if medal.awarded_at is None and medal.progress == medal.target
    ]
    transaction.session.add_all(
        Medal(user_id=user_id, code=code, awarded_at=transaction.now) for code in new_codes
    )
    return new_codes
