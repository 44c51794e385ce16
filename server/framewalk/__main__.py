"""The operator's command line: `python -m framewalk --help`."""

import json
from pathlib import Path

import typer
from fastapi import FastAPI

from framewalk.app import API_TITLE, API_VERSION
from framewalk.migration import upgrade_database
from framewalk.routes import router
from framewalk.settings import DatabaseSettings

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database() -> None:
    """Upgrade the database at DATABASE_URL to the current schema."""
    upgrade_database(DatabaseSettings().database_url)


@cli.command()
def export_openapi(output_path: Path = Path("openapi.json")) -> None:
    """Write the OpenAPI document from which the app's client is generated."""
    app = FastAPI(title=API_TITLE, version=API_VERSION)
    app.include_router(router)
    output_path.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    cli()
