"""The MediaStorage contract, run on each implementation."""

import socket
from uuid import uuid4

import boto3
import pytest
from moto.server import ThreadedMotoServer

from framewalk.errors import ServiceUnavailableError
from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.media.s3_storage import MAX_KEYS_PER_DELETE_REQUEST, S3MediaStorage
from framewalk.media.storage_factory import create_media_storage
from framewalk.settings import S3Settings, Settings

REGION = "us-east-1"
DUMMY_CREDENTIAL = "dummy"


def build_s3_settings(endpoint_url, bucket):
    return S3Settings(
        bucket=bucket,
        endpoint_url=endpoint_url,
        region=REGION,
        access_key_id=DUMMY_CREDENTIAL,
        secret_access_key=DUMMY_CREDENTIAL,
    )


@pytest.fixture(scope="module")
def s3_endpoint_url():
    server = ThreadedMotoServer(ip_address="127.0.0.1", port=0, verbose=False)
    server.start()
    host, port = server.get_host_and_port()
    yield f"http://{host}:{port}"
    server.stop()


@pytest.fixture
def s3_bucket(s3_endpoint_url):
    bucket = uuid4().hex
    boto3.client(
        "s3",
        endpoint_url=s3_endpoint_url,
        region_name=REGION,
        aws_access_key_id=DUMMY_CREDENTIAL,
        aws_secret_access_key=DUMMY_CREDENTIAL,
    ).create_bucket(Bucket=bucket)
    return bucket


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


def test_s3_variables_select_s3_storage(settings, monkeypatch, s3_endpoint_url):
    monkeypatch.setenv("S3_BUCKET", "photos")
    monkeypatch.setenv("S3_ENDPOINT_URL", s3_endpoint_url)
    monkeypatch.setenv("S3_ACCESS_KEY_ID", DUMMY_CREDENTIAL)
    monkeypatch.setenv("S3_SECRET_ACCESS_KEY", DUMMY_CREDENTIAL)

    storage = create_media_storage(Settings(**settings.model_dump(exclude={"s3"})))

    assert isinstance(storage, S3MediaStorage)
