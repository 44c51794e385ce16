"""The indexes behind search. `search/matching.py` explains how each one is read."""

from sqlalchemy import Index, text


def build_search_indexes(
    table_name: str, *, predicate: str, included_column: str, document: str = "search_text"
) -> tuple[Index, ...]:
    """Index the rows that satisfy `predicate`. The `search_text` column needs collation "C".

    `included_column` is the other column that a scan reads: the author's id, or the handle.
    """
    where = text(predicate)
    return (
        Index(f"ix_{table_name}_search_prefix", "search_text", "id", postgresql_where=where),
        Index(
            f"ix_{table_name}_search_scan",
            "id",
            postgresql_include=["search_text", included_column],
            postgresql_where=where,
        ),
        Index(
            f"ix_{table_name}_search_trigrams",
            text(f"extract_trigrams({document})"),
            postgresql_using="gin",
            # Each search scans the unsorted recent entries, 4,096 kB of them by default.
            postgresql_with={"gin_pending_list_limit": 256},
            postgresql_where=where,
        ),
    )
