import pytest

from framewalk.framies.schemas import FramieSummary
from framewalk.json_rows import TruncatedList
from tests.support.api_client import read_error
from tests.support.records import execute_sql, hide_framie, insert_framies
from tests.support.social import block_user
from tests.support.statements import record_statements
from tests.support.travel import list_ids, list_values

WORLD = "-180,-90,180,90"


async def list_viewport_ids(client, bbox=WORLD, **params):
    return list_ids((await client.get_json("/framies", bbox=bbox, **params))["items"])


async def test_empty_area_has_no_items(client, framies):
    assert await client.get_json("/framies", bbox="0,0,1,1") == {"items": [], "isTruncated": False}


async def test_only_framies_inside_the_box_are_listed(client):
    inside = await client.create_framie(lat=10, lng=20)
    await client.create_framie(lat=20, lng=10)

    assert await list_viewport_ids(client, "19,9,21,11") == [inside["id"]]


async def test_box_across_the_antimeridian_lists_both_sides(client):
    west = await client.create_framie(lat=-17, lng=179.5)
    east = await client.create_framie(lat=-17, lng=-179.5)
    await client.create_framie(lat=-17, lng=0)
    await client.create_match(east)

    assert await list_viewport_ids(client, "179,-18,-179,-16") == [east["id"], west["id"]]


async def test_category_filters_the_items(client, framies):
    food = await client.create_framie(category="food")

    assert await list_viewport_ids(client, category="food") == [food["id"]]


@pytest.mark.parametrize(("count", "is_truncated"), [(200, False), (201, True), (450, True)])
async def test_the_200_most_matched_are_listed(client, engine, count, is_truncated):
    await insert_framies(engine, count=count, cover_path=await client.upload_photo())

    viewport = await client.get_json("/framies", bbox=WORLD)

    assert list_values(viewport["items"], "matchCount") == list(range(count, count - 200, -1))
    assert viewport["isTruncated"] is is_truncated


async def test_is_matched_belongs_to_the_viewer(client, other_client, framies):
    await client.create_match(framies[0])
    await other_client.create_match(framies[1])

    items = (await client.get_json("/framies", bbox=WORLD))["items"]

    assert [item["id"] for item in items if item["isMatched"]] == [framies[0]["id"]]


async def test_hidden_framie_is_not_listed(client, framies, resources):
    await hide_framie(resources, framies[0])

    assert set(await list_viewport_ids(client)) == set(list_ids(framies[1:]))


async def test_blocked_creators_framies_are_not_listed(client, other_client, framies, engine):
    imported = await insert_framies(engine, count=1, cover_path=await client.upload_photo())
    await block_user(client, other_client)

    assert await list_viewport_ids(client) == list_ids(imported)


async def test_response_equals_its_declared_model(client):
    await client.create_framie(title='"Quoted" \\ 東京 🗼')

    viewport = await client.get_json("/framies", bbox=WORLD)

    model = TruncatedList[FramieSummary].model_validate(viewport, by_alias=True)
    assert model.model_dump(mode="json", by_alias=True) == viewport


@pytest.mark.parametrize(
    "bbox", ["", "1,2,3", "a,b,c,d", "0,5,1,4", "nan,0,1,1", "0,0,181,1", "0,0,1,inf"]
)
async def test_malformed_box_is_refused(client, bbox):
    response = await client.get("/framies", params={"bbox": bbox})

    assert read_error(response) == (422, "invalid_request")


def list_plan_nodes(node):
    return [node, *(item for child in node.get("Plans", []) for item in list_plan_nodes(child))]


@pytest.mark.parametrize(
    "params", [{"bbox": WORLD}, {"bbox": WORLD, "category": "art"}, {"bbox": "0,-90,-1,90"}]
)
async def test_plan_reads_only_the_listed_rows_from_the_ordered_index(client, engine, params):
    # The dead rows of earlier tests would change the plan.
    await execute_sql(engine, "TRUNCATE framie CASCADE")
    await insert_framies(engine, count=5000, cover_path=await client.upload_photo())
    await execute_sql(engine, "ANALYZE framie")

    with record_statements(engine) as statements:
        await client.get_json("/framies", **params)

    statement, parameters = statements[-1]
    async with engine.connect() as connection:
        result = await connection.exec_driver_sql(
            f"EXPLAIN (ANALYZE, FORMAT JSON) {statement}", parameters
        )

    nodes = list_plan_nodes(result.scalar_one()[0]["Plan"])
    scans = [node for node in nodes if node.get("Relation Name") == "framie"]
    assert {scan.get("Index Name") for scan in scans} == {"ix_framie_viewport"}
    assert sum(scan["Actual Rows"] for scan in scans) == 201
