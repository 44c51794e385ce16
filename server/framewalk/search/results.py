from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.pagination import PageParameters
from framewalk.schemas import SearchText
from framewalk.search.matching import find_matching_ids
from framewalk.search.sources import SearchSource
from framewalk.text import normalize_search_text


class SearchParameters(PageParameters):
    q: SearchText


async def fetch_search_rows(
    session: AsyncSession,
    statement: Select[*tuple[Any, ...]],
    source: SearchSource,
    search: SearchParameters,
    *,
    viewer_id: UUID,
) -> tuple[list[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of the matching rows of `statement`, and the next page's cursor."""
    query = normalize_search_text(search.q)
    if not query:
        return [], None
    row_ids, next_cursor = await find_matching_ids(
        session, source, search, query=query, viewer_id=viewer_id
    )
    rows = await session.execute(statement.where(source.id_column.in_(row_ids)))
    return sorted(rows, key=lambda row: row_ids.index(row.id)), next_cursor
