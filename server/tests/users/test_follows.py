import asyncio
from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from framewalk.transaction import open_transaction
from framewalk.users.follows import delete_user_follows
from tests.support.api_client import read_error
from tests.support.social import follow_user, list_field, list_field_of_all_pages


async def get_follow_counts(client):
    profile = await client.get_json(f"/users/{client.user_id}")
    return {"followers": profile["followerCount"], "following": profile["followingCount"]}


async def test_follow_raises_both_counters(client, other_client):
    await follow_user(client, other_client)

    assert await get_follow_counts(client) == {"followers": 0, "following": 1}
    assert await get_follow_counts(other_client) == {"followers": 1, "following": 0}


async def test_profile_reports_that_the_viewer_follows(client, other_client):
    await follow_user(client, other_client)

    assert (await client.get_json(f"/users/{other_client.user_id}"))["isFollowing"] is True
    assert (await other_client.get_json(f"/users/{client.user_id}"))["isFollowing"] is False


async def test_concurrent_repeats_of_a_follow_count_once(client, other_client):
    await asyncio.gather(*(follow_user(client, other_client) for _ in range(8)))

    assert await get_follow_counts(other_client) == {"followers": 1, "following": 0}


async def test_concurrent_mutual_follows_keep_every_counter_exact(create_client):
    clients = [await create_client() for _ in range(4)]

    await asyncio.gather(*(follow_user(a, b) for a in clients for b in clients if a is not b))

    for client in clients:
        assert await get_follow_counts(client) == {"followers": 3, "following": 3}


async def test_concurrent_repeats_of_an_unfollow_count_once(client, other_client):
    await follow_user(client, other_client)
    url = f"/users/{other_client.user_id}/follow"

    responses = await asyncio.gather(*(client.delete(url) for _ in range(8)))

    assert {response.status_code for response in responses} == {204}
    assert await get_follow_counts(other_client) == {"followers": 0, "following": 0}


async def test_repeated_follow_notifies_the_followee_once(client, other_client, push_gateway):
    await follow_user(client, other_client)
    await follow_user(client, other_client)

    [(recipient_id, message)] = push_gateway.messages
    assert (str(recipient_id), message.kind) == (other_client.user_id, "new_follower")
    assert str(message.subject_id) == client.user_id


async def test_following_oneself_is_refused(client):
    response = await client.put(f"/users/{client.user_id}/follow")

    assert read_error(response) == (422, "self_target")


@pytest.mark.parametrize(
    ("method", "suffix"),
    [("GET", ""), ("PUT", "/follow"), ("PUT", "/block"), ("GET", "/followers")],
)
async def test_unknown_user_answers_404(client, method, suffix):
    response = await client.request(method, f"/users/{uuid4()}{suffix}")

    assert read_error(response) == (404, "user_not_found")


async def test_followers_are_paginated_newest_first(client, create_client, clock):
    for handle in ["first", "second", "third"]:
        await follow_user(await create_client(handle), client)
        clock.advance_time(timedelta(minutes=1))

    url = f"/users/{client.user_id}/followers"
    handles = await list_field_of_all_pages(client, url, "handle", limit=2)

    assert handles == ["third", "second", "first"]


async def test_following_list_holds_the_followees(client, other_client):
    await follow_user(client, other_client)

    assert await list_field(client, f"/users/{client.user_id}/following", "handle") == ["bob"]


async def test_list_item_reports_whether_the_viewer_follows(client, other_client, create_client):
    viewer = await create_client()
    await follow_user(other_client, client)
    await follow_user(viewer, other_client)
    url = f"/users/{client.user_id}/followers"

    assert await list_field(viewer, url, "isFollowing") == [True]
    assert await list_field(client, url, "isFollowing") == [False]


async def test_deleting_a_users_follows_corrects_other_counters(client, other_client, resources):
    await follow_user(client, other_client)
    await follow_user(other_client, client)

    async with open_transaction(resources) as transaction:
        await delete_user_follows(transaction.session, UUID(client.user_id))

    assert await get_follow_counts(other_client) == {"followers": 0, "following": 0}
