import pytest

from tests.support.social import (
    block_user,
    create_filled_collection,
    list_field,
    list_field_of_all_pages,
    moderate_target,
    patch_collection,
    update_user,
)

QUERIES_BY_TIER = {"exact": "riviera light", "prefix": "riv", "substring": "light"}
each_query = pytest.mark.parametrize("query", QUERIES_BY_TIER.values(), ids=QUERIES_BY_TIER)


async def create_adventure(client, visibility):
    adventure = await client.create_adventure([await client.create_framie()], title="Riviera light")
    await client.patch(f"/adventures/{adventure['id']}", json={"visibility": visibility})
    return adventure


@each_query
async def test_public_collection_is_found(client, other_client, query):
    collection = await create_filled_collection(client, title="Riviera light")

    assert await list_field(other_client, "/search/collections", "id", q=query) == [
        collection["id"]
    ]


@each_query
async def test_private_collection_is_not_found(client, other_client, query):
    await create_filled_collection(client, title="Riviera light", visibility="private")

    assert await list_field(other_client, "/search/collections", "id", q=query) == []


async def test_hidden_collection_is_not_found(client, other_client, moderator_client):
    collection = await create_filled_collection(client, title="Riviera light")

    await moderate_target(moderator_client, "hide", "collection", collection)

    assert await list_field(other_client, "/search/collections", "id", q="riviera") == []


async def test_renamed_collection_is_found_by_its_new_title(client):
    collection = await create_filled_collection(client)

    await patch_collection(client, collection, title="Old stones")

    assert await list_field(client, "/search/collections", "title", q="stones") == ["Old stones"]


@each_query
async def test_only_the_public_adventure_is_found(client, other_client, query):
    adventure = await create_adventure(client, "public")
    await create_adventure(client, "private")

    assert await list_field(other_client, "/search/adventures", "id", q=query) == [adventure["id"]]


@each_query
@pytest.mark.parametrize("segment", ["users", "adventures", "collections", "framies"])
async def test_blocked_author_is_not_found(client, other_client, engine, segment, query):
    await update_user(engine, other_client, search_text="riviera light")
    await other_client.create_framie(title="Riviera light")
    await create_adventure(other_client, "public")
    await create_filled_collection(other_client, title="Riviera light")
    url = f"/search/{segment}"
    assert len(await list_field(client, url, "id", q=query)) == 1

    await block_user(client, other_client)

    assert await list_field(client, url, "id", q=query) == []


@pytest.mark.parametrize("query", ["@night_owl", "NIGHT_", "owl", "zoe", "Zoé Martin", "martin"])
async def test_user_is_found_by_handle_or_display_name(client, create_client, query):
    user = await create_client("night_owl")
    await user.patch("/me", json={"displayName": "Zoé Martin"})

    assert await list_field(client, "/search/users", "handle", q=query) == ["night_owl"]


async def test_exact_handle_precedes_other_matches(client, create_client):
    for handle in ["joanna", "annabel", "anna"]:
        await create_client(handle)
    await (await create_client("aaa")).patch("/me", json={"displayName": "Anna"})

    handles = await list_field_of_all_pages(client, "/search/users", "handle", q="anna", limit=1)

    assert handles == ["anna", "aaa", "annabel", "joanna"]


@pytest.mark.parametrize("query", ["bob@example.com", "example", "@"])
async def test_email_is_not_searched(client, other_client, query):
    assert await list_field(client, "/search/users", "handle", q=query) == []


async def test_user_without_a_handle_is_not_found(client, other_client, engine):
    await update_user(engine, other_client, handle=None)

    assert await list_field(client, "/search/users", "id", q="bob") == []
