from tests.support.social import block_user, create_report, follow_user, moderate_target
from tests.support.statements import record_statements

# Keyed by operation id. A name in braces is a record of the caller.
URLS_BY_OPERATION = {
    "export_account": "/me/export",
    "export_adventure_gpx": "/adventures/{adventure}/gpx",
    "get_adventure": "/adventures/{adventure}",
    "get_collection": "/collections/{collection}",
    "get_collection_by_slug": "/collections/by-slug/{share_slug}",
    "get_collection_page": "/c/{share_slug}",
    "get_rankings": "/rankings",
    "list_adventures": "/adventures",
    "list_blocked_users": "/me/blocked-users",
    "list_collections": "/collections",
    "list_duplicate_framies": "/framies/duplicates?title=Spot+0&lat=43.7384&lng=7.4246",
    "list_followers": "/users/{user}/followers",
    "list_following": "/users/{user}/following",
    "list_framies": "/framies?bbox=7,43,8,44",
    "list_hidden_targets": "/moderation/hidden",
    "list_logbook_pins": "/matches/pins",
    "list_matches": "/matches",
    "list_notifications": "/notifications",
    "list_own_framies": "/me/framies",
    "list_point_events": "/me/points",
    "list_reported_targets": "/moderation/queue",
    "list_user_adventures": "/users/{user}/adventures",
    "list_user_collections": "/users/{user}/collections",
    "search_adventures": "/search/adventures?q=harbour",
    "search_collections": "/search/collections?q=light",
    "search_framies": "/search/framies?q=spot",
    "search_users": "/search/users?q=user",
}
# The gazetteer is in memory.
OPERATIONS_WITHOUT_ROWS = {"search_places"}


async def add_records(client, create_client, round_count):
    """Add `round_count` items to every list, and return records that hold as many items."""
    framies, matches = [], []
    for _ in range(round_count):
        peer = await create_client()
        await follow_user(peer, client)
        await follow_user(client, peer)
        await block_user(client, await create_client())
        framies.append(await peer.create_framie(title="Spot 0"))
        matches.append(await client.create_match(framies[-1]))
        await create_report(client, "framie", framies[-1])
        await moderate_target(client, "hide", "framie", await client.create_framie())
        adventure = await client.create_adventure(framies)
        await client.patch(f"/adventures/{adventure['id']}", json={"visibility": "public"})
        collection = await client.create_collection(matches)
        await create_report(peer, "collection", collection)
    return {
        "user": client.user_id,
        "adventure": adventure["id"],
        "collection": collection["id"],
        "share_slug": collection["shareSlug"],
    }


async def measure_routes(client, engine, records):
    """Return each operation's query count, and its response size in bytes."""
    query_counts, response_sizes = {}, {}
    for operation, url in URLS_BY_OPERATION.items():
        with record_statements(engine) as statements:
            response = (await client.get(url.format(**records))).raise_for_status()
        query_counts[operation] = len(statements)
        response_sizes[operation] = len(response.content)
    return query_counts, response_sizes


def test_every_list_route_is_measured(app):
    document = app.openapi()
    list_operations = set()
    for path_item in document["paths"].values():
        content = path_item.get("get", {}).get("responses", {}).get("200", {}).get("content", {})
        reference = content.get("application/json", {}).get("schema", {}).get("$ref", "")
        schema = document["components"]["schemas"].get(reference.rpartition("/")[2], {})
        if "items" in schema.get("properties", {}):
            list_operations.add(path_item["get"]["operationId"])

    assert list_operations - set(URLS_BY_OPERATION) == OPERATIONS_WITHOUT_ROWS


async def test_query_counts_do_not_grow_with_the_results(moderator_client, create_client, engine):
    records = await add_records(moderator_client, create_client, round_count=1)
    small_counts, small_sizes = await measure_routes(moderator_client, engine, records)
    records = await add_records(moderator_client, create_client, round_count=4)

    large_counts, large_sizes = await measure_routes(moderator_client, engine, records)

    assert [name for name in large_sizes if large_sizes[name] <= small_sizes[name]] == []
    assert large_counts == small_counts
