"""Keyset pagination, newest first."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, datetime
from typing import Annotated, Any, Generic, TypeVar
from uuid import UUID

from fastapi import Query
from pydantic import AwareDatetime, Field, TypeAdapter
from sqlalchemy import Row, Select, tuple_
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from framewalk.errors import ErrorCode, InvalidInputError
from framewalk.schemas import RequestModel, ResponseModel

Item = TypeVar("Item")
Key = TypeVar("Key")
Model = TypeVar("Model", bound=ResponseModel)

CursorTimestamp = Annotated[
    AwareDatetime, Field(gt=datetime(2, 1, 1, tzinfo=UTC), lt=datetime(9999, 1, 1, tzinfo=UTC))
]
TIMESTAMP_KEY: TypeAdapter[tuple[datetime, UUID]] = TypeAdapter(tuple[CursorTimestamp, UUID])


class Page(ResponseModel, Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageParameters(RequestModel):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=30, ge=1, le=100)


PageQuery = Annotated[PageParameters, Query()]


def encode_cursor(key_type: TypeAdapter[Key], key: Key) -> str:
    return urlsafe_b64encode(key_type.dump_json(key)).decode()


def decode_cursor(key_type: TypeAdapter[Key], cursor: str) -> Key:
    try:
        return key_type.validate_json(urlsafe_b64decode(cursor))
    except ValueError as error:
        message = "cursor is not a nextCursor value of this route"
        raise InvalidInputError(ErrorCode.INVALID_CURSOR, message) from error


async def fetch_page_rows(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageParameters,
    *,
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of `statement` in descending key order, and the next page's cursor."""
    if page.cursor is not None:
        last_key = decode_cursor(TIMESTAMP_KEY, page.cursor)
        statement = statement.where(tuple_(timestamp_column, id_column) < last_key)
    result = await session.execute(
        statement.add_columns(
            timestamp_column.label("cursor_timestamp"), id_column.label("cursor_id")
        )
        .order_by(timestamp_column.desc(), id_column.desc())
        .limit(page.limit + 1)
    )
    rows = result.all()
    if len(rows) <= page.limit:
        return rows, None
    last_row = rows[page.limit - 1]
    next_cursor = encode_cursor(TIMESTAMP_KEY, (last_row.cursor_timestamp, last_row.cursor_id))
    return rows[: page.limit], next_cursor


async def fetch_page(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    page: PageParameters,
    *,
    item_type: type[Model],
    timestamp_column: InstrumentedAttribute[datetime],
    id_column: InstrumentedAttribute[UUID],
) -> Page[Model]:
    """Like `fetch_page_rows`, for a `statement` whose rows validate as `item_type`."""
    rows, next_cursor = await fetch_page_rows(
        session, statement, page, timestamp_column=timestamp_column, id_column=id_column
    )
    return Page(items=[item_type.model_validate(row) for row in rows], next_cursor=next_cursor)
