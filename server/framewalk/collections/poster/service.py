import asyncio
from concurrent.futures import ThreadPoolExecutor

from async_lru import alru_cache

from framewalk.collections.captions import list_place_labels
from framewalk.collections.poster.collage import MAX_COLLAGE_PHOTO_COUNT
from framewalk.collections.poster.drawing import PosterContent, draw_poster
from framewalk.collections.schemas import CollectionDetail
from framewalk.errors import ErrorCode, NotFoundError
from framewalk.media.images import ImageSize
from framewalk.media.storage import MediaStorage, build_file_key

# One worker bounds the memory and the processor time that anonymous requests can take.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="poster")


def build_poster_content(collection: CollectionDetail) -> PosterContent:
    return PosterContent(
        title=collection.title,
        owner_handle=collection.owner.handle,
        photo_count=collection.photo_count,
        place_labels=tuple(list_place_labels(collection)),
        photo_paths=tuple(item.photo_path for item in collection.items[:MAX_COLLAGE_PHOTO_COUNT]),
    )


@alru_cache(maxsize=8, ttl=3600)
async def render_poster(media_storage: MediaStorage, content: PosterContent) -> bytes:
    """Return a JPEG. Concurrent requests for one poster share a single rendering."""
    photos = await asyncio.gather(*(_read_photo(media_storage, p) for p in content.photo_paths))
    return await asyncio.get_running_loop().run_in_executor(_executor, draw_poster, content, photos)


async def _read_photo(media_storage: MediaStorage, path: str) -> bytes:
    photo = await media_storage.read_file(build_file_key(path, ImageSize.FULL))
    if photo is None:
        raise NotFoundError(ErrorCode.MEDIA_NOT_FOUND, f"path={path} does not exist")
    return photo
