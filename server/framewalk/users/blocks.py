from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from framewalk.pagination import Page, PageParameters, fetch_page
from framewalk.transaction import Transaction
from framewalk.users.follows import delete_follow
from framewalk.users.models import Block, User
from framewalk.users.queries import USER_SUMMARY_COLUMNS
from framewalk.users.schemas import UserSummary


async def create_block(transaction: Transaction, *, blocker: User, blocked: User) -> None:
    """Both rows must be locked. Blocking a user again changes nothing."""
    session = transaction.session
    await session.execute(
        insert(Block)
        .values(blocker_id=blocker.id, blocked_id=blocked.id, created_at=transaction.now)
        .on_conflict_do_nothing()
    )
    await delete_follow(session, follower=blocker, followee=blocked)
    await delete_follow(session, follower=blocked, followee=blocker)


async def delete_block(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


async def fetch_block_page(
    session: AsyncSession, page: PageParameters, *, blocker_id: UUID
) -> Page[UserSummary]:
    statement = (
        select(*USER_SUMMARY_COLUMNS)
        .join(Block, Block.blocked_id == User.id)
        .where(Block.blocker_id == blocker_id)
    )
    return await fetch_page(
        session,
        statement,
        page,
        item_type=UserSummary,
        timestamp_column=Block.created_at,
        id_column=Block.blocked_id,
    )
