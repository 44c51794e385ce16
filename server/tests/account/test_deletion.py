import asyncio

import pytest
from sqlalchemy import select, text

from framewalk.media.cleanup import OWNERLESS_LIFETIME, delete_expired_media
from framewalk.media.models import Media
from framewalk.models import metadata
from tests.support.accounts import build_authorization, post_sign_in, post_sign_up, sign_up
from tests.support.images import create_jpeg
from tests.support.records import find_invariant_violations


async def delete_account(client):
    response = await client.delete("/me")
    assert response.status_code == 204, response.text


async def find_tables_containing(engine, value):
    """A row's text form holds all of its columns, JSON included."""
    async with engine.connect() as connection:
        return [
            name
            for name in metadata.tables
            if await connection.scalar(
                text(f'SELECT true FROM "{name}" AS t WHERE strpos(t::text, :value) > 0 LIMIT 1'),
                {"value": value},
            )
        ]


async def list_media_ids(engine, client):
    async with engine.connect() as connection:
        paths = await connection.scalars(select(Media.path).where(Media.owner_id == client.user_id))
    return {path.removesuffix(".jpg") for path in paths}


def list_stored_media_ids(settings):
    return {path.name.partition("-")[0] for path in settings.media_directory.rglob("*.jpg")}


@pytest.mark.usefixtures("history")
async def test_no_row_refers_to_the_deleted_user(client, engine):
    # "alice" is the handle and part of the email.
    traces = [client.user_id, "alice", "My words"]
    assert all([await find_tables_containing(engine, trace) for trace in traces])

    await delete_account(client)

    tables_by_trace = {trace: await find_tables_containing(engine, trace) for trace in traces}
    assert tables_by_trace == {trace: [] for trace in traces}


@pytest.mark.usefixtures("history")
async def test_only_other_users_media_rows_remain(client, other_client, engine):
    await delete_account(client)

    async with engine.connect() as connection:
        owner_ids = await connection.scalars(select(Media.owner_id).distinct())
    assert [str(owner_id) for owner_id in owner_ids] == [other_client.user_id]


@pytest.mark.usefixtures("history")
async def test_only_other_users_files_remain(client, other_client, engine, settings):
    expected_ids = await list_media_ids(engine, other_client)

    await delete_account(client)

    assert list_stored_media_ids(settings) == expected_ids


@pytest.mark.usefixtures("history")
async def test_follow_counts_are_corrected(client, other_client):
    await delete_account(client)

    peer = await other_client.get_json("/me")
    assert (peer["followerCount"], peer["followingCount"]) == (0, 0)


@pytest.mark.usefixtures("history")
async def test_every_counter_still_equals_its_rows(client, engine):
    await delete_account(client)

    assert await find_invariant_violations(engine) == []


async def test_match_count_is_corrected(client, other_client, history):
    await delete_account(client)

    framie = await other_client.get_json(f"/framies/{history.peer_framie['id']}")
    assert framie["matchCount"] == 1


@pytest.mark.usefixtures("history")
async def test_other_user_keeps_their_points(client, other_client):
    expected_points = await other_client.get_points_total()

    await delete_account(client)

    assert await other_client.get_points_total() == expected_points


async def test_other_user_keeps_their_match_of_a_deleted_framie(client, other_client, history):
    await delete_account(client)

    matches = (await other_client.get_json("/matches"))["items"]
    assert history.peer_match["id"] in [match["id"] for match in matches]


async def test_other_user_keeps_their_completed_copy(client, other_client, history):
    await delete_account(client)

    adventure = await other_client.get_json(f"/adventures/{history.peer_adventure['id']}")
    assert (adventure["status"], adventure["matchedCount"]) == ("completed", 2)


async def test_other_user_keeps_their_public_photo(client, anonymous_client, history):
    await delete_account(client)

    response = await anonymous_client.get(f"/media/{history.peer_match['photoPath']}")
    assert response.status_code == 200


@pytest.mark.usefixtures("history")
@pytest.mark.parametrize(
    ("segment", "query"),
    [
        ("users", "alice"),
        ("framies", "chips"),
        ("adventures", "harbour"),
        ("collections", "riviera"),
    ],
)
async def test_public_items_leave_search(client, other_client, segment, query):
    assert (await other_client.get_json(f"/search/{segment}", q=query))["items"]

    await delete_account(client)

    assert (await other_client.get_json(f"/search/{segment}", q=query))["items"] == []


async def test_signed_out_account_exists(client, anonymous_client):
    await client.post("/auth/logout")

    response = await anonymous_client.get(f"/users/{client.user_id}/existence")

    assert response.json() == {"exists": True}


async def test_deleted_account_does_not_exist(client, anonymous_client):
    await delete_account(client)

    response = await anonymous_client.get(f"/users/{client.user_id}/existence")

    assert response.json() == {"exists": False}


async def test_sign_in_fails_after_deletion(anonymous_client):
    token = await sign_up(anonymous_client)

    await anonymous_client.delete("/me", headers=build_authorization(token))

    assert (await post_sign_in(anonymous_client)).status_code == 401


async def test_email_is_free_after_deletion(client, anonymous_client):
    await delete_account(client)

    assert (await post_sign_up(anonymous_client, email="alice@example.com")).status_code == 201


@pytest.mark.usefixtures("history")
async def test_linked_accounts_can_be_deleted_concurrently(client, other_client, settings):
    await asyncio.gather(delete_account(client), delete_account(other_client))

    assert list_stored_media_ids(settings) == set()


@pytest.fixture
async def interrupted_upload_response(client, media_storage, monkeypatch):
    """The response to an upload whose account is deleted while its files are being written."""
    write_file = media_storage.write_file
    is_writing, is_deleted = asyncio.Event(), asyncio.Event()

    async def write_file_after_deletion(key, content):
        is_writing.set()
        await is_deleted.wait()
        await write_file(key, content)

    monkeypatch.setattr(media_storage, "write_file", write_file_after_deletion)
    files = {"file": ("photo.jpg", create_jpeg(), "image/jpeg")}
    upload = asyncio.create_task(client.post("/media", files=files))
    await is_writing.wait()
    await delete_account(client)
    is_deleted.set()
    return await upload


async def test_upload_during_deletion_is_refused(interrupted_upload_response):
    assert interrupted_upload_response.status_code == 401


@pytest.mark.usefixtures("interrupted_upload_response")
async def test_upload_during_deletion_leaves_no_file(resources, clock, settings):
    clock.advance_time(OWNERLESS_LIFETIME)

    await delete_expired_media(resources)

    assert list_stored_media_ids(settings) == set()


async def test_other_users_replay_still_returns_its_original_result(client, other_client):
    framies = [await client.create_framie()]
    adventure = await other_client.create_adventure(framies)

    await delete_account(client)

    assert await other_client.create_adventure(framies, id=adventure["id"]) == adventure
