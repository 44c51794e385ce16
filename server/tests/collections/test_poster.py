from io import BytesIO

import pytest
from PIL import Image

from framewalk.collections.poster import service, typesetting
from framewalk.collections.poster.drawing import FALLBACK_TITLE, PosterContent, draw_poster
from framewalk.collections.poster.typesetting import (
    CAN_SHAPE_TEXT,
    HEADING_FONT_PATH,
    Typesetter,
    remove_missing_glyphs,
)
from tests.support.images import create_jpeg
from tests.support.social import create_filled_collection, create_own_matches, patch_collection

SHAPED_TITLES = ["برج خليفة", "ירושלים", "ताज महल", "วัดอรุณ", "தமிழ்நாடு"]


def draw_titled_poster(title):
    return draw_poster(PosterContent(title, "alice", 1, ("Monaco",), ("a.jpg",)), [create_jpeg()])


@pytest.mark.parametrize("photo_count", [1, 2, 3, 4, 5, 6])
async def test_poster_is_a_jpeg_for_any_photo_count(client, anonymous_client, photo_count):
    collection = await client.create_collection(await create_own_matches(client, photo_count))

    response = await anonymous_client.get(collection["posterUrl"])

    image = Image.open(BytesIO(response.content))
    assert (image.format, image.size) == ("JPEG", (1600, 840))


async def test_poster_shows_the_collections_photo(client, anonymous_client):
    photo_path = await client.upload_photo(create_jpeg(color="red"))
    match = await client.create_match(await client.create_framie(), photoPath=photo_path)
    collection = await client.create_collection([match])

    response = await anonymous_client.get(collection["posterUrl"])

    pixel = Image.open(BytesIO(response.content)).getpixel((1150, 420))
    assert pixel == pytest.approx((255, 0, 0), abs=8)


async def test_unchanged_poster_answers_304(client, anonymous_client):
    url = (await create_filled_collection(client))["posterUrl"]
    etag = (await anonymous_client.get(url)).headers["ETag"]

    response = await anonymous_client.get(url, headers={"If-None-Match": etag})

    assert response.status_code == 304


async def test_renaming_changes_the_poster(client, anonymous_client):
    collection = await create_filled_collection(client)
    old_response = await anonymous_client.get(collection["posterUrl"])
    await patch_collection(client, collection, title="Old stones")

    headers = {"If-None-Match": old_response.headers["ETag"]}
    response = await anonymous_client.get(collection["posterUrl"], headers=headers)

    assert response.status_code == 200
    assert response.content != old_response.content


async def test_repeated_request_is_served_from_the_cache(client, anonymous_client):
    url = (await create_filled_collection(client))["posterUrl"]
    await anonymous_client.get(url)
    miss_count = service.render_poster.cache_info().misses

    await anonymous_client.get(url)

    assert service.render_poster.cache_info().misses == miss_count


@pytest.mark.parametrize(
    "title", ["Hội An", "Ακρόπολη", "Красная площадь", "夜の東京タワー", "长城之旅", "서울 여행"]
)
def test_unshaped_script_has_glyphs(title):
    assert remove_missing_glyphs(title) == title


@pytest.mark.parametrize("title", SHAPED_TITLES)
def test_shaped_script_has_glyphs(title, monkeypatch):
    monkeypatch.setattr(typesetting, "CAN_SHAPE_TEXT", True)

    assert remove_missing_glyphs(title) == title


@pytest.mark.parametrize("title", SHAPED_TITLES)
def test_shaped_script_is_not_drawn_without_the_shaper(title, monkeypatch):
    monkeypatch.setattr(typesetting, "CAN_SHAPE_TEXT", False)

    assert remove_missing_glyphs(title) == ""


@pytest.mark.parametrize("title", SHAPED_TITLES)
def test_shaped_title_is_drawn_where_fribidi_is_installed(title):
    is_drawn = draw_titled_poster(title) != draw_titled_poster(FALLBACK_TITLE)

    assert is_drawn is CAN_SHAPE_TEXT


def test_emoji_is_omitted():
    assert remove_missing_glyphs("Ramen 🍜 tour") == "Ramen tour"


@pytest.mark.parametrize("title", ["ᚠᚢᚦ runes", "🍜🍜🍜", "\u200b\u200b\u200b"])
def test_title_that_no_font_can_draw_gets_the_fallback_title(title):
    assert draw_titled_poster(title) == draw_titled_poster(FALLBACK_TITLE)


@pytest.mark.parametrize("title", ["W" * 60, "東" * 60, "word " * 11 + "end"])
def test_long_title_wraps_within_the_width_and_loses_nothing(title):
    typesetter = Typesetter(HEADING_FONT_PATH, 60)

    lines = typesetter.wrap_lines(title, 400)

    assert max(map(typesetter.measure_width, lines)) <= 400
    assert "".join(lines).replace(" ", "") == title.replace(" ", "")
