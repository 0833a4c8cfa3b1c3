"""Forces requests into a chosen order by making them wait for a lock."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

from dealerlane.core.database import connect_database
from dealerlane.processes.reviewers import ORGANISATION_LOCK_ID
from tests.support.waiting import wait_until

LOCK_DEALERS = "SELECT FROM dealer FOR NO KEY UPDATE"
LOCK_ORGANISATION = f"SELECT pg_advisory_xact_lock({ORGANISATION_LOCK_ID})"
COUNT_WAITING_CONNECTIONS = """
    SELECT count(*) FROM pg_stat_activity
    WHERE datname = current_database() AND wait_event_type = 'Lock'
"""


@contextmanager
def hold_lock(api, lock_statement):
    connection = api.client.portal.call(connect_database)
    try:
        api.client.portal.call(connection.execute, f"BEGIN; {lock_statement}")
        yield
    finally:
        api.client.portal.call(connection.close)


def wait_for_lock_waiters(api, waiter_count):
    wait_until(lambda: api.execute_sql(COUNT_WAITING_CONNECTIONS)[0][0] >= waiter_count)


def run_behind_lock(api, lock_statement, *operations):
    """Start each operation once the previous one is waiting, then release the lock."""
    with ThreadPoolExecutor(len(operations)) as executor, hold_lock(api, lock_statement):
        futures = []
        for operation in operations:
            futures.append(executor.submit(operation))
            wait_for_lock_waiters(api, len(futures))
    return [future.result() for future in futures]
