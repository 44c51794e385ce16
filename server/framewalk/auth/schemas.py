from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, EmailStr, Field, StringConstraints

from framewalk.account.schemas import CurrentUser, NewPassword, Password
from framewalk.schemas import RequestModel, ResponseModel

Email = Annotated[
    EmailStr,
    BeforeValidator(lambda value: value.strip() if isinstance(value, str) else value),
    AfterValidator(str.lower),
]
MagicToken = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=200)]


class SignUpRequest(RequestModel):
    email: Email
    password: NewPassword


class SignInRequest(RequestModel):
    email: Email
    password: Password


class MagicLinkRequest(RequestModel):
    email: Email


class MagicLinkVerification(RequestModel):
    token: MagicToken


class SignInResult(ResponseModel):
    token: str
    user: CurrentUser


class MagicLinkSignInResult(SignInResult):
    is_password_cleared: bool = Field(
        description="The link verified the email for the first time and removed its password."
    )
