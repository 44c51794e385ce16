from http import HTTPStatus

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from framewalk.auth.dependencies import SignedInCaller
from framewalk.auth.magic_link_content import render_magic_link_page
from framewalk.auth.magic_links import redeem_magic_link, send_magic_link
from framewalk.auth.schemas import (
    MagicLinkRequest,
    MagicLinkSignInResult,
    MagicLinkVerification,
    SignInRequest,
    SignInResult,
    SignUpRequest,
)
from framewalk.auth.service import create_account, sign_in_with_password
from framewalk.auth.sessions import end_session
from framewalk.pages.rendering import render_broken_link_page
from framewalk.rate_limits.dependencies import limit_by_address
from framewalk.rate_limits.service import (
    MAGIC_LINKS_PER_ADDRESS,
    SIGN_INS_PER_ADDRESS,
    SIGN_UPS_PER_ADDRESS,
)
from framewalk.transaction import RequestTransaction

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/signup", status_code=HTTPStatus.CREATED, dependencies=[limit_by_address(SIGN_UPS_PER_ADDRESS)]
)
async def sign_up(body: SignUpRequest, transaction: RequestTransaction) -> SignInResult:
    return await create_account(transaction, email=body.email, password=body.password)


@router.post("/login", dependencies=[limit_by_address(SIGN_INS_PER_ADDRESS)])
async def sign_in(body: SignInRequest, transaction: RequestTransaction) -> SignInResult:
    return await sign_in_with_password(transaction, email=body.email, password=body.password)


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(caller: SignedInCaller, transaction: RequestTransaction) -> None:
    await end_session(transaction, caller)


@router.post(
    "/magic",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[limit_by_address(MAGIC_LINKS_PER_ADDRESS)],
)
async def request_magic_link(body: MagicLinkRequest, transaction: RequestTransaction) -> None:
    await send_magic_link(transaction, body.email)


@router.api_route("/magic", methods=["GET", "HEAD"], include_in_schema=False)
async def get_magic_link_page(token: str = "") -> HTMLResponse:
    """Mail scanners request this page, so it must not redeem the token."""
    return render_magic_link_page(token) if token else render_broken_link_page()


@router.post("/magic/verify", dependencies=[limit_by_address(SIGN_INS_PER_ADDRESS)])
async def verify_magic_link(
    body: MagicLinkVerification, transaction: RequestTransaction
) -> MagicLinkSignInResult:
    return await redeem_magic_link(transaction, body.token)
