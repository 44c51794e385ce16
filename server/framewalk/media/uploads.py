import asyncio
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import bindparam, insert, update

from framewalk.media.images import create_variants
from framewalk.media.models import Media
from framewalk.media.storage import build_file_key
from framewalk.resources import Resources
from framewalk.transaction import Transaction, open_transaction
from framewalk.users.locking import lock_caller

_INSERT_MEDIA = insert(Media)
_SET_OWNER = (
    update(Media)
    .where(Media.path == bindparam("media_path"))
    .values(owner_id=bindparam("user_id"))
    .execution_options(synchronize_session=False)
)


async def store_photo(resources: Resources, *, owner_id: UUID, file: BinaryIO) -> str:
    """Store a user's JPEG and return its media path. Call it outside a transaction."""
    path = await store_ownerless_photo(resources, file)
    async with open_transaction(resources) as transaction:
        await lock_caller(transaction.session, owner_id)
        await transaction.session.execute(_SET_OWNER, {"media_path": path, "user_id": owner_id})
    return path


async def store_ownerless_photo(resources: Resources, file: BinaryIO) -> str:
    """Store a JPEG that `delete_expired_media` deletes unless it gets an owner or is attached.

    The row is committed before the files are written, so that no interruption leaves a file
    without a row.
    """
    variants = await create_variants(file)
    async with open_transaction(resources) as transaction:
        path = await insert_media(transaction)
    await asyncio.gather(
        *(
            resources.media_storage.write_file(build_file_key(path, size), content)
            for size, content in variants.items()
        )
    )
    return path


async def insert_media(transaction: Transaction) -> str:
    path = f"{uuid4().hex}.jpg"
    now = transaction.now
    await transaction.session.execute(
        _INSERT_MEDIA, {"path": path, "unattached_since": now, "created_at": now}
    )
    return path
