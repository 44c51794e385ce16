from http import HTTPStatus

from fastapi import APIRouter, HTTPException, Response, UploadFile

from framewalk.auth.dependencies import OptionalCaller, SignedInCaller
from framewalk.errors import ErrorCode, NotFoundError
from framewalk.media.authorization import can_read_media
from framewalk.media.images import ImageSize
from framewalk.media.schemas import UploadedMedia
from framewalk.media.storage import build_file_key
from framewalk.media.uploads import store_photo
from framewalk.rate_limits.service import UPLOADS_PER_USER, enforce_rate_limit
from framewalk.schemas import MediaPath
from framewalk.transaction import RequestTransaction, release_connection

MAX_FILE_BYTES = 5 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024
IMAGE_HEADERS = {
    # A file never changes, and a long lifetime keeps it on screen offline.
    "Cache-Control": "private, max-age=2592000, immutable",
    "Vary": "Authorization",
    "X-Content-Type-Options": "nosniff",
}

router = APIRouter(prefix="/media", tags=["media"])


class JpegResponse(Response):
    media_type = "image/jpeg"


@router.post(
    "", status_code=HTTPStatus.CREATED, max_body_size=MAX_FILE_BYTES + MULTIPART_OVERHEAD_BYTES
)
async def upload_media(
    transaction: RequestTransaction, caller: SignedInCaller, file: UploadFile
) -> UploadedMedia:
    """Store a JPEG of at most 5 MB and 25 megapixels. It is deleted after 7 days unattached."""
    await enforce_rate_limit(transaction, UPLOADS_PER_USER, str(caller.id))
    if file.size is not None and file.size > MAX_FILE_BYTES:
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"file is larger than {MAX_FILE_BYTES} bytes"
        )
    path = await store_photo(transaction.resources, owner_id=caller.id, file=file.file)
    return UploadedMedia(path=path)


@router.get("/{path}", response_class=JpegResponse)
async def get_media(
    transaction: RequestTransaction,
    caller: OptionalCaller,
    path: MediaPath,
    size: ImageSize = ImageSize.FULL,
) -> JpegResponse:
    """Return an image. Only a photo in a public collection needs no token."""
    if await can_read_media(transaction.session, caller=caller, path=path):
        await release_connection(transaction)
        content = await transaction.resources.media_storage.read_file(build_file_key(path, size))
        if content is not None:
            return JpegResponse(content, headers=IMAGE_HEADERS)
    raise NotFoundError(ErrorCode.MEDIA_NOT_FOUND, f"path={path} does not exist")
