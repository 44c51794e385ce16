import asyncio

import pytest

from tests.support.social import patch_collection
from tests.support.travel import create_matches, delete_record, list_ids, list_reward_points

AWARD = [("collection_shared", 15)]


@pytest.fixture
async def matches(client, framies):
    return await create_matches(client, framies)


async def test_award_waits_for_the_first_publication(client, matches):
    collection = await client.create_collection(matches, visibility="private")

    published = await patch_collection(client, collection, visibility="public")

    assert (list_reward_points(collection), list_reward_points(published)) == ([], AWARD)


async def test_second_publication_earns_nothing_even_with_a_new_photo(client, matches):
    collection = await client.create_collection(matches[:1])
    await patch_collection(client, collection, visibility="private")

    published = await patch_collection(
        client, collection, visibility="public", matchIds=list_ids(matches)
    )

    assert list_reward_points(published) == []


async def test_one_new_photo_earns_the_award(client, matches):
    await client.create_collection(matches[:2])

    assert list_reward_points(await client.create_collection(matches)) == AWARD


async def test_recreated_collection_earns_nothing(client, matches):
    await delete_record(client, "collections", await client.create_collection(matches))

    assert list_reward_points(await client.create_collection(matches)) == []


async def test_photo_added_to_a_paid_collection_is_not_new(client, matches):
    collection = await client.create_collection(matches[:1])
    await patch_collection(client, collection, matchIds=list_ids(matches))

    assert list_reward_points(await client.create_collection(matches[1:])) == []


async def test_retaken_photo_is_not_new(client, framies, matches):
    await client.create_collection(matches)
    await delete_record(client, "matches", matches[0])

    collection = await client.create_collection([await client.create_match(framies[0])])

    assert list_reward_points(collection) == []


async def test_award_stays_while_a_qualifying_photo_remains(client, matches):
    await client.create_collection(matches)

    await delete_record(client, "matches", matches[0])

    assert await client.get_points_total() == 2 * 20 + 15


async def test_award_is_reverted_with_its_last_qualifying_photo(client, matches):
    await client.create_collection(matches[:2])
    await client.create_collection(matches)

    await delete_record(client, "matches", matches[2])

    assert await client.get_points_total() == 2 * 20 + 15


async def test_reverted_award_can_be_earned_again(client, framies, matches):
    await client.create_collection(matches[:1])
    await delete_record(client, "matches", matches[0])

    await client.create_collection([await client.create_match(framies[0])])

    assert await client.get_points_total() == 3 * 20 + 15


async def test_concurrent_collections_of_the_same_photos_earn_once(client, matches):
    await asyncio.gather(*(client.create_collection(matches) for _ in range(5)))

    assert await client.get_points_total() == 3 * 20 + 15
