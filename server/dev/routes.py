"""Routes that only the dev entry point serves, for the preview's side panel and the e2e tests."""

from collections.abc import Sequence

from fastapi import APIRouter

from dev.fakes import FakeMailer, read_plain_text
from framewalk.schemas import ResponseModel
from framewalk.users.models import Role


class CapturedMail(ResponseModel):
    to: str
    subject: str
    text: str


class Login(ResponseModel):
    email: str
    password: str
    handle: str
    role: Role


def create_dev_router(mailer: FakeMailer, logins: Sequence[object]) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.get("/mail")
    async def list_mail() -> list[CapturedMail]:
        """Oldest first."""
        return [
            CapturedMail(
                to=message["To"], subject=message["Subject"], text=read_plain_text(message)
            )
            for message in mailer.messages
        ]

    @router.get("/logins")
    async def list_logins() -> list[Login]:
        return [Login.model_validate(login) for login in logins]

    return router
