from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from framewalk.auth.sessions import Caller, authenticate_token
from framewalk.errors import ErrorCode, ForbiddenError, UnauthorizedError
from framewalk.transaction import RequestTransaction
from framewalk.users.models import Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def find_caller(
    transaction: RequestTransaction, credentials: BearerCredentials
) -> Caller | None:
    if credentials is None:
        return None
    return await authenticate_token(transaction, credentials.credentials)


async def require_caller(transaction: RequestTransaction, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise UnauthorizedError(ErrorCode.UNAUTHENTICATED, "Authorization header is missing")
    return await authenticate_token(transaction, credentials.credentials)


OptionalCaller = Annotated[Caller | None, Depends(find_caller)]
SignedInCaller = Annotated[Caller, Depends(require_caller)]


async def require_moderator(caller: SignedInCaller) -> Caller:
    if caller.role is not Role.MODERATOR:
        raise ForbiddenError(ErrorCode.FORBIDDEN, f"role={caller.role} is not moderator")
    return caller
