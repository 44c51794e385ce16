from dataclasses import dataclass
from datetime import timedelta
from functools import cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import ColumnElement, bindparam, delete, select, update

from framewalk.auth.models import AuthSession
from framewalk.errors import ErrorCode, UnauthorizedError
from framewalk.live.events import LiveEventKind, publish_event
from framewalk.transaction import Transaction, release_connection
from framewalk.users.models import Role, User

JWT_ALGORITHM = "HS256"
SESSION_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)
PASSWORD_RECOVERY_WINDOW = timedelta(hours=1)

SELECT_SESSION = (
    select(AuthSession.user_id, AuthSession.expires_at, User.role)
    .join(User)
    .where(AuthSession.id == bindparam("session_id"))
)


@dataclass(frozen=True)
class Caller:
    id: UUID
    role: Role
    session_id: UUID


@cache
def _load_signing_key(secret: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret.get_secret_value(), JWT_ALGORITHM)


async def create_session_token(
    transaction: Transaction, user_id: UUID, *, is_from_magic_link: bool = False
) -> str:
    """The token has no expiry claim: its session row expires, and renews with use."""
    recovery_window = PASSWORD_RECOVERY_WINDOW if is_from_magic_link else timedelta(0)
    auth_session = AuthSession(
        user_id=user_id,
        expires_at=transaction.now + SESSION_LIFETIME,
        password_recovery_ends_at=transaction.now + recovery_window,
        created_at=transaction.now,
    )
    transaction.session.add(auth_session)
    await transaction.session.flush()
    key = _load_signing_key(transaction.resources.settings.jwt_secret)
    return jwt.encode({"sid": str(auth_session.id)}, key, JWT_ALGORITHM)


async def authenticate_token(transaction: Transaction, token: str) -> Caller:
    key = _load_signing_key(transaction.resources.settings.jwt_secret)
    try:
        claims = jwt.decode(token, key, [JWT_ALGORITHM], options={"require": ["sid"]})
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "token is not valid") from error

    session_id = UUID(claims["sid"])
    row = (await transaction.session.execute(SELECT_SESSION, {"session_id": session_id})).first()
    if row is None or row.expires_at <= transaction.now:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "session is expired or revoked")

    renewed_expiry = transaction.now + SESSION_LIFETIME
    if renewed_expiry - row.expires_at >= RENEWAL_INTERVAL:
        await transaction.session.execute(
            update(AuthSession)
            .where(AuthSession.id == session_id)
            .values(expires_at=renewed_expiry)
        )
        # Holding this row while the request locks the user could deadlock with a revocation.
        await release_connection(transaction)
    return Caller(id=row.user_id, role=row.role, session_id=session_id)


async def end_session(transaction: Transaction, caller: Caller) -> None:
    await _delete_sessions(transaction, caller.id, AuthSession.id == caller.session_id)


async def revoke_sessions(
    transaction: Transaction, user_id: UUID, *, kept_session_id: UUID | None = None
) -> None:
    await _delete_sessions(transaction, user_id, AuthSession.id != kept_session_id)


async def _delete_sessions(
    transaction: Transaction, user_id: UUID, condition: ColumnElement[bool]
) -> None:
    await transaction.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user_id, condition)
    )
    await publish_event(transaction.session, LiveEventKind.SESSIONS_REVOKED, user_id=user_id)
