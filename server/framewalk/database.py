import enum
from collections.abc import Iterable
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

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
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from framewalk.settings import DatabaseSettings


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
    return make_url(database_url).set(drivername="postgresql+asyncpg")


def create_engine(settings: DatabaseSettings) -> AsyncEngine:
    return create_async_engine(
        build_asyncpg_url(settings.database_url),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # Parameters hold emails and coordinates, which must stay out of logged exceptions.
        hide_parameters=True,
    )
