from datetime import timedelta
from uuid import uuid4

import pytest

from tests.support.api_client import MONACO, read_error
from tests.support.records import hide_framie
from tests.support.travel import (
    compute_lat_north_of,
    create_matches,
    delete_record,
    get_progress,
    list_reward_points,
)


@pytest.mark.parametrize("distance_m", [0, 149.99])
async def test_capture_within_150_m_is_accepted(client, framies, distance_m):
    match = await client.create_match(framies[0], takenLat=compute_lat_north_of(MONACO, distance_m))

    assert match["distanceM"] == round(distance_m)


@pytest.mark.parametrize("accuracy_m", [0, 100])
async def test_neither_rounding_nor_accuracy_widens_the_radius(client, framies, accuracy_m):
    taken_lat = compute_lat_north_of(MONACO, 150.01)

    response = await client.post_match(framies[0], takenLat=taken_lat, accuracyM=accuracy_m)

    assert read_error(response) == (422, "match_radius_exceeded")


async def test_accuracy_of_100_m_is_accepted(client, framies):
    assert (await client.post_match(framies[0], accuracyM=100)).status_code == 201


async def test_accuracy_worse_than_100_m_is_refused(client, framies):
    response = await client.post_match(framies[0], accuracyM=100.1)

    assert read_error(response) == (422, "accuracy_too_low")


async def test_capture_across_the_antimeridian_is_accepted(client):
    framie = await client.create_framie(lat=-17, lng=179.9999)

    assert (await client.post_match(framie, takenLng=-179.9999)).status_code == 201


@pytest.mark.parametrize("taken_at", ["2027-01-06T11:00:00", "0001-01-01T00:00:00+14:00"])
async def test_time_without_offset_or_out_of_range_is_refused(client, framies, taken_at):
    response = await client.post_match(framies[0], takenAt=taken_at)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["takenAt"])


@pytest.mark.parametrize("taken_at", ["2027-01-07T00:00:00-05:00", "9999-12-31T23:59:59-05:00"])
async def test_future_time_is_clamped_to_server_time(client, framies, taken_at):
    match = await client.create_match(framies[0], takenAt=taken_at)

    assert match["takenAt"] == "2027-01-06T07:00:00-05:00"


async def test_photo_must_be_the_callers_upload(client, framies):
    response = await client.post_match(framies[0], photoPath=framies[0]["coverPath"])

    assert read_error(response) == (404, "media_not_found")


async def test_unknown_framie_is_not_found(client):
    response = await client.post_match({"id": str(uuid4()), **MONACO})

    assert read_error(response) == (404, "framie_not_found")


async def test_one_match_fills_its_slot_in_every_own_adventure(client, other_client, framies):
    draft = await client.create_adventure(framies)
    active = await client.create_started_adventure(framies)
    other_users_draft = await other_client.create_adventure(framies)

    await client.create_match(framies[0])

    assert await get_progress(client, draft) == ("draft", 1, 3)
    assert await get_progress(client, active) == ("active", 1, 3)
    assert await get_progress(other_client, other_users_draft) == ("draft", 0, 3)


async def test_creator_is_notified_once_and_anonymously(
    client, other_client, framies, push_gateway
):
    await create_matches(client, [framies[0], framies[0]])

    [(recipient_id, message)] = push_gateway.messages

    assert str(recipient_id) == other_client.user_id
    assert (message.kind, message.actor_id) == ("framie_matched", None)


async def test_replay_returns_the_original_rewards_and_awards_once(client, framies):
    match = await client.create_match(framies[0])

    replay = await client.create_match(framies[0], id=match["id"])

    assert replay == match
    assert await client.get_points_total() == 20


async def test_replay_after_deletion_does_not_recreate_the_match(client, framies):
    match = await client.create_match(framies[0])
    await delete_record(client, "matches", match)

    await client.create_match(framies[0], id=match["id"])

    assert (await client.get_json("/matches"))["items"] == []


async def test_id_of_another_users_match_conflicts(client, other_client, framies):
    match = await other_client.create_match(framies[0])

    assert read_error(await client.post_match(framies[0], id=match["id"])) == (409, "id_conflict")


async def test_photo_taken_before_its_framie_was_hidden_is_accepted(
    client, framies, resources, clock
):
    await hide_framie(resources, framies[0])
    clock.advance_time(timedelta(days=3))

    match = await client.create_match(framies[0], takenAt="2027-01-06T11:59:00Z")

    assert list_reward_points(match) == [("match", 20)]


async def test_photo_taken_before_an_active_stop_was_deleted_is_accepted(
    client, other_client, framies, clock
):
    await client.create_started_adventure(framies)
    await delete_record(other_client, "framies", framies[0])
    clock.advance_time(timedelta(days=3))

    match = await client.create_match(framies[0], takenAt="2027-01-06T11:59:00Z")

    assert (match["framieTitle"], match["isFramieVisible"]) == ("Framie 0", False)


async def test_photo_taken_after_its_framie_was_hidden_is_refused(
    client, framies, resources, clock
):
    await hide_framie(resources, framies[0])
    clock.advance_time(timedelta(days=3))

    response = await client.post_match(framies[0], takenAt="2027-01-06T12:01:00Z")

    assert read_error(response) == (404, "framie_not_found")
