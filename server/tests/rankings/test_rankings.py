from collections import Counter
from datetime import UTC, date, datetime
from uuid import UUID

import pytest
from sqlalchemy import insert, literal, select

from framewalk.maintenance import merge_score_counts
from framewalk.rankings.models import ScoreCount
from framewalk.users.models import Follow, User
from tests.support.social import block_user, follow_user, update_user

CURRENT_MONDAY = date(2027, 1, 4)
PREVIOUS_MONDAY = date(2026, 12, 28)


@pytest.fixture
def set_points(engine):
    async def set_user_points(client, points, week_start=CURRENT_MONDAY):
        await update_user(
            engine, client, points_total=points, points_week=points, week_start=week_start
        )

    return set_user_points


@pytest.fixture
def insert_scored_users(engine, clock):
    async def insert_users(scores):
        rows = [
            {
                "email": f"scored_{index}@example.com",
                "handle": f"scored_{index}",
                "points_total": points,
                "points_week": points,
                "week_start": CURRENT_MONDAY,
                "created_at": clock.now,
            }
            for index, points in enumerate(scores)
        ]
        async with engine.begin() as connection:
            await connection.execute(insert(User), rows)

    return insert_users


async def list_entries(client, **params):
    rankings = await client.get_json("/rankings", **params)
    return [(item["rank"], item["user"]["handle"], item["points"]) for item in rankings["items"]]


async def test_higher_weekly_score_ranks_first(client, other_client, set_points):
    await set_points(client, 30)
    await set_points(other_client, 80)

    assert await list_entries(client, period="week") == [(1, "bob", 80), (2, "alice", 30)]


async def test_ties_share_a_rank(client, insert_scored_users):
    await insert_scored_users([90, 50, 50, 10])

    assert [rank for rank, _, _ in await list_entries(client)] == [1, 2, 2, 4]


@pytest.mark.parametrize("period", ["week", "all"])
async def test_board_holds_the_top_100(client, insert_scored_users, period):
    await insert_scored_users(range(1, 121))

    scores = [points for _, _, points in await list_entries(client, period=period)]

    assert scores == list(range(120, 20, -1))


@pytest.mark.parametrize("period", ["week", "all"])
async def test_viewer_below_the_top_100_gets_their_rank(
    client, insert_scored_users, set_points, period
):
    await insert_scored_users(range(1, 121))
    await set_points(client, 5)

    viewer = (await client.get_json("/rankings", period=period))["viewer"]

    assert (viewer["rank"], viewer["points"], viewer["user"]["handle"]) == (116, 5, "alice")


async def test_viewer_without_points_ranks_after_every_scorer(client, insert_scored_users):
    await insert_scored_users([20, 10, 0])

    rankings = await client.get_json("/rankings")

    assert (len(rankings["items"]), rankings["viewer"]["rank"]) == (2, 3)


async def fetch_viewer_rank(client, period):
    return (await client.get_json("/rankings", period=period))["viewer"]["rank"]


@pytest.mark.parametrize("period", ["week", "all"])
@pytest.mark.parametrize("changes", [{"points_total": 0, "points_week": 0}, {"handle": None}])
async def test_viewer_moves_up_when_another_user_leaves_the_board(
    client, other_client, set_points, engine, period, changes
):
    await set_points(other_client, 80)

    await update_user(engine, other_client, **changes)

    assert await fetch_viewer_rank(client, period) == 1


async def test_viewer_moves_up_when_another_user_deletes_their_account(client, other_client):
    await other_client.create_framie()

    await other_client.delete("/me")

    assert await fetch_viewer_rank(client, "all") == 1


async def test_viewers_weekly_rank_ignores_last_weeks_scores(client, other_client, set_points):
    await set_points(other_client, 80, week_start=PREVIOUS_MONDAY)

    assert await fetch_viewer_rank(client, "week") == 1


async def test_viewer_below_100_followees_gets_their_rank(
    client, insert_scored_users, engine, clock
):
    await insert_scored_users(range(1, 121))
    follows = select(literal(UUID(client.user_id)), User.id, literal(clock.now))
    async with engine.begin() as connection:
        await connection.execute(
            insert(Follow).from_select(
                ["follower_id", "followee_id", "created_at"], follows.where(User.points_total > 10)
            )
        )

    assert (await client.get_json("/rankings", scope="following"))["viewer"]["rank"] == 111


async def test_merging_leaves_one_row_for_each_score(
    client, insert_scored_users, set_points, resources
):
    await insert_scored_users([50, 50])
    await set_points(client, 10)
    await set_points(client, 50)

    await merge_score_counts(resources)

    async with resources.engine.connect() as connection:
        rows = await connection.execute(
            select(ScoreCount.week_start, ScoreCount.points, ScoreCount.user_count)
        )
    assert Counter(map(tuple, rows)) == {(None, 50, 3): 1, (CURRENT_MONDAY, 50, 3): 1}


async def test_last_weeks_score_counts_for_all_time_only(client, set_points):
    await set_points(client, 40, week_start=PREVIOUS_MONDAY)

    assert await list_entries(client, period="week") == []
    assert await list_entries(client, period="all") == [(1, "alice", 40)]


async def test_week_changes_at_monday_midnight_without_the_job(client, other_client, clock):
    framies = [await other_client.create_framie() for _ in range(2)]
    clock.now = datetime(2027, 1, 10, 23, 59, tzinfo=UTC)
    await client.create_match(framies[0])
    clock.now = datetime(2027, 1, 11, 0, 1, tzinfo=UTC)
    await client.create_match(framies[1])

    assert await list_entries(client, period="week") == [(1, "alice", 20)]
    assert await list_entries(client, period="all") == [(1, "alice", 40), (2, "bob", 20)]


async def test_week_resets_next_monday_at_midnight_utc(client):
    assert (await client.get_json("/rankings"))["weekResetsAt"] == "2027-01-11T00:00:00Z"


async def test_following_board_holds_the_viewer_and_followees(
    client, other_client, insert_scored_users, set_points
):
    await insert_scored_users([500])
    await set_points(other_client, 80)
    await follow_user(client, other_client)

    assert await list_entries(client, scope="following") == [(1, "bob", 80), (2, "alice", 0)]


async def test_following_board_ignores_last_weeks_score(client, other_client, set_points):
    await set_points(client, 10)
    await set_points(other_client, 80, week_start=PREVIOUS_MONDAY)
    await follow_user(client, other_client)

    assert await list_entries(client, scope="following") == [(1, "alice", 10), (2, "bob", 0)]


async def test_blocked_user_is_omitted_without_changing_ranks(client, other_client, set_points):
    await set_points(client, 30)
    await set_points(other_client, 80)

    await block_user(client, other_client)

    assert await list_entries(client) == [(2, "alice", 30)]


async def test_user_without_a_handle_is_not_ranked(client, other_client, set_points, engine):
    await set_points(other_client, 80)
    await update_user(engine, other_client, handle=None)

    assert await list_entries(client) == []
