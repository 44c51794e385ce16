"""Sign-up and sign-in with a password."""

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from framewalk.account.profile import fetch_current_user
from framewalk.auth.passwords import hash_password, verify_password
from framewalk.auth.schemas import SignInResult
from framewalk.auth.sessions import authenticate_token, create_session_token
from framewalk.clock import compute_week_start
from framewalk.errors import ConflictError, ErrorCode, UnauthorizedError
from framewalk.rate_limits.service import PASSWORD_ATTEMPTS, enforce_rate_limit, reset_rate_limit
from framewalk.transaction import Transaction, release_connection
from framewalk.users.locking import lock_users
from framewalk.users.models import User


async def insert_user(
    transaction: Transaction, *, email: str, password_hash: str | None
) -> User | None:
    """Return None when `email` already has an account."""
    return await transaction.session.scalar(
        insert(User)
        .values(
            email=email,
            password_hash=password_hash,
            week_start=compute_week_start(transaction.now),
            created_at=transaction.now,
        )
        .on_conflict_do_nothing(index_elements=[User.email])
        .returning(User)
    )


async def start_session(
    transaction: Transaction, user: User, *, is_from_magic_link: bool = False
) -> SignInResult:
    token = await create_session_token(transaction, user.id, is_from_magic_link=is_from_magic_link)
    caller = await authenticate_token(transaction, token)
    return SignInResult(token=token, user=await fetch_current_user(transaction, caller))


async def create_account(transaction: Transaction, *, email: str, password: str) -> SignInResult:
    user = await insert_user(transaction, email=email, password_hash=await hash_password(password))
    if user is None:
        raise ConflictError(ErrorCode.EMAIL_TAKEN, "email already has an account")
    return await start_session(transaction, user)


async def sign_in_with_password(
    transaction: Transaction, *, email: str, password: str
) -> SignInResult:
    invalid_credentials = UnauthorizedError(
        ErrorCode.INVALID_CREDENTIALS, "email or password is wrong"
    )
    await enforce_rate_limit(transaction, PASSWORD_ATTEMPTS, email)
    result = await transaction.session.execute(
        select(User.id, User.password_hash).where(User.email == email)
    )
    user_id, password_hash = result.first() or (None, None)
    await release_connection(transaction)
    if not await verify_password(password, password_hash) or user_id is None:
        raise invalid_credentials

    # The password may have been changed or cleared while it was being verified.
    user = (await lock_users(transaction.session, [user_id])).get(user_id)
    if user is None or user.password_hash != password_hash:
        raise invalid_credentials
    await reset_rate_limit(transaction, PASSWORD_ATTEMPTS, email)
    return await start_session(transaction, user)
