from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from framewalk.auth.dependencies import SignedInCaller
from framewalk.pagination import Page, PageQuery
from framewalk.transaction import RequestTransaction
from framewalk.users import blocks, follows
from framewalk.users.locking import lock_user_pair
from framewalk.users.models import Follow
from framewalk.users.profiles import fetch_profile
from framewalk.users.schemas import UserListItem, UserProfile, UserSummary

router = APIRouter(tags=["users"])


@router.get("/users/{user_id}")
async def get_user_profile(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> UserProfile:
    return await fetch_profile(transaction, viewer_id=caller.id, user_id=user_id)


@router.put("/users/{user_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def follow_user(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    follower, followee = await lock_user_pair(
        transaction.session, caller_id=caller.id, target_id=user_id
    )
    await follows.create_follow(transaction, follower=follower, followee=followee)


@router.delete("/users/{user_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def unfollow_user(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    follower, followee = await lock_user_pair(
        transaction.session, caller_id=caller.id, target_id=user_id
    )
    await follows.delete_follow(transaction.session, follower=follower, followee=followee)


@router.get("/users/{user_id}/followers")
async def list_followers(
    user_id: UUID, page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[UserListItem]:
    return await follows.fetch_follow_page(
        transaction.session,
        page,
        viewer_id=caller.id,
        user_id=user_id,
        user_column=Follow.followee_id,
        listed_column=Follow.follower_id,
    )


@router.get("/users/{user_id}/following")
async def list_following(
    user_id: UUID, page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[UserListItem]:
    return await follows.fetch_follow_page(
        transaction.session,
        page,
        viewer_id=caller.id,
        user_id=user_id,
        user_column=Follow.follower_id,
        listed_column=Follow.followee_id,
    )


@router.put("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_user(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    blocker, blocked = await lock_user_pair(
        transaction.session, caller_id=caller.id, target_id=user_id
    )
    await blocks.create_block(transaction, blocker=blocker, blocked=blocked)


@router.delete("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def unblock_user(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> None:
    await blocks.delete_block(transaction.session, blocker_id=caller.id, blocked_id=user_id)


@router.get("/me/blocked-users")
async def list_blocked_users(
    page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[UserSummary]:
    return await blocks.fetch_block_page(transaction.session, page, blocker_id=caller.id)
