from uuid import uuid4

import gpxpy
import pytest

from tests.support.api_client import MONACO, read_error, read_json
from tests.support.records import hide_framie
from tests.support.social import block_user
from tests.support.travel import (
    complete_adventure,
    delete_record,
    get_adventure,
    list_ids,
    list_values,
    patch_adventure,
    post_copy,
    publish_adventure,
)


@pytest.fixture
async def public_adventure(client, framies):
    adventure, _ = await complete_adventure(client, framies)
    return await publish_adventure(client, adventure)


async def test_public_view_has_no_progress_or_photo(other_client, public_adventure):
    view = await get_adventure(other_client, public_adventure)

    assert set(view) == {
        "view",
        "id",
        "title",
        "owner",
        "stopCount",
        "routeLengthM",
        "placeLabel",
        "coverPaths",
        "createdAt",
        "stops",
    }
    assert set(view["stops"][0]) == {
        "framieId",
        "title",
        "category",
        "lat",
        "lng",
        "placeLabel",
        "coverPath",
    }


async def test_public_view_omits_hidden_and_deleted_stops(
    other_client, framies, public_adventure, resources
):
    await hide_framie(resources, framies[0])
    await delete_record(other_client, "framies", framies[1])

    view = await get_adventure(other_client, public_adventure)

    assert (list_values(view["stops"], "framieId"), view["stopCount"]) == ([framies[2]["id"]], 1)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("GET", "/gpx"),
        ("PATCH", ""),
        ("DELETE", ""),
        ("POST", "/start"),
        ("POST", "/stops"),
        ("POST", "/copy"),
    ],
)
async def test_private_adventure_is_not_found_for_others(client, other_client, method, suffix):
    adventure = await client.create_adventure([])
    body = {"id": str(uuid4()), "framieId": str(uuid4())}

    response = await other_client.request(
        method, f"/adventures/{adventure['id']}{suffix}", json=body
    )

    assert read_error(response) == (404, "adventure_not_found")


async def test_public_adventure_is_read_only_for_others(other_client, public_adventure):
    response = await patch_adventure(other_client, public_adventure, title="Mine")

    assert read_error(response) == (403, "forbidden")


async def test_blocked_owners_adventure_is_not_found(client, other_client, public_adventure):
    await block_user(other_client, client)

    assert (await other_client.get(f"/adventures/{public_adventure['id']}")).status_code == 404


async def test_profile_lists_only_public_adventures(client, other_client, public_adventure):
    await client.create_adventure([])

    page = await other_client.get_json(f"/users/{client.user_id}/adventures")

    assert list_ids(page["items"]) == [public_adventure["id"]]


async def test_copy_is_a_private_draft_filled_from_the_copiers_matches(
    other_client, framies, public_adventure
):
    match = await other_client.create_match(framies[1])

    copy = read_json(await post_copy(other_client, public_adventure))

    assert (copy["status"], copy["visibility"]) == ("draft", "private")
    assert [stop["match"] and stop["match"]["id"] for stop in copy["stops"]] == [
        None,
        match["id"],
        None,
    ]


async def test_replayed_copy_notifies_the_owner_once(
    client, other_client, public_adventure, push_gateway
):
    push_gateway.messages.clear()
    copy = read_json(await post_copy(other_client, public_adventure))

    await post_copy(other_client, public_adventure, copy["id"])

    [(recipient_id, message)] = push_gateway.messages
    assert (str(recipient_id), message.kind) == (client.user_id, "adventure_copied")


async def test_copy_outlives_its_source(client, other_client, public_adventure):
    copy = read_json(await post_copy(other_client, public_adventure))

    await delete_record(client, "adventures", public_adventure)

    detail = await get_adventure(other_client, copy)
    assert (detail["stopCount"], detail["copiedFromId"]) == (3, None)


async def test_duplicate_of_an_own_private_adventure_drops_hidden_stops(client, framies, resources):
    adventure = await client.create_started_adventure(framies)
    await hide_framie(resources, framies[0])

    copy = read_json(await post_copy(client, adventure))

    assert list_values(copy["stops"], "framieId") == list_ids(framies[1:])


async def test_gpx_holds_the_available_stops_in_order(client, framies, resources):
    first = await client.create_framie(title="<Fish & chips>", lat=51.5, lng=-0.00001)
    adventure = await client.create_adventure([first, *framies[:2]], title="Café & <b>")
    await hide_framie(resources, framies[0])

    gpx = gpxpy.parse((await client.get(f"/adventures/{adventure['id']}/gpx")).text)

    assert gpx.name == "Café & <b>"
    assert [(point.name, point.latitude, point.longitude) for point in gpx.routes[0].points] == [
        ("<Fish & chips>", 51.5, -0.00001),
        ("Framie 1", MONACO["lat"], MONACO["lng"]),
    ]


async def test_adventures_of_an_unknown_user_are_not_found(client):
    assert read_error(await client.get(f"/users/{uuid4()}/adventures")) == (404, "user_not_found")


async def test_duplicate_keeps_the_stops_of_a_blocked_creator(client, other_client, framies):
    adventure = await client.create_adventure(framies)
    await block_user(client, other_client)

    duplicate = read_json(await post_copy(client, adventure))

    assert duplicate["stopCount"] == 3
