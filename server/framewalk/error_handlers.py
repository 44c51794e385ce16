from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import BaseModel
from starlette.exceptions import HTTPException

from framewalk.errors import ApiError, ErrorCode, ServiceUnavailableError
from framewalk.pages.rendering import render_broken_link_page

logger = structlog.get_logger()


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
        if isinstance(error, ServiceUnavailableError):
            logger.warning("service_unavailable", reason=error.message)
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
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        is_not_found = error.status_code == HTTPStatus.NOT_FOUND
        if is_not_found and "text/html" in request.headers.get("Accept", ""):
            return render_broken_link_page()
        code = ErrorCode.NOT_FOUND if is_not_found else ErrorCode.INVALID_REQUEST
        body = ErrorResponse(code=code, message=error.detail)
        return render_error(error.status_code, body, error.headers)
