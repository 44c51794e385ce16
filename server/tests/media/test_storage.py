"""The MediaStorage contract, run on each implementation."""

import socket

import pytest

from framewalk.errors import ServiceUnavailableError
from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.media.s3_storage import MAX_KEYS_PER_DELETE_REQUEST, S3MediaStorage
from framewalk.media.storage_factory import create_media_storage
from tests.support.s3 import build_s3_settings


@pytest.fixture(params=["disk", "s3"])
def storage(request, tmp_path, s3_endpoint_url, s3_bucket):
    if request.param == "disk":
        return DiskMediaStorage(tmp_path)
    return S3MediaStorage(build_s3_settings(s3_endpoint_url, s3_bucket))


@pytest.fixture(params=["disk", "s3"])
def misconfigured_storage(request, tmp_path, s3_endpoint_url):
    if request.param == "disk":
        regular_file = tmp_path / "not-a-directory"
        regular_file.touch()
        return DiskMediaStorage(regular_file)
    return S3MediaStorage(build_s3_settings(s3_endpoint_url, "missing-bucket"))


async def test_written_file_is_read_back(storage):
    await storage.write_file("photo.jpg", b"\xff\x00content")

    assert await storage.read_file("photo.jpg") == b"\xff\x00content"


async def test_missing_file_reads_as_none(storage):
    assert await storage.read_file("missing.jpg") is None


async def test_deletion_removes_only_the_named_files(storage):
    await storage.write_file("deleted.jpg", b"deleted")
    await storage.write_file("kept.jpg", b"kept")

    await storage.delete_files(["deleted.jpg", "missing.jpg"])

    assert await storage.read_file("deleted.jpg") is None
    assert await storage.read_file("kept.jpg") == b"kept"


async def test_deletion_accepts_more_keys_than_one_s3_request(storage):
    keys = [f"{index}.jpg" for index in range(MAX_KEYS_PER_DELETE_REQUEST + 1)]
    await storage.write_file(keys[-1], b"content")

    await storage.delete_files(keys)

    assert await storage.read_file(keys[-1]) is None


async def test_failed_write_raises_service_unavailable(misconfigured_storage):
    with pytest.raises(ServiceUnavailableError):
        await misconfigured_storage.write_file("photo.jpg", b"content")


async def test_failed_read_is_not_reported_as_a_missing_file(misconfigured_storage):
    with pytest.raises(ServiceUnavailableError):
        await misconfigured_storage.read_file("photo.jpg")


async def test_failed_deletion_raises_service_unavailable(misconfigured_storage):
    with pytest.raises(ServiceUnavailableError):
        await misconfigured_storage.delete_files(["photo.jpg"])


async def test_unreachable_s3_server_raises_service_unavailable():
    with socket.socket() as non_listening_socket:
        non_listening_socket.bind(("127.0.0.1", 0))
        host, port = non_listening_socket.getsockname()
        storage = S3MediaStorage(build_s3_settings(f"http://{host}:{port}", "bucket"))

        with pytest.raises(ServiceUnavailableError):
            await storage.read_file("photo.jpg")


def test_disk_is_the_default_storage(settings):
    assert isinstance(create_media_storage(settings), DiskMediaStorage)
