"""Pure ASGI middleware. BaseHTTPMiddleware would add a task and a stream to every request."""

import secrets
import time
from dataclasses import dataclass
from http import HTTPStatus

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from framewalk.error_handlers import ErrorResponse, render_error
from framewalk.errors import ErrorCode

logger = structlog.get_logger()


@dataclass
class RequestLogMiddleware:
    """Logs the operation id rather than the URL, which can hold a token or coordinates."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        # Left bound, so that the server's record of an unhandled exception has it too.
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = int(message["status"])
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request_completed",
                operation=getattr(scope.get("route"), "name", None),
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )


@dataclass
class NoStoreMiddleware:
    """Forbids caching unless a route allows it: a phone's HTTP cache outlives a sign-out."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_cache_control(message: Message) -> None:
            if message["type"] == "http.response.start":
                MutableHeaders(scope=message).setdefault("Cache-Control", "no-store")
            await send(message)

        await self.app(scope, receive, send_with_cache_control)


@dataclass
class ErrorBodyMiddleware:
    """Gives the standard error body to the 413 and 500 responses that bypass the handlers."""

    app: ASGIApp

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        status_code = None

        async def send_or_replace(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
            if status_code != HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                await send(message)
            elif message["type"] == "http.response.start":
                body = ErrorResponse(
                    code=ErrorCode.PAYLOAD_TOO_LARGE,
                    message="request body exceeds this route's size limit",
                )
                await render_error(status_code, body)(scope, receive, send)

        try:
            await self.app(scope, receive, send_or_replace)
        except Exception:
            if status_code is None:
                body = ErrorResponse(code=ErrorCode.INTERNAL_ERROR, message="unexpected error")
                await render_error(HTTPStatus.INTERNAL_SERVER_ERROR, body)(scope, receive, send)
            raise
