from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from framewalk.auth.dependencies import SignedInCaller
from framewalk.pagination import Page, PageQuery
from framewalk.transaction import RequestTransaction
from framewalk.users import blocks, follows
from framewalk.users.locking import UserPair, lock_user_pair
from framewalk.users.profiles import fetch_profile
from framewalk.users.queries import has_user
from framewalk.users.schemas import UserExistence, UserListItem, UserProfile, UserSummary

router = APIRouter(tags=["users"])


async def lock_caller_and_target(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> UserPair:
    return await lock_user_pair(transaction.session, caller_id=caller.id, target_id=user_id)


@router.get("/users/{user_id}")
async def get_user_profile(
    user_id: UUID, caller: SignedInCaller, transaction: RequestTransaction
) -> UserProfile:
    return await fetch_profile(transaction, viewer_id=caller.id, user_id=user_id)


@router.get("/users/{user_id}/existence")
async def get_user_existence(user_id: UUID, transaction: RequestTransaction) -> UserExistence:
    """Needs no session, so a device that lost the response to `DELETE /me` can learn the result."""
    return UserExistence(exists=await has_user(transaction.session, user_id))


@router.put("/users/{user_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def follow_user(
    users: Annotated[UserPair, Depends(lock_caller_and_target)], transaction: RequestTransaction
) -> None:
    await follows.create_follow(transaction, follower=users.caller, followee=users.target)


@router.delete("/users/{user_id}/follow", status_code=HTTPStatus.NO_CONTENT)
async def unfollow_user(
    users: Annotated[UserPair, Depends(lock_caller_and_target)], transaction: RequestTransaction
) -> None:
    await follows.delete_follow(transaction.session, follower=users.caller, followee=users.target)


@router.get("/users/{user_id}/followers")
async def list_followers(
    user_id: UUID, page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[UserListItem]:
    return await follows.fetch_follow_page(
        transaction.session, follows.FOLLOWERS, page, viewer_id=caller.id, user_id=user_id
    )


@router.get("/users/{user_id}/following")
async def list_following(
    user_id: UUID, page: PageQuery, caller: SignedInCaller, transaction: RequestTransaction
) -> Page[UserListItem]:
    return await follows.fetch_follow_page(
        transaction.session, follows.FOLLOWEES, page, viewer_id=caller.id, user_id=user_id
    )


@router.put("/users/{user_id}/block", status_code=HTTPStatus.NO_CONTENT)
async def block_user(
    users: Annotated[UserPair, Depends(lock_caller_and_target)], transaction: RequestTransaction
) -> None:
    await blocks.create_block(transaction, blocker=users.caller, blocked=users.target)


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
