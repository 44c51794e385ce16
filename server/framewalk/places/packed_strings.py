import re

import numpy as np
from numpy.typing import NDArray

TERMINATOR = b"\n"


class PackedStrings:
    """Many short strings in one buffer, which takes a fraction of the memory of a list."""

    def __init__(self, buffer: NDArray[np.uint8]) -> None:
        self._buffer = buffer.tobytes()
        self._ends = np.flatnonzero(buffer == ord(TERMINATOR)).astype(np.int32)
        self.lengths = (np.diff(self._ends, prepend=-1) - len(TERMINATOR)).astype(np.int16)

    def __getitem__(self, index: int) -> str:
        end = self._ends[index]
        return self._buffer[end - self.lengths[index] : end].decode()

    def match_substring(self, substring: bytes) -> NDArray[np.bool_]:
        """Return, for each string, whether it contains `substring`."""
        offsets = [match.start() for match in re.finditer(re.escape(substring), self._buffer)]
        is_match = np.zeros(len(self._ends), np.bool_)
        is_match[self._ends.searchsorted(offsets)] = True
        return is_match


def pack_strings(strings: list[bytes]) -> NDArray[np.uint8]:
    return np.frombuffer(b"".join(string + TERMINATOR for string in strings), np.uint8)
