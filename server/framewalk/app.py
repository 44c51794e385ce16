from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles

from framewalk.error_handlers import register_error_handlers
from framewalk.pages.rendering import STATIC_DIRECTORY
from framewalk.places.gazetteer import load_place_data
from framewalk.resources import Resources
from framewalk.routes import router
from framewalk.tiles.archive import load_tile_archive

API_TITLE = "Framewalk"
API_VERSION = "1.0.0"


def create_app(resources: Resources) -> FastAPI:
    @asynccontextmanager
    async def manage_lifespan(_: FastAPI) -> AsyncIterator[None]:
        load_place_data()
        if resources.settings.tiles_path is not None:
            load_tile_archive(resources.settings.tiles_path)
        yield
        await resources.engine.dispose()

    app = FastAPI(title=API_TITLE, version=API_VERSION, lifespan=manage_lifespan)
    app.state.resources = resources
    register_error_handlers(app)
    app.include_router(router)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))
    return app
