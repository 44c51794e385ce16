from datetime import UTC, datetime

import pytest
from sqlalchemy import select

from framewalk.users.models import User
from tests.support.api_client import read_error


async def test_handle_is_trimmed_and_lower_cased(client):
    response = await client.patch("/me", json={"handle": " Maya_01 "})

    assert response.json()["handle"] == "maya_01"


@pytest.mark.parametrize("handle", ["ab", "a" * 21, "maya.k", "maïa", "ma ya", "maya\0"])
async def test_malformed_handle_is_refused(client, handle):
    response = await client.patch("/me", json={"handle": handle})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["handle"])


@pytest.mark.usefixtures("other_client")
async def test_taken_handle_is_refused_in_any_case(client):
    response = await client.patch("/me", json={"handle": "BOB"})

    assert read_error(response) == (409, "handle_taken")


async def test_omitted_fields_keep_their_values(client):
    avatar_path = await client.upload_photo()
    await client.patch("/me", json={"avatarPath": avatar_path})

    user = (await client.patch("/me", json={"displayName": "Alice Ng"})).json()

    assert (user["handle"], user["avatarPath"]) == ("alice", avatar_path)


async def test_display_name_updates_the_search_text(client, engine):
    await client.patch("/me", json={"displayName": "Zoë Müller"})

    async with engine.connect() as connection:
        assert await connection.scalar(select(User.search_text)) == "zoe muller"


async def test_removed_avatar_is_deleted(client):
    avatar_path = await client.upload_photo()
    await client.patch("/me", json={"avatarPath": avatar_path})

    await client.patch("/me", json={"avatarPath": None})

    assert (await client.get(f"/media/{avatar_path}")).status_code == 404


async def test_avatar_must_be_the_callers_upload(client, other_client):
    response = await client.patch("/me", json={"avatarPath": await other_client.upload_photo()})

    assert response.json()["code"] == "media_not_found"


async def test_role_cannot_be_changed_through_the_api(client):
    response = await client.patch("/me", json={"role": "moderator"})

    assert response.json()["role"] == "traveller"


async def test_weekly_points_restart_on_monday_without_the_job(client, clock):
    clock.now = datetime(2027, 1, 10, 23, 59, tzinfo=UTC)
    await client.create_framie()
    sunday_user = await client.get_json("/me")

    clock.now = datetime(2027, 1, 11, tzinfo=UTC)
    monday_user = await client.get_json("/me")

    assert (sunday_user["pointsWeek"], monday_user["pointsWeek"]) == (10, 0)
    assert monday_user["pointsTotal"] == 10


async def test_pasted_display_name_becomes_one_line(client):
    response = await client.patch("/me", json={"displayName": "Maya\n  Chen"})

    assert response.json()["displayName"] == "Maya Chen"


@pytest.mark.parametrize(("length", "expected_status"), [(0, 422), (1, 200), (50, 200), (51, 422)])
async def test_display_name_has_1_to_50_characters(client, length, expected_status):
    response = await client.patch("/me", json={"displayName": "🧭" * length})

    assert response.status_code == expected_status
