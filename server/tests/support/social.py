from uuid import UUID

from sqlalchemy import update

from framewalk.users.models import User
from tests.support.api_client import read_json, require_success


async def follow_user(follower, followee):
    require_success(await follower.put(f"/users/{followee.user_id}/follow"))


async def block_user(blocker, blocked):
    require_success(await blocker.put(f"/users/{blocked.user_id}/block"))


async def create_own_matches(client, match_count=1, **framie_fields):
    """Create `match_count` framies titled "Spot 0", "Spot 1"... and match each."""
    return [
        await client.create_match(
            await client.create_framie(**{"title": f"Spot {index}"} | framie_fields)
        )
        for index in range(match_count)
    ]


async def create_filled_collection(client, **fields):
    return await client.create_collection(await create_own_matches(client), **fields)


async def patch_collection(client, collection, **fields):
    return read_json(await client.patch(f"/collections/{collection['id']}", json=fields))


async def post_report(client, target_type, target, **fields):
    body = {"targetType": target_type, "targetId": target["id"], "reason": "Spam"}
    return await client.post("/reports", json=body | fields)


async def create_report(client, target_type, target, **fields):
    return read_json(await post_report(client, target_type, target, **fields))


async def moderate_target(moderator_client, action, target_type, target):
    url = f"/moderation/{target_type}/{target['id']}/{action}"
    require_success(await moderator_client.post(url))


async def list_field(client, url, field, **params):
    return [item[field] for item in (await client.get_json(url, **params))["items"]]


async def list_field_of_all_pages(client, url, field, **params):
    page = await client.get_json(url, **params)
    items = page["items"]
    while page["nextCursor"]:
        page = await client.get_json(url, cursor=page["nextCursor"], **params)
        items += page["items"]
    return [item[field] for item in items]


async def update_user(engine, client, **values):
    async with engine.begin() as connection:
        await connection.execute(update(User).where(User.id == UUID(client.user_id)).values(values))
