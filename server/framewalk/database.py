import enum
from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from urllib.parse import urlencode
from uuid import UUID

from asyncpg import PostgresError
from sqlalchemy import (
    ARRAY,
    URL,
    ColumnElement,
    DateTime,
    Double,
    Enum,
    MetaData,
    SQLColumnExpression,
    Text,
    Uuid,
    any_,
    literal,
    make_url,
)
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from framewalk.connection_pool import FairConnectionPool, replace_idle_connections
from framewalk.settings import DatabaseSettings

# Connection failure, rolled-back transaction, lack of resources and operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "40", "53", "57")
# SQLAlchemy does not wrap every error of a connection attempt.
DATABASE_ERRORS = (DBAPIError, OSError, PostgresError)


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        datetime: DateTime(timezone=True),
        float: Double,
        str: Text,
        enum.Enum: Enum(enum.Enum, values_callable=lambda members: [m.value for m in members]),
    }


def build_id_filter(column: SQLColumnExpression[UUID], ids: Iterable[UUID]) -> ColumnElement[bool]:
    """Like `column.in_(ids)`, with one array parameter: a statement takes at most 32,767."""
    return column == any_(literal(list(ids), ARRAY(Uuid)))


def build_asyncpg_url(database_url: str) -> URL:
    url = make_url(database_url)
    # SQLAlchemy passes the query as keyword arguments, and asyncpg reads libpq's only from a DSN.
    query = {"dsn": f"postgresql://?{urlencode(url.query, doseq=True)}"} if url.query else {}
    return url.set(drivername="postgresql+asyncpg", query=query)


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    engine = create_async_engine(
        build_asyncpg_url(settings.database_url),
        poolclass=FairConnectionPool,
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # The latest connection has its statements prepared and PostgreSQL's buffers mapped.
        pool_use_lifo=True,
        pool_timeout=settings.database_timeout_s,
        connect_args={
            "timeout": settings.database_timeout_s,
            "command_timeout": settings.database_query_timeout_s,
        },
        # Parameters hold emails and coordinates, which must stay out of logged exceptions.
        hide_parameters=True,
    )
    replace_idle_connections(engine.pool)
    return engine


def is_transient_error(error: Exception) -> bool:
    """Return whether the same request can succeed once the database or the network recovers."""
    if isinstance(error, DBAPIError):
        sqlstate = getattr(error.orig, "sqlstate", None) or ""
        return error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_CLASSES)
    return isinstance(error, OSError | PoolTimeoutError)


def describe_database_error(error: Exception) -> str:
    """Return the driver's reason in one line, without the statement."""
    return str(getattr(error, "orig", error)).partition("\n")[0]
