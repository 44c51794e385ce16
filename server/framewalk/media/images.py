"""Turns an uploaded JPEG into the variants that the server stores."""

import asyncio
import enum
import struct
from concurrent.futures import ThreadPoolExecutor
from contextlib import nullcontext, suppress
from io import BytesIO
from math import ceil
from tempfile import TemporaryFile
from typing import BinaryIO

from PIL import Image, ImageCms, ImageOps

from framewalk.errors import ErrorCode, InvalidInputError
from framewalk.memory import LARGE_ALLOCATION_LOCK


class ImageSize(enum.StrEnum):
    PIN = "pin"
    CARD = "card"
    FULL = "full"


JPEG_SIGNATURE = b"\xff\xd8\xff"
JPEG_QUALITY = 82
MAX_PIXEL_COUNT = 25_000_000
# The decoder holds all of a progressive JPEG in memory, where it reads any other row by row.
MAX_PROGRESSIVE_PIXEL_COUNT = 13_000_000
FULL_LONG_EDGE_PX = 1600
# The app crops cards to fill their frame, so the short edge sets their sharpness.
CARD_SHORT_EDGE_PX = 480
# A map view downloads dozens of pins, so they hold only the square that is drawn.
PIN_EDGE_PX = 160
PIN_JPEG_QUALITY = 68

# One image at a time bounds the memory of a process; other uploads wait in their spool files.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="image")


async def create_variants(file: BinaryIO) -> dict[ImageSize, bytes]:
    """Return upright sRGB JPEGs without metadata, or raise InvalidInputError."""
    return await asyncio.get_running_loop().run_in_executor(_executor, _create_variants, file)


def _create_variants(file: BinaryIO) -> dict[ImageSize, bytes]:
    full_image = _convert_to_srgb(_decode_jpeg(file))
    # Pillow would copy the comment from `info` into each saved file.
    full_image.info.clear()
    card_image = _reduce_short_edge(full_image, CARD_SHORT_EDGE_PX)
    pin_image = _reduce_to_square(card_image, PIN_EDGE_PX)
    return {
        ImageSize.FULL: _encode_jpeg(full_image),
        ImageSize.CARD: _encode_jpeg(card_image),
        ImageSize.PIN: _encode_jpeg(pin_image, quality=PIN_JPEG_QUALITY, optimize=True),
    }


def _decode_jpeg(file: BinaryIO) -> Image.Image:
    if file.read(len(JPEG_SIGNATURE)) != JPEG_SIGNATURE:
        raise InvalidInputError(ErrorCode.IMAGE_FORMAT_UNSUPPORTED, "file is not a JPEG image")
    file.seek(0)
    try:
        image = Image.open(file, formats=["JPEG"])
        max_count = MAX_PROGRESSIVE_PIXEL_COUNT if "progressive" in image.info else MAX_PIXEL_COUNT
        if image.width * image.height > max_count:
            raise Image.DecompressionBombError
        # draft() lets the decoder skip pixels, which saves most of a camera original's memory.
        scale = min(1, FULL_LONG_EDGE_PX / max(image.size))
        image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
        with LARGE_ALLOCATION_LOCK if scale < 1 else nullcontext():
            image.thumbnail((FULL_LONG_EDGE_PX, FULL_LONG_EDGE_PX), reducing_gap=None)
            image.load()
        ImageOps.exif_transpose(image, in_place=True)
    except Image.DecompressionBombError as error:
        raise InvalidInputError(
            ErrorCode.IMAGE_TOO_MANY_PIXELS,
            f"image has more than {MAX_PIXEL_COUNT:,} pixels, "
            f"or is progressive and has more than {MAX_PROGRESSIVE_PIXEL_COUNT:,}",
        ) from error
    except (OSError, SyntaxError, TypeError, ValueError, struct.error) as error:
        raise InvalidInputError(
            ErrorCode.IMAGE_CORRUPT, "JPEG data is truncated or corrupt"
        ) from error
    return image


def _convert_to_srgb(image: Image.Image) -> Image.Image:
    if icc_profile := image.info.get("icc_profile"):
        # Image viewers also ignore a profile that is invalid or does not fit the pixels.
        with suppress(ImageCms.PyCMSError):
            # The conversion takes longer than all the other steps, and most profiles are sRGB.
            if "sRGB" not in ImageCms.getProfileDescription(BytesIO(icc_profile)):
                transform = ImageCms.buildTransform(
                    BytesIO(icc_profile), ImageCms.createProfile("sRGB"), image.mode, "RGB"
                )
                return transform.apply(image)
    return image if image.mode == "RGB" else image.convert("RGB")


def _reduce_short_edge(image: Image.Image, short_edge_px: int) -> Image.Image:
    if min(image.size) <= short_edge_px:
        return image
    scale = short_edge_px / min(image.size)
    size = (round(image.width * scale), round(image.height * scale))
    # Averaging blocks of pixels first halves the cost, and changes less than the JPEG encoder does.
    return image.resize(size, reducing_gap=1)


def _reduce_to_square(image: Image.Image, edge_px: int) -> Image.Image:
    if min(image.size) <= edge_px:
        return image
    return ImageOps.fit(image, (edge_px, edge_px))


def _encode_jpeg(
    image: Image.Image, *, quality: int = JPEG_QUALITY, optimize: bool = False
) -> bytes:
    # Pillow releases the GIL only when it encodes to a file. A BytesIO would stop the event loop.
    with TemporaryFile() as output:
        image.save(output, "JPEG", quality=quality, optimize=optimize)
        output.seek(0)
        return output.read()
