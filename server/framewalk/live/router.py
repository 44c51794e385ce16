import asyncio
from contextlib import suppress
from http import HTTPStatus

from fastapi import APIRouter, HTTPException, WebSocket, WebSocketDisconnect, status

from framewalk.auth.sessions import Caller, authenticate_token
from framewalk.errors import ErrorCode, ServiceUnavailableError, UnauthorizedError
from framewalk.live.events import LiveEventKind
from framewalk.live.hub import LiveHub
from framewalk.live.schemas import LiveMessage
from framewalk.resources import AppResources, Resources
from framewalk.transaction import open_transaction

TOKEN_TIMEOUT_S = 20
UNAUTHENTICATED_CLOSE_CODE = 4401

router = APIRouter(tags=["live"])


@router.get("/live")
async def describe_live_socket() -> LiveMessage:
    """A WebSocket, which OpenAPI cannot declare. The response schema is that of each message.

    Send the session token as the first text message. Close code 4401 means that the session has
    ended; reconnect after any other.
    """
    raise HTTPException(HTTPStatus.UPGRADE_REQUIRED, "/live is a WebSocket")


@router.websocket("/live")
async def stream_live_events(socket: WebSocket, resources: AppResources) -> None:
    await socket.accept()
    with suppress(WebSocketDisconnect):
        try:
            await _serve_socket(socket, resources)
        except UnauthorizedError:
            await socket.close(UNAUTHENTICATED_CLOSE_CODE, ErrorCode.UNAUTHENTICATED)
        except (ServiceUnavailableError, TimeoutError):
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)


async def _serve_socket(socket: WebSocket, resources: Resources) -> None:
    token = await asyncio.wait_for(_receive_text(socket), TOKEN_TIMEOUT_S)
    tasks = [
        asyncio.create_task(_send_events(socket, resources, token)),
        asyncio.create_task(_discard_messages(socket)),
    ]
    try:
        # Each task ends only by raising.
        await asyncio.gather(*tasks)
    finally:
        for task in tasks:
            task.cancel()


async def _send_events(socket: WebSocket, resources: Resources, token: str) -> None:
    hub: LiveHub = socket.app.state.live_hub
    caller = await _authenticate_socket(resources, token)
    with hub.subscribe(caller.id) as subscription:
        while True:
            kinds = await subscription.take_kinds()
            # A revocation can fall into the gap that precedes "subscribed".
            if LiveEventKind.SESSIONS_REVOKED in kinds or "subscribed" in kinds:
                await _authenticate_socket(resources, token)
            for kind in kinds:
                if kind is not LiveEventKind.SESSIONS_REVOKED:
                    await socket.send_text(LiveMessage(kind=kind).model_dump_json())


async def _authenticate_socket(resources: Resources, token: str) -> Caller:
    async with open_transaction(resources) as transaction:
        return await authenticate_token(transaction, token)


async def _discard_messages(socket: WebSocket) -> None:
    while True:
        await _receive_text(socket)


async def _receive_text(socket: WebSocket) -> str:
    """Unlike WebSocket.receive_text, this accepts a binary message, as empty text."""
    message = await socket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
