from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.database import is_transient_error
from framewalk.errors import ServiceUnavailableError
from framewalk.resources import Resources, get_resources


@dataclass(frozen=True)
class Transaction:
    """One unit of work: a request, a batch of a job or a row of an import."""

    session: AsyncSession
    now: datetime
    resources: Resources
    commit_callbacks: list[Callable[[], Awaitable[None]]] = field(default_factory=list)


@asynccontextmanager
async def open_transaction(resources: Resources) -> AsyncIterator[Transaction]:
    """Commit on a normal exit and then run `commit_callbacks`; roll back on an exception."""
    try:
        async with AsyncSession(resources.engine, expire_on_commit=False) as session:
            transaction = Transaction(session, resources.clock(), resources)
            yield transaction
            await session.commit()
    except Exception as error:
        if is_transient_error(error):
            message = f"transaction failed with {type(error).__name__}"
            raise ServiceUnavailableError(message) from error
        raise
    for callback in transaction.commit_callbacks:
        await callback()


async def release_connection(transaction: Transaction) -> None:
    """Commit the work so far and return its connection to the pool, ahead of a slow step."""
    await transaction.session.commit()


async def open_request_transaction(connection: HTTPConnection) -> AsyncIterator[Transaction]:
    async with open_transaction(await get_resources(connection)) as transaction:
        yield transaction


# scope="function" commits before the response is sent, so a 2xx status implies a durable write.
RequestTransaction = Annotated[Transaction, Depends(open_request_transaction, scope="function")]
