from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncEngine

from framewalk.auth.mailer import Mailer
from framewalk.clock import Clock
from framewalk.media.storage import MediaStorage
from framewalk.notifications.gateway import PushGateway
from framewalk.settings import Settings


@dataclass(frozen=True)
class Resources:
    """The process-wide collaborators that an entry point chooses."""

    settings: Settings
    engine: AsyncEngine
    mailer: Mailer
    media_storage: MediaStorage
    push_gateway: PushGateway
    clock: Clock


async def get_resources(connection: HTTPConnection) -> Resources:
    resources: Resources = connection.app.state.resources
    return resources


AppResources = Annotated[Resources, Depends(get_resources)]
