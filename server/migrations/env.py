import asyncio

from alembic import context
from sqlalchemy import Connection, NullPool
from sqlalchemy.ext.asyncio import create_async_engine

from framewalk.database import build_asyncpg_url
from framewalk.models import metadata
from framewalk.settings import DatabaseSettings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate(database_url: str) -> None:
    engine = create_async_engine(build_asyncpg_url(database_url), poolclass=NullPool)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)


asyncio.run(
    connect_and_migrate(
        context.config.attributes.get("database_url") or DatabaseSettings().database_url
    )
)
