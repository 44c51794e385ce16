import json
from datetime import UTC, datetime
from io import BytesIO
from zipfile import ZipFile

import gpxpy
import pytest

from framewalk.errors import ServiceUnavailableError


async def download_archive(client):
    response = await client.get("/me/export")
    assert response.status_code == 200, response.text
    return ZipFile(BytesIO(response.content))


def read_document(archive, name):
    return json.loads(archive.read(f"{name}.json"))


@pytest.fixture
async def archive(client, history):
    return await download_archive(client)


async def test_account_document_equals_the_current_user(client, archive):
    assert read_document(archive, "account") == await client.get_json("/me")


@pytest.mark.parametrize(
    ("name", "expected_count"),
    {
        "framies": 2,
        "matches": 2,
        "adventures": 1,
        "adventure-stops": 2,
        "collections": 1,
        "collection-items": 1,
        "point-events": 6,
        "medals": 2,
        "reports": 1,
        "followers": 1,
        "following": 1,
        "blocked-users": 1,
    }.items(),
)
async def test_document_holds_only_the_callers_records(archive, name, expected_count):
    assert len(read_document(archive, name)) == expected_count


async def test_archive_holds_the_avatar_covers_and_match_photos(archive):
    paths = [
        read_document(archive, "account")["avatarPath"],
        *(framie["coverPath"] for framie in read_document(archive, "framies")),
        *(match["photoPath"] for match in read_document(archive, "matches")),
    ]

    photo_names = {name for name in archive.namelist() if name.endswith(".jpg")}

    assert photo_names == {f"photos/{path}" for path in paths}


async def test_photo_equals_the_full_size_image(client, archive, history):
    path = history.match["photoPath"]

    assert archive.read(f"photos/{path}") == (await client.get(f"/media/{path}")).content


async def test_logbook_has_a_waypoint_for_each_match(archive):
    waypoints = gpxpy.parse(archive.read("logbook.gpx")).waypoints

    assert [(waypoint.name, waypoint.time) for waypoint in waypoints] == [
        ("Fish & <chips> 東京", datetime(2027, 1, 6, 10, tzinfo=UTC)),
        ("Casino gardens", datetime(2027, 1, 6, 11, 30, tzinfo=UTC)),
    ]


async def test_archive_holds_no_other_users_id_or_email(archive, other_client):
    content = b"".join(archive.read(name) for name in archive.namelist())

    assert other_client.user_id.encode() not in content
    assert b"bob@example.com" not in content


async def test_new_account_exports_a_valid_archive(client):
    assert (await download_archive(client)).testzip() is None


async def test_storage_failure_aborts_the_download(client, media_storage, monkeypatch):
    async def fail_read(key):
        raise ServiceUnavailableError("media storage failed")

    await client.create_framie()
    monkeypatch.setattr(media_storage, "read_file", fail_read)

    with pytest.raises(RuntimeError, match="response already started"):
        await client.get("/me/export")
