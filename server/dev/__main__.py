"""The development server: `python -m dev --help`."""

import asyncio
import os
import shutil
from pathlib import Path
from typing import Annotated

import email_validator
import structlog
import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr
from sqlalchemy import make_url

from dev.databases import drop_database, get_database_url, prepare_database
from dev.fakes import FakeMailer
from dev.routes import create_dev_router
from dev.seed.logins import FEATURED_LOGINS
from dev.seed.seeder import seed_database
from dev.seed.state import is_database_empty, is_seed_incomplete
from framewalk.app import create_app
from framewalk.clock import get_system_time
from framewalk.database import DATABASE_ERRORS, create_engine, describe_database_error
from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.notifications.stored_gateway import StoredPushGateway
from framewalk.resources import Resources
from framewalk.settings import Settings

VAR_DIRECTORY = Path(__file__).parent.parent / "var"
MONACO_TILES_PATH = Path(__file__).parents[2] / "assets/map/monaco.pmtiles"
# Repetitive on purpose: the production entry point refuses it.
DEV_JWT_SECRET = "dev-" * 8
LOCALHOST_ORIGIN_PATTERN = r"https?://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?"
# Node reuses an idle connection for 5 s, so uvicorn's default of 5 s can close one under a request.
KEEP_ALIVE_TIMEOUT_S = 75


def create_dev_settings(port: int) -> Settings:
    database_url = get_database_url()
    return Settings(
        database_url=database_url,
        live_broadcast_interval_s=1,
        jwt_secret=SecretStr(DEV_JWT_SECRET),
        public_url=os.environ.get("PUBLIC_URL") or f"http://localhost:{port}",
        media_directory=VAR_DIRECTORY / (make_url(database_url).database or "default"),
        tiles_path=Path(os.environ.get("TILES_PATH") or MONACO_TILES_PATH),
    )


def create_dev_resources(settings: Settings, mailer: FakeMailer) -> Resources:
    return Resources(
        settings=settings,
        engine=create_engine(settings),
        mailer=mailer,
        media_storage=DiskMediaStorage(settings.media_directory),
        push_gateway=StoredPushGateway(),
        clock=get_system_time,
    )


def create_dev_app(settings: Settings) -> FastAPI:
    mailer = FakeMailer(on_send=typer.echo)
    app = create_app(create_dev_resources(settings, mailer))
    app.include_router(create_dev_router(mailer, logins=FEATURED_LOGINS))
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOCALHOST_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition", "Retry-After"],
    )
    return app


async def prepare_dev_data(settings: Settings, *, seed: bool, reset: bool) -> None:
    resources = create_dev_resources(settings, FakeMailer())
    try:
        await prepare_dev_database(resources, reset=reset)
        if seed and await is_database_empty(resources.engine):
            typer.echo("Creating the sample data...")
            await seed_database(resources)
    finally:
        await resources.engine.dispose()


async def reset_dev_database(resources: Resources) -> None:
    await resources.engine.dispose()
    await drop_database(resources.settings.database_url)
    shutil.rmtree(resources.settings.media_directory, ignore_errors=True)
    await prepare_database(resources.settings.database_url)


async def prepare_dev_database(resources: Resources, *, reset: bool) -> None:
    settings = resources.settings
    try:
        if not reset:
            await prepare_database(settings.database_url)
        if reset or await is_seed_incomplete(resources.engine):
            await reset_dev_database(resources)
    except DATABASE_ERRORS as error:
        reason = describe_database_error(error)
        raise SystemExit(
            f"Cannot use PostgreSQL at {make_url(settings.database_url)} ({reason}). "
            "Start it, or set DATABASE_URL."
        ) from None


def run_server(
    port: int = 8000,
    host: Annotated[str, typer.Option(help="Use 0.0.0.0 to accept a phone.")] = "127.0.0.1",
    seed: Annotated[bool, typer.Option(help="Fill an empty database with sample data.")] = True,
    reset: Annotated[
        bool, typer.Option("--reset", help="First drop the database and its media.")
    ] = False,
) -> None:
    """Create and migrate the database at DATABASE_URL, then serve the API with a fake mailer."""
    # The test logins are on a .test domain, which email validation otherwise refuses.
    email_validator.TEST_ENVIRONMENT = True
    settings = create_dev_settings(port)
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger("warning"))
    asyncio.run(prepare_dev_data(settings, seed=seed, reset=reset))
    uvicorn.run(
        create_dev_app(settings),
        host=host,
        port=port,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_TIMEOUT_S,
    )


if __name__ == "__main__":
    typer.run(run_server)
