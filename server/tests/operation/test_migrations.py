"""Migrates a database with rows from revision 0003, the first complete schema, to the newest."""

import asyncio
import json
from decimal import Decimal
from pathlib import Path

import asyncpg
import pytest

from dev.create_database import create_database
from tests.support.server_process import run_module

ROWS_SQL = (Path(__file__).parent / "revision_0003.sql").read_text()
TABLE_NAMES = [line.split()[2] for line in ROWS_SQL.splitlines() if line.startswith("INSERT")]
# The dump's order ignores the foreign keys that form a cycle.
DEFER_FOREIGN_KEYS = """
    SELECT string_agg(format('ALTER TABLE %s ALTER CONSTRAINT %I DEFERRABLE', conrelid::regclass,
        conname), ';') FROM pg_constraint WHERE contype = 'f'
"""


def call_database(url, method_name, sql):
    async def call_and_close():
        connection = await asyncpg.connect(url)
        try:
            return await getattr(connection, method_name)(sql)
        finally:
            await connection.close()

    return asyncio.run(call_and_close())


def fetch_tuples(url, sql):
    return [tuple(row) for row in call_database(url, "fetch", sql)]


def fetch_table(url, table_name):
    rows = fetch_tuples(url, f"SELECT to_jsonb(t) FROM {table_name} AS t")
    return [json.loads(text, parse_float=Decimal) for (text,) in rows]


@pytest.fixture(scope="module")
def url(database_url):
    return f"{database_url}_migrated"


@pytest.fixture(scope="module", autouse=True)
def old_tables(url):
    """The rows before the migration, by table name."""
    asyncio.run(create_database(url, should_replace=True))
    assert run_module("alembic", "upgrade", "0003", DATABASE_URL=url)[0] == 0
    call_database(url, "execute", call_database(url, "fetchval", DEFER_FOREIGN_KEYS))
    call_database(url, "execute", f"SET CONSTRAINTS ALL DEFERRED; {ROWS_SQL}")
    tables = {name: fetch_table(url, name) for name in TABLE_NAMES}
    assert run_module("dealerlane.cli", "migrate", DATABASE_URL=url) == (0, "")
    return tables


def test_every_row_keeps_its_values(url, old_tables):
    for name, old_rows in old_tables.items():
        rows = [{column: row[column] for column in old_rows[0]} for row in fetch_table(url, name)]

        assert sorted(rows, key=str) == sorted(old_rows, key=str)


def test_ledger_check_passes(url):
    assert run_module("dealerlane.cli", "check-ledger", DATABASE_URL=url) == (0, "")


def test_sales_fall_in_the_months_of_the_business_time_zone(url):
    rows = fetch_tuples(url, "SELECT month, amount, order_count FROM monthly_sales ORDER BY month")

    assert rows == [("2026-12", 600, 1), ("2027-01", 20000, 1)]


def test_billing_leaves_out_the_voided_receipt(url):
    rows = fetch_tuples(url, "SELECT month, invoiced, receipt_count, received FROM monthly_billing")

    assert rows == [("2026-12", 600, 1, 150)]


def test_only_the_shipped_order_is_returnable(url):
    assert fetch_tuples(url, "SELECT status FROM sales_order WHERE is_returnable") == [("shipped",)]


def test_unpaid_invoice_is_linked_to_its_debt(url):
    sql = """
        SELECT open_debt.amount FROM open_debt
        JOIN invoice ON (id, document_date) = (reference_id, entry_date)
    """

    assert fetch_tuples(url, sql) == [(450,)]
