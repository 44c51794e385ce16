from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from framewalk.account.deletion import delete_account
from framewalk.account.export import fetch_export_data, stream_export
from framewalk.account.password import update_password
from framewalk.account.profile import fetch_current_user, update_profile
from framewalk.account.schemas import CurrentUser, PasswordUpdate, ProfileUpdate
from framewalk.auth.dependencies import SignedInCaller
from framewalk.rate_limits.dependencies import limit_by_caller
from framewalk.rate_limits.service import EXPORTS_PER_USER
from framewalk.transaction import RequestTransaction

router = APIRouter(prefix="/me", tags=["account"])


class ZipResponse(StreamingResponse):
    media_type = "application/zip"


@router.get("")
async def get_current_user(caller: SignedInCaller, transaction: RequestTransaction) -> CurrentUser:
    return await fetch_current_user(transaction, caller)


@router.patch("")
async def update_current_user(
    body: ProfileUpdate, caller: SignedInCaller, transaction: RequestTransaction
) -> CurrentUser:
    await update_profile(transaction, caller, body)
    return await fetch_current_user(transaction, caller)


@router.delete("", status_code=HTTPStatus.NO_CONTENT)
async def delete_current_user(caller: SignedInCaller, transaction: RequestTransaction) -> None:
    await delete_account(transaction, caller.id)


@router.put("/password")
async def set_password(
    body: PasswordUpdate, caller: SignedInCaller, transaction: RequestTransaction
) -> CurrentUser:
    await update_password(transaction, caller, body)
    return await fetch_current_user(transaction, caller)


@router.get("/export", response_class=ZipResponse, dependencies=[limit_by_caller(EXPORTS_PER_USER)])
async def export_account(caller: SignedInCaller, transaction: RequestTransaction) -> ZipResponse:
    """Stream a ZIP archive of the caller's photos, records as JSON and logbook as GPX."""
    data = await fetch_export_data(transaction, caller)
    file_name = f"framewalk-{data.created_at:%Y-%m-%d}.zip"
    return ZipResponse(
        stream_export(data, transaction.resources.media_storage),
        headers={
            "Cache-Control": "no-store",
            "Content-Disposition": f'attachment; filename="{file_name}"',
        },
    )
