import asyncio

import pytest
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import create_async_engine

from framewalk import connection_pool
from framewalk.connection_pool import MAX_IDLE_DURATION_S, FairConnectionPool

SELECT_BACKEND_PID = select(func.pg_backend_pid())


async def test_waiting_caller_is_served_before_a_later_one(engine):
    small_engine = create_async_engine(
        engine.url, poolclass=FairConnectionPool, pool_size=1, max_overflow=0
    )
    served_names = []

    async def connect_as(name):
        async with small_engine.connect():
            served_names.append(name)

    # With no transaction to roll back, closing frees the connection without yielding to the loop.
    connection = await small_engine.connect()
    waiting_caller = asyncio.create_task(connect_as("waiting"))
    await asyncio.sleep(0)
    await connection.close()
    await connect_as("later")
    await waiting_caller
    await small_engine.dispose()

    assert served_names == ["waiting", "later"]


async def fetch_backend_pid(engine):
    async with engine.connect() as connection:
        return await connection.scalar(SELECT_BACKEND_PID)


async def test_latest_connection_is_reused_first(engine):
    async with engine.connect() as latest_connection, engine.connect():
        expected_pid = await latest_connection.scalar(SELECT_BACKEND_PID)

    assert await fetch_backend_pid(engine) == expected_pid


@pytest.mark.parametrize(
    ("idle_duration_s", "is_reused"),
    [(MAX_IDLE_DURATION_S, True), (MAX_IDLE_DURATION_S + 1, False)],
)
async def test_connection_is_replaced_after_the_idle_limit(
    engine, monkeypatch, idle_duration_s, is_reused
):
    monkeypatch.setattr(connection_pool, "monotonic", lambda: 0)
    first_pid = await fetch_backend_pid(engine)

    monkeypatch.setattr(connection_pool, "monotonic", lambda: idle_duration_s)

    assert (await fetch_backend_pid(engine) == first_pid) is is_reused
