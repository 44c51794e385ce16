"""The operator's command line: `python -m framewalk --help`."""

import asyncio
import json
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path

import typer
from fastapi import FastAPI

from framewalk.account.roles import set_role
from framewalk.app import API_TITLE, API_VERSION
from framewalk.database import DATABASE_ERRORS, create_engine, describe_database_error
from framewalk.errors import ServiceUnavailableError
from framewalk.importer.command import import_framies
from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.media.relocation import move_files
from framewalk.media.storage_factory import create_media_storage
from framewalk.migration import upgrade_database
from framewalk.routes import router
from framewalk.settings import DatabaseSettings, MediaSettings, load_settings, reject_settings
from framewalk.users.models import Role

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
cli.command()(import_framies)


@contextmanager
def exit_on_database_error() -> Iterator[None]:
    try:
        yield
    except DATABASE_ERRORS as error:
        raise SystemExit(f"Cannot use DATABASE_URL: {describe_database_error(error)}") from None


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    with exit_on_database_error():
        upgrade_database(load_settings(DatabaseSettings).database_url)


@cli.command()
def move_media() -> None:
    """Move the photos in MEDIA_DIRECTORY to S3_BUCKET. Safe to run again."""
    settings = load_settings(MediaSettings)
    if settings.s3 is None:
        reject_settings("S3_BUCKET: Field required")
    source = DiskMediaStorage(settings.media_directory)
    try:
        file_count = asyncio.run(move_files(source, create_media_storage(settings)))
    except ServiceUnavailableError as error:
        raise SystemExit(f"The move stopped: {error.__cause__}. Run it again to resume.") from None
    typer.echo(f"Moved {file_count} files to {settings.s3.bucket}")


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
    with exit_on_database_error():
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
