from sqlalchemy import select

from framewalk.account.profile import fetch_current_user
from framewalk.account.schemas import PasswordUpdate
from framewalk.auth.passwords import hash_password, verify_password
from framewalk.auth.sessions import Caller, revoke_sessions
from framewalk.errors import ErrorCode, ForbiddenError
from framewalk.rate_limits.service import PASSWORD_ATTEMPTS, enforce_rate_limit, reset_rate_limit
from framewalk.transaction import Transaction, release_connection
from framewalk.users.locking import lock_caller
from framewalk.users.models import User


async def update_password(transaction: Transaction, caller: Caller, update: PasswordUpdate) -> None:
    """Set the password and revoke the caller's other sessions."""
    await enforce_rate_limit(transaction, PASSWORD_ATTEMPTS, str(caller.id))
    current_user = await fetch_current_user(transaction, caller)
    current_hash = await transaction.session.scalar(
        select(User.password_hash).where(User.id == caller.id)
    )
    await release_connection(transaction)
    if current_user.requires_current_password and not await verify_password(
        update.current_password or "", current_hash
    ):
        # 403, because the app treats 401 as the end of the session.
        raise ForbiddenError(ErrorCode.WRONG_PASSWORD, "currentPassword is missing or wrong")
    new_hash = await hash_password(update.new_password)

    user = await lock_caller(transaction.session, caller.id)
    # Raises if the session was revoked during the hashing, for example by a password recovery.
    await fetch_current_user(transaction, caller)
    user.password_hash = new_hash
    await revoke_sessions(transaction, caller.id, kept_session_id=caller.session_id)
    await reset_rate_limit(transaction, PASSWORD_ATTEMPTS, user.email)
