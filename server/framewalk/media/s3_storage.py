import asyncio
from collections.abc import Callable, Sequence
from typing import TypeVar

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from framewalk.errors import ServiceUnavailableError
from framewalk.settings import S3Settings

Result = TypeVar("Result")

MAX_KEYS_PER_DELETE_REQUEST = 1000
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=15,
    retries={"mode": "standard", "total_max_attempts": 2},
    # Several S3-compatible stores refuse the checksums that boto3 adds by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)


class S3MediaStorage:
    def __init__(self, settings: S3Settings) -> None:
        self._bucket = settings.bucket
        self._client = boto3.Session(
            aws_access_key_id=settings.access_key_id,
            aws_secret_access_key=settings.secret_access_key.get_secret_value(),
            region_name=settings.region,
        ).client("s3", endpoint_url=settings.endpoint_url, config=CLIENT_CONFIG)

    async def write_file(self, key: str, content: bytes) -> None:
        await _run_in_thread(
            lambda: self._client.put_object(Bucket=self._bucket, Key=key, Body=content)
        )

    async def read_file(self, key: str) -> bytes | None:
        return await _run_in_thread(lambda: self._read_file(key))

    async def delete_files(self, keys: Sequence[str]) -> None:
        await _run_in_thread(lambda: self._delete_files(keys))

    def _read_file(self, key: str) -> bytes | None:
        try:
            return self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read()
        except self._client.exceptions.NoSuchKey:
            return None

    def _delete_files(self, keys: Sequence[str]) -> None:
        for start in range(0, len(keys), MAX_KEYS_PER_DELETE_REQUEST):
            batch = keys[start : start + MAX_KEYS_PER_DELETE_REQUEST]
            response = self._client.delete_objects(
                Bucket=self._bucket,
                Delete={"Objects": [{"Key": key} for key in batch], "Quiet": True},
            )
            # The response has status 200 even when some keys were not deleted.
            if errors := response.get("Errors"):
                raise ServiceUnavailableError(f"media storage failed: {errors[0]['Code']}")


async def _run_in_thread(operation: Callable[[], Result]) -> Result:
    try:
        return await asyncio.to_thread(operation)
    except (BotoCoreError, ClientError) as error:
        # The exception's text names the endpoint, which a response must not reveal.
        raise ServiceUnavailableError(f"media storage failed: {type(error).__name__}") from error
