from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, exists

from framewalk.users.models import Block


def build_not_blocked_filter(
    *,
    viewer_id: UUID | SQLColumnExpression[UUID],
    author_id: UUID | SQLColumnExpression[UUID | None],
) -> ColumnElement[bool]:
    return ~exists().where(Block.blocker_id == viewer_id, Block.blocked_id == author_id)
