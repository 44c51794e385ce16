from fastapi import APIRouter

from framewalk import health
from framewalk.error_handlers import ErrorResponse
from framewalk.media.router import router as media_router

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    generate_unique_id_function=lambda route: route.name,
)

router.include_router(health.router)
router.include_router(media_router)
