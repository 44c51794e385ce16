"""Keeps a media row's lifetime in step with the avatars, covers and matches that reference it."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, Text, any_, bindparam, exists, literal, select, update

from framewalk.errors import ErrorCode, NotFoundError
from framewalk.framies.models import Framie
from framewalk.matches.models import Match
from framewalk.media.cleanup import delete_media
from framewalk.media.models import Media
from framewalk.transaction import Transaction
from framewalk.users.models import User

_ATTACH_MEDIA = (
    update(Media)
    .where(Media.path == bindparam("media_path"))
    .where(Media.owner_id.is_not_distinct_from(bindparam("user_id")))
    .values(unattached_since=None)
    .returning(Media.path)
    .execution_options(synchronize_session=False)
)


async def attach_media(transaction: Transaction, *, owner_id: UUID | None, path: str) -> None:
    """Call before storing a reference to `path`, which `owner_id` (None: an import) stored."""
    parameters = {"media_path": path, "user_id": owner_id}
    if await transaction.session.scalar(_ATTACH_MEDIA, parameters) is None:
        raise NotFoundError(ErrorCode.MEDIA_NOT_FOUND, f"path={path} is not the caller's upload")


async def release_media(transaction: Transaction, paths: Iterable[str | None]) -> None:
    """Call after removing references. Unreferenced files are deleted after the commit."""
    released_paths = [path for path in paths if path is not None]
    if not released_paths:
        return
    # One array parameter, because deleting an account can release any number of covers.
    is_released = Media.path == any_(literal(released_paths, ARRAY(Text)))
    # Locking in its own statement gives the next one a snapshot with concurrent attachments.
    await transaction.session.execute(
        select(Media.path).where(is_released).order_by(Media.path).with_for_update()
    )
    await _schedule_deletion(
        transaction,
        is_released
        & ~exists().where(Framie.cover_path == Media.path)
        & ~exists().where(Match.photo_path == Media.path)
        & ~exists().where(User.avatar_path == Media.path),
    )


async def release_user_media(transaction: Transaction, user_id: UUID) -> None:
    """Call after removing the user's covers and matches, and before deleting the user's row."""
    await _schedule_deletion(transaction, Media.owner_id == user_id)


async def _schedule_deletion(transaction: Transaction, condition: ColumnElement[bool]) -> None:
    result = await transaction.session.scalars(
        update(Media)
        .where(condition)
        .values(owner_id=None, unattached_since=transaction.now)
        .returning(Media.path)
    )
    if paths := result.all():
        transaction.commit_callbacks.append(partial(delete_media, transaction.resources, paths))
