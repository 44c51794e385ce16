import asyncio
import unicodedata
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

from passlib.context import CryptContext

from framewalk.memory import LARGE_ALLOCATION_LOCK

Result = TypeVar("Result")

# OWASP's Argon2id parameters: 19 MiB, two iterations, one lane.
_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
# A separate pool keeps sign-ins from waiting behind queued uploads.
_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    return await _run_argon2(lambda: _CONTEXT.hash(_normalize_password(password)))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, return False after as long as a real verification takes."""
    return await _run_argon2(lambda: _CONTEXT.verify(_normalize_password(password), password_hash))


async def _run_argon2(operation: Callable[[], Result]) -> Result:
    def run_locked() -> Result:
        with LARGE_ALLOCATION_LOCK:
            return operation()

    return await asyncio.get_running_loop().run_in_executor(_EXECUTOR, run_locked)


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFKC", password)
