from uuid import UUID

from framewalk.points.medals import list_medal_progress
from framewalk.transaction import open_transaction
from tests.support.records import insert_framies
from tests.support.travel import complete_adventure, create_framies, create_matches, delete_record

CAPITALS = [(48.86, 2.35), (52.52, 13.40), (41.89, 12.49), (40.42, -3.70), (35.68, 139.69)]


def map_new_medals_by_count(results):
    medals = (result["rewards"]["newMedals"] for result in results)
    return {count: codes for count, codes in enumerate(medals, start=1) if codes}


async def fetch_medals(resources, client):
    async with open_transaction(resources) as transaction:
        medals = await list_medal_progress(transaction.session, UUID(client.user_id))
    return {medal.code: medal for medal in medals}


async def test_match_medals_arrive_at_1_10_and_50(client, engine):
    photo_path = await client.upload_photo()
    framies = await insert_framies(engine, count=51, cover_path=photo_path)

    matches = [await client.create_match(framie, photoPath=photo_path) for framie in framies]

    expected = {1: ["first_match"], 10: ["explorer_10"], 50: ["explorer_50"]}
    assert map_new_medals_by_count(matches) == expected


async def test_album_complete_arrives_with_the_first_completion(client, framies):
    _, matches = await complete_adventure(client, framies)

    assert matches[2]["rewards"]["newMedals"] == ["album_complete"]


async def test_creator_10_arrives_with_the_tenth_framie(client):
    assert map_new_medals_by_count(await create_framies(client, 11)) == {10: ["creator_10"]}


async def test_globetrotter_5_ignores_repeated_and_empty_countries(client):
    positions = [(0, -30), CAPITALS[0], *CAPITALS]
    framies = [await client.create_framie(lat=lat, lng=lng) for lat, lng in positions]

    matches = await create_matches(client, framies)

    assert map_new_medals_by_count(matches) == {1: ["first_match"], 7: ["globetrotter_5"]}


async def test_locked_medal_shows_progress(client, framies, resources):
    await create_matches(client, framies)

    medal = (await fetch_medals(resources, client))["explorer_10"]

    assert (medal.progress, medal.target, medal.awarded_at) == (3, 10, None)


async def test_medal_is_never_revoked(client, framies, resources, clock):
    await delete_record(client, "matches", await client.create_match(framies[0]))

    medal = (await fetch_medals(resources, client))["first_match"]

    assert (medal.progress, medal.awarded_at) == (1, clock.now)


async def test_deleted_match_no_longer_counts_towards_a_medal(client, framies, resources):
    matches = await create_matches(client, framies)

    await delete_record(client, "matches", matches[0])

    assert (await fetch_medals(resources, client))["explorer_10"].progress == 2
