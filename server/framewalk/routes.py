from fastapi import APIRouter

from framewalk import app_links, health
from framewalk.account.router import router as account_router
from framewalk.adventures.router import router as adventures_router
from framewalk.auth.router import router as auth_router
from framewalk.collections.router import router as collections_router
from framewalk.error_handlers import ErrorResponse
from framewalk.framies.router import router as framies_router
from framewalk.live.router import router as live_router
from framewalk.matches.router import router as matches_router
from framewalk.media.router import router as media_router
from framewalk.moderation.router import router as moderation_router
from framewalk.notifications.router import router as notifications_router
from framewalk.pages.collection_router import router as collection_pages_router
from framewalk.pages.link_router import router as link_pages_router
from framewalk.places.router import router as places_router
from framewalk.points.router import router as points_router
from framewalk.rankings.router import router as rankings_router
from framewalk.search.router import router as search_router
from framewalk.tiles.router import router as tiles_router
from framewalk.users.router import router as users_router

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "A refusal or a failure"}},
    generate_unique_id_function=lambda route: route.name,
)

router.include_router(health.router)
router.include_router(app_links.router)
router.include_router(live_router)
router.include_router(auth_router)
router.include_router(account_router)
router.include_router(notifications_router)
router.include_router(media_router)
router.include_router(places_router)
router.include_router(tiles_router)
router.include_router(framies_router)
router.include_router(adventures_router)
router.include_router(matches_router)
router.include_router(points_router)
router.include_router(users_router)
router.include_router(collections_router)
router.include_router(rankings_router)
router.include_router(search_router)
router.include_router(moderation_router)
router.include_router(collection_pages_router)
router.include_router(link_pages_router)
