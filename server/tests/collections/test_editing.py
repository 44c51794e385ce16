import asyncio
import re
from uuid import UUID, uuid4

import pytest

from framewalk.collections.service import delete_user_collections
from framewalk.transaction import open_transaction
from tests.support.api_client import read_error
from tests.support.social import (
    create_filled_collection,
    create_own_matches,
    list_field,
    patch_collection,
)


def list_match_ids(collection):
    return [item["matchId"] for item in collection["items"]]


async def test_photos_keep_the_order_of_match_ids(client):
    matches = (await create_own_matches(client, 3))[::-1]

    collection = await client.create_collection(matches)

    assert list_match_ids(collection) == [match["id"] for match in matches]


async def test_collection_is_private_unless_stated(client):
    [match] = await create_own_matches(client)

    response = await client.post("/collections", json={"title": "Steps", "matchIds": [match["id"]]})

    assert (response.status_code, response.json()["visibility"]) == (201, "private")


async def test_share_slug_is_96_bits_without_punctuation(client):
    collection = await create_filled_collection(client)

    assert re.fullmatch("[0-9a-f]{24}", collection["shareSlug"])


async def test_share_slug_survives_a_second_publication(client):
    collection = await create_filled_collection(client)
    await patch_collection(client, collection, visibility="private")

    published = await patch_collection(client, collection, visibility="public")

    assert published["shareSlug"] == collection["shareSlug"]


async def test_fifty_photos_are_accepted(client):
    collection = await client.create_collection(await create_own_matches(client, 50))

    assert collection["photoCount"] == 50


@pytest.mark.parametrize(
    "fields",
    [
        {"title": " ab "},
        {"title": "x" * 61},
        {"title": "nul\0byte"},
        {"matchIds": []},
        {"matchIds": [str(UUID(int=number)) for number in range(51)]},
        {"matchIds": [str(UUID(int=1))] * 2},
        {"visibility": "friends"},
    ],
)
async def test_invalid_field_is_named(client, fields):
    response = await client.post_collection([{"id": str(uuid4())}], **fields)

    assert (response.status_code, set(response.json()["fields"])) == (422, set(fields))


async def test_another_users_match_is_refused(client, other_client):
    response = await client.post_collection(await create_own_matches(other_client))

    assert read_error(response) == (404, "match_not_found")


async def test_another_users_adventure_is_refused(client, other_client):
    adventure = await other_client.create_adventure([await other_client.create_framie()])

    response = await client.post_collection(
        await create_own_matches(client), adventureId=adventure["id"]
    )

    assert read_error(response) == (404, "adventure_not_found")


async def test_concurrent_replays_return_the_original_result(client):
    matches, collection_id = await create_own_matches(client), str(uuid4())

    results = await asyncio.gather(
        *(client.create_collection(matches, id=collection_id) for _ in range(6))
    )

    assert results == [results[0]] * 6
    assert await list_field(client, "/collections", "id") == [collection_id]


async def test_replay_after_deletion_creates_nothing(client):
    matches = await create_own_matches(client)
    collection = await client.create_collection(matches)
    await client.delete(f"/collections/{collection['id']}")

    await client.create_collection(matches, id=collection["id"])

    assert await list_field(client, "/collections", "id") == []


async def test_another_users_id_answers_409(client, other_client):
    collection = await create_filled_collection(client)

    response = await other_client.post_collection(
        await create_own_matches(other_client), id=collection["id"]
    )

    assert read_error(response) == (409, "id_conflict")


async def test_patch_changes_only_the_given_field(client):
    collection = await create_filled_collection(client)

    updated = await patch_collection(client, collection, title="Old stones")

    assert updated == collection | {"title": "Old stones", "rewards": updated["rewards"]}


async def test_patch_replaces_and_reorders_photos(client):
    first, second, third = await create_own_matches(client, 3)
    collection = await client.create_collection([first, second])

    updated = await patch_collection(client, collection, matchIds=[third["id"], first["id"]])

    assert list_match_ids(updated) == [third["id"], first["id"]]


async def test_refused_patch_changes_nothing(client):
    collection = await create_filled_collection(client)
    url = f"/collections/{collection['id']}"

    await client.patch(url, json={"title": "Old stones", "matchIds": [str(uuid4())]})

    assert (await client.get_json(url)).items() <= collection.items()


async def test_deleting_a_collection_keeps_its_matches(client):
    [match] = await create_own_matches(client)
    collection = await client.create_collection([match])

    await client.delete(f"/collections/{collection['id']}")

    assert await list_field(client, "/matches", "id") == [match["id"]]


async def test_deleted_match_leaves_a_collection_that_stays_public(client):
    first, second = await create_own_matches(client, 2)
    collection = await client.create_collection([first, second])

    await client.delete(f"/matches/{first['id']}")

    updated = await client.get_json(f"/collections/{collection['id']}")
    assert (list_match_ids(updated), updated["visibility"]) == ([second["id"]], "public")


async def test_emptied_collection_becomes_private(client):
    [match] = await create_own_matches(client)
    collection = await client.create_collection([match])

    await client.delete(f"/matches/{match['id']}")

    assert (await client.get_json(f"/collections/{collection['id']}"))["visibility"] == "private"


async def test_empty_collection_cannot_be_published(client):
    [match] = await create_own_matches(client)
    collection = await client.create_collection([match])
    await client.delete(f"/matches/{match['id']}")

    response = await client.patch(f"/collections/{collection['id']}", json={"visibility": "public"})

    assert read_error(response) == (409, "collection_empty")


async def test_replaced_photo_keeps_its_position_in_the_collection(client):
    framie = await client.create_framie()
    collection = await client.create_collection([await client.create_match(framie)])
    photo_path = await client.upload_photo()

    await client.create_match(framie, photoPath=photo_path, takenAt="2027-01-06T11:30:00Z")

    url = f"/collections/{collection['id']}"
    assert await list_field(client, url, "photoPath") == [photo_path]


async def test_deleting_a_users_collections_keeps_other_users(client, other_client, resources):
    await create_filled_collection(client)
    kept_collection = await create_filled_collection(other_client)

    async with open_transaction(resources) as transaction:
        await delete_user_collections(transaction.session, UUID(client.user_id))

    assert await list_field(client, "/collections", "id") == []
    assert await list_field(other_client, "/collections", "id") == [kept_collection["id"]]
