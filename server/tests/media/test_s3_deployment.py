"""The production entry point and the operator's commands, with the S3 variables set."""

import asyncio

import pytest
from typer.testing import CliRunner

from framewalk.__main__ import cli
from framewalk.main import create_production_app, create_production_resources
from framewalk.media.s3_storage import S3MediaStorage
from framewalk.settings import ProductionSettings, load_settings
from tests.support.environment import build_production_environment
from tests.support.s3 import DUMMY_CREDENTIAL, build_s3_settings


@pytest.fixture(autouse=True)
def s3_environment(settings, monkeypatch, s3_endpoint_url, s3_bucket):
    environment = build_production_environment(settings.database_url, settings.media_directory) | {
        "S3_BUCKET": s3_bucket,
        "S3_ENDPOINT_URL": s3_endpoint_url,
        "S3_ACCESS_KEY_ID": DUMMY_CREDENTIAL,
        "S3_SECRET_ACCESS_KEY": DUMMY_CREDENTIAL,
    }
    for name, value in environment.items():
        monkeypatch.setenv(name, value)


@pytest.fixture
def bucket_storage(s3_endpoint_url, s3_bucket):
    return S3MediaStorage(build_s3_settings(s3_endpoint_url, s3_bucket))


async def run_move_media():
    return await asyncio.to_thread(CliRunner().invoke, cli, ["move-media"])


async def test_production_stores_files_in_the_bucket(bucket_storage):
    resources = create_production_resources(load_settings(ProductionSettings))

    await resources.media_storage.write_file("photo.jpg", b"content")

    assert await bucket_storage.read_file("photo.jpg") == b"content"


async def test_production_refuses_to_start_while_photos_are_on_disk(media_storage, capsys):
    await media_storage.write_file("photo.jpg", b"content")

    with pytest.raises(SystemExit):
        create_production_app()

    assert "move-media" in capsys.readouterr().err


async def test_move_transfers_a_file_from_the_disk_to_the_bucket(media_storage, bucket_storage):
    await media_storage.write_file("photo.jpg", b"content")

    await run_move_media()

    assert await bucket_storage.read_file("photo.jpg") == b"content"
    assert await media_storage.read_file("photo.jpg") is None


async def test_failed_move_keeps_the_file_on_disk(media_storage, monkeypatch):
    await media_storage.write_file("photo.jpg", b"content")
    monkeypatch.setenv("S3_BUCKET", "missing-bucket")

    result = await run_move_media()

    assert (result.exit_code, await media_storage.read_file("photo.jpg")) == (1, b"content")
