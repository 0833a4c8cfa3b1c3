import pytest

from dealerlane.finance.ledger_check import find_ledger_differences
from tests.support.order_stream import OrderStream
from tests.support.waiting import wait_until

CONFIRMATIONS = "SELECT order_id::text FROM order_event WHERE kind = 'confirmed' ORDER BY order_id"


def assert_written_exactly_once(api, stream):
    expected_rows = sorted((order["id"],) for order in stream.acknowledged_orders)
    assert api.execute_sql("SELECT id::text FROM sales_order ORDER BY id") == expected_rows
    assert api.execute_sql(CONFIRMATIONS) == expected_rows
    assert api.execute_sql("SELECT sum(outstanding) FROM dealer") == [(100 * len(expected_rows),)]
    assert api.run_in_transaction(find_ledger_differences) == []


def test_killed_worker_loses_and_repeats_no_write(api, company, servers, start_servers):
    (killed_server,) = start_servers(1)
    stream = OrderStream(company, [killed_server, servers[0]])

    with stream.run_clients():
        killed_server.kill()

    assert_written_exactly_once(api, stream)


@pytest.mark.parametrize("mode", ["fast", "immediate"])
def test_database_restart_loses_and_repeats_no_write(api, company, servers, cluster, mode):
    stream = OrderStream(company, servers)

    with stream.run_clients():
        cluster.stop(mode)
        wait_until(lambda: stream.failure_count)
        cluster.start()

    assert_written_exactly_once(api, stream)
