"""Finds the ids that match a query: exact matches, then prefix matches, then substring matches.

Each tier is read from an index in cursor order, so a common word costs no more than a rare one.
"""

import sys
from dataclasses import dataclass
from typing import Annotated, Any, NamedTuple
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlalchemy import (
    ColumnElement,
    FromClause,
    Select,
    SQLColumnExpression,
    Text,
    and_,
    cast,
    func,
    literal,
    literal_column,
    select,
    text,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.pagination import PageParameters, decode_cursor, encode_cursor
from framewalk.schemas import PrintableText
from framewalk.search.sources import SearchSource
from framewalk.search.terms import build_trigram_query, split_terms
from framewalk.users.visibility import build_not_blocked_filter

SCAN_ROW_COUNT = 10_000
LAST_CHARACTER = chr(sys.maxunicode)


class SearchHit(NamedTuple):
    """A result's position in the result order, which is also the cursor."""

    tier: Annotated[int, Field(ge=0)]
    key: Annotated[str, PrintableText]
    id: UUID


class KeyTier(NamedTuple):
    key_column: SQLColumnExpression[Any]
    condition: ColumnElement[bool]


SEARCH_HIT = TypeAdapter(SearchHit)


async def find_matching_ids(
    session: AsyncSession,
    source: SearchSource,
    page: PageParameters,
    *,
    query: str,
    viewer_id: UUID,
) -> tuple[list[UUID], str | None]:
    """Return one page of ids for the normalised `query`, and the next page's cursor."""
    last_hit = None if page.cursor is None else decode_cursor(SEARCH_HIT, page.cursor)
    key_tiers = _build_key_tiers(source, query)
    hits: list[SearchHit] = []
    for tier in range(last_hit.tier if last_hit else 0, len(key_tiers) + 1):
        earlier_conditions = [key_tier.condition for key_tier in key_tiers[:tier]]
        after = last_hit if last_hit and last_hit.tier == tier else None
        row_count = page.limit + 1 - len(hits)
        search = _TierSearch(session, source, viewer_id, tier, earlier_conditions, after, row_count)
        if tier < len(key_tiers):
            hits += await search.find_key_hits(key_tiers[tier])
        else:
            hits += await search.find_substring_hits(split_terms(query))
        if len(hits) > page.limit:
            return [hit.id for hit in hits[:-1]], encode_cursor(SEARCH_HIT, hits[-2])
    return [hit.id for hit in hits], None


def _build_key_tiers(source: SearchSource, query: str) -> list[KeyTier]:
    exact_tiers = [KeyTier(column, column == query) for column in source.key_columns]
    prefix_tiers = [
        KeyTier(column, (column > query) & (column < query + LAST_CHARACTER))
        for column in source.key_columns
    ]
    return exact_tiers + prefix_tiers


@dataclass(frozen=True)
class _TierSearch:
    """Reads up to `row_count` hits that follow `after` and belong to no earlier tier."""

    session: AsyncSession
    source: SearchSource
    viewer_id: UUID
    tier: int
    earlier_conditions: list[ColumnElement[bool]]
    after: SearchHit | None
    row_count: int

    async def find_key_hits(self, key_tier: KeyTier) -> list[SearchHit]:
        sort_columns = (key_tier.key_column, self.source.id_column)
        statement = select(*sort_columns).where(
            text(self.source.predicate),
            key_tier.condition,
            *(~condition for condition in self.earlier_conditions),
            self._build_author_filter(self.source.author_id_column),
        )
        if self.after:
            statement = statement.where(tuple_(*sort_columns) > (self.after.key, self.after.id))
        # The planner underestimates prefix ranges and, given a known limit, would sort all their
        # rows. A subquery hides the limit, which makes it prefer the ordered index scan.
        hidden_limit = select(literal(self.row_count)).scalar_subquery()
        rows = await self.session.execute(statement.order_by(*sort_columns).limit(hidden_limit))
        return [SearchHit(self.tier, key, row_id) for key, row_id in rows]

    async def find_substring_hits(self, terms: list[str]) -> list[SearchHit]:
        """A bounded scan fills the page for common terms, and the trigram index for rare ones.

        The trigram index returns every match before the first can be sorted, so its cost grows
        with their number. Ids are random, so a scan that falls short shows that they are few.
        """
        searched_text = func.concat_ws(" ", *self.source.key_columns)
        is_match = and_(
            *(func.strpos(searched_text, term) > 0 for term in terms),
            *(~condition for condition in self.earlier_conditions),
        )
        candidates: Select[UUID, UUID, bool] = select(
            self.source.id_column.label("id"),
            self.source.author_id_column.label("author_id"),
            is_match.label("is_match"),
        ).where(text(self.source.predicate))
        if self.after:
            candidates = candidates.where(self.source.id_column > self.after.id)

        scanned_rows = candidates.order_by(self.source.id_column).limit(SCAN_ROW_COUNT)
        hits = await self._fetch_hits(scanned_rows.subquery())
        if len(hits) == self.row_count:
            return hits
        document = literal_column(self.source.document, Text)
        trigram_query = cast(literal(build_trigram_query(terms)), TSQUERY)
        indexed_rows = candidates.where(
            func.extract_trigrams(document).bool_op("@@")(trigram_query)
        )
        # MATERIALIZED keeps the planner from walking the id index to avoid the sort.
        return await self._fetch_hits(indexed_rows.cte().prefix_with("MATERIALIZED"))

    async def _fetch_hits(self, candidates: FromClause) -> list[SearchHit]:
        row_ids = await self.session.scalars(
            select(candidates.c.id)
            .where(candidates.c.is_match, self._build_author_filter(candidates.c.author_id))
            .order_by(candidates.c.id)
            .limit(self.row_count)
        )
        return [SearchHit(self.tier, "", row_id) for row_id in row_ids]

    def _build_author_filter(self, author_id: SQLColumnExpression[Any]) -> ColumnElement[bool]:
        return build_not_blocked_filter(viewer_id=self.viewer_id, author_id=author_id)
