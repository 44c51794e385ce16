import asyncio
import os
from collections.abc import Callable, Iterator, Sequence
from pathlib import Path
from typing import TypeVar

from framewalk.errors import ServiceUnavailableError

Result = TypeVar("Result")


class DiskMediaStorage:
    def __init__(self, root_directory: Path) -> None:
        self.root_directory = root_directory

    async def write_file(self, key: str, content: bytes) -> None:
        await _run_in_thread(lambda: self._write_file(key, content))

    async def read_file(self, key: str) -> bytes | None:
        return await _run_in_thread(lambda: self._read_file(key))

    async def delete_files(self, keys: Sequence[str]) -> None:
        await _run_in_thread(lambda: self._delete_files(keys))

    def iterate_keys(self) -> Iterator[str]:
        return (path.name for path in self.root_directory.glob("??/*.jpg"))

    def _build_path(self, key: str) -> Path:
        return self.root_directory / key[:2] / key

    def _write_file(self, key: str, content: bytes) -> None:
        path = self._build_path(key)
        path.parent.mkdir(parents=True, exist_ok=True)
        with path.open("wb") as file:
            file.write(content)
            # The device deletes its copy once the server accepts it.
            file.flush()
            os.fsync(file.fileno())

    def _read_file(self, key: str) -> bytes | None:
        try:
            return self._build_path(key).read_bytes()
        except FileNotFoundError:
            return None

    def _delete_files(self, keys: Sequence[str]) -> None:
        for key in keys:
            self._build_path(key).unlink(missing_ok=True)


async def _run_in_thread(operation: Callable[[], Result]) -> Result:
    try:
        return await asyncio.to_thread(operation)
    except OSError as error:
        raise ServiceUnavailableError(f"media storage failed: {error.strerror}") from error
