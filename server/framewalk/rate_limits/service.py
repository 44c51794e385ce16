"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

import hmac
from dataclasses import dataclass
from datetime import timedelta
from math import ceil

from sqlalchemy import bindparam, case, delete
from sqlalchemy.dialects.postgresql import insert

from framewalk.errors import RateLimitedError
from framewalk.rate_limits.models import RateLimitWindow
from framewalk.transaction import Transaction, release_connection


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta


# One address can stand for a whole hotel, so the limits per email do most of the work.
SIGN_UPS_PER_ADDRESS = RateLimit("sign_ups_per_address", 1000, timedelta(hours=1))
SIGN_INS_PER_ADDRESS = RateLimit("sign_ins_per_address", 1000, timedelta(minutes=15))
PASSWORD_ATTEMPTS = RateLimit("password_attempts", 10, timedelta(minutes=15))
MAGIC_LINKS_PER_ADDRESS = RateLimit("magic_links_per_address", 300, timedelta(hours=1))
MAGIC_LINKS_PER_EMAIL = RateLimit("magic_links_per_email", 5, timedelta(minutes=15))
UPLOADS_PER_USER = RateLimit("uploads_per_user", 1000, timedelta(hours=1))
REPORTS_PER_USER = RateLimit("reports_per_user", 60, timedelta(hours=1))
EXPORTS_PER_USER = RateLimit("exports_per_user", 10, timedelta(hours=1))

_IS_EXPIRED = RateLimitWindow.expires_at <= bindparam("now")
_NEW_EXPIRY = bindparam("new_expiry", type_=RateLimitWindow.expires_at.type)
_COUNT_ATTEMPT = (
    insert(RateLimitWindow)
    .values(key=bindparam("key"), attempt_count=1, expires_at=_NEW_EXPIRY)
    .on_conflict_do_update(
        index_elements=[RateLimitWindow.key],
        set_={
            "attempt_count": case((_IS_EXPIRED, 1), else_=RateLimitWindow.attempt_count + 1),
            "expires_at": case((_IS_EXPIRED, _NEW_EXPIRY), else_=RateLimitWindow.expires_at),
        },
    )
    .returning(RateLimitWindow.attempt_count, RateLimitWindow.expires_at)
)


async def enforce_rate_limit(transaction: Transaction, limit: RateLimit, subject: str) -> None:
    """Count an attempt by `subject`, and raise RateLimitedError past `limit.max_attempts`.

    The count is committed at once, so it survives a rollback of the attempt and its row is not
    locked for the rest of the request. Call this before the request's first write.
    """
    now = transaction.now
    key = _build_key(transaction, limit, subject)
    result = await transaction.session.execute(
        _COUNT_ATTEMPT, {"key": key, "now": now, "new_expiry": now + limit.window}
    )
    attempt_count, expires_at = result.one()
    await release_connection(transaction)
    if attempt_count > limit.max_attempts:
        raise RateLimitedError(
            f"{limit.name} exceeds max_attempts={limit.max_attempts}",
            retry_after_s=ceil((expires_at - now).total_seconds()),
        )


async def reset_rate_limit(transaction: Transaction, limit: RateLimit, subject: str) -> None:
    key = _build_key(transaction, limit, subject)
    await transaction.session.execute(delete(RateLimitWindow).where(RateLimitWindow.key == key))


def _build_key(transaction: Transaction, limit: RateLimit, subject: str) -> str:
    secret = transaction.resources.settings.jwt_secret.get_secret_value()
    return hmac.digest(secret.encode(), f"{limit.name}:{subject}".encode(), "sha256").hex()
