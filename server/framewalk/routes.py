from fastapi import APIRouter

from framewalk import health
from framewalk.account.router import router as account_router
from framewalk.auth.router import router as auth_router
from framewalk.error_handlers import ErrorResponse
from framewalk.media.router import router as media_router
from framewalk.notifications.router import router as notifications_router

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    generate_unique_id_function=lambda route: route.name,
)

router.include_router(health.router)
router.include_router(auth_router)
router.include_router(account_router)
router.include_router(notifications_router)
router.include_router(media_router)
