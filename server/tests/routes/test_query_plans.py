"""Search and rankings stay fast only while their statements match their partial indexes."""

import pytest
from sqlalchemy import text

from tests.support.statements import record_statements

INSERT_USERS = """
    INSERT INTO app_user (
        id, email, handle, search_text, role, points_total, points_week, week_start,
        follower_count, following_count, created_at
    )
    SELECT gen_random_uuid(), n || '@example.com', 'walker_' || n, md5(n::text), 'traveller',
        n, n, '2027-01-04', 0, 0, now()
    FROM generate_series(1, 3000) AS n
"""


@pytest.fixture(autouse=True)
async def many_users(engine):
    async with engine.connect() as connection:
        await connection.execution_options(isolation_level="AUTOCOMMIT")
        await connection.execute(text(INSERT_USERS))
        await connection.execute(text("VACUUM ANALYZE app_user"))


async def explain_request(client, engine, url):
    """Return the plans of the request's statements, with sequential scans as the last resort."""
    with record_statements(engine) as statements:
        (await client.get(url)).raise_for_status()
    plan_lines = []
    async with engine.begin() as connection:
        await connection.execute(text("SET LOCAL enable_seqscan = off"))
        for statement, parameters in statements:
            result = await connection.exec_driver_sql(f"EXPLAIN {statement}", parameters)
            plan_lines += result.scalars()
    return "\n".join(plan_lines)


async def test_search_reads_its_three_indexes(client, engine):
    plan = await explain_request(client, engine, "/search/users?q=harbour")

    for suffix in ["prefix", "scan", "trigrams"]:
        assert f"ix_app_user_search_{suffix}" in plan


@pytest.mark.parametrize(
    ("period", "index_name"),
    [("week", "ix_app_user_week_start_points_week"), ("all", "ix_app_user_points_total")],
)
async def test_top_100_is_read_in_index_order(client, engine, period, index_name):
    plan = await explain_request(client, engine, f"/rankings?period={period}")

    assert f"Index Scan Backward using {index_name}" in plan
