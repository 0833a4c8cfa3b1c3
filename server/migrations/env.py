import asyncio
from typing import Any, Literal

from alembic import context
from sqlalchemy import Connection, Enum, func, select
from sqlmodel import AutoString, SQLModel
from sqlmodel.sql.sqltypes import UTCDateTime

import dealerlane.composition  # noqa: F401
from dealerlane.core.database import create_engine

MIGRATION_LOCK_ID = 2


def render_item(kind: str, item: Any, _context: Any) -> str | Literal[False]:
    """Write plain SQLAlchemy types, so that a migration does not depend on the models."""
    if kind == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    if kind == "type" and isinstance(item, AutoString):
        return "sa.String()"
    if kind == "type" and isinstance(item, UTCDateTime):
        return "sa.DateTime(timezone=True)"
    return False


def run_migrations(connection: Connection) -> None:
    # Hosts that upgrade at the same moment take turns.
    connection.execute(select(func.pg_advisory_xact_lock(MIGRATION_LOCK_ID)))
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    context.run_migrations()


async def migrate_in_transaction() -> None:
    engine = create_engine(pool_size=1)
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(migrate_in_transaction())
