import json
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import Any

import asyncpg
from sqlalchemy import (
    ColumnElement,
    CursorResult,
    Dialect,
    Executable,
    Label,
    Select,
    SQLColumnExpression,
    Text,
    TypeDecorator,
    any_,
    cast,
    func,
    insert,
    orm,
    select,
)
from sqlalchemy.ext.asyncio import AsyncEngine, create_async_engine
from sqlmodel import SQLModel
from sqlmodel.ext.asyncio.session import AsyncSession

from dealerlane.core.fair_pool import FairPool
from dealerlane.core.settings import get_settings

CONNECT_TIMEOUT_SECONDS = 3
POOL_TIMEOUT_SECONDS = 10
# Below the app's 15 seconds, so that the app receives the 503.
REQUEST_TIMEOUT_SECONDS = 12
PLANNER_SETTINGS = {
    # JIT compilation and starting parallel workers each take longer than this server's queries.
    "jit": "off",
    "max_parallel_workers_per_gather": "0",
    # The default describes a rotating disk, and prefers reading a whole table to an index.
    "random_page_cost": "1.1",
}
# PostgreSQL enforces these itself, so they also free the locks of a process that hangs.
REQUEST_LIMITS = {
    "lock_timeout": "5s",
    "statement_timeout": f"{REQUEST_TIMEOUT_SECONDS}s",
    "idle_in_transaction_session_timeout": f"{REQUEST_TIMEOUT_SECONDS}s",
}

Session = AsyncSession
Row = dict[str, Any]
AnySelect = Select[*tuple[Any, ...]]


class Connection(asyncpg.Connection):
    async def close(self, *, timeout: float | None = None) -> None:  # noqa: ASYNC109
        """Close without waiting for PostgreSQL's reply, which never comes while it hangs."""
        self.terminate()


async def connect_database(**server_settings: str) -> Connection:
    return await asyncpg.connect(
        get_settings().database_url,
        timeout=CONNECT_TIMEOUT_SECONDS,
        connection_class=Connection,
        server_settings=PLANNER_SETTINGS | server_settings,
    )


def create_engine(pool_size: int, **server_settings: str) -> AsyncEngine:
    return create_async_engine(
        "postgresql+asyncpg://",
        async_creator=lambda: connect_database(**server_settings),
        poolclass=FairPool,
        pool_size=pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
    )


class Database:
    """The connection pools of one server process."""

    def __init__(self, **server_settings: str) -> None:
        self._engine = create_engine(get_settings().database_pool_size, **server_settings)
        self._autocommit_engine = self._engine.execution_options(isolation_level="AUTOCOMMIT")
        # A request counts an attempt while it holds a connection: one shared pool could deadlock.
        self.rate_limit_engine = create_engine(pool_size=2, **server_settings)
        # The push listener, which is always connected or reconnecting, keeps this current.
        self.is_reachable = True

    def check_reachable(self) -> None:
        """Fail before the pool's queue, where a failed connection attempt wakes no waiter."""
        if not self.is_reachable:
            raise ConnectionError("The last attempt to connect to the database failed")

    def create_session(self) -> Session:
        self.check_reachable()
        return Session(self._engine, expire_on_commit=False)

    def create_read_session(self) -> Session:
        """Skip BEGIN and ROLLBACK, which add nothing to READ COMMITTED reads."""
        self.check_reachable()
        return Session(self._autocommit_engine)

    async def close_connections(self) -> None:
        await self._engine.dispose()
        await self.rate_limit_engine.dispose()


def build_array_filter(column: SQLColumnExpression[Any], values: AnySelect) -> ColumnElement[bool]:
    """Like IN, but PostgreSQL reads `values` once, and looks them up in an index on `column`."""
    return column == any_(func.array(values.correlate(None).scalar_subquery()))


async def execute_statement(
    session: Session, statement: Executable, params: Mapping[str, Any] | Sequence[Row] | None = None
) -> CursorResult[*tuple[Any, ...]]:
    """Run a statement that loads and changes no record object, without the ORM's overhead."""

    def flush_and_execute(sync_session: orm.Session) -> CursorResult[*tuple[Any, ...]]:
        sync_session.flush()
        return sync_session.connection().execute(statement, params)

    return await session.run_sync(flush_and_execute)


async def fetch_rows(
    session: Session, statement: AnySelect, params: Mapping[str, Any] | None = None
) -> list[Row]:
    """Return rows keyed by column name, for output schemas to validate."""
    result = await execute_statement(session, statement, params)
    column_names = list(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def fetch_row(
    session: Session, statement: AnySelect, params: Mapping[str, Any] | None = None
) -> Row | None:
    rows = await fetch_rows(session, statement, params)
    return rows[0] if rows else None


class JsonRows(TypeDecorator[list[Row]]):
    impl = Text
    cache_ok = True

    def process_result_value(self, value: str | None, _dialect: Dialect) -> list[Row]:
        rows: list[Row] = json.loads(value or "[]", parse_float=Decimal)
        return rows


def select_nested_rows(statement: AnySelect, name: str) -> Label[list[Row]]:
    """Return the rows of `statement` as one column, which spares a round trip.

    Amounts stay exact. Ids and times arrive as text, for an output schema to parse.
    """
    rows = func.json_agg(statement.subquery().table_valued())
    return select(cast(rows, JsonRows)).label(name)


async def save_records(session: Session, *records: SQLModel) -> None:
    """Write at once: tables declare no relationships, so a later flush could misorder inserts."""
    session.add_all(records)
    await session.flush()


async def insert_rows(session: Session, model: type[SQLModel], rows: Sequence[Row]) -> None:
    if rows:
        await execute_statement(session, insert(model), rows)
