import re

import pytest

from tests.support.records import execute_sql
from tests.support.social import create_filled_collection, moderate_target, patch_collection


def find_meta_content(html, name):
    return re.search(f'<meta property="{name}" content="([^"]*)"', html).group(1)


def list_public_urls(collection):
    photo_url = f"/media/{collection['items'][0]['photoPath']}"
    return [collection["shareUrl"], collection["posterUrl"], photo_url]


async def test_page_has_open_graph_tags(client, anonymous_client):
    collection = await create_filled_collection(client, title="Riviera light")

    html = (await anonymous_client.get(collection["shareUrl"])).text

    assert find_meta_content(html, "og:title") == "Riviera light"
    assert find_meta_content(html, "og:url") == collection["shareUrl"]
    assert find_meta_content(html, "og:image") == collection["posterUrl"]
    assert find_meta_content(html, "og:description").startswith("1 photo by @alice · ")


async def test_button_opens_the_collection_in_the_app(client, anonymous_client):
    collection = await create_filled_collection(client)

    html = (await anonymous_client.get(collection["shareUrl"])).text

    assert f'href="framewalk://c/{collection["shareSlug"]}">Open in Framewalk' in html


async def test_every_resource_of_the_page_loads_without_a_session(client, anonymous_client):
    collection = await create_filled_collection(client)
    html = (await anonymous_client.get(collection["shareUrl"])).text

    urls = re.findall(r'(?:src|href)="(/[^"]*)"', html)

    assert {(await anonymous_client.get(url)).status_code for url in urls} == {200}


async def test_markup_in_titles_stays_text(client, anonymous_client):
    markup = '"><script>alert(1)</script>'
    match = await client.create_match(await client.create_framie(title=markup))
    collection = await client.create_collection([match], title=markup)

    html = (await anonymous_client.get(collection["shareUrl"])).text

    assert "<script>" not in html
    assert "&#34;&gt;&lt;script&gt;" in html


async def test_head_request_succeeds(client, anonymous_client):
    collection = await create_filled_collection(client)

    assert (await anonymous_client.head(collection["shareUrl"])).status_code == 200


async def test_page_poster_and_photo_answer_404_once_private(client, anonymous_client):
    collection = await create_filled_collection(client)
    await anonymous_client.get(collection["posterUrl"])

    await patch_collection(client, collection, visibility="private")

    for url in list_public_urls(collection):
        assert (await anonymous_client.get(url)).status_code == 404


async def test_page_poster_and_photo_answer_404_once_hidden(
    client, anonymous_client, moderator_client
):
    collection = await create_filled_collection(client)

    await moderate_target(moderator_client, "hide", "collection", collection)

    for url in list_public_urls(collection):
        assert (await anonymous_client.get(url)).status_code == 404


@pytest.mark.parametrize("share_slug", ["unknown", "nul%00", "x" * 200])
async def test_unknown_slug_gets_the_page_of_a_private_collection(
    client, anonymous_client, share_slug
):
    collection = await create_filled_collection(client, visibility="private")
    private_response = await anonymous_client.get(collection["shareUrl"])

    response = await anonymous_client.get(f"/c/{share_slug}")

    assert (response.status_code, response.text) == (404, private_response.text)
    assert response.headers["Content-Type"].startswith("text/html")


@pytest.mark.parametrize("suffix", ["/", ".", ")"])
async def test_punctuation_after_the_slug_is_ignored(client, anonymous_client, suffix):
    collection = await create_filled_collection(client)

    response = await anonymous_client.get(collection["shareUrl"] + suffix)

    assert find_meta_content(response.text, "og:url") == collection["shareUrl"]


async def test_stored_base64_slug_still_opens(client, anonymous_client, engine):
    await create_filled_collection(client)
    await execute_sql(engine, "UPDATE collection SET share_slug = '_Zx27-uV0bHn58W-'")

    assert (await anonymous_client.get("/c/_Zx27-uV0bHn58W-")).status_code == 200
