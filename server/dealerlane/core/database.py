from collections.abc import Mapping, Sequence
from typing import Any

import asyncpg
from sqlalchemy import Select, insert
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from dealerlane.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10

Session = AsyncSession
Row = dict[str, Any]
AnySelect = Select[*tuple[Any, ...]]


async def connect_database() -> "asyncpg.Connection[asyncpg.Record]":
    # JIT compilation takes longer than any of this server's queries.
    return await asyncpg.connect(
        get_settings().database_url, timeout=CONNECT_TIMEOUT_SECONDS, server_settings={"jit": "off"}
    )


def create_engine(pool_size: int) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=connect_database,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


class Database:
    """The connection pools of one server process."""

    def __init__(self) -> None:
        self._engine = create_engine(get_settings().database_pool_size)
        self._autocommit_engine = self._engine.execution_options(isolation_level="AUTOCOMMIT")
        # A request counts an attempt while it holds a connection: one shared pool could deadlock.
        self.rate_limit_engine = create_engine(pool_size=2)

    def create_session(self) -> Session:
        return Session(self._engine, expire_on_commit=False)

    def create_read_session(self) -> Session:
        """Skip BEGIN and ROLLBACK, which add nothing to READ COMMITTED reads."""
        return Session(self._autocommit_engine)

    async def close_connections(self) -> None:
        await self._engine.dispose()
        await self.rate_limit_engine.dispose()


async def fetch_rows(
    session: Session, statement: AnySelect, params: Mapping[str, Any] | None = None
) -> list[Row]:
    """Return rows keyed by column name, for output schemas to validate."""
    result = await session.exec(statement, params=params)  # type: ignore[call-overload]
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_row(
    session: Session, statement: AnySelect, params: Mapping[str, Any] | None = None
) -> Row | None:
    rows = await fetch_rows(session, statement, params)
    return rows[0] if rows else None


async def save_records(session: Session, *records: SQLModel) -> None:
    """Write at once: tables declare no relationships, so a later flush could misorder inserts."""
    session.add_all(records)
    await session.flush()


async def insert_rows(session: Session, model: type[SQLModel], rows: Sequence[Row]) -> None:
    if rows:
        await session.exec(insert(model), params=rows, execution_options={"render_nulls": True})
