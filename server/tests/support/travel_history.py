from dataclasses import dataclass
from uuid import uuid4

from tests.support.api_client import read_json
from tests.support.social import post_report


@dataclass
class TravelHistory:
    shared_framie: dict
    """The user's framie, which the peer matched."""
    peer_framie: dict
    """The peer's framie, which the user matched."""
    match: dict
    peer_match: dict
    peer_adventure: dict
    """The peer's completed copy of the user's adventure."""
    peer_collection: dict


async def create_travel_history(client, peer_client, blocked_client):
    """Give `client` every kind of record, linked with `peer_client` in both directions."""
    await client.patch("/me", json={"avatarPath": await client.upload_photo()})
    await client.upload_photo()
    await client.create_framie(title="Unvisited corner")
    shared_framie = await client.create_framie(title="Fish & <chips> 東京", description="My words")
    peer_framie = await peer_client.create_framie(title="Casino gardens")

    adventure = await client.create_started_adventure([shared_framie, peer_framie])
    adventure_url = f"/adventures/{adventure['id']}"
    read_json(await client.patch(adventure_url, json={"visibility": "public"}))
    await client.create_match(shared_framie)
    match = await client.create_match(peer_framie, takenAt="2027-01-06T12:30:00+01:00")
    collection = await client.create_collection([match], adventureId=adventure["id"])

    copy = read_json(await peer_client.post(f"{adventure_url}/copy", json={"id": str(uuid4())}))
    read_json(await peer_client.post(f"/adventures/{copy['id']}/start"))
    peer_match = await peer_client.create_match(shared_framie)
    await peer_client.create_match(peer_framie)
    peer_collection = await peer_client.create_collection([peer_match], title="Peer's photos")

    responses = [
        await client.put(f"/users/{peer_client.user_id}/follow"),
        await peer_client.put(f"/users/{client.user_id}/follow"),
        await client.put(f"/users/{blocked_client.user_id}/block"),
        await blocked_client.put(f"/users/{client.user_id}/block"),
        await post_report(client, "framie", peer_framie),
        await post_report(peer_client, "framie", shared_framie),
        await post_report(peer_client, "collection", collection),
        await client.patch("/notifications/preferences", json={"newFollower": False}),
        await client.put("/notifications/token", json={"token": "device-1"}),
        await client.post("/auth/magic", json={"email": (await client.get_json("/me"))["email"]}),
    ]
    assert [response.text for response in responses if not response.is_success] == []
    return TravelHistory(shared_framie, peer_framie, match, peer_match, copy, peer_collection)
