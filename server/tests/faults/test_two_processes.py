from functools import partial

from dealerlane.auth.router import ACCOUNT_SIGN_IN_LIMIT
from tests.support.api import run_concurrently
from tests.support.company import ADMIN_PASSWORD
from tests.support.orders import build_order_body, submit_order
from tests.support.organisation import request_sign_in


def submit_on_each(servers, dealer, body, headers=None):
    return run_concurrently(
        *(
            partial(server.connect_user(dealer).request, "POST", "/orders", body, headers)
            for server in servers
        )
    )


def test_review_started_on_one_is_pushed_by_the_other(company, servers, dealer, product):
    with servers[1].open_socket(company.salesperson) as receive_frame:
        order = submit_order(servers[0].connect_user(dealer), product, 120)

        assert receive_frame()["message"]["processId"] == order["processId"]


def test_sign_in_limit_counts_the_failures_on_both(company, servers):
    apis = [server.connect_user(company.api) for server in servers]
    for index in range(ACCOUNT_SIGN_IN_LIMIT.max_attempt_count):
        request_sign_in(apis[index % 2], "admin", "wrong-password")

    assert [request_sign_in(api, "admin", ADMIN_PASSWORD).status_code for api in apis] == [429, 429]


def test_key_sent_to_both_at_once_creates_one_order(servers, dealer, product):
    body, headers = build_order_body(product, 1), {"Idempotency-Key": "key"}

    responses = submit_on_each(servers * 2, dealer, body, headers)

    (order,) = dealer.list_items("/orders")
    assert [response.json()["id"] for response in responses] == [order["id"]] * 4


def test_credit_limit_holds_across_both(servers, dealer, product):
    responses = submit_on_each(servers, dealer, build_order_body(product, 60))

    assert {response.json()["status"] for response in responses} == {
        "confirmed",
        "overLimitPending",
    }
