from typing import NamedTuple

import pytest

from tests.support.social import create_filled_collection


class Target(NamedTuple):
    type: str
    record: dict

    @property
    def url(self):
        return f"/{self.type}s/{self.record['id']}"


@pytest.fixture(params=["framie", "collection"])
async def target(request, client):
    """A public record of `client`, titled "Old pier"."""
    if request.param == "framie":
        return Target("framie", await client.create_framie(title="Old pier"))
    return Target("collection", await create_filled_collection(client, title="Old pier"))
