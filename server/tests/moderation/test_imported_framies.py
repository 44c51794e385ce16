import pytest

from tests.support.records import insert_framies
from tests.support.social import create_report, list_field, moderate_target


@pytest.fixture
async def imported_framie(client, engine):
    [framie] = await insert_framies(engine, count=1, cover_path=await client.upload_photo())
    return framie


async def test_reported_framie_is_queued_without_an_owner(
    client, moderator_client, imported_framie
):
    await create_report(client, "framie", imported_framie)

    [preview] = await list_field(moderator_client, "/moderation/queue", "preview")

    assert (preview["title"], preview["owner"]) == ("Framie 1", None)


async def test_hidden_framie_is_listed_for_restoring(moderator_client, imported_framie):
    await moderate_target(moderator_client, "hide", "framie", imported_framie)

    target_ids = await list_field(moderator_client, "/moderation/hidden", "targetId")

    assert target_ids == [imported_framie["id"]]
