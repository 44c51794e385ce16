"""A public collection's web page and poster. Neither needs a session."""

from hashlib import sha256
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Header, Response
from fastapi.responses import HTMLResponse

from framewalk.collections.captions import format_photo_count, list_place_labels, needs_full_stop
from framewalk.collections.models import Collection
from framewalk.collections.poster.drawing import POSTER_SIZE
from framewalk.collections.poster.service import build_poster_content, render_poster
from framewalk.collections.queries import fetch_collection_detail
from framewalk.collections.schemas import CollectionDetail
from framewalk.collections.visibility import IS_PUBLIC
from framewalk.errors import NotFoundError
from framewalk.pages.links import extract_identifier
from framewalk.pages.rendering import (
    APP_URL_PREFIX,
    PAGE_METHODS,
    render_not_found_page,
    render_page,
)
from framewalk.resources import AppResources, Resources
from framewalk.transaction import open_transaction

router = APIRouter(prefix="/c", include_in_schema=False)


@router.api_route("/{share_slug}/poster.jpg", methods=PAGE_METHODS)
async def get_collection_poster(
    share_slug: str, resources: AppResources, if_none_match: Annotated[str, Header()] = ""
) -> Response:
    collection = await _find_public_collection(resources, share_slug)
    if collection is None:
        return _render_unavailable_page()
    content = build_poster_content(collection)
    etag = f'"{sha256(repr(content).encode()).hexdigest()}"'
    # Caches revalidate each use, so that an edit or a change to private takes effect at once.
    headers = {"ETag": etag, "Cache-Control": "no-cache"}
    if etag in if_none_match:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    poster = await render_poster(resources.media_storage, content)
    return Response(poster, media_type="image/jpeg", headers=headers)


# Declared after the poster, whose path it also matches.
@router.api_route("/{link_path:path}", methods=PAGE_METHODS)
async def get_collection_page(link_path: str, resources: AppResources) -> HTMLResponse:
    collection = await _find_public_collection(resources, link_path)
    if collection is None:
        return _render_unavailable_page()
    return render_page(
        "collection.html",
        title=collection.title,
        collection=collection,
        has_full_stop=needs_full_stop(collection.title),
        photo_count_text=format_photo_count(collection.photo_count),
        place_labels=list_place_labels(collection),
        poster_size=POSTER_SIZE,
        app_url=f"{APP_URL_PREFIX}c/{collection.share_slug}",
    )


async def _find_public_collection(resources: Resources, link_path: str) -> CollectionDetail | None:
    """Uses its own transaction, so that drawing a poster holds no connection."""
    has_slug = Collection.share_slug == extract_identifier(link_path)
    try:
        async with open_transaction(resources) as transaction:
            collection = await fetch_collection_detail(
                transaction, has_slug, IS_PUBLIC, viewer_id=None
            )
    except NotFoundError:
        return None
    # The last photo can be deleted between the queries for the collection and for its photos.
    return collection if collection.items else None


def _render_unavailable_page() -> HTMLResponse:
    return render_not_found_page(
        title="Nothing to see here",
        message="This collection is private or no longer exists. Ask its owner for a new link.",
    )
