from uuid import uuid4

import pytest
from sqlalchemy import insert, update

from framewalk.collections.models import Collection, CollectionStatus
from framewalk.framies.models import Framie, FramieStatus
from framewalk.moderation.models import Report, ReportState, ReportTargetType


@pytest.fixture
def list_readers(client, other_client, moderator_client, anonymous_client):
    clients = {
        "owner": client,
        "traveller": other_client,
        "moderator": moderator_client,
        "anonymous": anonymous_client,
    }

    async def list_names(path):
        statuses = {
            name: (await reader.get(f"/media/{path}")).status_code
            for name, reader in clients.items()
        }
        assert set(statuses.values()) <= {200, 404}
        return [name for name, status in statuses.items() if status == 200]

    return list_names


@pytest.fixture
async def match(client):
    return await client.create_match(await client.create_framie())


async def execute_statement(engine, statement):
    async with engine.begin() as connection:
        await connection.execute(statement)


async def test_unattached_upload_is_private(client, list_readers):
    assert await list_readers(await client.upload_photo()) == ["owner"]


async def test_avatar_needs_a_session(client, list_readers):
    path = await client.upload_photo()
    await client.patch("/me", json={"avatarPath": path})

    assert await list_readers(path) == ["owner", "traveller", "moderator"]


async def test_cover_of_a_visible_framie_needs_a_session(client, list_readers):
    framie = await client.create_framie()

    assert await list_readers(framie["coverPath"]) == ["owner", "traveller", "moderator"]


async def test_cover_of_a_hidden_framie_is_shown_to_moderators(client, engine, list_readers):
    framie = await client.create_framie()
    await execute_statement(engine, update(Framie).values(status=FramieStatus.HIDDEN))

    assert await list_readers(framie["coverPath"]) == ["owner", "moderator"]


async def test_match_photo_is_private(match, list_readers):
    assert await list_readers(match["photoPath"]) == ["owner"]


async def test_photo_in_a_private_collection_is_private(client, match, list_readers):
    await client.create_collection([match], visibility="private")

    assert await list_readers(match["photoPath"]) == ["owner"]


async def test_photo_in_a_public_collection_needs_no_token(client, match, list_readers):
    await client.create_collection([match])

    assert "anonymous" in await list_readers(match["photoPath"])


async def test_public_collection_reveals_no_other_photo(client, match, list_readers):
    other_match = await client.create_match(await client.create_framie())
    await client.create_collection([other_match])

    assert await list_readers(match["photoPath"]) == ["owner"]


async def test_photo_in_a_hidden_collection_is_shown_to_moderators(
    client, engine, match, list_readers
):
    await client.create_collection([match])
    await execute_statement(engine, update(Collection).values(status=CollectionStatus.HIDDEN))

    assert await list_readers(match["photoPath"]) == ["owner", "moderator"]


@pytest.mark.parametrize(
    ("state", "expected_readers"),
    [(ReportState.OPEN, ["owner", "moderator"]), (ReportState.DISMISSED, ["owner"])],
)
async def test_photo_in_a_withdrawn_collection_is_shown_to_moderators_while_reported(
    client, other_client, engine, clock, match, list_readers, state, expected_readers
):
    collection = await client.create_collection([match], visibility="private")
    report = insert(Report).values(
        id=uuid4(),
        reporter_id=other_client.user_id,
        target_type=ReportTargetType.COLLECTION,
        target_id=collection["id"],
        reason="Advertising",
        state=state,
        created_at=clock.now,
    )
    await execute_statement(engine, report)

    assert await list_readers(match["photoPath"]) == expected_readers


async def test_unknown_path_is_not_found(list_readers):
    assert await list_readers("unknown.jpg") == []


async def test_shared_caches_may_not_store_a_photo(client):
    response = await client.get(f"/media/{await client.upload_photo()}")

    assert response.headers["Cache-Control"].startswith("private,")
