"""Creates and drops databases on an existing PostgreSQL server."""

import asyncio
import os

from sqlalchemy import NullPool, make_url, text
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine

from framewalk.database import build_asyncpg_url
from framewalk.migration import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost/framewalk_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def build_sibling_url(database_url: str, name_suffix: str) -> str:
    """Return the URL of another database on the same server."""
    url = make_url(database_url)
    return url.set(database=f"{url.database}_{name_suffix}").render_as_string(hide_password=False)


async def prepare_database(database_url: str) -> None:
    """Create the database if it is missing, and migrate it."""
    engine, name, quoted_name = _connect_to_server(database_url)
    async with engine.connect() as connection:
        statement = text("SELECT true FROM pg_database WHERE datname = :name")
        if not await connection.scalar(statement, {"name": name}):
            await connection.exec_driver_sql(f"CREATE DATABASE {quoted_name}")
    await asyncio.to_thread(upgrade_database, database_url)


async def drop_database(database_url: str) -> None:
    engine, _, quoted_name = _connect_to_server(database_url)
    async with engine.connect() as connection:
        await connection.exec_driver_sql(f"DROP DATABASE IF EXISTS {quoted_name} WITH (FORCE)")


def _connect_to_server(database_url: str) -> tuple[AsyncEngine, str, str]:
    url = build_asyncpg_url(database_url)
    if not url.database:
        raise ValueError("DATABASE_URL names no database")
    engine = create_async_engine(
        url.set(database="postgres"), poolclass=NullPool, isolation_level="AUTOCOMMIT"
    )
    return engine, url.database, engine.dialect.identifier_preparer.quote(url.database)
