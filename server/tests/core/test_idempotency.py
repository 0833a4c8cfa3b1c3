from tests.support.api import describe_error, run_concurrently
from tests.support.orders import build_order_body

KEY = {"Idempotency-Key": "key-1"}


def test_retry_returns_the_first_order(company, dealer, product):
    body = build_order_body(product, 30)
    first_response = dealer.request("POST", "/orders", body, KEY)

    second_response = dealer.request("POST", "/orders", body, KEY)

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())
    assert company.get_outstanding(dealer) == "3000.00"


def test_concurrent_repeats_make_one_order(dealer, product):
    body = build_order_body(product, 30)

    responses = run_concurrently(*[lambda: dealer.request("POST", "/orders", body, KEY)] * 4)

    (order,) = dealer.list_items("/orders")
    assert {response.json()["id"] for response in responses} == {order["id"]}


def test_key_with_another_body_is_refused(dealer, product):
    dealer.request("POST", "/orders", build_order_body(product, 1), KEY)

    response = dealer.request("POST", "/orders", build_order_body(product, 2), KEY)

    assert describe_error(response) == (409, "idempotencyKeyReused")


def test_key_with_another_body_reports_the_first_result(dealer, product):
    order = dealer.request("POST", "/orders", build_order_body(product, 1), KEY).json()

    response = dealer.request("POST", "/orders", build_order_body(product, 2), KEY)

    assert response.json()["params"]["result"] == order


def test_key_belongs_to_one_user(company, dealer, product):
    other_dealer = company.create_dealer()
    dealer.request("POST", "/orders", build_order_body(product, 1), KEY)

    response = other_dealer.request("POST", "/orders", build_order_body(product, 1), KEY)

    assert response.json()["dealerId"] == other_dealer.dealer_id


def test_refused_request_does_not_use_up_its_key(dealer, product):
    dealer.request("POST", "/orders", build_order_body(product, 1, expectedTotal="1"), KEY)

    response = dealer.request("POST", "/orders", build_order_body(product, 1), KEY)

    assert response.status_code == 201


def test_stored_result_holds_no_password(api, company):
    response = company.admin.request("POST", "/users", company.build_user_body("finance"), KEY)

    ((stored_body,),) = api.execute_sql("SELECT response_body FROM idempotency_key")

    assert response.json()["temporaryPassword"].encode() not in stored_body
