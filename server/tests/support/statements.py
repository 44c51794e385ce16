from contextlib import contextmanager

from sqlalchemy import event


@contextmanager
def record_statements(engine):
    """Yield a list that receives the SQL and the parameters of each executed statement."""
    statements = []

    def append_statement(statement, parameters, **_):
        statements.append((statement, parameters))

    event.listen(engine.sync_engine, "before_cursor_execute", append_statement, named=True)
    try:
        yield statements
    finally:
        event.remove(engine.sync_engine, "before_cursor_execute", append_statement)
