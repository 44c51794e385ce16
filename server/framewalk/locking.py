"""The lock order that every writer follows: framies by id, then users by id, then other rows.

A framie's lock guards its row and the set of stops and matches that reference it. A user's lock
guards that user's scores, adventures, stops, matches and collections. Take both before
`create_once`, whose foreign key would otherwise lock the user's row out of order.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, any_, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.framies.models import Framie
from framewalk.users.locking import lock_users
from framewalk.users.models import User

IdQuery = Select[UUID] | CompoundSelect[UUID]

_SELECT_FRAMIES = (
    select(Framie)
    .where(Framie.id == any_(bindparam("framie_ids")))
    .order_by(Framie.id)
    .execution_options(populate_existing=True)
)
_LOCK_FRAMIES = _SELECT_FRAMIES.with_for_update(key_share=True)
_LOCK_FRAMIES_SHARED = _SELECT_FRAMIES.with_for_update(read=True)


async def lock_framies(
    session: AsyncSession, framie_ids: Iterable[UUID], *, is_shared: bool = False
) -> dict[UUID, Framie]:
    """Lock the existing rows. A shared lock is enough to add a stop."""
    statement = _LOCK_FRAMIES_SHARED if is_shared else _LOCK_FRAMIES
    framies = await session.scalars(statement, {"framie_ids": list(framie_ids)})
    return {framie.id: framie for framie in framies}


async def lock_framie(session: AsyncSession, framie_id: UUID) -> Framie | None:
    return (await lock_framies(session, [framie_id])).get(framie_id)


async def lock_selected_rows(
    session: AsyncSession, *, user_query: IdQuery, framie_query: IdQuery | None = None
) -> dict[UUID, User]:
    """Lock the rows of two id queries whose results can grow until the locks are held.

    Locking a late row would break the order, so the locks are released and taken again.
    """

    async def fetch_ids(query: IdQuery | None) -> set[UUID]:
        return set() if query is None else set(await session.scalars(query))

    while True:
        savepoint = await session.begin_nested()
        framie_ids = await fetch_ids(framie_query)
        await lock_framies(session, framie_ids)
        user_ids = await fetch_ids(user_query)
        users = await lock_users(session, user_ids)
        if await fetch_ids(framie_query) <= framie_ids and await fetch_ids(user_query) <= user_ids:
            await savepoint.commit()
            return users
        await savepoint.rollback()
