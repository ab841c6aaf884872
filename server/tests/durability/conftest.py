"""Stops a transaction at an exact point, so that a test can interrupt its process there."""

from contextlib import contextmanager

import pytest
from sqlalchemy import text

from dev.processes import APPLICATION_NAME, WAIT_TIMEOUT_SEC, wait_until

PAUSE_LOCK_KEY = 1
CREATE_PAUSE_FUNCTION = f"""
    CREATE FUNCTION pause_write() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN PERFORM pg_advisory_xact_lock_shared({PAUSE_LOCK_KEY}); RETURN NULL; END'
"""
CREATE_PAUSE_TRIGGER = """
    CREATE CONSTRAINT TRIGGER pause_write AFTER INSERT OR UPDATE ON {table_name}
    INITIALLY {timing} FOR EACH ROW EXECUTE FUNCTION pause_write()
"""
CHILD_CONNECTIONS = f"""
    pg_stat_activity WHERE datname = current_database() AND application_name = '{APPLICATION_NAME}'
"""


@pytest.fixture
def run_sql(engine, session):
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(f"SET lock_timeout = '{WAIT_TIMEOUT_SEC}s'"))
        yield lambda statement: connection.execute(text(statement))


@pytest.fixture
def terminate_connections(run_sql):
    """Terminates the child processes' connections to the test database, and no others."""
    return lambda: run_sql(f"SELECT pg_terminate_backend(pid, 30000) FROM {CHILD_CONNECTIONS}")


@pytest.fixture
def wait_until_paused(run_sql):
    query = f"SELECT count(*) FROM {CHILD_CONNECTIONS} AND wait_event = 'advisory'"
    return lambda writer_count: wait_until(lambda: run_sql(query).scalar() == writer_count)


@pytest.fixture(params=["IMMEDIATE", "DEFERRED"], ids=["before_commit", "during_commit"])
def pause_writes(request, run_sql):
    """A commit that is paused still completes after its client is killed, but is never reported."""

    @contextmanager
    def pause_writes(tables):
        run_sql(f"SELECT pg_advisory_lock({PAUSE_LOCK_KEY})")
        run_sql(CREATE_PAUSE_FUNCTION)
        for table in tables:
            run_sql(
                CREATE_PAUSE_TRIGGER.format(table_name=table.__tablename__, timing=request.param)
            )
        try:
            yield
        finally:
            run_sql(f"SELECT pg_advisory_unlock({PAUSE_LOCK_KEY})")
            # Taking the lock again waits for the paused transactions to end.
            run_sql(f"SELECT pg_advisory_xact_lock({PAUSE_LOCK_KEY})")
            run_sql("DROP FUNCTION pause_write CASCADE")

    return pause_writes
