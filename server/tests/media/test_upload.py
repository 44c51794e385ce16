from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms

from framewalk.media.router import MAX_FILE_BYTES
from tests.support.api_client import read_error
from tests.support.images import create_jpeg

RED = (255, 0, 0)
# For each EXIF orientation, the transposition that turns an upright image into its stored pixels.
STORED_TRANSPOSITIONS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def encode_image(image, image_format="JPEG", **options):
    output = BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


async def post_file(client, content):
    return await client.post("/media", files={"file": ("photo.jpg", content, "image/jpeg")})


async def upload_and_download(client, content, **params):
    path = await client.upload_photo(content)
    return (await client.get(f"/media/{path}", params=params)).content


async def upload_and_open(client, content, **params):
    return Image.open(BytesIO(await upload_and_download(client, content, **params)))


@pytest.mark.parametrize(
    ("size", "expected"), [("full", (1600, 1200)), ("card", (640, 480)), ("pin", (160, 160))]
)
async def test_large_photo_is_reduced_to_each_size(client, size, expected):
    image = await upload_and_open(client, create_jpeg((4000, 3000)), size=size)

    assert image.size == expected


@pytest.mark.parametrize("size", ["full", "card", "pin"])
async def test_small_photo_is_not_enlarged(client, size):
    image = await upload_and_open(client, create_jpeg((32, 24)), size=size)

    assert image.size == (32, 24)


@pytest.mark.parametrize(("orientation", "transposition"), STORED_TRANSPOSITIONS.items())
async def test_photo_is_stored_upright(client, orientation, transposition):
    upright_image = Image.new("RGB", (64, 32), "blue")
    upright_image.paste(RED, (0, 0, 16, 16))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    image = await upload_and_open(
        client, encode_image(upright_image.transpose(transposition), exif=exif)
    )

    assert image.size == (64, 32)
    assert image.getpixel((4, 4)) == pytest.approx(RED, abs=10)


@pytest.mark.parametrize("size", ["full", "card", "pin"])
async def test_metadata_is_removed(client, size):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.GPSInfo)[ExifTags.GPS.GPSMapDatum] = "private"
    content = encode_image(
        Image.new("RGB", (900, 600)), exif=exif, comment="private", xmp=b"<x>private</x>"
    )

    assert b"private" not in await upload_and_download(client, content, size=size)


async def test_colours_are_converted_from_the_embedded_profile(client):
    srgb_profile = ImageCms.ImageCmsProfile(ImageCms.createProfile("sRGB")).tobytes()
    swapped_profile = (
        srgb_profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )
    renamed_profile = swapped_profile.replace(
        "sRGB".encode("utf-16-be"), "sBGR".encode("utf-16-be")
    )
    content = encode_image(Image.new("RGB", (8, 8), "blue"), icc_profile=renamed_profile)

    image = await upload_and_open(client, content)

    assert image.getpixel((4, 4)) == pytest.approx(RED, abs=10)


@pytest.mark.parametrize(
    ("mode", "image_format", "options"),
    [
        ("L", "JPEG", {}),
        ("CMYK", "JPEG", {}),
        ("RGB", "JPEG", {"progressive": True}),
        ("RGB", "JPEG", {"icc_profile": b"not a profile"}),
        ("RGB", "JPEG", {"exif": b"Exif\x00\x00not a TIFF header"}),
        ("RGB", "MPO", {"save_all": True, "append_images": [Image.new("L", (4, 4))]}),
    ],
    ids=["greyscale", "cmyk", "progressive", "invalid_profile", "invalid_exif", "gain_map"],
)
async def test_jpeg_variant_is_stored_as_rgb(client, mode, image_format, options):
    content = encode_image(Image.new(mode, (32, 24)), image_format, **options)

    image = await upload_and_open(client, content)

    assert (image.format, image.mode, image.size) == ("JPEG", "RGB", (32, 24))


@pytest.mark.parametrize(
    "content",
    [encode_image(Image.new("RGB", (8, 8)), "PNG"), b"<svg/>", b""],
    ids=["png", "svg", "empty"],
)
async def test_other_format_is_refused(client, content):
    response = await post_file(client, content)

    assert read_error(response) == (422, "image_format_unsupported")


@pytest.mark.parametrize("byte_count", [10, 1000, -100])
async def test_truncated_file_is_refused(client, byte_count):
    content = encode_image(Image.linear_gradient("L").convert("RGB"))

    response = await post_file(client, content[:byte_count])

    assert read_error(response) == (422, "image_corrupt")


async def test_image_over_the_pixel_limit_is_refused(client):
    response = await post_file(client, encode_image(Image.new("L", (5001, 5000))))

    assert read_error(response) == (422, "image_too_many_pixels")


async def test_progressive_image_has_a_lower_pixel_limit(client):
    content = encode_image(Image.new("L", (4001, 3250)), progressive=True)

    response = await post_file(client, content)

    assert read_error(response) == (422, "image_too_many_pixels")


async def test_file_at_the_size_limit_is_accepted(client):
    response = await post_file(client, create_jpeg().ljust(MAX_FILE_BYTES, b"\0"))

    assert response.status_code == 201


@pytest.mark.parametrize("byte_count", [MAX_FILE_BYTES + 1, 2 * MAX_FILE_BYTES])
async def test_file_over_the_size_limit_is_refused(client, byte_count):
    response = await post_file(client, create_jpeg().ljust(byte_count, b"\0"))

    assert response.status_code == 413


async def test_upload_requires_a_session(anonymous_client):
    response = await post_file(anonymous_client, create_jpeg())

    assert response.status_code == 401


async def test_no_connection_is_held_while_files_are_written(
    client, engine, media_storage, monkeypatch
):
    connection_counts = set()

    async def record_connection_count(key, content):
        connection_counts.add(engine.pool.checkedout())

    monkeypatch.setattr(media_storage, "write_file", record_connection_count)

    await client.upload_photo()

    assert connection_counts == {0}
