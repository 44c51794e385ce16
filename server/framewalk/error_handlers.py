from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException

from framewalk.errors import ApiError, ErrorCode

ERROR_CODES_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
}


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str
    fields: dict[str, str] | None = None


def render_error(
    status_code: int, error: ErrorResponse, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    return JSONResponse(error.model_dump(exclude_none=True), status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        body = ErrorResponse(code=error.code, message=error.message)
        return render_error(error.status_code, body, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = {
            ".".join(map(str, issue["loc"][1:] or issue["loc"])): issue["msg"]
            for issue in error.errors()
        }
        message = "; ".join(f"{name}: {reason}" for name, reason in fields.items())
        body = ErrorResponse(code=ErrorCode.INVALID_REQUEST, message=message, fields=fields)
        return render_error(HTTPStatus.UNPROCESSABLE_ENTITY, body)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_: Request, error: HTTPException) -> JSONResponse:
        code = ERROR_CODES_BY_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        body = ErrorResponse(code=code, message=error.detail)
        return render_error(error.status_code, body, error.headers)
