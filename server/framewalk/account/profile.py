from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from framewalk.account.schemas import CurrentUser, ProfileUpdate
from framewalk.auth.models import AuthSession
from framewalk.auth.sessions import Caller
from framewalk.errors import ConflictError, ErrorCode, UnauthorizedError
from framewalk.media.attachments import attach_media, release_media
from framewalk.text import normalize_search_text
from framewalk.transaction import Transaction
from framewalk.users.locking import lock_caller
from framewalk.users.models import User
from framewalk.users.queries import build_points_week_column


async def fetch_current_user(transaction: Transaction, caller: Caller) -> CurrentUser:
    has_password = User.password_hash.is_not(None)
    is_recovery_over = AuthSession.password_recovery_ends_at <= transaction.now
    result = await transaction.session.execute(
        select(
            User.id,
            User.email,
            User.handle,
            User.display_name,
            User.avatar_path,
            User.role,
            has_password.label("has_password"),
            (has_password & is_recovery_over).label("requires_current_password"),
            User.points_total,
            build_points_week_column(transaction.now).label("points_week"),
            User.follower_count,
            User.following_count,
            User.created_at,
        )
        .join(AuthSession)
        .where(AuthSession.id == caller.session_id)
    )
    row = result.first()
    if row is None:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "session was revoked")
    return CurrentUser.model_validate(row)


async def update_profile(transaction: Transaction, caller: Caller, update: ProfileUpdate) -> None:
    user = await lock_caller(transaction.session, caller.id)
    if update.handle is not None:
        await _set_handle(transaction, user, update.handle)
    if update.display_name is not None:
        user.display_name = update.display_name
        user.search_text = normalize_search_text(update.display_name)
    if "avatar_path" in update.model_fields_set and update.avatar_path != user.avatar_path:
        await _set_avatar(transaction, user, update.avatar_path)


async def _set_handle(transaction: Transaction, user: User, handle: str) -> None:
    user.handle = handle
    try:
        await transaction.session.flush()
    except IntegrityError as error:
        raise ConflictError(ErrorCode.HANDLE_TAKEN, f"{handle=} is in use") from error


async def _set_avatar(transaction: Transaction, user: User, path: str | None) -> None:
    previous_path = user.avatar_path
    if path is not None:
        await attach_media(transaction, owner_id=user.id, path=path)
    user.avatar_path = path
    if previous_path is not None:
        await release_media(transaction, [previous_path])
