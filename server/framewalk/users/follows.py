from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import delete, exists, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from framewalk.errors import ErrorCode, ForbiddenError
from framewalk.live.events import LiveEventKind, publish_events
from framewalk.notifications.models import NotificationKind
from framewalk.notifications.service import notify_user
from framewalk.pagination import Page, PageParameters, fetch_page
from framewalk.transaction import Transaction
from framewalk.users.models import Block, Follow, User
from framewalk.users.queries import require_user, select_user_list_items
from framewalk.users.schemas import UserListItem
from framewalk.users.visibility import build_not_blocked_filter


@dataclass(frozen=True)
class FollowRelation:
    """The users in `peer_column` of the follows whose `user_column` is a given user."""

    user_column: InstrumentedAttribute[UUID]
    peer_column: InstrumentedAttribute[UUID]
    # The counter of each peer that includes the given user.
    peer_counter: InstrumentedAttribute[int]


FOLLOWERS = FollowRelation(Follow.followee_id, Follow.follower_id, User.following_count)
FOLLOWEES = FollowRelation(Follow.follower_id, Follow.followee_id, User.follower_count)


async def create_follow(transaction: Transaction, *, follower: User, followee: User) -> None:
    """Both rows must be locked. Following a user again changes nothing."""
    session = transaction.session
    pairs = [(follower.id, followee.id), (followee.id, follower.id)]
    is_blocked = exists().where(tuple_(Block.blocker_id, Block.blocked_id).in_(pairs))
    if await session.scalar(select(is_blocked)):
        raise ForbiddenError(ErrorCode.USER_BLOCKED, f"a block separates user_id={followee.id}")

    inserted_id = await session.scalar(
        insert(Follow)
        .values(follower_id=follower.id, followee_id=followee.id, created_at=transaction.now)
        .on_conflict_do_nothing()
        .returning(Follow.followee_id)
    )
    if inserted_id is None:
        return
    await _record_follow_change(session, follower=follower, followee=followee, delta=1)
    await notify_user(
        transaction,
        recipient_id=followee.id,
        actor_id=follower.id,
        kind=NotificationKind.NEW_FOLLOWER,
        subject_id=follower.id,
    )


async def delete_follow(session: AsyncSession, *, follower: User, followee: User) -> None:
    """Both rows must be locked. A missing follow changes nothing."""
    deleted_id = await session.scalar(
        delete(Follow)
        .where(Follow.follower_id == follower.id, Follow.followee_id == followee.id)
        .returning(Follow.followee_id)
    )
    if deleted_id is not None:
        await _record_follow_change(session, follower=follower, followee=followee, delta=-1)


async def _record_follow_change(
    session: AsyncSession, *, follower: User, followee: User, delta: int
) -> None:
    follower.following_count += delta
    followee.follower_count += delta
    await publish_events(
        session, [(LiveEventKind.FOLLOWS_CHANGED, user.id) for user in (follower, followee)]
    )


async def delete_user_follows(session: AsyncSession, user_id: UUID) -> None:
    """Delete every follow of a user and correct the counters. Lock both sides first."""
    for relation in (FOLLOWEES, FOLLOWERS):
        deleted = (
            delete(Follow)
            .where(relation.user_column == user_id)
            .returning(relation.peer_column)
            .cte()
        )
        peer_ids = await session.scalars(
            update(User)
            .where(User.id.in_(select(deleted)))
            .values({relation.peer_counter: relation.peer_counter - 1})
            .returning(User.id)
            .execution_options(synchronize_session=False)
        )
        await publish_events(
            session, [(LiveEventKind.FOLLOWS_CHANGED, peer_id) for peer_id in peer_ids]
        )


async def fetch_follow_page(
    session: AsyncSession,
    relation: FollowRelation,
    page: PageParameters,
    *,
    viewer_id: UUID,
    user_id: UUID,
) -> Page[UserListItem]:
    await require_user(session, user_id)
    statement = (
        select_user_list_items(viewer_id)
        .join_from(Follow, User, User.id == relation.peer_column)
        .where(
            relation.user_column == user_id,
            build_not_blocked_filter(viewer_id=viewer_id, author_id=relation.peer_column),
        )
    )
    return await fetch_page(
        session,
        statement,
        page,
        item_type=UserListItem,
        timestamp_column=Follow.created_at,
        id_column=relation.peer_column,
    )
