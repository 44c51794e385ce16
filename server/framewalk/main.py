"""The production entry point: `uvicorn --factory framewalk.main:create_production_app`."""

import gc

from fastapi import FastAPI

from framewalk.app import create_app
from framewalk.auth.smtp_mailer import SmtpMailer
from framewalk.clock import get_system_time
from framewalk.database import create_engine
from framewalk.logs import configure_logging
from framewalk.media.disk_storage import DiskMediaStorage
from framewalk.media.storage_factory import create_media_storage
from framewalk.notifications.stored_gateway import StoredPushGateway
from framewalk.resources import Resources
from framewalk.settings import ProductionSettings, load_settings, reject_settings


def create_production_resources(settings: ProductionSettings) -> Resources:
    return Resources(
        settings=settings,
        engine=create_engine(settings),
        mailer=SmtpMailer(settings),
        media_storage=create_media_storage(settings),
        push_gateway=StoredPushGateway(),
        clock=get_system_time,
    )


def reject_unreachable_photos(settings: ProductionSettings) -> None:
    if settings.s3 is not None and any(DiskMediaStorage(settings.media_directory).iterate_keys()):
        reject_settings(
            f"S3_BUCKET: {settings.media_directory} holds photos that would no longer be served. "
            "Run `python -m framewalk move-media` first."
        )


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    reject_unreachable_photos(settings)
    configure_logging(settings.log_level)
    app = create_app(create_production_resources(settings))
    # Each full garbage collection would otherwise stop the event loop to scan every imported class.
    gc.freeze()
    return app
