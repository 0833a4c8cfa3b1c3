from sqlalchemy import Engine, event


def count_statements(operation):
    """Return the number of SQL statements that the server runs during `operation()`."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        operation()
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)
