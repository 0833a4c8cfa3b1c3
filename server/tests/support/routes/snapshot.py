"""Keeps a copy of every table in another schema, so that each request starts from the same rows."""

from sqlmodel import SQLModel

from tests.support.tables import build_clear_statements, join_statements

# Counters commit apart from their request, so they are cleared rather than compared.
TABLE_NAMES = [name for name in SQLModel.metadata.tables if name != "rate_limit_counter"]
TABLE_TEXTS = " UNION ALL ".join(
    f"SELECT '{name}', string_agg(t::text, ' ' ORDER BY t::text) FROM {name} AS t"
    for name in TABLE_NAMES
)


def dump_tables(api):
    """Return each table's rows as one text."""
    return dict(api.execute_sql(f"WITH cleared AS (DELETE FROM rate_limit_counter) {TABLE_TEXTS}"))


class Snapshot:
    def __init__(self, api):
        self.api = api
        self.table_texts = dump_tables(api)
        api.execute_sql("CREATE SCHEMA snapshot")
        for name in TABLE_NAMES:
            api.execute_sql(f"CREATE TABLE snapshot.{name} AS TABLE {name}")

    def list_changed_tables(self):
        table_texts = dump_tables(self.api)
        return [name for name in TABLE_NAMES if table_texts[name] != self.table_texts[name]]

    def restore_tables(self):
        """Return the names of the tables that had changed."""
        changed_tables = self.list_changed_tables()
        if changed_tables:
            restore = join_statements(
                "INSERT INTO {name} ({columns}) SELECT {columns} FROM snapshot.{name}", TABLE_NAMES
            )
            self.api.execute_statements([*build_clear_statements(), restore])
        return changed_tables
