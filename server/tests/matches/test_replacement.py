from tests.support.travel import list_ids, list_reward_points

EARLIER = "2027-01-05T10:00:00+09:00"
LATER = "2027-01-05T09:00:00Z"


async def test_replacement_keeps_the_id_and_collections(client, framies):
    original = await client.create_match(framies[0], takenAt=EARLIER)
    collection = await client.create_collection([original])
    photo_path = await client.upload_photo()

    await client.create_match(framies[0], takenAt=LATER, photoPath=photo_path)

    detail = await client.get_json(f"/matches/{original['id']}")
    assert (detail["photoPath"], detail["takenAt"]) == (photo_path, LATER)
    assert list_ids(detail["collections"]) == [collection["id"]]


async def test_replacement_awards_nothing(client, framies):
    await client.create_match(framies[0], takenAt=EARLIER)

    replacement = await client.create_match(framies[0], takenAt=LATER)

    assert list_reward_points(replacement) == []


async def test_replacement_keeps_the_match_count(client, framies):
    await client.create_match(framies[0], takenAt=EARLIER)

    await client.create_match(framies[0], takenAt=LATER)

    assert (await client.get_json(f"/framies/{framies[0]['id']}"))["matchCount"] == 1


async def test_replacement_deletes_the_previous_file(client, framies):
    original = await client.create_match(framies[0], takenAt=EARLIER)

    await client.create_match(framies[0], takenAt=LATER)

    assert (await client.get(f"/media/{original['photoPath']}")).status_code == 404


async def test_earlier_capture_uploaded_later_does_not_replace(client, framies):
    latest = await client.create_match(framies[0], takenAt=LATER)

    result = await client.create_match(framies[0], takenAt=EARLIER)

    assert (result["id"], result["photoPath"]) == (latest["id"], latest["photoPath"])


async def test_resending_the_current_photo_keeps_its_file(client, framies):
    match = await client.create_match(framies[0])

    await client.create_match(framies[0], photoPath=match["photoPath"])

    assert (await client.get(f"/media/{match['photoPath']}")).status_code == 200


async def test_replay_of_the_first_capture_does_not_undo_a_replacement(client, framies):
    original = await client.create_match(framies[0])
    replacement = await client.create_match(framies[0])

    await client.create_match(framies[0], id=original["id"], photoPath=original["photoPath"])

    detail = await client.get_json(f"/matches/{original['id']}")
    assert detail["photoPath"] == replacement["photoPath"]
