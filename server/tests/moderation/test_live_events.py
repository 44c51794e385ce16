import pytest

from tests.support.social import create_report, moderate_target


async def test_report_publishes_events_to_only_moderators(
    other_client, moderator_client, target, collect_events
):
    events = await collect_events(create_report(other_client, *target))

    assert events == {("moderation_changed", moderator_client.user_id)}


async def test_dismissal_publishes_events_to_only_moderators(
    other_client, moderator_client, target, collect_events
):
    await create_report(other_client, *target)

    events = await collect_events(moderate_target(moderator_client, "dismiss", *target))

    assert events == {("moderation_changed", moderator_client.user_id)}


@pytest.mark.parametrize("action", ["hide", "restore"])
async def test_status_change_publishes_events_to_everyone(
    moderator_client, target, collect_events, action
):
    events = await collect_events(moderate_target(moderator_client, action, *target))

    assert events == {("moderation_changed", None)}
