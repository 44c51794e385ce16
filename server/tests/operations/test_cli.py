import asyncio

import pytest
from typer.testing import CliRunner

from dev.databases import build_sibling_url
from framewalk.__main__ import cli


@pytest.fixture
def run_command(database_url):
    async def run(*arguments, database_url=database_url):
        environment = {"DATABASE_URL": database_url}
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments, env=environment)

    return run


async def test_grant_moderator_applies_to_an_open_session(client, run_command):
    await run_command("grant-moderator", " Alice@Example.com")

    assert (await client.get_json("/me"))["role"] == "moderator"


async def test_revoke_moderator_applies_to_an_open_session(moderator_client, run_command):
    await run_command("revoke-moderator", "moderator@example.com")

    assert (await moderator_client.get_json("/me"))["role"] == "traveller"


async def test_grant_moderator_fails_for_an_unknown_email(run_command):
    result = await run_command("grant-moderator", "nobody@example.com")

    assert (result.exit_code, result.output) == (1, "No account has the email nobody@example.com\n")


@pytest.mark.parametrize("arguments", [["migrate"], ["grant-moderator", "alice@example.com"]])
async def test_missing_database_is_reported_in_one_line(run_command, database_url, arguments):
    result = await run_command(*arguments, database_url=build_sibling_url(database_url, "missing"))

    [line] = result.output.splitlines()
    assert line.startswith("Cannot use DATABASE_URL: database ")
