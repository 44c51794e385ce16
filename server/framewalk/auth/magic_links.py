import secrets
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, select

from framewalk.auth.magic_link_content import build_magic_link_message
from framewalk.auth.models import MagicLink
from framewalk.auth.schemas import MagicLinkSignInResult
from framewalk.auth.service import insert_user, start_session
from framewalk.auth.sessions import revoke_sessions
from framewalk.errors import ErrorCode, UnauthorizedError
from framewalk.rate_limits.service import MAGIC_LINKS_PER_EMAIL, enforce_rate_limit
from framewalk.transaction import Transaction
from framewalk.users.models import User

MAGIC_LINK_LIFETIME = timedelta(minutes=15)


async def send_magic_link(transaction: Transaction, email: str) -> None:
    """Never reads the user table, so neither the result nor its timing reveals an account."""
    await enforce_rate_limit(transaction, MAGIC_LINKS_PER_EMAIL, email)
    token = secrets.token_urlsafe(32)
    message = build_magic_link_message(
        transaction.resources.settings, email=email, token=token, lifetime=MAGIC_LINK_LIFETIME
    )
    # Sending first holds no connection during SMTP, and stores nothing when SMTP fails.
    await transaction.resources.mailer.send_message(message)
    expires_at = transaction.now + MAGIC_LINK_LIFETIME
    transaction.session.add(
        MagicLink(token_hash=_hash_token(token), email=email, expires_at=expires_at)
    )


async def redeem_magic_link(transaction: Transaction, token: str) -> MagicLinkSignInResult:
    email = await transaction.session.scalar(
        delete(MagicLink)
        .where(MagicLink.token_hash == _hash_token(token), MagicLink.expires_at > transaction.now)
        .returning(MagicLink.email)
    )
    if email is None:
        raise UnauthorizedError(ErrorCode.MAGIC_LINK_INVALID, "token is unknown, used or expired")

    user = await _lock_or_insert_user(transaction, email)
    is_password_cleared = user.email_verified_at is None and user.password_hash is not None
    if user.email_verified_at is None:
        # Whoever signed up with this email never proved that it is theirs.
        user.email_verified_at = transaction.now
        user.password_hash = None
        user.push_token = None
        await revoke_sessions(transaction, user.id)
    result = await start_session(transaction, user, is_from_magic_link=True)
    return MagicLinkSignInResult(
        token=result.token, user=result.user, is_password_cleared=is_password_cleared
    )


async def _lock_or_insert_user(transaction: Transaction, email: str) -> User:
    lock_user = select(User).where(User.email == email).with_for_update(key_share=True)
    user = None
    # Repeats only when a concurrent request creates the account between the two statements.
    while user is None:
        user = await transaction.session.scalar(lock_user)
        user = user or await insert_user(transaction, email=email, password_hash=None)
    return user


def _hash_token(token: str) -> str:
    return sha256(token.encode()).hexdigest()
