from fastapi import APIRouter

from framewalk import health
from framewalk.error_handlers import ErrorResponse

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    generate_unique_id_function=lambda route: route.name,
)

router.include_router(health.router)
