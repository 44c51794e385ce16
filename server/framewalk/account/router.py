from fastapi import APIRouter

from framewalk.account.password import update_password
from framewalk.account.profile import fetch_current_user, update_profile
from framewalk.account.schemas import CurrentUser, PasswordUpdate, ProfileUpdate
from framewalk.auth.dependencies import SignedInCaller
from framewalk.transaction import RequestTransaction

router = APIRouter(prefix="/me", tags=["account"])


@router.get("")
async def get_current_user(caller: SignedInCaller, transaction: RequestTransaction) -> CurrentUser:
    return await fetch_current_user(transaction, caller)


@router.patch("")
async def update_current_user(
    body: ProfileUpdate, caller: SignedInCaller, transaction: RequestTransaction
) -> CurrentUser:
    await update_profile(transaction, caller, body)
    return await fetch_current_user(transaction, caller)


@router.put("/password")
async def set_password(
    body: PasswordUpdate, caller: SignedInCaller, transaction: RequestTransaction
) -> CurrentUser:
    await update_password(transaction, caller, body)
    return await fetch_current_user(transaction, caller)
