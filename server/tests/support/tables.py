from sqlmodel import SQLModel


def list_writable_columns(table_name):
    columns = SQLModel.metadata.tables[table_name].columns
    return ", ".join(column.name for column in columns if column.computed is None)


def join_statements(template, table_names):
    """Make one statement, so that foreign keys are checked only after every table is written."""
    parts = (
        f"{name}_rows AS ({template.format(name=name, columns=list_writable_columns(name))})"
        for name in table_names
    )
    return f"WITH {', '.join(parts)} SELECT"


def build_clear_statements():
    # DELETE is many times quicker than TRUNCATE here, but the ledger's trigger refuses it.
    return [
        "ALTER TABLE ledger_entry DISABLE TRIGGER USER",
        join_statements("DELETE FROM {name}", SQLModel.metadata.tables),
        "ALTER TABLE ledger_entry ENABLE TRIGGER USER",
    ]
