from io import BytesIO
from typing import NamedTuple

from PIL import Image, ImageDraw, ImageFilter, ImageOps

BORDER_PX = 12
CORNER_RADIUS_PX = 40
SHADOW_BLUR_PX = 18
SHADOW_OFFSET_PX = 16
SHADOW_OPACITY = 0.28
SHADOW_COLOR = "#18211d"
# Pillow does not antialias shapes, so masks are drawn larger and reduced.
MASK_SCALE = 3


class PhotoSlot(NamedTuple):
    center_x: int
    center_y: int
    width: int
    height: int
    angle_deg: float


# The first photo takes the first slot, which is drawn on top.
SLOTS_BY_PHOTO_COUNT = {
    1: [PhotoSlot(1150, 420, 720, 640, -2.5)],
    2: [PhotoSlot(1030, 310, 540, 450, 4), PhotoSlot(1290, 570, 480, 400, -5)],
    3: [
        PhotoSlot(1010, 410, 480, 620, 3),
        PhotoSlot(1370, 240, 340, 340, -6),
        PhotoSlot(1365, 605, 340, 340, 4),
    ],
    4: [
        PhotoSlot(985, 265, 450, 400, 3.5),
        PhotoSlot(1370, 235, 340, 330, -5),
        PhotoSlot(955, 620, 350, 300, -4),
        PhotoSlot(1335, 590, 410, 370, 3),
    ],
    5: [
        PhotoSlot(1150, 420, 390, 460, -2),
        PhotoSlot(915, 220, 310, 310, 7),
        PhotoSlot(1395, 215, 300, 300, -7),
        PhotoSlot(910, 625, 300, 300, -6),
        PhotoSlot(1390, 620, 310, 310, 6),
    ],
}
MAX_COLLAGE_PHOTO_COUNT = max(SLOTS_BY_PHOTO_COUNT)


def draw_collage(poster: Image.Image, photos: list[bytes]) -> None:
    slots = SLOTS_BY_PHOTO_COUNT[len(photos)]
    for photo, slot in reversed(list(zip(photos, slots, strict=True))):
        tile = _create_tile(photo, slot)
        left, top = slot.center_x - tile.width // 2, slot.center_y - tile.height // 2
        shadow = tile.getchannel("A").point(lambda alpha: int(alpha * SHADOW_OPACITY))
        shadow = shadow.filter(ImageFilter.GaussianBlur(SHADOW_BLUR_PX))
        poster.paste(SHADOW_COLOR, (left, top + SHADOW_OFFSET_PX), shadow)
        poster.paste(tile, (left, top), tile)


def _create_tile(photo: bytes, slot: PhotoSlot) -> Image.Image:
    """Return the photo with a white border, tilted, inside a margin for its shadow."""
    inner_size = (slot.width - 2 * BORDER_PX, slot.height - 2 * BORDER_PX)
    image = Image.open(BytesIO(photo))
    image.draft("RGB", inner_size)
    tile = Image.new("RGBA", (slot.width, slot.height), "white")
    tile.paste(
        ImageOps.fit(image, inner_size),
        (BORDER_PX, BORDER_PX),
        _create_rounded_mask(inner_size, CORNER_RADIUS_PX - BORDER_PX),
    )
    tile.putalpha(_create_rounded_mask(tile.size, CORNER_RADIUS_PX))
    padded_tile = ImageOps.expand(tile, 2 * SHADOW_BLUR_PX)
    return padded_tile.rotate(slot.angle_deg, Image.Resampling.BICUBIC, expand=True)


def _create_rounded_mask(size: tuple[int, int], radius: int) -> Image.Image:
    mask = Image.new("L", (size[0] * MASK_SCALE, size[1] * MASK_SCALE))
    ImageDraw.Draw(mask).rounded_rectangle((0, 0, *mask.size), radius * MASK_SCALE, fill=255)
    return mask.reduce(MASK_SCALE)
