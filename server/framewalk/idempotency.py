from collections.abc import Awaitable, Callable
from typing import Any, TypeVar
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ForeignKey, bindparam, update
from sqlalchemy.dialects.postgresql import JSONB, insert
from sqlalchemy.orm import Mapped, mapped_column

from framewalk.database import Base
from framewalk.errors import ConflictError, ErrorCode
from framewalk.transaction import Transaction

Response = TypeVar("Response", bound=BaseModel)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_record"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("app_user.id", ondelete="CASCADE"), index=True)
    operation: Mapped[str]
    response: Mapped[dict[str, Any] | None] = mapped_column(JSONB)


_INSERT_RECORD = insert(IdempotencyRecord).on_conflict_do_nothing().returning(IdempotencyRecord.id)
_STORE_RESPONSE = (
    update(IdempotencyRecord)
    .where(IdempotencyRecord.id == bindparam("key"))
    .values(response=bindparam("response"))
    .execution_options(synchronize_session=False)
)


async def create_once(
    transaction: Transaction,
    *,
    key: UUID,
    user_id: UUID,
    operation: str,
    response_type: type[Response],
    create: Callable[[], Awaitable[Response]],
) -> Response:
    """Run `create` for the first request with `key`, and replay its response to later ones."""
    session = transaction.session
    # A concurrent insert of the same key waits here until the first transaction ends.
    inserted_key = await session.scalar(
        _INSERT_RECORD, {"id": key, "user_id": user_id, "operation": operation}
    )
    if inserted_key is None:
        record = await session.get_one(IdempotencyRecord, key)
        if (record.user_id, record.operation) != (user_id, operation):
            raise ConflictError(ErrorCode.ID_CONFLICT, f"id={key} is already in use")
        return response_type.model_validate(record.response)

    response = await create()
    await session.execute(
        _STORE_RESPONSE, {"key": key, "response": response.model_dump(mode="json")}
    )
    return response
