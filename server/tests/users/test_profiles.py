from datetime import timedelta

from tests.support.social import create_own_matches


def find_medal(profile, code):
    return next(medal for medal in profile["medals"] if medal["code"] == code)


async def test_profile_has_only_public_fields(client, other_client):
    profile = await other_client.get_json(f"/users/{client.user_id}")

    assert set(profile) == {
        *("id", "handle", "displayName", "avatarPath", "createdAt", "medals"),
        *("pointsTotal", "pointsWeek", "isFollowing", "isBlocked"),
        *("followerCount", "followingCount", "adventureCount", "collectionCount"),
    }


async def test_owner_sees_medal_progress(client):
    await create_own_matches(client, 2)

    medal = find_medal(await client.get_json(f"/users/{client.user_id}"), "explorer_10")

    assert (medal["progress"], medal["target"], medal["isAwarded"]) == (2, 10, False)


async def test_other_user_sees_which_medals_are_awarded(client, other_client):
    await create_own_matches(client)

    profile = await other_client.get_json(f"/users/{client.user_id}")

    assert [medal["code"] for medal in profile["medals"] if medal["isAwarded"]] == ["first_match"]


async def test_other_user_sees_no_medal_progress_or_time(client, other_client):
    await create_own_matches(client)

    profile = await other_client.get_json(f"/users/{client.user_id}")

    assert {(m["progress"], m["awardedAt"]) for m in profile["medals"]} == {(None, None)}


async def test_private_collection_counts_for_its_owner_only(client, other_client):
    matches = await create_own_matches(client)
    await client.create_collection(matches, visibility="public")
    await client.create_collection(matches, visibility="private")
    url = f"/users/{client.user_id}"

    assert (await client.get_json(url))["collectionCount"] == 2
    assert (await other_client.get_json(url))["collectionCount"] == 1


async def test_adventure_count_omits_private_adventures(client, other_client):
    framie = await client.create_framie()
    await client.create_adventure([framie])
    adventure = await client.create_adventure([framie])
    await client.patch(f"/adventures/{adventure['id']}", json={"visibility": "public"})

    assert (await other_client.get_json(f"/users/{client.user_id}"))["adventureCount"] == 1


async def test_weekly_points_are_zero_in_the_next_week(client, clock):
    await client.create_framie()
    clock.advance_time(timedelta(weeks=1))

    profile = await client.get_json(f"/users/{client.user_id}")

    assert (profile["pointsWeek"], profile["pointsTotal"]) == (0, 10)
