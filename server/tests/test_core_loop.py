from uuid import uuid4

from tests.support.api_client import read_json


async def test_traveller_completes_shares_and_undoes_an_adventure(client, other_client):
    first, second = [await client.create_framie() for _ in range(2)]
    adventure = await client.create_started_adventure([first, second])
    url = f"/adventures/{adventure['id']}"
    assert (adventure["status"], adventure["matchedCount"]) == ("active", 0)
    assert len((await client.get_json("/framies", bbox="7,43,8,44"))["items"]) == 2

    await client.create_match(first)
    match = await client.create_match(second)
    await client.create_collection([match])
    assert (await client.get_json(url))["status"] == "completed"
    assert await client.get_points_total() == 2 * 10 + 2 * 20 + 60 + 15

    read_json(await client.patch(url, json={"visibility": "public"}))
    copy = read_json(await other_client.post(f"{url}/copy", json={"id": str(uuid4())}))
    assert (copy["status"], copy["stopCount"], copy["matchedCount"]) == ("draft", 2, 0)

    await client.delete(f"/matches/{match['id']}")
    assert (await client.get_json(url))["status"] == "active"
    assert await client.get_points_total() == 2 * 10 + 20
