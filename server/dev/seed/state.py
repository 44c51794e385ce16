"""Records an unfinished seed in a comment on the database, since it spans many transactions."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import exists, select, text
from sqlalchemy.ext.asyncio import AsyncEngine

from framewalk.framies.models import Framie
from framewalk.users.models import User

INCOMPLETE_SEED_COMMENT = "The sample data is incomplete."


async def is_database_empty(engine: AsyncEngine) -> bool:
    async with engine.connect() as connection:
        return not await connection.scalar(select(exists(User.id) | exists(Framie.id)))


async def is_seed_incomplete(engine: AsyncEngine) -> bool:
    statement = text(
        "SELECT shobj_description(oid, 'pg_database') FROM pg_database"
        " WHERE datname = current_database()"
    )
    async with engine.connect() as connection:
        return bool(await connection.scalar(statement) == INCOMPLETE_SEED_COMMENT)


@asynccontextmanager
async def mark_seed_in_progress(engine: AsyncEngine) -> AsyncIterator[None]:
    """The mark stays after an exception or a kill."""
    await _set_database_comment(engine, INCOMPLETE_SEED_COMMENT)
    yield
    await _set_database_comment(engine, "")


async def _set_database_comment(engine: AsyncEngine, comment: str) -> None:
    name = engine.dialect.identifier_preparer.quote(str(engine.url.database))
    async with engine.begin() as connection:
        await connection.exec_driver_sql(f"COMMENT ON DATABASE {name} IS '{comment}'")
