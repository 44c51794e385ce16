"""The lock order that every writer follows: framies by id, then users by id, then other rows.

A framie's lock guards its row and the set of stops and matches that reference it. A user's lock
guards that user's scores, adventures, stops, matches and collections. Take both before
`create_once`, whose foreign key would otherwise lock the user's row out of order.
"""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.database import build_id_filter
from framewalk.framies.models import Framie
from framewalk.users.locking import lock_users
from framewalk.users.models import User

IdQuery = Select[UUID] | CompoundSelect[UUID]


async def lock_framies(
    session: AsyncSession, framie_ids: Iterable[UUID], *, is_shared: bool = False
) -> dict[UUID, Framie]:
    """Lock the existing rows. A shared lock is enough to add a stop."""
    framies = await session.scalars(
        select(Framie)
        .where(build_id_filter(Framie.id, framie_ids))
        .order_by(Framie.id)
        .with_for_update(read=is_shared, key_share=not is_shared)
        .execution_options(populate_existing=True)
    )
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
