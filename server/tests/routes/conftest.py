import pytest

from framewalk.notifications.stored_gateway import StoredPushGateway


@pytest.fixture
def push_gateway():
    """The production gateway, so that the notification routes have rows to return."""
    return StoredPushGateway()
