from functools import cache
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Label, Select, bindparam, case, func, select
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
MATCH_MEDALS = (
    MedalCode.FIRST_MATCH,
    MedalCode.EXPLORER_10,
    MedalCode.EXPLORER_50,
    MedalCode.GLOBETROTTER_5,
)


@cache
def _select_progress(codes: tuple[MedalCode, ...]) -> Select[*tuple[Any, ...]]:
    columns: list[Label[Any]] = []
    for code in codes:
        rule = MEDAL_RULES[code]
        award_time = select(Medal.awarded_at).where(Medal.user_id == _USER_ID, Medal.code == code)
        bounded_rows = rule.counted_rows.limit(rule.target).subquery()
        row_count = select(func.count()).select_from(bounded_rows).scalar_subquery()
        progress = case((award_time.exists(), rule.target), else_=row_count)
        columns += [award_time.label(f"{code}_awarded_at"), progress.label(f"{code}_progress")]
    return select(*columns)


async def list_medal_progress(
    session: AsyncSession, user_id: UUID, codes: tuple[MedalCode, ...] = tuple(MEDAL_RULES)
) -> list[MedalProgress]:
    """By default, return all six medals in display order."""
    row = (await session.execute(_select_progress(codes), {"user_id": user_id})).mappings().one()
    return [
        MedalProgress(
            code=code,
            progress=row[f"{code}_progress"],
            target=MEDAL_RULES[code].target,
            awarded_at=row[f"{code}_awarded_at"],
        )
        for code in codes
    ]


async def award_medals(
    transaction: Transaction, user_id: UUID, *codes: MedalCode
) -> list[MedalCode]:
    """Store and return the `codes` whose target is newly reached. The user's row must be locked."""
    new_codes = [
        medal.code
        for medal in await list_medal_progress(transaction.session, user_id, codes)
        if medal.awarded_at is None and medal.progress == medal.target
    ]
    transaction.session.add_all(
        Medal(user_id=user_id, code=code, awarded_at=transaction.now) for code in new_codes
    )
    return new_codes
