"""Create extensions and functions"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    # Unlike pg_trgm, this keeps every character whatever the locale. The two shorter trigrams at
    # the end of the text let a prefix query find any one or two characters, as CJK search needs.
    op.execute("""
        CREATE FUNCTION extract_trigrams(document text) RETURNS tsvector
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE COST 1000
        RETURN array_to_tsvector(ARRAY(
            SELECT substr(document, start, 3) FROM generate_series(1, length(document)) AS start
        ))
    """)
