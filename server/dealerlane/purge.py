"""Deletes expired rows. Every server process does it, and none waits for another or a request."""

import asyncio

import structlog
from sqlalchemy import ColumnElement, delete, inspect, select
from sqlmodel import SQLModel, col

from dealerlane.access_control.sessions import UserSession
from dealerlane.core.clock import get_current_time
from dealerlane.core.database import REQUEST_TIMEOUT_SECONDS, Database
from dealerlane.core.idempotency import IdempotencyKey
from dealerlane.core.rate_limit import RateLimitCounter
from dealerlane.returns.models import ReturnPhoto
from dealerlane.returns.photos import build_abandoned_photo_filter

logger = structlog.get_logger()

PURGE_INTERVAL_SECONDS = 3600
BATCH_SIZE = 500


async def delete_batch(
    database: Database, model: type[SQLModel], is_expired: ColumnElement[bool]
) -> int:
    (key,) = inspect(model, raiseerr=True).primary_key
    keys = select(key).where(is_expired).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    statement = delete(model).where(key.in_(keys)).execution_options(synchronize_session=False)
    async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS), database.create_session() as session:
        result = await session.exec(statement)
        await session.commit()
    return result.rowcount


async def purge_expired_rows(database: Database) -> None:
    now = get_current_time()
    filters: dict[type[SQLModel], ColumnElement[bool]] = {
        UserSession: col(UserSession.expires_at) < now,
        IdempotencyKey: col(IdempotencyKey.expires_at) < now,
        RateLimitCounter: col(RateLimitCounter.expires_at) < now,
        ReturnPhoto: build_abandoned_photo_filter(),
    }
    for model, is_expired in filters.items():
        while row_count := await delete_batch(database, model, is_expired):
            logger.info("rows_purged", table=model.__tablename__, row_count=row_count)


async def purge_periodically(database: Database) -> None:
    """Purge now and then at each interval, until cancelled."""
    while True:
        try:
            await purge_expired_rows(database)
        except Exception:
            logger.exception("purge_failed")
        await asyncio.sleep(PURGE_INTERVAL_SECONDS)
