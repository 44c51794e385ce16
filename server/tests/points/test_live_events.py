from tests.support.records import hide_framie


async def test_award_publishes_events_to_the_user_and_every_rankings_screen(client, collect_events):
    events = await collect_events(client.create_framie())

    assert events == {("points_changed", client.user_id), ("rankings_changed", None)}


async def test_hiding_a_framie_publishes_events_to_the_owners_of_its_stops(
    client, framies, resources, collect_events
):
    await client.create_adventure(framies)

    events = await collect_events(hide_framie(resources, framies[0]))

    assert events == {("adventures_changed", client.user_id)}
