"""Sums and counts that stay quick as tables grow.

A stored total is a table whose primary key names a group, and whose other columns are its sums.
"""

from collections.abc import Sequence
from functools import cache
from typing import Any

from sqlalchemy import Label, SQLColumnExpression, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlmodel import SQLModel

from dealerlane.core.database import AnySelect, Row, Session, execute_statement
from dealerlane.core.tables import get_columns

# The app shows "99+" from here, so counting further would be wasted work.
MAX_COUNT = 100


def select_capped_count(rows: AnySelect, name: str) -> Label[int]:
    return select(func.count()).select_from(rows.limit(MAX_COUNT).subquery()).label(name)


def sum_column(column: SQLColumnExpression[Any], name: str) -> Label[Any]:
    return func.coalesce(func.sum(column), 0).label(name)


@cache
def build_upsert(model: type[SQLModel]) -> Insert:
    statement, columns = insert(model), get_columns(model)
    return statement.on_conflict_do_update(
        index_elements=[column for column in columns if column.primary_key],
        set_={
            column: column + statement.excluded[column.name]
            for column in columns
            if not column.primary_key
        },
    )


async def add_to_totals(session: Session, model: type[SQLModel], changes: Sequence[Row]) -> None:
    """Add each of `changes` to the row with its primary key. A missing row starts from zero."""
    if changes:
        await execute_statement(session, build_upsert(model), changes)
