from datetime import timedelta

import pytest
from sqlalchemy import select

from framewalk.notifications.stored_gateway import StoredPushGateway
from framewalk.users.models import User
from tests.support.servers import receive_kinds_until, serve_app, subscribe_to_events
from tests.support.social import block_user, follow_user
from tests.support.travel import post_copy, publish_adventure


@pytest.fixture
def push_gateway():
    return StoredPushGateway()


async def list_notifications(client):
    return (await client.get_json("/notifications"))["items"]


async def acknowledge_notifications(client, notifications):
    ids = [notification["id"] for notification in notifications]
    await client.post("/notifications/acknowledge", json={"ids": ids})


async def test_actor_handle_is_resolved_at_read_time(client, other_client):
    await follow_user(other_client, client)
    await other_client.patch("/me", json={"handle": "robert"})

    [notification] = await list_notifications(client)

    assert (notification["kind"], notification["actorHandle"]) == ("new_follower", "robert")


async def test_subject_title_is_resolved_at_read_time(client, other_client):
    framie = await client.create_framie()
    await other_client.create_match(framie)
    await client.patch(f"/framies/{framie['id']}", json={"title": "Old harbour steps"})

    [notification] = await list_notifications(client)

    assert notification["subjectTitle"] == "Old harbour steps"


async def test_match_notification_does_not_name_the_traveller(client, other_client):
    await other_client.create_match(await client.create_framie())

    [notification] = await list_notifications(client)

    assert (notification["actorId"], notification["actorHandle"]) == (None, None)


async def test_copy_notification_opens_the_original_adventure(client, other_client):
    adventure = await publish_adventure(client, await client.create_adventure([]))
    await post_copy(other_client, adventure)

    [notification] = await list_notifications(client)

    assert (notification["subjectId"], notification["actorHandle"]) == (adventure["id"], "bob")


async def test_notification_about_a_deleted_framie_is_left_out(client, other_client):
    framie = await client.create_framie()
    await other_client.create_match(framie)

    await client.delete(f"/framies/{framie['id']}")

    assert await list_notifications(client) == []


async def test_notification_from_a_user_blocked_since_is_left_out(client, other_client):
    await follow_user(other_client, client)

    await block_user(client, other_client)

    assert await list_notifications(client) == []


async def test_only_acknowledged_notifications_are_removed(client, create_client, clock):
    await follow_user(await create_client("first"), client)
    shown_notifications = await list_notifications(client)
    clock.advance_time(timedelta(minutes=1))
    await follow_user(await create_client("second"), client)

    await acknowledge_notifications(client, shown_notifications)

    assert [item["actorHandle"] for item in await list_notifications(client)] == ["second"]


async def test_another_user_cannot_acknowledge_a_notification(client, other_client):
    await follow_user(other_client, client)

    await acknowledge_notifications(other_client, await list_notifications(client))

    assert len(await list_notifications(client)) == 1


async def test_notification_is_announced_on_the_socket(app, client, other_client):
    async with serve_app(app) as url, subscribe_to_events(url, client.token) as live_socket:
        await follow_user(other_client, client)

        assert await receive_kinds_until(live_socket, "notification_created")


async def test_preference_update_changes_only_the_given_kinds(client):
    url = "/notifications/preferences"
    await client.patch(url, json={"newFollower": False, "framieMatched": False})

    await client.patch(url, json={"newFollower": True})

    expected = {"newFollower": True, "framieMatched": False, "adventureCopied": True}
    assert await client.get_json(url) == expected


async def test_muted_kind_is_not_sent(client, other_client):
    await client.patch("/notifications/preferences", json={"newFollower": False})

    await follow_user(other_client, client)

    assert await list_notifications(client) == []


async def test_push_token_is_stored(client, engine):
    await client.put("/notifications/token", json={"token": "device-1"})

    async with engine.connect() as connection:
        assert await connection.scalar(select(User.push_token)) == "device-1"


async def test_following_again_leaves_one_pending_notification(client, other_client):
    await follow_user(other_client, client)
    await other_client.delete(f"/users/{client.user_id}/follow")

    await follow_user(other_client, client)

    assert len(await list_notifications(client)) == 1


async def test_copying_again_leaves_one_pending_notification(client, other_client):
    adventure = await publish_adventure(client, await client.create_adventure([]))
    await post_copy(other_client, adventure)

    await post_copy(other_client, adventure)

    assert len(await list_notifications(client)) == 1


async def test_match_by_a_blocked_user_sends_no_notification(client, other_client):
    framie = await client.create_framie()
    await block_user(client, other_client)

    await other_client.create_match(framie)

    assert await list_notifications(client) == []
