import asyncio

from tests.support.api_client import read_error
from tests.support.social import block_user, create_filled_collection, follow_user, list_field


async def test_block_removes_follows_both_ways(client, other_client):
    await follow_user(client, other_client)
    await follow_user(other_client, client)

    await block_user(client, other_client)

    for user in (client, other_client):
        profile = await user.get_json(f"/users/{user.user_id}")
        assert (profile["followerCount"], profile["followingCount"]) == (0, 0)


async def test_blocked_user_cannot_follow_the_blocker(client, other_client):
    await block_user(client, other_client)

    response = await other_client.put(f"/users/{client.user_id}/follow")

    assert read_error(response) == (403, "user_blocked")


async def test_blocker_cannot_follow_the_blocked_user(client, other_client):
    await block_user(client, other_client)

    response = await client.put(f"/users/{other_client.user_id}/follow")

    assert read_error(response) == (403, "user_blocked")


async def test_follow_racing_a_block_leaves_no_follow(client, other_client):
    await asyncio.gather(
        other_client.put(f"/users/{client.user_id}/follow"), block_user(client, other_client)
    )

    assert await list_field(other_client, f"/users/{client.user_id}/followers", "id") == []


async def test_repeated_block_is_listed_once(client, other_client):
    await block_user(client, other_client)
    await block_user(client, other_client)

    assert await list_field(client, "/me/blocked-users", "handle") == ["bob"]


async def test_unblock_empties_the_blocked_list(client, other_client):
    await block_user(client, other_client)

    await client.delete(f"/users/{other_client.user_id}/block")

    assert await list_field(client, "/me/blocked-users", "handle") == []


async def test_blocked_user_cannot_lift_the_block(client, other_client):
    await block_user(client, other_client)

    await other_client.delete(f"/users/{client.user_id}/block")

    assert await list_field(client, "/me/blocked-users", "handle") == ["bob"]


async def test_only_the_blocker_sees_the_block_on_a_profile(client, other_client):
    await block_user(client, other_client)

    assert (await client.get_json(f"/users/{other_client.user_id}"))["isBlocked"] is True
    assert (await other_client.get_json(f"/users/{client.user_id}"))["isBlocked"] is False


async def test_blocked_users_collection_is_hidden_from_the_blocker(client, other_client):
    collection = await create_filled_collection(other_client)

    await block_user(client, other_client)

    assert (await client.get(f"/collections/{collection['id']}")).status_code == 404
    assert await list_field(client, f"/users/{other_client.user_id}/collections", "id") == []


async def test_blocked_user_is_omitted_from_follower_lists(client, other_client, create_client):
    followee = await create_client()
    await follow_user(other_client, followee)

    await block_user(client, other_client)

    assert await list_field(client, f"/users/{followee.user_id}/followers", "id") == []


async def test_blocking_oneself_is_refused(client):
    response = await client.put(f"/users/{client.user_id}/block")

    assert read_error(response) == (422, "self_target")


async def test_unblock_restores_no_follow(client, other_client):
    await follow_user(client, other_client)
    await block_user(client, other_client)

    await client.delete(f"/users/{other_client.user_id}/block")

    assert await list_field(client, f"/users/{client.user_id}/following", "id") == []


async def test_blocked_user_still_sees_the_blockers_public_collection(client, other_client):
    collection = await create_filled_collection(client)

    await block_user(client, other_client)

    assert (await other_client.get(f"/collections/{collection['id']}")).status_code == 200
