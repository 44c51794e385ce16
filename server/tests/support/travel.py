from math import degrees
from uuid import uuid4

from framewalk.geo import EARTH_RADIUS_M
from tests.support.api_client import read_json


def compute_lat_north_of(position, distance_m):
    return position["lat"] + degrees(distance_m / EARTH_RADIUS_M)


def list_values(items, key):
    return [item[key] for item in items]


def list_ids(items):
    return list_values(items, "id")


def list_reward_points(result):
    return [(event["kind"], event["points"]) for event in result["rewards"]["pointEvents"]]


async def create_framies(client, count):
    cover_path = await client.upload_photo()
    return [
        await client.create_framie(title=f"Framie {index}", coverPath=cover_path)
        for index in range(count)
    ]


async def create_matches(client, framies):
    return [await client.create_match(framie) for framie in framies]


async def complete_adventure(client, framies):
    """Returns the adventure as it was at its start, and the matches that completed it."""
    adventure = await client.create_started_adventure(framies)
    return adventure, await create_matches(client, framies)


async def get_adventure(client, adventure):
    return await client.get_json(f"/adventures/{adventure['id']}")


async def get_progress(client, adventure):
    detail = await get_adventure(client, adventure)
    return detail["status"], detail["matchedCount"], detail["stopCount"]


async def patch_adventure(client, adventure, **fields):
    return await client.patch(f"/adventures/{adventure['id']}", json=fields)


async def publish_adventure(client, adventure):
    return read_json(await patch_adventure(client, adventure, visibility="public"))


async def post_copy(client, adventure, copy_id=None):
    body = {"id": copy_id or str(uuid4())}
    return await client.post(f"/adventures/{adventure['id']}/copy", json=body)


async def delete_record(client, resource, record):
    response = await client.delete(f"/{resource}/{record['id']}")
    assert response.status_code == 204, response.text


async def get_scores(client):
    user = await client.get_json("/me")
    return user["pointsWeek"], user["pointsTotal"]
