"""Turns the database errors that a client can act on into API errors."""

from collections.abc import Iterator
from contextlib import contextmanager

import asyncpg
from sqlalchemy import exc
from sqlmodel import SQLModel

from dealerlane.core.errors import ApiError, ConflictError, InvalidInputError, UnavailableError

# SQLSTATE classes: connection, authorisation, missing database, transaction rollback (deadlock),
# resources, operator intervention.
TRANSIENT_SQLSTATE_CLASSES = ("08", "28", "3D", "40", "53", "57")
# Lock timeout, idle-in-transaction timeout, and a write to a standby during a failover.
TRANSIENT_SQLSTATES = ("55P03", "25P03", "25006")
CONNECTION_ERRORS = (asyncpg.ClientConfigurationError, asyncpg.InternalClientError, OSError)
DATABASE_ERRORS = (
    exc.DBAPIError,
    exc.TimeoutError,
    asyncpg.PostgresError,
    asyncpg.InterfaceError,
    *CONNECTION_ERRORS,
)


def get_driver_error(error: BaseException | None) -> BaseException | None:
    """Return the asyncpg error that SQLAlchemy wrapped, or else `error` itself."""
    return error.orig.__cause__ if isinstance(error, exc.DBAPIError) and error.orig else error


def describe_unique_violation(index_name: str) -> ConflictError:
    indexes = (index for table in SQLModel.metadata.tables.values() for index in table.indexes)
    info = next((index.info for index in indexes if index.name == index_name), {})
    message = info.get("message") or f"Value is not unique in {index_name}"
    return ConflictError(info.get("code", "duplicate"), message, field=info.get("field"))


def describe_database_error(error: Exception) -> ApiError | None:
    """Return None for an error that indicates a defect in this server."""
    is_wrapped = isinstance(error, exc.DBAPIError)
    cause = get_driver_error(error)
    if isinstance(cause, asyncpg.UniqueViolationError):
        return describe_unique_violation(cause.constraint_name or "")
    if isinstance(cause, asyncpg.DataError):
        return InvalidInputError("invalidInput", "A value is outside the range of its column")
    sqlstate = getattr(cause, "sqlstate", "")
    is_transient = sqlstate in TRANSIENT_SQLSTATES or sqlstate[:2] in TRANSIENT_SQLSTATE_CLASSES
    is_lost = getattr(error, "connection_invalidated", False)
    if is_transient or is_lost or not is_wrapped or isinstance(cause, CONNECTION_ERRORS):
        return UnavailableError("unavailable", "The database is unavailable; retry the request")
    return None


@contextmanager
def translate_database_errors() -> Iterator[None]:
    try:
        yield
    except DATABASE_ERRORS as error:
        if api_error := describe_database_error(error):
            raise api_error from error
        raise
