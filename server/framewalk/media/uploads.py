import asyncio
from typing import BinaryIO
from uuid import UUID, uuid4

from sqlalchemy import insert, update

from framewalk.media.images import create_variants
from framewalk.media.models import Media
from framewalk.media.storage import build_file_key
from framewalk.resources import Resources
from framewalk.transaction import open_transaction
from framewalk.users.locking import lock_caller


async def store_photo(resources: Resources, *, owner_id: UUID, file: BinaryIO) -> str:
    """Store the variants of a JPEG and return its media path. Call it outside a transaction.

    The row is committed before the files and gets its owner after them. Whichever step is
    interrupted, every file has a row by which `delete_expired_media` finds it.
    """
    variants = await create_variants(file)
    path = f"{uuid4().hex}.jpg"

    async with open_transaction(resources) as transaction:
        now = transaction.now
        await transaction.session.execute(
            insert(Media).values(path=path, unattached_since=now, created_at=now)
        )

    await asyncio.gather(
        *(
            resources.media_storage.write_file(build_file_key(path, size), content)
            for size, content in variants.items()
        )
    )

    async with open_transaction(resources) as transaction:
        await lock_caller(transaction.session, owner_id)
        await transaction.session.execute(
            update(Media).where(Media.path == path).values(owner_id=owner_id)
        )
    return path
