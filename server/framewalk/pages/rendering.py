from http import HTTPStatus
from pathlib import Path

from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

APP_URL_PREFIX = "framewalk://"
STATIC_DIRECTORY = Path(__file__).parent / "static"

# Link previewers send HEAD before GET.
PAGE_METHODS = ["GET", "HEAD"]
PAGE_HEADERS = {
    # A page's URL can hold a token or a share slug, and its content can become private.
    "Cache-Control": "no-store",
    "Referrer-Policy": "no-referrer",
    "Content-Security-Policy": "default-src 'self'; script-src 'none'; frame-ancestors 'none'",
}

templates = Environment(
    loader=PackageLoader("framewalk.pages"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


def render_page(
    template_name: str, *, status_code: int = HTTPStatus.OK, **context: object
) -> HTMLResponse:
    html = templates.get_template(template_name).render(context)
    return HTMLResponse(html, status_code, PAGE_HEADERS)


def render_link_page(*, title: str, message: str, app_path: str) -> HTMLResponse:
    """Render a page whose only action opens `framewalk://<app_path>`."""
    return render_page("link.html", title=title, message=message, app_url=APP_URL_PREFIX + app_path)


def render_not_found_page(*, title: str, message: str) -> HTMLResponse:
    return render_page(
        "notice.html", status_code=HTTPStatus.NOT_FOUND, title=title, message=message
    )


def render_broken_link_page() -> HTMLResponse:
    return render_not_found_page(
        title="This link leads nowhere",
        message="Part of it may be missing. Copy the whole link, or ask for a new one.",
    )
