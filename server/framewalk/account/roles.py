from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from framewalk.users.models import Role, User


async def set_role(connection: AsyncConnection, *, email: str, role: Role) -> bool:
    """Return False when no account has `email`."""
    user_id = await connection.scalar(
        update(User).where(User.email == email.strip().lower()).values(role=role).returning(User.id)
    )
    return user_id is not None
