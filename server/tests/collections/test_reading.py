from datetime import timedelta

import pytest

from tests.support.social import (
    create_filled_collection,
    create_own_matches,
    create_report,
    list_field,
    list_field_of_all_pages,
    moderate_target,
    patch_collection,
)

DETAIL_URLS = ["/collections/{id}", "/collections/by-slug/{shareSlug}"]


async def test_item_has_no_capture_time_or_coordinates(client, other_client):
    framie = await client.create_framie()
    match = await client.create_match(framie)
    collection = await client.create_collection([match])

    detail = await other_client.get_json(f"/collections/{collection['id']}")

    assert detail["items"] == [
        {
            "matchId": match["id"],
            "photoPath": match["photoPath"],
            "framieId": framie["id"],
            "framieTitle": framie["title"],
            "placeLabel": framie["placeLabel"],
            "countryCode": "MC",
        }
    ]


async def test_detail_names_each_country_once(client):
    collection = await client.create_collection(await create_own_matches(client, 2))

    assert collection["countryNames"] == ["Monaco"]


async def test_share_url_is_under_the_public_url(client):
    collection = await create_filled_collection(client)

    assert collection["shareUrl"] == f"https://framewalk.test/c/{collection['shareSlug']}"


@pytest.mark.parametrize("url", DETAIL_URLS)
async def test_other_user_opens_a_public_collection(client, other_client, url):
    collection = await create_filled_collection(client)

    assert (await other_client.get_json(url.format(**collection)))["owner"]["handle"] == "alice"


@pytest.mark.parametrize("url", DETAIL_URLS)
async def test_private_collection_answers_404_to_others(client, other_client, url):
    collection = await create_filled_collection(client, visibility="private")

    assert (await other_client.get(url.format(**collection))).status_code == 404


@pytest.mark.parametrize("url", DETAIL_URLS)
async def test_hidden_collection_is_seen_by_its_owner_only(
    client, other_client, moderator_client, url
):
    collection = await create_filled_collection(client)

    await moderate_target(moderator_client, "hide", "collection", collection)

    assert (await client.get_json(url.format(**collection)))["status"] == "hidden"
    assert (await other_client.get(url.format(**collection))).status_code == 404


async def test_owner_cannot_unhide_by_publishing_again(client, other_client, moderator_client):
    collection = await create_filled_collection(client)
    await moderate_target(moderator_client, "hide", "collection", collection)

    await patch_collection(client, collection, visibility="public", status="visible")

    assert (await other_client.get(f"/collections/{collection['id']}")).status_code == 404


async def test_moderator_opens_a_private_collection_only_while_it_is_reported(
    client, other_client, moderator_client
):
    collection = await create_filled_collection(client)
    await create_report(other_client, "collection", collection)
    await patch_collection(client, collection, visibility="private")
    url = f"/collections/{collection['id']}"

    reported_response = await moderator_client.get(url)
    await moderate_target(moderator_client, "dismiss", "collection", collection)
    dismissed_response = await moderator_client.get(url)

    assert (reported_response.status_code, dismissed_response.status_code) == (200, 404)


async def test_source_adventure_is_shown_to_the_owner_only(client, other_client):
    adventure = await client.create_adventure([await client.create_framie()])
    collection = await create_filled_collection(client, adventureId=adventure["id"])
    url = f"/collections/{collection['id']}"

    assert (await client.get_json(url))["adventureId"] == adventure["id"]
    assert (await other_client.get_json(url))["adventureId"] is None


async def test_adventure_names_the_collection_made_from_it(client):
    adventure = await client.create_adventure([await client.create_framie()])

    collection = await create_filled_collection(client, adventureId=adventure["id"])

    detail = await client.get_json(f"/adventures/{adventure['id']}")
    assert detail["collectionId"] == collection["id"]


async def test_adventure_names_no_collection_made_from_other_photos(client):
    adventure = await client.create_adventure([await client.create_framie()])

    await create_filled_collection(client)

    detail = await client.get_json(f"/adventures/{adventure['id']}")
    assert detail["collectionId"] is None


async def test_hidden_framies_title_is_omitted(client, other_client, moderator_client):
    framie = await other_client.create_framie()
    collection = await client.create_collection([await client.create_match(framie)])

    await moderate_target(moderator_client, "hide", "framie", framie)

    [item] = (await client.get_json(f"/collections/{collection['id']}"))["items"]
    assert (item["framieId"], item["framieTitle"]) == (None, None)


async def test_deleted_framie_keeps_its_title_without_a_link(client, other_client):
    framie = await other_client.create_framie(title="Old pier")
    collection = await client.create_collection([await client.create_match(framie)])

    await other_client.delete(f"/framies/{framie['id']}")

    [item] = (await client.get_json(f"/collections/{collection['id']}"))["items"]
    assert (item["framieId"], item["framieTitle"]) == (None, "Old pier")


async def test_own_list_is_paginated_newest_first(client, clock):
    matches = await create_own_matches(client)
    for title in ["First", "Second", "Third"]:
        await client.create_collection(matches, title=title, visibility="private")
        clock.advance_time(timedelta(minutes=1))

    titles = await list_field_of_all_pages(client, "/collections", "title", limit=2)

    assert titles == ["Third", "Second", "First"]


async def test_users_list_holds_only_public_visible_collections(
    client, other_client, moderator_client
):
    matches = await create_own_matches(client)
    await client.create_collection(matches, title="Shown")
    await client.create_collection(matches, visibility="private")
    hidden_collection = await client.create_collection(matches)
    await moderate_target(moderator_client, "hide", "collection", hidden_collection)

    titles = await list_field(other_client, f"/users/{client.user_id}/collections", "title")

    assert titles == ["Shown"]


async def test_each_summary_previews_its_own_first_four_photos(client, clock):
    matches = await create_own_matches(client, 5)
    await client.create_collection(matches[:1])
    clock.advance_time(timedelta(minutes=1))
    await client.create_collection(matches[::-1])

    previews = await list_field(client, "/collections", "previewPhotoPaths")

    paths = [match["photoPath"] for match in matches]
    assert previews == [paths[::-1][:4], paths[:1]]
