import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware import Middleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.middleware.gzip import GZipMiddleware

from framewalk.error_handlers import register_error_handlers
from framewalk.live.hub import LiveHub
from framewalk.live.listener import listen_for_events
from framewalk.middleware import ErrorBodyMiddleware, NoStoreMiddleware, RequestLogMiddleware
from framewalk.pages.rendering import STATIC_DIRECTORY
from framewalk.places.gazetteer import load_place_data
from framewalk.resources import Resources
from framewalk.routes import router
from framewalk.scheduler import create_scheduler
from framewalk.tiles.archive import load_tile_archive

API_TITLE = "Framewalk"
API_VERSION = "1.0.0"
# The default for every route. POST /media sets its own.
MAX_BODY_BYTES = 64 * 1024


def create_app(resources: Resources) -> FastAPI:
    app = FastAPI(
        title=API_TITLE,
        version=API_VERSION,
        lifespan=manage_lifespan,
        # The default documentation pages load their scripts from a third party.
        docs=None,
        # Behind a proxy, the redirect would name this process's own scheme and host.
        redirect_slashes=False,
        middleware=[
            Middleware(RequestLogMiddleware),
            Middleware(NoStoreMiddleware),
            Middleware(ErrorBodyMiddleware),
            Middleware(RequestBodyLimitMiddleware, max_body_size=MAX_BODY_BYTES),
            Middleware(GZipMiddleware, minimum_size=1000, compresslevel=1),
        ],
    )
    app.state.resources = resources
    app.state.live_hub = LiveHub(broadcast_interval_s=resources.settings.live_broadcast_interval_s)
    register_error_handlers(app)
    app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    resources: Resources = app.state.resources
    hub: LiveHub = app.state.live_hub
    load_place_data()
    if resources.settings.tiles_path is not None:
        load_tile_archive(resources.settings.tiles_path)
    scheduler = create_scheduler(resources)
    async with asyncio.TaskGroup() as task_group:
        tasks = [
            task_group.create_task(listen_for_events(resources, hub)),
            task_group.create_task(hub.deliver_broadcasts()),
        ]
        scheduler.start()
        yield
        scheduler.shutdown()
        for task in tasks:
            task.cancel()
    await resources.engine.dispose()
