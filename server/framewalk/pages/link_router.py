"""Pages for links opened outside the app. They read no record, and so reveal nothing."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from framewalk.pages.rendering import PAGE_METHODS, render_link_page

router = APIRouter(include_in_schema=False)


@router.api_route("/f/{framie_id}", methods=PAGE_METHODS)
async def get_framie_link_page(framie_id: UUID) -> HTMLResponse:
    return render_link_page(
        title="A spot worth a photo",
        message="Someone shared a framie with you. Open it in the app to see where it is.",
        app_path=f"f/{framie_id}",
    )


@router.api_route("/a/{adventure_id}", methods=PAGE_METHODS)
async def get_adventure_link_page(adventure_id: UUID) -> HTMLResponse:
    return render_link_page(
        title="An adventure to walk",
        message="Someone shared an adventure with you. Open it in the app to see its stops.",
        app_path=f"a/{adventure_id}",
    )


@router.api_route("/u/{user_id}", methods=PAGE_METHODS)
async def get_user_link_page(user_id: UUID) -> HTMLResponse:
    return render_link_page(
        title="A traveller to follow",
        message="Someone shared a profile with you. Open it in the app to see their collections.",
        app_path=f"u/{user_id}",
    )
