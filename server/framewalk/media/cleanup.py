from collections.abc import Sequence
from datetime import timedelta

import structlog
from sqlalchemy import delete, select, update

from framewalk.errors import ServiceUnavailableError
from framewalk.media.images import ImageSize
from framewalk.media.models import Media
from framewalk.media.storage import build_file_key
from framewalk.resources import Resources
from framewalk.transaction import open_transaction

UNATTACHED_LIFETIME = timedelta(days=7)
# A younger row without an owner may belong to an upload that is still writing its files.
OWNERLESS_LIFETIME = timedelta(hours=1)
BATCH_SIZE = 300

logger = structlog.get_logger()


async def delete_media(resources: Resources, paths: Sequence[str]) -> None:
    """Delete ownerless media. After a storage failure, `delete_expired_media` retries."""
    try:
        for start in range(0, len(paths), BATCH_SIZE):
            await _delete_batch(resources, paths[start : start + BATCH_SIZE])
    except ServiceUnavailableError as error:
        logger.warning("media_deletion_deferred", path_count=len(paths), reason=error.message)


async def delete_expired_media(resources: Resources) -> None:
    """Delete unattached uploads and the remains of interrupted uploads and deletions."""
    while paths := await _orphan_expired_batch(resources):
        await _delete_batch(resources, paths)


async def _orphan_expired_batch(resources: Resources) -> Sequence[str]:
    """Removing the owner first prevents an attachment while the files are being deleted."""
    async with open_transaction(resources) as transaction:
        now = transaction.now
        is_unattached = Media.unattached_since <= now - UNATTACHED_LIFETIME
        is_orphaned = Media.owner_id.is_(None) & (
            Media.unattached_since <= now - OWNERLESS_LIFETIME
        )
        expired_paths = await transaction.session.scalars(
            select(Media.path)
            .where(is_unattached | is_orphaned)
            .limit(BATCH_SIZE)
            .with_for_update(skip_locked=True)
        )
        paths = expired_paths.all()
        await transaction.session.execute(
            update(Media).where(Media.path.in_(paths)).values(owner_id=None)
        )
        return paths


async def _delete_batch(resources: Resources, paths: Sequence[str]) -> None:
    """The rows outlive their files, so that an interrupted deletion can be resumed."""
    await resources.media_storage.delete_files(
        [build_file_key(path, size) for path in paths for size in ImageSize]
    )
    async with open_transaction(resources) as transaction:
        await transaction.session.execute(delete(Media).where(Media.path.in_(paths)))
