from io import BytesIO

import pytest
from passlib.context import CryptContext
from PIL import Image

from framewalk.auth.passwords import hash_password
from framewalk.media.images import create_variants
from framewalk.memory import LARGE_ALLOCATION_LOCK
from tests.support.images import create_jpeg


def record_lock_states(monkeypatch, owner, method_name):
    """Return a list that receives, for each call of the method, whether the lock was held."""
    lock_states = []
    method = getattr(owner, method_name)

    def record_and_call(*args, **kwargs):
        lock_states.append(LARGE_ALLOCATION_LOCK.locked())
        return method(*args, **kwargs)

    monkeypatch.setattr(owner, method_name, record_and_call)
    return lock_states


async def test_password_hash_holds_the_lock(monkeypatch):
    lock_states = record_lock_states(monkeypatch, CryptContext, "hash")

    await hash_password("correct horse")

    assert lock_states == [True]


@pytest.mark.parametrize(("size", "expected"), [((1600, 1200), False), ((4000, 3000), True)])
async def test_only_a_camera_original_is_decoded_under_the_lock(monkeypatch, size, expected):
    lock_states = record_lock_states(monkeypatch, Image.Image, "thumbnail")

    await create_variants(BytesIO(create_jpeg(size)))

    assert lock_states == [expected]
