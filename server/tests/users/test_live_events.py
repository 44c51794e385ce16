from tests.support.social import follow_user


async def test_follow_publishes_events_to_both_users(client, other_client, collect_events):
    events = await collect_events(follow_user(client, other_client))

    assert events == {("follows_changed", user.user_id) for user in (client, other_client)}


async def test_unfollow_publishes_events_to_both_users(client, other_client, collect_events):
    await follow_user(client, other_client)

    events = await collect_events(client.delete(f"/users/{other_client.user_id}/follow"))

    assert events == {("follows_changed", user.user_id) for user in (client, other_client)}


async def test_account_deletion_publishes_events_to_followers_and_followees(
    client, other_client, create_client, collect_events
):
    follower = await create_client()
    await follow_user(follower, client)
    await follow_user(client, other_client)

    events = await collect_events(client.delete("/me"))

    assert events >= {("follows_changed", user.user_id) for user in (follower, other_client)}
