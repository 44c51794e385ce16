"""Draws text in any script. Pillow draws with one font at a time and has no font fallback."""

import unicodedata
from bisect import bisect_right
from functools import cache
from pathlib import Path
from typing import NamedTuple

from fontTools.ttLib import TTFont  # type: ignore[import-untyped]
from PIL import ImageDraw, ImageFont, features

from framewalk.pages.rendering import STATIC_DIRECTORY

HEADING_FONT_PATH = STATIC_DIRECTORY / "fonts" / "BricolageGrotesque-Bold.ttf"
CAPTION_FONT_PATH = STATIC_DIRECTORY / "fonts" / "JetBrainsMono-Regular.ttf"
FALLBACK_DIRECTORY = Path(__file__).parent / "fonts"
FALLBACK_PATHS = sorted(FALLBACK_DIRECTORY.glob("NotoSans*"))
UNSHAPED_FALLBACK_PATHS = [
    FALLBACK_DIRECTORY / name for name in ("NotoSans-Bold.ttf", "NotoSansCJK-Bold.otf")
]
ELLIPSIS = "…"
# Pillow's text shaper needs the system's FriBiDi library.
CAN_SHAPE_TEXT = bool(features.check_feature("raqm"))


class TextRun(NamedTuple):
    font_path: Path
    text: str


@cache
def load_code_points(font_path: Path) -> frozenset[int]:
    with TTFont(font_path, lazy=True) as font:
        # Reading the real glyph names of the CJK font would take about 15 MB.
        font.setGlyphOrder([""] * font["maxp"].numGlyphs)
        return frozenset(font.getBestCmap())


def find_font_path(char: str, preferred_path: Path) -> Path | None:
    # Without the shaper, scripts such as Arabic would be drawn unjoined and reversed.
    fallback_paths = FALLBACK_PATHS if CAN_SHAPE_TEXT else UNSHAPED_FALLBACK_PATHS
    for path in (preferred_path, *fallback_paths):
        if ord(char) in load_code_points(path):
            return path
    return None


def remove_missing_glyphs(text: str) -> str:
    """Omit emoji and other symbols that no font has. Return "" if a letter would be omitted."""
    drawable_chars = []
    for char in unicodedata.normalize("NFC", text):
        if char.isspace() or find_font_path(char, HEADING_FONT_PATH):
            drawable_chars.append(char)
        elif char.isalpha():
            return ""
    drawable_text = " ".join("".join(drawable_chars).split())
    return drawable_text if any(char.isalnum() for char in drawable_text) else ""


def is_right_to_left(text: str) -> bool:
    directions = (unicodedata.bidirectional(char) for char in text if char.isalpha())
    return next(directions, "L") in ("R", "AL")


class Typesetter:
    """Measures and draws text at one size, in a primary font with fallbacks."""

    def __init__(self, font_path: Path, size: int) -> None:
        self.font_path = font_path
        self.size = size
        self._load_font = cache(lambda path: ImageFont.truetype(path, size))

    def measure_width(self, text: str) -> float:
        return sum(self._load_font(run.font_path).getlength(run.text) for run in self._split(text))

    def draw_line(
        self,
        draw: ImageDraw.ImageDraw,
        baseline_start: tuple[float, float],
        text: str,
        *,
        color: str,
        is_rtl: bool = False,
    ) -> float:
        """Draw `text` rightwards from `baseline_start`, and return the x of its right edge."""
        x, y = baseline_start
        runs = self._split(text)
        direction = ("rtl" if is_rtl else "ltr") if CAN_SHAPE_TEXT else None
        for run in reversed(runs) if is_rtl else runs:
            font = self._load_font(run.font_path)
            draw.text((x, y), run.text, color, font, anchor="ls", direction=direction)
            x += font.getlength(run.text)
        return x

    def wrap_lines(self, text: str, max_width: float) -> list[str]:
        """Break at spaces, or inside a word that is wider than `max_width`."""
        lines = []
        while text:
            end = self._count_fitting_chars(text, max_width)
            if end < len(text) and " " in text[: end + 1]:
                end = text.rindex(" ", 0, end + 1)
            lines.append(text[:end])
            text = text[end:].lstrip()
        return lines

    def truncate_line(self, text: str, max_width: float) -> str:
        if self.measure_width(text) <= max_width:
            return text
        end = self._count_fitting_chars(text, max_width - self.measure_width(ELLIPSIS))
        return text[:end].rstrip() + ELLIPSIS

    def _count_fitting_chars(self, text: str, max_width: float) -> int:
        """Return at least 1, and never separate a combining mark from its base."""
        ends = [index for index in range(1, len(text)) if not _is_mark(text[index])] + [len(text)]
        index = bisect_right(ends, max_width, key=lambda end: self.measure_width(text[:end]))
        return ends[max(index - 1, 0)]

    def _split(self, text: str) -> list[TextRun]:
        runs: list[TextRun] = []
        for char in text:
            # A space or a mark stays in its word's run, so that shaping sees the whole phrase.
            is_attached = char.isspace() or _is_mark(char) or unicodedata.category(char) == "Cf"
            preferred_path = runs[-1].font_path if runs and is_attached else self.font_path
            font_path = find_font_path(char, preferred_path) or HEADING_FONT_PATH
            if runs and runs[-1].font_path == font_path:
                runs[-1] = TextRun(font_path, runs[-1].text + char)
            else:
                runs.append(TextRun(font_path, char))
        return runs


def _is_mark(char: str) -> bool:
    return unicodedata.category(char).startswith("M")
