"""Pages for links opened outside the app. They read no record, and so reveal nothing."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from framewalk.pages.links import extract_identifier
from framewalk.pages.rendering import PAGE_METHODS, render_broken_link_page, render_link_page

router = APIRouter(include_in_schema=False)


def add_link_route(prefix: str, *, name: str, title: str, message: str) -> None:
    @router.api_route(f"/{prefix}/{{link_path:path}}", methods=PAGE_METHODS, name=name)
    async def get_link_page(link_path: str) -> HTMLResponse:
        try:
            record_id = UUID(extract_identifier(link_path))
        except ValueError:
            return render_broken_link_page()
        return render_link_page(title=title, message=message, app_path=f"{prefix}/{record_id}")


add_link_route(
    "f",
    name="get_framie_link_page",
    title="A spot worth a photo",
    message="Someone shared a framie with you. Open it in the app to see where it is.",
)
add_link_route(
    "a",
    name="get_adventure_link_page",
    title="An adventure to walk",
    message="Someone shared an adventure with you. Open it in the app to see its stops.",
)
add_link_route(
    "u",
    name="get_user_link_page",
    title="A traveller to follow",
    message="Someone shared a profile with you. Open it in the app to see their collections.",
)
