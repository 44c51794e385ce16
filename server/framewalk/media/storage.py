from collections.abc import Sequence
from typing import Protocol

from framewalk.media.images import ImageSize


class MediaStorage(Protocol):
    """A flat store of immutable files. Each method raises ServiceUnavailableError on failure."""

    async def write_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes | None:
        """Return None when no file has `key`."""

    async def delete_files(self, keys: Sequence[str]) -> None:
        """Ignore keys that have no file."""


def build_file_key(path: str, size: ImageSize) -> str:
    return f"{path.removesuffix('.jpg')}-{size}.jpg"
