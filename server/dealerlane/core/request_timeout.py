"""Answers 503 when a request outlasts its timeout, as it does when the database hangs."""

import asyncio

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from dealerlane.core.database import REQUEST_TIMEOUT_SECONDS
from dealerlane.core.error_responses import build_error_response
from dealerlane.core.errors import UnavailableError

logger = structlog.get_logger()


class RequestTimeoutMiddleware:
    """The timeout restarts with each part of the body, so a slow upload does not count."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        timeout = asyncio.timeout(REQUEST_TIMEOUT_SECONDS)

        async def receive_and_restart_timeout() -> Message:
            message = await receive()
            if not timeout.expired():
                timeout.reschedule(asyncio.get_running_loop().time() + REQUEST_TIMEOUT_SECONDS)
            return message

        async def stop_timeout_and_send(message: Message) -> None:
            if not timeout.expired():
                timeout.reschedule(None)
            await send(message)

        try:
            async with timeout:
                await self.app(scope, receive_and_restart_timeout, stop_timeout_and_send)
        except TimeoutError:
            logger.warning("request_timed_out")
            message = f"Request exceeded timeout_seconds={REQUEST_TIMEOUT_SECONDS}; retry it"
            error = UnavailableError("unavailable", message)
            await build_error_response(error)(scope, receive, send)
