"""Search and rankings stay fast only while their statements match their partial indexes."""

from io import BytesIO
from uuid import NAMESPACE_OID, uuid5

import asyncpg
import pytest
from sqlalchemy import text

from tests.support.statements import record_statements

USER_COUNT = 3000


def build_user_row(number):
    return {
        "id": uuid5(NAMESPACE_OID, str(number)),
        "email": f"{number}@example.com",
        "handle": f"walker_{number}",
        "search_text": f"walker {number}",
        "role": "traveller",
        "points_total": number,
        "points_week": number,
        "week_start": "2027-01-04",
        "follower_count": 0,
        "following_count": 0,
        "created_at": "2027-01-04",
    }


@pytest.fixture(autouse=True)
async def many_users(engine, database_url):
    """A plan depends on a table's dead rows and visibility map.

    TRUNCATE and COPY FREEZE set both. What VACUUM achieves depends on concurrent transactions.
    """
    rows = [build_user_row(number) for number in range(1, USER_COUNT + 1)]
    text_rows = "\n".join("\t".join(map(str, row.values())) for row in rows)
    connection = await asyncpg.connect(database_url)
    async with connection.transaction():
        await connection.execute("TRUNCATE app_user CASCADE")
        await connection.copy_to_table(
            "app_user", source=BytesIO(text_rows.encode()), columns=list(rows[0]), freeze=True
        )
    await connection.execute("SELECT gin_clean_pending_list('ix_app_user_search_trigrams')")
    await connection.execute("ANALYZE app_user")
    await connection.close()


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
