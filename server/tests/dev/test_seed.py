import pytest
from sqlalchemy import select

from dev.seed.seeder import seed_database
from dev.seed.state import is_seed_incomplete, mark_seed_in_progress
from framewalk.adventures.models import Adventure, AdventureStatus
from framewalk.users.models import User


async def test_main_login_has_an_adventure_in_each_status(resources, engine):
    await seed_database(resources)

    async with engine.connect() as connection:
        statuses = await connection.scalars(
            select(Adventure.status).join(User).where(User.handle == "wanderer")
        )
    assert set(statuses) == set(AdventureStatus)


async def test_interrupted_seed_is_incomplete(engine):
    with pytest.raises(RuntimeError):
        async with mark_seed_in_progress(engine):
            raise RuntimeError

    assert await is_seed_incomplete(engine)


async def test_finished_seed_is_complete(engine):
    async with mark_seed_in_progress(engine):
        pass

    assert not await is_seed_incomplete(engine)
