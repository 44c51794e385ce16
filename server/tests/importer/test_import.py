import asyncio
from dataclasses import replace
from datetime import timedelta

import pytest
from sqlalchemy import update
from typer.testing import CliRunner

from dev.fakes import FakeClock
from framewalk.__main__ import cli
from framewalk.clock import get_system_time
from framewalk.framies.models import Framie, FramieStatus
from framewalk.media.cleanup import delete_expired_media
from framewalk.media.models import Media
from framewalk.points.models import PointEvent
from tests.support.api_client import MONACO
from tests.support.environment import build_production_environment
from tests.support.images import create_jpeg
from tests.support.records import count_rows

HEADER = "title,lat,lng,cover,credit"
TOWER = "Belém Tower,38.6916,-9.216,tower.jpg,Ana (CC BY 4.0)"
LIFT = "Santa Justa Lift,38.7121,-9.1394,tower.jpg,Ana (CC BY 4.0)"


@pytest.fixture
def photo_directory(tmp_path):
    directory = tmp_path / "photos"
    directory.mkdir()
    (directory / "tower.jpg").write_bytes(create_jpeg())
    (directory / "notes.jpg").write_text("not an image")
    return directory


@pytest.fixture
def run_import(engine, settings, photo_directory, tmp_path):
    environment = build_production_environment(settings.database_url, settings.media_directory)

    async def run(*lines, options=()):
        file = tmp_path / "city.csv"
        file.write_text("\n".join([HEADER, *lines]), encoding="utf-8")
        arguments = ["import-framies", str(file), str(photo_directory), *options]
        # The command starts its own event loop.
        return await asyncio.to_thread(
            CliRunner().invoke, cli, arguments, env=environment, catch_exceptions=False
        )

    return run


async def fetch_only_framie(client):
    [summary] = (await client.get_json("/framies", bbox="-180,-90,180,90"))["items"]
    return await client.get_json(f"/framies/{summary['id']}")


async def test_imported_framie_has_a_label_and_a_credit_but_no_creator(run_import, client):
    await run_import(TOWER)

    framie = await fetch_only_framie(client)

    assert (framie["title"], framie["countryCode"]) == ("Belém Tower", "PT")
    assert (framie["coverCredit"], framie["creator"]) == ("Ana (CC BY 4.0)", None)


async def test_imported_cover_outlives_the_media_cleanup(run_import, client, resources):
    await run_import(TOWER)
    framie = await fetch_only_framie(client)
    # The command reads the system clock.
    cleanup_clock = FakeClock(get_system_time() + timedelta(days=30))

    await delete_expired_media(replace(resources, clock=cleanup_clock))

    assert (await client.get(f"/media/{framie['coverPath']}")).status_code == 200


async def test_import_awards_no_points(run_import, engine):
    await run_import(TOWER)

    assert await count_rows(engine, PointEvent) == 0


async def test_second_run_imports_only_new_rows(run_import):
    await run_import(TOWER)

    result = await run_import(TOWER, LIFT)

    assert result.exit_code == 0
    assert result.stdout.splitlines() == [
        "line 2: duplicate: 'Belém Tower' already exists",
        "1 imported, 1 duplicate, 0 failed",
    ]


async def test_second_run_does_not_bring_back_a_hidden_framie(run_import, engine):
    await run_import(TOWER)
    async with engine.begin() as connection:
        await connection.execute(update(Framie).values(status=FramieStatus.HIDDEN))

    await run_import(TOWER)

    assert await count_rows(engine, Framie) == 1


async def test_row_that_resembles_a_travellers_framie_is_skipped(run_import, client):
    await client.create_framie(title="Harbour steps")

    result = await run_import(f"The harbour steps,{MONACO['lat']},{MONACO['lng']},tower.jpg,Ana")

    assert "0 imported, 1 duplicate" in result.stdout


@pytest.mark.parametrize(
    ("line", "expected_message"),
    [
        ("Belém Tower,91,0,tower.jpg,Ana", "lat='91': Input should be less than or equal to 90"),
        ("Belém Tower,0,0,tower.jpg,", "credit is missing"),
        ("Belém Tower,0,0,lost.jpg,Ana", "cover='lost.jpg': the photo directory has 0 files"),
        ("Belém Tower,0,0,../city.csv,Ana", "cover='../city.csv': the photo directory has 0 files"),
        ("Belém Tower,0,0,notes.jpg,Ana", "cover='notes.jpg': file is not a JPEG image"),
    ],
)
async def test_invalid_row_is_reported_and_the_others_are_imported(
    run_import, line, expected_message
):
    result = await run_import(line, LIFT)

    assert result.exit_code == 1
    assert f"line 2: failed: {expected_message}" in result.stdout
    assert "1 imported, 0 duplicate, 1 failed" in result.stdout


async def test_cover_name_ignores_case(run_import):
    result = await run_import("Belém Tower,38.6916,-9.216,Tower.JPG,Ana")

    assert "1 imported" in result.stdout


async def test_dry_run_stores_nothing(run_import, engine, settings):
    await run_import(TOWER, options=["--dry-run"])

    assert (await count_rows(engine, Framie), await count_rows(engine, Media)) == (0, 0)
    assert not settings.media_directory.exists()


async def test_dry_run_reports_what_the_import_does(run_import):
    lines = [TOWER, TOWER.replace("Belém", "The Belem"), "Notes,0,0,notes.jpg,Ana", LIFT]

    dry_result = await run_import(*lines, options=["--dry-run"])
    result = await run_import(*lines)

    assert dry_result.stdout.replace("Dry run, nothing was stored: ", "") == result.stdout
    assert "2 imported, 1 duplicate, 1 failed" in result.stdout
