import pytest
from sqlalchemy import NullPool, text
from sqlalchemy.ext.asyncio import create_async_engine

from dev.databases import build_sibling_url, drop_database, prepare_database
from framewalk.database import build_asyncpg_url
from framewalk.models import metadata

# Alembic's own comparison skips check constraints, index predicates and enum values.
DESCRIBE_SCHEMA = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, collation_name,
                     column_default, generation_expression)
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION ALL
    SELECT concat_ws(' ', conrelid::regclass, conname, pg_get_constraintdef(oid))
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION ALL
    SELECT concat_ws(' ', enumtypid::regtype, enumsortorder, enumlabel) FROM pg_enum
""")


@pytest.fixture
async def migrated_connection(database_url):
    url = build_sibling_url(database_url, "schema")
    await prepare_database(url)
    engine = create_async_engine(build_asyncpg_url(url), poolclass=NullPool)
    async with engine.connect() as connection:
        yield connection
    await drop_database(url)


async def test_migrations_produce_exactly_the_models_schema(migrated_connection):
    connection = migrated_connection
    await connection.execute(text("DROP TABLE alembic_version"))
    migrated_schema = set(await connection.scalars(DESCRIBE_SCHEMA))

    await connection.run_sync(metadata.drop_all)
    assert set(await connection.scalars(DESCRIBE_SCHEMA)) == set()
    await connection.run_sync(metadata.create_all)

    assert migrated_schema == set(await connection.scalars(DESCRIBE_SCHEMA))
