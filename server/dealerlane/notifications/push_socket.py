"""The push protocol: the client sends {"token"}, then only receives ready, message and ping."""

import asyncio
from contextlib import suppress

from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import BaseModel, ValidationError

from dealerlane.access_control.principals import Principal
from dealerlane.access_control.sessions import find_session_user
from dealerlane.core.database import REQUEST_TIMEOUT_SECONDS, Database
from dealerlane.core.database_errors import DATABASE_ERRORS
from dealerlane.notifications.push_hub import PushHub

AUTHENTICATION_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 30
SESSION_ENDED_CODE = 4401


class TokenFrame(BaseModel):
    token: str


async def receive_token(socket: WebSocket) -> str:
    try:
        async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
            frame = await socket.receive()
        return TokenFrame.model_validate_json(frame.get("text") or "").token
    except (TimeoutError, ValidationError):
        return ""


async def find_socket_user(socket: WebSocket, token: str) -> Principal | None:
    database: Database = socket.app.state.database
    async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS), database.create_read_session() as session:
        user = await find_session_user(session, token, is_activity=False)
    return None if user is None or user.must_change_password else user


async def forward_events(socket: WebSocket, token: str) -> None:
    """Return when the session has ended. It is checked before every frame."""
    hub: PushHub = socket.app.state.push_hub
    user = await find_socket_user(socket, token)
    if user is None:
        return
    with hub.subscribe_user(user.id) as queue:
        await hub.is_listening.wait()
        await socket.send_json({"type": "ready"})
        while True:
            message = None
            with suppress(TimeoutError):
                async with asyncio.timeout(PING_INTERVAL_SECONDS):
                    message = await queue.get()
            if await find_socket_user(socket, token) is None:
                return
            frame = {"type": "message", "message": message} if message else {"type": "ping"}
            await socket.send_json(frame)


async def forward_events_and_close(socket: WebSocket, token: str) -> None:
    # RuntimeError is what sending raises once the client has closed the socket.
    with suppress(WebSocketDisconnect, RuntimeError):
        try:
            await forward_events(socket, token)
        except DATABASE_ERRORS:
            await socket.close(status.WS_1013_TRY_AGAIN_LATER)
        else:
            await socket.close(SESSION_ENDED_CODE)


async def serve_push_socket(socket: WebSocket) -> None:
    await socket.accept()
    token = await receive_token(socket)
    if not token:
        with suppress(WebSocketDisconnect, RuntimeError):
            await socket.close(status.WS_1008_POLICY_VIOLATION)
        return
    async with asyncio.TaskGroup() as tasks:
        forwarder = tasks.create_task(forward_events_and_close(socket, token))
        # The client has nothing more to say, so this returns when the socket closes.
        await socket.receive()
        forwarder.cancel()
