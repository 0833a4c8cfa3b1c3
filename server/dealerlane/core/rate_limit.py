"""Fixed-window counters in PostgreSQL, shared by all server processes."""

import hashlib
import math
from dataclasses import dataclass
from datetime import datetime, timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network

from fastapi import Request
from sqlalchemy import case, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import Field, SQLModel, col

from dealerlane.core.clock import get_current_time
from dealerlane.core.database import Database
from dealerlane.core.errors import RateLimitedError


class RateLimitCounter(SQLModel, table=True):
    __tablename__ = "rate_limit_counter"

    key_hash: bytes = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta

    def hash_key(self, subject: str) -> bytes:
        return hashlib.sha256(f"{self.name} {subject}".encode()).digest()


def get_client_address(request: Request) -> str:
    """An IPv6 client counts as its /64 network, in which it can take any address."""
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except AddressValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


async def count_attempt(database: Database, limit: RateLimit, subject: str) -> None:
    """Count an attempt in its own transaction, so that it counts even if the request fails."""
    now = get_current_time()
    attempt_count, expires_at = RateLimitCounter.attempt_count, col(RateLimitCounter.expires_at)
    is_expired = expires_at <= now
    statement = (
        insert(RateLimitCounter)
        .values(key_hash=limit.hash_key(subject), attempt_count=1, expires_at=now + limit.window)
        .on_conflict_do_update(
            index_elements=["key_hash"],
            set_={
                "attempt_count": case((is_expired, 1), else_=attempt_count + 1),
                "expires_at": case((is_expired, now + limit.window), else_=expires_at),
            },
        )
        .returning(col(attempt_count), expires_at)
    )
    async with database.rate_limit_engine.begin() as connection:
        counter = (await connection.execute(statement)).one()
    if counter.attempt_count > limit.max_attempt_count:
        raise RateLimitedError(
            "rateLimited",
            f"{limit.name} exceeds max_attempt_count={limit.max_attempt_count}",
            {"retryAfterSeconds": math.ceil((counter.expires_at - now).total_seconds())},
        )


async def refund_attempt(database: Database, limit: RateLimit, subject: str) -> None:
    """Take back a successful attempt. Counting first keeps parallel guesses within the limit."""
    async with database.rate_limit_engine.begin() as connection:
        await connection.execute(
            update(RateLimitCounter)
            .where(col(RateLimitCounter.key_hash) == limit.hash_key(subject))
            .values(attempt_count=RateLimitCounter.attempt_count - 1)
        )
