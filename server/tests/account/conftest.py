import pytest

from framewalk.notifications.stored_gateway import StoredPushGateway
from tests.support.travel_history import create_travel_history


@pytest.fixture
def push_gateway():
    return StoredPushGateway()


@pytest.fixture
async def history(client, other_client, create_client):
    return await create_travel_history(client, other_client, await create_client("carol"))
