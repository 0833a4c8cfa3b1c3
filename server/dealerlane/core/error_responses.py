"""Gives every failure the same JSON shape."""

from typing import Any

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from dealerlane.core.database_errors import get_driver_error
from dealerlane.core.errors import (
    ApiError,
    FieldErrorOutput,
    InvalidInputError,
    UnavailableError,
    format_params,
)

logger = structlog.get_logger()

# Pydantic's error type -> our code, and the name of the limit in its context and in our params.
LIMIT_ERRORS = {
    "string_too_short": ("tooShort", "min_length", "min"),
    "string_too_long": ("tooLong", "max_length", "max"),
    "too_short": ("tooShort", "min_length", "min"),
    "too_long": ("tooLong", "max_length", "max"),
    "greater_than_equal": ("tooSmall", "ge", "min"),
    "less_than_equal": ("tooLarge", "le", "max"),
}
HTTP_ERROR_CODES = {404: "notFound", 405: "notFound", 413: "bodyTooLarge"}
MAX_REPORTED_FIELD_COUNT = 50


def describe_field_error(error: dict[str, Any]) -> FieldErrorOutput:
    error_type: str = error["type"]
    if error_type in LIMIT_ERRORS:
        code, context_key, param_name = LIMIT_ERRORS[error_type]
        limit = error["ctx"][context_key]
        if code == "tooShort" and limit == 1:
            return FieldErrorOutput(code="required")
        return FieldErrorOutput(code=code, params=format_params({param_name: limit}))
    if error_type == "missing" or error.get("input") is None:
        return FieldErrorOutput(code="required")
    if error_type.startswith("date_"):
        return FieldErrorOutput(code="invalidDate")
    # Our validators raise camelCase codes; Pydantic's own are snake_case or one lower-case word.
    return FieldErrorOutput(code="invalid" if error_type.islower() else error_type)


def format_field_path(error: dict[str, Any]) -> str:
    path = ".".join(str(part) for part in error["loc"][1:]) or "body"
    return "body" if error["type"] == "json_invalid" else path[:100]


def build_error_response(error: ApiError, status_code: int | None = None) -> Response:
    content = error.output.model_dump_json()
    return Response(content, status_code or error.status_code, media_type="application/json")


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> Response:
        if isinstance(error, UnavailableError):
            cause = get_driver_error(error.__cause__)
            logger.warning("database_unavailable", cause=type(cause).__name__)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> Response:
        errors = {format_field_path(e): e for e in error.errors()[:MAX_REPORTED_FIELD_COUNT]}
        message = "; ".join(f"{path}: {detail['msg']}" for path, detail in errors.items())
        api_error = InvalidInputError("invalidInput", message)
        api_error.output.field_errors = {
            path: describe_field_error(detail) for path, detail in errors.items()
        }
        return build_error_response(api_error)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(_: Request, __: ClientDisconnect) -> Response:
        return build_error_response(ApiError("invalidInput", "Body is incomplete"), 400)

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> Response:
        code = HTTP_ERROR_CODES.get(error.status_code, "invalidInput")
        return build_error_response(ApiError(code, error.detail), error.status_code)
