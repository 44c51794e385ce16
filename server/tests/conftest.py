import asyncio
import json
import os
from datetime import UTC, datetime
from itertools import count

import asyncpg
import pytest
from httpx import ASGITransport
from sqlalchemy import text

from dev.databases import build_sibling_url, drop_database, get_database_url, prepare_database
from dev.fakes import FakeClock, FakeMailer, FakePushGateway
from framewalk.app import create_app
from framewalk.database import create_engine
from framewalk.live.events import EVENT_CHANNEL
from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.models import metadata
from framewalk.resources import Resources
from framewalk.settings import DatabaseSettings, Settings
from framewalk.users.models import Role
from tests.support.api_client import ApiClient
from tests.support.environment import JWT_SECRET, PUBLIC_URL
from tests.support.servers import TIMEOUT_S
from tests.support.travel import create_framies
from tests.support.users import insert_signed_in_user

WEDNESDAY_NOON = datetime(2027, 1, 6, 12, tzinfo=UTC)


@pytest.fixture(scope="session", autouse=True)
def remove_s3_variables():
    """Keeps tests out of a bucket that the developer's shell names."""
    with pytest.MonkeyPatch.context() as monkeypatch:
        for name in [name for name in os.environ if name.startswith("S3_")]:
            monkeypatch.delenv(name)
        yield


@pytest.fixture(scope="session")
async def database_url():
    url = build_sibling_url(get_database_url(), f"test_{os.getpid()}")
    await prepare_database(url)
    yield url
    await drop_database(url)


@pytest.fixture(scope="session")
async def shared_engine(database_url):
    engine = create_engine(
        DatabaseSettings(database_url=database_url, database_timeout_s=TIMEOUT_S)
    )
    yield engine
    await engine.dispose()


@pytest.fixture
async def engine(shared_engine):
    """An engine on an empty database. Tests commit for real, as requests do."""
    async with shared_engine.begin() as connection:
        # On nearly empty tables, DELETE is many times faster than TRUNCATE.
        deletes = "".join(f'DELETE FROM "{t.name}";' for t in reversed(metadata.sorted_tables))
        # Deleting a user appends to score_count.
        await connection.execute(text(f"DO $$ BEGIN {deletes} DELETE FROM score_count; END $$"))
    return shared_engine


@pytest.fixture
def clock():
    return FakeClock(WEDNESDAY_NOON)


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture
def push_gateway():
    return FakePushGateway()


@pytest.fixture
def settings(database_url, tmp_path):
    return Settings(
        database_url=database_url,
        database_timeout_s=TIMEOUT_S,
        jwt_secret=JWT_SECRET,
        public_url=PUBLIC_URL,
        media_directory=tmp_path / "media",
    )


@pytest.fixture
def media_storage(settings):
    return DiskMediaStorage(settings.media_directory)


@pytest.fixture
def resources(settings, engine, mailer, media_storage, push_gateway, clock):
    return Resources(settings, engine, mailer, media_storage, push_gateway, clock)


@pytest.fixture
def app(resources):
    return create_app(resources)


@pytest.fixture
def anonymous_client(app):
    return ApiClient(transport=ASGITransport(app), base_url=PUBLIC_URL)


@pytest.fixture
def create_client(app, resources):
    """Returns a function that creates a user with a profile and a client signed in as them."""
    user_numbers = count(1)

    async def create(handle=None, *, role=Role.TRAVELLER):
        user_id, token = await insert_signed_in_user(
            resources, handle=handle or f"user_{next(user_numbers)}", role=role
        )
        client = ApiClient(transport=ASGITransport(app), base_url=PUBLIC_URL)
        client.sign_in(user_id=str(user_id), token=token)
        return client

    return create


@pytest.fixture
async def client(create_client):
    return await create_client("alice")


@pytest.fixture
async def other_client(create_client):
    return await create_client("bob")


@pytest.fixture
async def moderator_client(create_client):
    return await create_client("moderator", role=Role.MODERATOR)


@pytest.fixture
async def framies(other_client):
    """Three framies at one position, created by `other_client`."""
    return await create_framies(other_client, 3)


@pytest.fixture
async def collect_events(database_url):
    """Returns a function that runs an action and returns the events that it published."""
    connection = await asyncpg.connect(database_url)

    async def collect(action):
        payloads = asyncio.Queue()
        await connection.add_listener(EVENT_CHANNEL, lambda *args: payloads.put_nowait(args[-1]))
        await action
        # Notifications arrive in commit order, so the empty one is the last.
        await connection.execute(f"NOTIFY {EVENT_CHANNEL}")
        events = set()
        while payload := await payloads.get():
            events.add(tuple(json.loads(payload).values()))
        return events

    yield collect
    await connection.close()
