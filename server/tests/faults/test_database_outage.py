from contextlib import contextmanager, suppress

from tests.support.api import describe_error, run_concurrently
from tests.support.orders import build_order_body
from tests.support.organisation import request_sign_in
from tests.support.waiting import wait_until

UNAVAILABLE = (503, "unavailable")


@contextmanager
def stop_database(cluster):
    cluster.stop("immediate")
    try:
        yield
    finally:
        cluster.start()


def send_each_kind_of_request(api, dealer, product):
    responses = run_concurrently(
        lambda: api.request("GET", "/health"),
        lambda: request_sign_in(api, "admin", "any-password"),
        lambda: dealer.request("GET", "/orders"),
        lambda: dealer.request("POST", "/orders", build_order_body(product, 1)),
    )
    return {describe_error(response) for response in responses}


def test_requests_get_503_while_the_database_is_down(api, cluster, dealer, product):
    with stop_database(cluster):
        assert send_each_kind_of_request(api, dealer, product) == {UNAVAILABLE}


def test_burst_does_not_wait_for_the_pool_while_the_database_is_down(api, cluster, servers):
    log_path = servers[0].log_path
    earlier_length = len(log_path.read_text())

    def read_new_log():
        return log_path.read_text()[earlier_length:]

    with stop_database(cluster):
        wait_until(lambda: read_new_log().count("push_listener_disconnected") >= 2)
        responses = run_concurrently(*[lambda: api.request("GET", "/health")] * 40)

    assert {describe_error(response) for response in responses} == {UNAVAILABLE}
    assert "TimeoutError" not in read_new_log()


def test_requests_get_503_while_the_database_hangs(api, cluster, dealer, product):
    with cluster.suspend_processes():
        assert send_each_kind_of_request(api, dealer, product) == {UNAVAILABLE}


def test_open_socket_gets_pushes_again_after_a_restart(company, cluster, servers, dealer, product):
    with servers[1].open_socket(company.salesperson) as receive_frame:
        with stop_database(cluster):
            pass

        def is_new_review_pushed():
            dealer.request("POST", "/orders", build_order_body(product, 120))
            with suppress(TimeoutError):
                return receive_frame(timeout=0.5)["type"] == "message"

        assert wait_until(is_new_review_pushed)
