import asyncio

from tests.support.social import create_filled_collection, create_matches, patch_collection


def list_awarded_points(collection):
    return [event["points"] for event in collection["rewards"]["pointEvents"]]


async def test_public_collection_earns_15_points(client):
    assert list_awarded_points(await create_filled_collection(client)) == [15]


async def test_private_collection_earns_nothing(client):
    assert list_awarded_points(await create_filled_collection(client, visibility="private")) == []


async def test_later_first_publication_earns_15_points(client):
    collection = await create_filled_collection(client, visibility="private")

    updated = await patch_collection(client, collection, visibility="public")

    assert list_awarded_points(updated) == [15]


async def test_second_publication_earns_nothing(client):
    collection = await create_filled_collection(client)
    await patch_collection(client, collection, visibility="private")

    updated = await patch_collection(client, collection, visibility="public")

    assert list_awarded_points(updated) == []


async def test_collection_with_one_new_photo_earns_15_points(client):
    first, second = await create_matches(client, 2)
    await client.create_collection([first])

    assert list_awarded_points(await client.create_collection([first, second])) == [15]


async def test_recreating_a_deleted_collection_earns_nothing(client):
    matches = await create_matches(client)
    collection = await client.create_collection(matches)
    await client.delete(f"/collections/{collection['id']}")

    assert list_awarded_points(await client.create_collection(matches)) == []


async def test_concurrent_collections_of_the_same_photo_earn_once(client):
    matches = await create_matches(client)
    points_before = await client.get_points_total()

    await asyncio.gather(*(client.create_collection(matches) for _ in range(5)))

    assert await client.get_points_total() == points_before + 15
