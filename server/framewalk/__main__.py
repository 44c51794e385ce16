"""The operator's command line: `python -m framewalk --help`."""

import asyncio
import json
from pathlib import Path

import typer
from fastapi import FastAPI

from framewalk.account.roles import set_role
from framewalk.app import API_TITLE, API_VERSION
from framewalk.database import create_engine
from framewalk.importer.command import import_framies
from framewalk.migration import upgrade_database
from framewalk.routes import router
from framewalk.settings import DatabaseSettings, load_settings
from framewalk.users.models import Role

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(import_framies)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command()
def grant_moderator(email: str) -> None:
    """Give the moderator role to the account with EMAIL."""
    asyncio.run(_change_role(email, Role.MODERATOR))


@cli.command()
def revoke_moderator(email: str) -> None:
    """Take the moderator role from the account with EMAIL."""
    asyncio.run(_change_role(email, Role.TRAVELLER))


async def _change_role(email: str, role: Role) -> None:
    engine = create_engine(load_settings(DatabaseSettings))
    async with engine.begin() as connection:
        is_found = await set_role(connection, email=email, role=role)
    await engine.dispose()
    if not is_found:
        raise SystemExit(f"No account has the email {email}")
    typer.echo(f"{email} is now a {role}")


@cli.command()
def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document from which the app's client is generated."""
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    app.include_router(router)
    output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
