import asyncio

import pytest
from typer.testing import CliRunner

from framewalk.__main__ import cli


@pytest.fixture
def run_command(database_url):
    async def run(*arguments):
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
