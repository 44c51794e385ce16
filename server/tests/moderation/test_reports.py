import asyncio
from uuid import uuid4

import pytest

from framewalk.moderation.models import HiddenTarget, Report
from tests.support.api_client import read_error
from tests.support.records import count_rows
from tests.support.social import (
    create_filled_collection,
    create_report,
    moderate_target,
    post_report,
)


async def test_report_is_stored_open_with_its_trimmed_reason(other_client, target):
    response = await post_report(other_client, *target, reason=" Not safe ")

    report = response.json()
    assert (response.status_code, report["state"], report["reason"]) == (201, "open", "Not safe")


async def test_concurrent_reports_of_one_reporter_store_one_row(other_client, target, engine):
    reports = await asyncio.gather(*(create_report(other_client, *target) for _ in range(5)))

    assert len({report["id"] for report in reports}) == 1
    assert await count_rows(engine, Report) == 1


async def test_target_can_be_reported_again_after_a_dismissal(
    other_client, moderator_client, target
):
    first_report = await create_report(other_client, *target)
    await moderate_target(moderator_client, "dismiss", *target)

    second_report = await create_report(other_client, *target)

    assert second_report["id"] != first_report["id"]


async def test_replay_after_a_dismissal_opens_no_report(other_client, moderator_client, target):
    report = await create_report(other_client, *target)
    await moderate_target(moderator_client, "dismiss", *target)

    await create_report(other_client, *target, id=report["id"])

    assert (await moderator_client.get_json("/moderation/queue"))["items"] == []


async def test_reporting_own_record_is_refused(client, target):
    response = await post_report(client, *target)

    assert read_error(response) == (422, "self_target")


async def test_hidden_target_answers_404(other_client, moderator_client, target):
    await moderate_target(moderator_client, "hide", *target)

    response = await post_report(other_client, *target)

    assert read_error(response) == (404, f"{target.type}_not_found")


async def test_private_collection_answers_404(client, other_client):
    collection = await create_filled_collection(client, visibility="private")

    assert (await post_report(other_client, "collection", collection)).status_code == 404


@pytest.mark.parametrize("reason", [" ", "x" * 501, "nul\0"])
async def test_invalid_reason_is_refused(client, reason):
    response = await post_report(client, "framie", {"id": str(uuid4())}, reason=reason)

    assert (response.status_code, set(response.json()["fields"])) == (422, {"reason"})


async def test_deleting_a_target_deletes_its_moderation_records(
    client, other_client, moderator_client, target, engine
):
    await create_report(other_client, *target)
    await moderate_target(moderator_client, "hide", *target)

    await client.delete(target.url)

    assert (await count_rows(engine, Report), await count_rows(engine, HiddenTarget)) == (0, 0)


async def test_report_racing_a_deletion_leaves_no_row(client, other_client, target, engine):
    await asyncio.gather(post_report(other_client, *target), client.delete(target.url))

    assert await count_rows(engine, Report) == 0
