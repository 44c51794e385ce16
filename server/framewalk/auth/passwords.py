import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

# OWASP's Argon2id parameters: 19 MiB, two iterations, one lane.
_CONTEXT = CryptContext(
    schemes=["argon2"], argon2__memory_cost=19_456, argon2__rounds=2, argon2__parallelism=1
)
# Each thread keeps the memory of one hash. A separate pool keeps sign-ins from waiting for uploads.
_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_EXECUTOR, _CONTEXT.hash, _normalize_password(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With password_hash=None, return False after as long as a real verification takes."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(
        _EXECUTOR, _CONTEXT.verify, _normalize_password(password), password_hash
    )


def _normalize_password(password: str) -> str:
    """Keyboards differ in whether they compose accented letters."""
    return unicodedata.normalize("NFKC", password)
