import json
from io import BytesIO
from pathlib import Path
from uuid import uuid4
from zipfile import ZipFile

import pytest
from fastapi.routing import iter_route_contexts
from sqlalchemy import text

from framewalk.models import metadata
from framewalk.routes import router
from tests.routes.access_table import READ_CASES, WRITE_CASES, Statuses
from tests.support.social import create_report, follow_user, list_field, moderate_target

TILES_PATH = Path(__file__).parents[3] / "assets/map/monaco.pmtiles"
EMAIL = "alice@example.com"
PUSH_TOKEN = "push-token-of-alice"
CAPTURE = {"takenLat": 43.738511, "takenLng": 7.424711, "takenAt": "2027-01-03T10:47:13Z"}


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"tiles_path": TILES_PATH})


@pytest.fixture
def callers(anonymous_client, other_client, moderator_client, client):
    """The clients in the order of `Statuses`. The owner is last, because they can delete."""
    return [anonymous_client, other_client, moderator_client, client]


@pytest.fixture
async def records(client, moderator_client, create_client):
    """The owner's public, private and hidden records, by their names in the access table."""
    records = {"owner": client.user_id, "unattached_photo": await client.upload_photo()}
    framies = [await client.create_framie(title="Public framie") for _ in range(2)]
    hidden_framie = await client.create_framie(title="Hidden framie")
    await moderate_target(moderator_client, "hide", "framie", hidden_framie)
    records |= {"framie": framies[0]["id"], "cover": framies[0]["coverPath"]}
    records |= {"hidden_framie": hidden_framie["id"], "hidden_cover": hidden_framie["coverPath"]}

    for visibility, framie in zip(["public", "private"], framies, strict=True):
        match = await client.create_match(framie, **CAPTURE)
        adventure = await client.create_adventure(framies, title=f"{visibility.title()} adventure")
        await client.patch(f"/adventures/{adventure['id']}", json={"visibility": visibility})
        collection = await client.create_collection(
            [match], title=f"{visibility.title()} collection", visibility=visibility
        )
        records |= {
            f"{visibility}_match": match["id"],
            f"{visibility}_photo": match["photoPath"],
            f"{visibility}_adventure": adventure["id"],
            f"{visibility}_collection": collection["id"],
            f"{visibility}_slug": collection["shareSlug"],
        }

    hidden_collection = await client.create_collection(
        [{"id": records["public_match"]}], title="Hidden collection"
    )
    await moderate_target(moderator_client, "hide", "collection", hidden_collection)
    records["hidden_collection"] = hidden_collection["id"]
    records["hidden_slug"] = hidden_collection["shareSlug"]

    follower = await create_client()
    await follow_user(follower, client)
    await create_report(follower, "collection", {"id": records["public_collection"]})
    await client.put("/notifications/token", json={"token": PUSH_TOKEN})
    [records["notification"]] = await list_field(client, "/notifications", "id")
    return records


async def send_request(caller, case, records):
    values = records | {"email": EMAIL, "magic_token": "x" * 43, "new_id": str(uuid4())}
    body = json.dumps(case.json)
    if "{caller_photo}" in body:
        is_signed_in = "Authorization" in caller.headers
        values["caller_photo"] = await caller.upload_photo() if is_signed_in else "photo.jpg"
    for name, value in values.items():
        body = body.replace(f"{{{name}}}", value)
    method, url = case.request_line.format(**values).split()
    return await caller.request(method, url, json=json.loads(body), files=case.files)


def read_text(response):
    if response.headers.get("Content-Type") != "application/zip":
        return response.text
    archive = ZipFile(BytesIO(response.content))
    return repr([(name, archive.read(name)) for name in archive.namelist()])


async def list_leaks(caller, records, secrets):
    leaks = []
    for case in READ_CASES:
        response_text = read_text(await send_request(caller, case, records))
        # An error message can repeat a value from the request's own URL.
        url = case.request_line.format_map(records | {"magic_token": ""})
        leaks += [(case.request_line, s) for s in secrets if s in response_text and s not in url]
    return leaks


def list_private_values(records):
    names = ["private_photo", "private_match", "private_slug", "unattached_photo", "notification"]
    capture_values = [str(CAPTURE["takenLat"]), str(CAPTURE["takenLng"]), ":47:13"]
    titles = ["Private adventure", "Private collection"]
    return [EMAIL, PUSH_TOKEN, *capture_values, *titles, *(records[name] for name in names)]


async def fetch_owner_rows(engine, records):
    """Return, as text, every row of every table that mentions one of `records`."""
    statement = " UNION ALL ".join(f'SELECT t::text FROM "{name}" t' for name in metadata.tables)
    async with engine.connect() as connection:
        rows = await connection.scalars(text(statement))
        return {row for row in rows if any(value in row for value in records.values())}


def test_every_route_is_in_the_table():
    routes = [route for route in iter_route_contexts(router.routes) if route.methods]

    def find_route_name(case):
        method, url = case.request_line.split()
        path = url.partition("?")[0]
        return next(r.name for r in routes if method in r.methods and r.path_regex.match(path))

    listed_names = {find_route_name(case) for case in READ_CASES + WRITE_CASES}

    assert listed_names == {route.name for route in routes}


async def test_each_caller_reads_what_the_table_allows(callers, records):
    statuses = {
        case.request_line: Statuses(
            *[(await send_request(caller, case, records)).status_code for caller in callers]
        )
        for case in READ_CASES
    }

    assert statuses == {case.request_line: case.statuses for case in READ_CASES}


async def test_anonymous_caller_reads_nothing_private_or_hidden(anonymous_client, records):
    secrets = [*list_private_values(records), "Hidden framie", "Hidden collection"]

    assert await list_leaks(anonymous_client, records, secrets) == []


async def test_other_user_reads_nothing_private_or_hidden(other_client, records):
    secrets = [*list_private_values(records), "Hidden framie", "Hidden collection"]

    assert await list_leaks(other_client, records, secrets) == []


async def test_moderator_reads_nothing_private(moderator_client, records):
    assert await list_leaks(moderator_client, records, list_private_values(records)) == []


@pytest.mark.parametrize("case", WRITE_CASES, ids=lambda case: case.request_line)
async def test_each_caller_changes_what_the_table_allows(case, callers, records, engine):
    *non_owners, owner = callers
    owner_rows = await fetch_owner_rows(engine, records)

    responses = [await send_request(caller, case, records) for caller in non_owners]
    changed_rows = owner_rows - await fetch_owner_rows(engine, records)
    responses.append(await send_request(owner, case, records))

    assert Statuses(*(response.status_code for response in responses)) == case.statuses
    assert bool(changed_rows) == case.changes_owner_rows, changed_rows
