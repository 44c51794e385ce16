import re
from dataclasses import dataclass
from functools import cache

import numpy as np
from numpy.typing import NDArray

from framewalk.places.countries import DATA_DIRECTORY, load_border_index
from framewalk.places.packed_strings import PackedStrings
from framewalk.text import normalize_search_text

GAZETTEER_PATH = DATA_DIRECTORY / "gazetteer.npz"
WORD_EXPANSIONS = {"st": "saint", "ste": "sainte", "mt": "mount", "ft": "fort"}


@dataclass(frozen=True)
class Gazetteer:
    """One array per column, sorted by latitude. Arrays load faster than objects."""

    names: PackedStrings
    search_keys: PackedStrings
    region_indexes: NDArray[np.uint16]
    country_codes: NDArray[np.str_]
    lats: NDArray[np.float64]
    lngs: NDArray[np.float64]
    populations: NDArray[np.int32]
    # A district, such as Monte-Carlo, is found by a search but never becomes a label.
    is_district: NDArray[np.bool_]
    # One entry per region rather than per place.
    region_names: NDArray[np.str_]
    region_search_keys: NDArray[np.bytes_]

    def get_region_name(self, index: int) -> str | None:
        return str(self.region_names[self.region_indexes[index]]) or None


def build_search_key(text: str) -> bytes:
    """Start each normalised word with a space, so that a substring match is a word prefix match."""
    words = re.findall(r"[^\W_]+", normalize_search_text(text).replace("'", ""))
    expanded_words = [WORD_EXPANSIONS.get(word, word) for word in words[:-1]] + words[-1:]
    return "".join(f" {word}" for word in expanded_words).encode()


@cache
def load_gazetteer() -> Gazetteer:
    with np.load(GAZETTEER_PATH) as arrays:
        columns = dict(arrays)
    for name in ("names", "search_keys"):
        columns[name] = PackedStrings(columns[name])
    return Gazetteer(**columns)


def load_place_data() -> None:
    """Call at start-up, so that no request blocks the event loop while the files load."""
    load_border_index()
    load_gazetteer()
