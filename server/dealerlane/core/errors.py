"""Errors that reach the client. The app words them from `code` and `params`."""

from decimal import Decimal
from typing import Any

from pydantic import Field

from dealerlane.core.money import format_money
from dealerlane.core.schemas import ApiModel


class FieldErrorOutput(ApiModel):
    code: str
    params: dict[str, Any] = Field(default_factory=dict)


class ErrorOutput(ApiModel):
    code: str
    message: str
    params: dict[str, Any]
    field_errors: dict[str, FieldErrorOutput]


def format_params(params: dict[str, Any] | None) -> dict[str, Any]:
    return {
        name: format_money(value) if isinstance(value, Decimal) else value
        for name, value in (params or {}).items()
    }


class ApiError(Exception):
    """`field` is the JSON path (such as `lines.0.qty`) beside which the app shows the error."""

    status_code = 500

    def __init__(
        self,
        code: str,
        message: str,
        params: dict[str, Any] | None = None,
        *,
        field: str | None = None,
    ) -> None:
        super().__init__(message)
        params = format_params(params)
        field_errors = {field: FieldErrorOutput(code=code, params=params)} if field else {}
        self.output = ErrorOutput(
            code=code, message=message, params=params, field_errors=field_errors
        )


class UnauthenticatedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NoPermissionError(ForbiddenError):
    def __init__(self, message: str, *, field: str | None = None) -> None:
        super().__init__("noPermission", message, field=field)


class NotFoundError(ApiError):
    status_code = 404

    def __init__(self, model: type, record_id: object, *, field: str | None = None) -> None:
        super().__init__("notFound", f"{model.__name__} id={record_id} was not found", field=field)


class ConflictError(ApiError):
    status_code = 409


class WrongStateError(ConflictError):
    def __init__(self, message: str) -> None:
        super().__init__("wrongState", message)


class BodyTooLargeError(ApiError):
    status_code = 413


class InvalidInputError(ApiError):
    status_code = 422


class RateLimitedError(ApiError):
    status_code = 429


class UnavailableError(ApiError):
    status_code = 503
