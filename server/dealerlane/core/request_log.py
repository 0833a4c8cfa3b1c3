"""One JSON log line a request, with its id. Headers, queries and bodies are never logged."""

import logging
import secrets
import time
import traceback

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import ExcInfo

from dealerlane.core.error_responses import build_error_response
from dealerlane.core.errors import ApiError

logger = structlog.get_logger()


def format_exception(exc_info: ExcInfo) -> str:
    """Leave out the messages: PostgreSQL's and Pydantic's quote values, such as a password hash."""
    error: BaseException | None = exc_info[1]
    lines = []
    while error:
        details = [getattr(error, name, None) for name in ("sqlstate", "constraint_name")]
        lines.append(" ".join(filter(None, [type(error).__name__, *details])) + "\n")
        lines += traceback.format_tb(error.__traceback__)
        for member in getattr(error, "exceptions", ()):
            lines.append(format_exception((type(member), member, member.__traceback__)))
        error = error.__cause__
    return "".join(lines)


def is_above_debug_level(record: logging.LogRecord) -> bool:
    return record.levelno > logging.DEBUG


def configure_logging() -> None:
    # Uvicorn's access log repeats ours, and adds the query strings.
    logging.getLogger("uvicorn.access").handlers.clear()
    # At debug level Uvicorn logs WebSocket frames, and a socket's first frame holds a token.
    logging.getLogger("uvicorn.error").addFilter(is_above_debug_level)
    structlog.configure(
        processors=[
            structlog.contextvars.merge_contextvars,
            structlog.processors.add_log_level,
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.processors.ExceptionRenderer(format_exception),
            structlog.processors.JSONRenderer(),
        ],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )


class RequestLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        request_id = secrets.token_hex(8)
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status_code = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                message["headers"].append((b"x-request-id", request_id.encode()))
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("request_failed")
            if status_code is None:
                error = ApiError("internalError", f"Request failed; see request_id={request_id}")
                await build_error_response(error)(scope, receive, send_with_request_id)

        logger.info(
            "request",
            method=scope["method"],
            path=scope["path"],
            status=status_code,
            duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
        )
