"""Pages a table that grows without end, newest first.

PostgreSQL assumes that the matches of a search are spread evenly, so for a common term it reads
back from the newest row until the page is full. Document numbers hold dates and serials, so their
matches can all be years back. This reads back only so far, and then sorts the index's matches.
"""

from collections.abc import Sequence
from typing import Any

from sqlalchemy import SQLColumnExpression, select

from dealerlane.core.database import AnySelect, Row, Session
from dealerlane.core.paging import (
    PageQuery,
    decode_cursor,
    fetch_page,
    fetch_selected_page,
    plan_each_execution,
    select_page,
)

# For each row of a page. It fills the page where at least 0.2% of the table's rows match.
SCANNED_ROW_COUNT = 500


async def find_scan_limit(
    session: Session, query: PageQuery, sort_keys: Sequence[SQLColumnExpression[Any]]
) -> Any:
    """Return the first sort key's value at which the scan ends, or None if the table ends first."""
    key = sort_keys[0]
    keys = select(key).order_by(key.desc()).offset(SCANNED_ROW_COUNT * query.limit).limit(1)
    if query.cursor:
        keys = keys.where(key <= decode_cursor(query.cursor, sort_keys)[0])
    return await session.scalar(keys)


async def fetch_history_page(
    session: Session,
    statement: AnySelect,
    query: PageQuery,
    sort_keys: Sequence[SQLColumnExpression[Any]],
    *,
    has_period: bool = False,
) -> Row:
    """Like `fetch_page`. With `has_period`, `statement` itself bounds the first sort key."""
    is_bounded = has_period or not query.search
    scan_limit = None if is_bounded else await find_scan_limit(session, query, sort_keys)
    if scan_limit is None:
        return await fetch_page(session, statement, query, sort_keys, is_descending=True)

    async def fetch_matches(rows: AnySelect) -> Row:
        page = select_page(rows, sort_keys, is_descending=True, has_cursor=bool(query.cursor))
        return await fetch_selected_page(session, page, query, {})

    async with plan_each_execution(session):
        page = await fetch_matches(statement.where(sort_keys[0] >= scan_limit))
        if page["next_cursor"] is None:
            # No index has this order, so PostgreSQL must find all matches and sort them.
            page = await fetch_matches(statement.order_by(sort_keys[0].desc().nulls_last()))
    return page
