from contextlib import suppress
from datetime import timedelta

import pytest

from framewalk.errors import ServiceUnavailableError
from framewalk.media import cleanup
from framewalk.media.attachments import release_media
from framewalk.media.cleanup import OWNERLESS_LIFETIME, UNATTACHED_LIFETIME, delete_expired_media
from framewalk.media.images import ImageSize
from framewalk.transaction import open_transaction
from tests.support.api_client import read_error
from tests.support.images import create_jpeg

FILES_PER_PHOTO = len(ImageSize)


@pytest.fixture
def count_files(settings):
    return lambda: len(list(settings.media_directory.rglob("*.jpg")))


async def raise_storage_error(*_):
    raise ServiceUnavailableError("media storage failed")


async def test_upload_of_another_user_cannot_be_attached(client, other_client):
    response = await other_client.post_framie(coverPath=await client.upload_photo())

    assert read_error(response) == (404, "media_not_found")


async def test_released_photo_is_deleted(client, resources, count_files):
    path = await client.upload_photo()

    async with open_transaction(resources) as transaction:
        await release_media(transaction, [path])

    assert count_files() == 0


async def test_released_photo_is_kept_while_another_record_references_it(client, count_files):
    framie = await client.create_framie()
    await client.patch("/me", json={"avatarPath": framie["coverPath"]})

    await client.patch("/me", json={"avatarPath": None})

    assert count_files() == FILES_PER_PHOTO


async def test_rollback_keeps_a_released_photo(client, resources):
    path = await client.upload_photo()

    with suppress(RuntimeError):
        async with open_transaction(resources) as transaction:
            await release_media(transaction, [path])
            raise RuntimeError

    assert (await client.get(f"/media/{path}")).status_code == 200


async def test_unattached_upload_is_kept_for_seven_days(client, resources, clock, count_files):
    await client.upload_photo()
    clock.advance_time(UNATTACHED_LIFETIME - timedelta(seconds=1))

    await delete_expired_media(resources)

    assert count_files() == FILES_PER_PHOTO


async def test_every_expired_upload_is_deleted(client, resources, clock, count_files, monkeypatch):
    monkeypatch.setattr(cleanup, "BATCH_SIZE", 2)
    for _ in range(3):
        await client.upload_photo()
    clock.advance_time(UNATTACHED_LIFETIME)

    await delete_expired_media(resources)

    assert count_files() == 0


async def test_attached_photo_never_expires(client, resources, clock, count_files):
    await client.create_framie()
    clock.advance_time(10 * UNATTACHED_LIFETIME)

    await delete_expired_media(resources)

    assert count_files() == FILES_PER_PHOTO


async def test_failed_deletion_is_finished_later(
    client, resources, media_storage, clock, count_files, monkeypatch
):
    path = await client.upload_photo()
    with monkeypatch.context() as patch:
        patch.setattr(media_storage, "delete_files", raise_storage_error)
        async with open_transaction(resources) as transaction:
            await release_media(transaction, [path])
    clock.advance_time(OWNERLESS_LIFETIME)

    await delete_expired_media(resources)

    assert count_files() == 0


async def test_files_of_an_interrupted_upload_are_deleted_later(
    client, resources, media_storage, clock, count_files, monkeypatch
):
    write_file = media_storage.write_file

    async def write_pin_and_fail(key, content):
        if ImageSize.PIN in key:
            await write_file(key, content)
            await raise_storage_error()

    monkeypatch.setattr(media_storage, "write_file", write_pin_and_fail)
    response = await client.post("/media", files={"file": create_jpeg()})
    assert (response.status_code, count_files()) == (503, 1)
    clock.advance_time(OWNERLESS_LIFETIME)

    await delete_expired_media(resources)

    assert count_files() == 0


async def test_release_takes_more_paths_than_a_statement_has_parameters(client, resources):
    path = await client.upload_photo()

    async with open_transaction(resources) as transaction:
        await release_media(transaction, [path, *(f"{index}.jpg" for index in range(33_000))])

    assert (await client.get(f"/media/{path}")).status_code == 404
