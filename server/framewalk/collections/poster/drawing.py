from dataclasses import dataclass
from io import BytesIO

from PIL import Image, ImageDraw

from framewalk.collections.captions import format_photo_count, needs_full_stop
from framewalk.collections.poster.collage import draw_collage
from framewalk.collections.poster.typesetting import (
    CAPTION_FONT_PATH,
    HEADING_FONT_PATH,
    Typesetter,
    is_right_to_left,
    remove_missing_glyphs,
)

# The 1.91:1 ratio that link previews show uncropped.
POSTER_SIZE = (1600, 840)
JPEG_QUALITY = 86
BACKGROUND_COLOR = "#eef2f0"
TEXT_COLOR = "#18211d"
SECONDARY_COLOR = "#5b6660"
PRIMARY_COLOR = "#087f57"

TEXT_LEFT_PX = 80
TEXT_WIDTH_PX = 620
TITLE_TOP_PX = 140
TITLE_MAX_HEIGHT_PX = 340
TITLE_SIZES_PX = (108, 96, 84, 72, 62, 52, 44)
WORD_BREAK_SIZE_PX = 72
TITLE_LINE_HEIGHT = 1.12
PLACE_LINE_HEIGHT_PX = 44
MAX_PLACE_LINE_COUNT = 4
FOOTER_BASELINE_PX = 760
FALLBACK_TITLE = "A photo collection"


@dataclass(frozen=True)
class PosterContent:
    """Everything that a poster shows, and so its cache key."""

    title: str
    owner_handle: str | None
    photo_count: int
    place_labels: tuple[str, ...]
    photo_paths: tuple[str, ...]


def draw_poster(content: PosterContent, photos: list[bytes]) -> bytes:
    poster = Image.new("RGB", POSTER_SIZE, BACKGROUND_COLOR)
    draw_collage(poster, photos)
    draw = ImageDraw.Draw(poster)
    caption = f"collection · {format_photo_count(content.photo_count)}"
    Typesetter(CAPTION_FONT_PATH, 28).draw_line(
        draw, (TEXT_LEFT_PX, TITLE_TOP_PX - 24), caption, color=PRIMARY_COLOR
    )
    title_bottom = _draw_title(draw, remove_missing_glyphs(content.title) or FALLBACK_TITLE)
    _draw_place_labels(draw, content.place_labels, top=title_bottom + 36)
    _draw_footer(draw, content.owner_handle)
    output = BytesIO()
    poster.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def _fit_title(title: str) -> tuple[Typesetter, list[str]]:
    for size in TITLE_SIZES_PX:
        typesetter = Typesetter(HEADING_FONT_PATH, size)
        lines = typesetter.wrap_lines(title, TEXT_WIDTH_PX - typesetter.measure_width("."))
        max_line_count = int(TITLE_MAX_HEIGHT_PX / (size * TITLE_LINE_HEIGHT))
        has_whole_words = " ".join(lines) == title
        if len(lines) <= max_line_count and (has_whole_words or size <= WORD_BREAK_SIZE_PX):
            break
    return typesetter, lines[:max_line_count]


def _draw_title(draw: ImageDraw.ImageDraw, title: str) -> float:
    """Return the y of the last baseline."""
    typesetter, lines = _fit_title(title)
    is_rtl = is_right_to_left(title)
    right, baseline = 0.0, float(TITLE_TOP_PX)
    for line in lines:
        baseline += typesetter.size * TITLE_LINE_HEIGHT
        left = TEXT_LEFT_PX + (TEXT_WIDTH_PX - typesetter.measure_width(line) if is_rtl else 0)
        right = typesetter.draw_line(draw, (left, baseline), line, color=TEXT_COLOR, is_rtl=is_rtl)
    if needs_full_stop(title) and not is_rtl:
        typesetter.draw_line(draw, (right, baseline), ".", color=PRIMARY_COLOR)
    return baseline


def _draw_place_labels(
    draw: ImageDraw.ImageDraw, place_labels: tuple[str, ...], *, top: float
) -> None:
    typesetter = Typesetter(CAPTION_FONT_PATH, 26)
    lines = [line for label in place_labels if (line := remove_missing_glyphs(label))]
    if len(lines) > MAX_PLACE_LINE_COUNT:
        shown_count = MAX_PLACE_LINE_COUNT - 1
        lines[shown_count:] = [f"and {len(lines) - shown_count} more places"]
    text_left = TEXT_LEFT_PX + 32
    for number, line in enumerate(lines, start=1):
        baseline = top + number * PLACE_LINE_HEIGHT_PX
        typesetter.draw_line(draw, (TEXT_LEFT_PX, baseline), "•", color=PRIMARY_COLOR)
        text = typesetter.truncate_line(line, TEXT_LEFT_PX + TEXT_WIDTH_PX - text_left)
        typesetter.draw_line(draw, (text_left, baseline), text, color=SECONDARY_COLOR)


def _draw_footer(draw: ImageDraw.ImageDraw, owner_handle: str | None) -> None:
    wordmark = Typesetter(HEADING_FONT_PATH, 44)
    right = wordmark.draw_line(
        draw, (TEXT_LEFT_PX, FOOTER_BASELINE_PX), "framewalk", color=TEXT_COLOR
    )
    right = wordmark.draw_line(draw, (right, FOOTER_BASELINE_PX), ".", color=PRIMARY_COLOR)
    if owner_handle is not None:
        Typesetter(CAPTION_FONT_PATH, 26).draw_line(
            draw, (right + 24, FOOTER_BASELINE_PX), f"by @{owner_handle}", color=SECONDARY_COLOR
        )
