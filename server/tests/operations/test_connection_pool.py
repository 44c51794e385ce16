import asyncio

from sqlalchemy.ext.asyncio import create_async_engine

from framewalk.connection_pool import FairConnectionPool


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
