import unicodedata
from pathlib import Path

from framewalk.errors import ErrorCode, InvalidInputError


class CoverDirectory:
    """Finds files by name as macOS and Windows do, so that a sheet made there works on Linux."""

    def __init__(self, directory: Path) -> None:
        self._paths_by_key: dict[str, list[Path]] = {}
        for path in directory.rglob("*"):
            if path.is_file():
                key = _build_key(path.relative_to(directory).as_posix())
                self._paths_by_key.setdefault(key, []).append(path)

    def find_path(self, name: str) -> Path:
        paths = self._paths_by_key.get(_build_key(name), [])
        if len(paths) != 1:
            message = f"the photo directory has {len(paths)} files of that name"
            raise InvalidInputError(ErrorCode.MEDIA_NOT_FOUND, message)
        return paths[0]


def _build_key(name: str) -> str:
    return unicodedata.normalize("NFC", name).casefold().replace("\\", "/").removeprefix("./")
