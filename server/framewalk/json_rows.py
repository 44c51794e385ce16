"""Lets PostgreSQL serialise the long lists of map pins, which is faster than pydantic."""

from typing import Any, Generic, TypeVar

from fastapi import Response
from pydantic.alias_generators import to_camel
from sqlalchemy import Select, Text, cast, func, literal_column, select
from sqlalchemy.dialects.postgresql import ARRAY

from framewalk.schemas import ResponseModel

Item = TypeVar("Item")


class TruncatedList(ResponseModel, Generic[Item]):
    items: list[Item]
    is_truncated: bool


class RawJsonResponse(Response):
    media_type = "application/json"


def select_truncated_json(statement: Select[*tuple[Any, ...]], max_count: int) -> Select[str]:
    """Select the first `max_count` rows of an ordered `statement` as a TruncatedList in JSON."""
    columns = [column.label(to_camel(name)) for name, column in statement.selected_columns.items()]
    rows = statement.with_only_columns(*columns).limit(max_count + 1).subquery("item")
    items = func.array_agg(rows.table_valued(), type_=ARRAY(Text))[1:max_count]
    document = func.json_build_object(
        literal_column("'items'"),
        func.coalesce(func.array_to_json(items), func.json_build_array()),
        literal_column("'isTruncated'"),
        func.count() > max_count,
    )
    return select(cast(document, Text))
