from datetime import timedelta
from uuid import uuid4

import pytest

from framewalk.framies.schemas import FramieCreate
from framewalk.framies.service import insert_framie
from framewalk.transaction import open_transaction
from tests.support.api_client import MONACO, read_error
from tests.support.records import insert_framies
from tests.support.travel import delete_record, list_ids


async def test_new_framie_has_a_place_label_and_country(client):
    framie = await client.create_framie(lat=48.8584, lng=2.2945)

    assert (framie["placeLabel"], framie["countryCode"]) == ("Paris, France", "FR")


async def test_framie_on_the_high_seas_saves_without_a_label(client):
    framie = await client.create_framie(lat=0, lng=-30)

    assert (framie["placeLabel"], framie["countryCode"]) == (None, None)


async def test_title_and_description_are_trimmed(client):
    framie = await client.create_framie(title="  Old gate ", description=" Look up.\n")

    assert (framie["title"], framie["description"]) == ("Old gate", "Look up.")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " ab "),
        ("title", "x" * 61),
        ("title", "nul\0byte"),
        ("description", "x" * 501),
        ("category", "museum"),
        ("lat", 90.1),
        ("lng", -180.1),
    ],
)
async def test_invalid_field_is_named_in_the_refusal(client, field, value):
    response = await client.post_framie(**{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_cover_must_be_the_callers_upload(client, other_client):
    response = await client.post_framie(coverPath=await other_client.upload_photo())

    assert read_error(response) == (404, "media_not_found")


async def test_refused_request_can_be_retried_with_the_same_id(client):
    framie_id = str(uuid4())
    await client.post_framie(id=framie_id, coverPath="missing.jpg")

    assert (await client.post_framie(id=framie_id)).status_code == 201


async def test_replay_returns_the_original_result_and_awards_once(client):
    framie = await client.create_framie()

    replay = await client.create_framie(id=framie["id"])

    assert replay == framie
    assert await client.get_points_total() == 10


async def test_replay_after_deletion_does_not_recreate_the_framie(client):
    framie = await client.create_framie()
    await delete_record(client, "framies", framie)

    await client.create_framie(id=framie["id"])

    assert (await client.get_json("/me/framies"))["items"] == []


async def test_id_of_another_users_framie_conflicts(client, framies):
    assert read_error(await client.post_framie(id=framies[0]["id"])) == (409, "id_conflict")


async def test_id_of_an_imported_framie_conflicts(client, engine):
    [imported] = await insert_framies(engine, count=1, cover_path=await client.upload_photo())

    assert read_error(await client.post_framie(id=imported["id"])) == (409, "id_conflict")


async def test_imported_framie_has_a_credit_and_no_creator(client, resources):
    cover_path = await client.upload_photo()
    draft = FramieCreate(
        id=uuid4(), title="Casino", category="art", cover_path=cover_path, **MONACO
    )
    async with open_transaction(resources) as transaction:
        await insert_framie(transaction, draft, cover_credit="A. Author, CC BY 4.0")

    framie = await client.get_json(f"/framies/{draft.id}")

    assert (framie["creator"], framie["coverCredit"]) == (None, "A. Author, CC BY 4.0")


async def test_own_list_pages_through_own_framies_newest_first(client, framies, clock):
    older = await client.create_framie()
    clock.advance_time(timedelta(minutes=1))
    newer = await client.create_framie()

    first_page = await client.get_json("/me/framies", limit=1)
    last_page = await client.get_json("/me/framies", limit=1, cursor=first_page["nextCursor"])

    assert list_ids(first_page["items"] + last_page["items"]) == [newer["id"], older["id"]]
    assert last_page["nextCursor"] is None


async def test_pasted_title_becomes_one_line(client):
    framie = await client.create_framie(title="Old \t harbour\r\nsteps")

    assert framie["title"] == "Old harbour steps"


@pytest.mark.parametrize(
    "title",
    ["\u200b" * 3, "\u0301" * 3, "\u3164" * 3],
    ids=["zero_width", "accents", "hangul_filler"],
)
async def test_title_without_a_visible_character_is_refused(client, title):
    assert read_error(await client.post_framie(title=title)) == (422, "invalid_request")


async def test_title_that_a_gpx_export_cannot_hold_is_refused(client):
    assert read_error(await client.post_framie(title="Old pier\ufffe")) == (422, "invalid_request")
