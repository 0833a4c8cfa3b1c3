import re

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.orders import (
    build_change_body,
    build_lines,
    reload_order,
    request_change,
    submit_order,
)
from tests.support.shipments import build_shipment_body, request_shipment, ship_order


def test_first_shipment_marks_order_shipped(warehouse, order):
    ship_order(warehouse, order)

    assert reload_order(warehouse, order)["status"] == "shipped"


def test_partial_shipment_leaves_remainder(warehouse, order, product):
    ship_order(warehouse, order, (product, 6))

    reloaded = reload_order(warehouse, order)
    assert reloaded["isPartlyShipped"]
    assert (reloaded["lines"][0]["shippedQty"], reloaded["lines"][0]["remainingQty"]) == (6, 4)


def test_shipping_remainder_ends_partly_shipped(warehouse, order, product):
    ship_order(warehouse, order, (product, 6))
    ship_order(warehouse, order, (product, 4))

    assert not reload_order(warehouse, order)["isPartlyShipped"]


def test_each_line_counts_its_own_quantity(company, warehouse, dealer, product):
    other_product = company.create_product("25.50")
    order = submit_order(dealer, product, 10, lines=build_lines((product, 10), (other_product, 8)))

    ship_order(warehouse, order, (other_product, 3), (product, 7))

    assert [line["shippedQty"] for line in reload_order(dealer, order)["lines"]] == [7, 3]


def test_amount_uses_order_price_after_list_price_changes(company, warehouse, order, product):
    company.api.execute_sql("UPDATE product SET list_price = 150")

    assert ship_order(warehouse, order, (product, 6))["amount"] == "600.00"


def test_shipping_leaves_outstanding_unchanged(company, warehouse, dealer, order):
    ship_order(warehouse, order)

    assert company.get_outstanding(dealer) == "1000.00"


def test_shipment_gets_number(warehouse, order):
    assert re.fullmatch(r"SH-\d{6}-\d{4,}", ship_order(warehouse, order)["no"])


def test_pasted_tracking_number_is_normalized(warehouse, order):
    shipment = ship_order(warehouse, order, trackingNo=" ｓｆ１４ 0000\u200b 01 ")

    assert shipment["trackingNo"] == "SF14000001"


def test_quantity_past_remainder_is_refused_with_maximum(warehouse, order, product):
    ship_order(warehouse, order, (product, 6))

    response = request_shipment(warehouse, order, (product, 5))

    assert response.json()["fieldErrors"] == {
        "lines.0.qty": {"code": "exceedsRemaining", "params": {"max": 4}}
    }


def test_product_outside_order_is_refused(company, warehouse, order):
    response = request_shipment(warehouse, order, (company.create_product(), 1))

    assert get_field_error_code(response, "lines.0.productId") == "productNotInOrder"


def test_product_cannot_pass_limit_through_two_lines(warehouse, order, product):
    response = request_shipment(warehouse, order, (product, 6), (product, 6))

    assert get_field_error_code(response, "lines") == "duplicateProduct"


def test_simultaneous_shipments_never_pass_ordered_quantity(warehouse, order, product):
    responses = run_concurrently(*[lambda: request_shipment(warehouse, order, (product, 6))] * 4)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_retry_with_same_key_ships_once(warehouse, order, product):
    body = build_shipment_body(order, (product, 3))

    for _ in range(2):
        warehouse.request("POST", "/shipments", body, headers={"Idempotency-Key": "key"})

    assert reload_order(warehouse, order)["lines"][0]["shippedQty"] == 3


def test_nothing_ships_while_change_is_pending(warehouse, dealer, order, product):
    request_change(dealer, order, (product, 8))

    assert describe_error(request_shipment(warehouse, order)) == (409, "wrongState")


def test_order_awaiting_over_limit_review_does_not_ship(warehouse, dealer, product):
    order = submit_order(dealer, product, 101)

    assert describe_error(request_shipment(warehouse, order)) == (409, "wrongState")


def test_order_change_after_shipment_is_refused(warehouse, dealer, order, product):
    ship_order(warehouse, order, (product, 6))

    response = dealer.request("POST", "/order-changes", build_change_body(order, (product, 5)))

    assert describe_error(response) == (409, "wrongState")


def test_salesperson_cannot_ship(company, order):
    assert request_shipment(company.salesperson, order).status_code == 403


def test_dealer_gets_message_that_opens_shipment(warehouse, dealer, order):
    shipment = ship_order(warehouse, order)

    message = dealer.list_items("/messages")[0]
    assert (message["kind"], message["recordId"]) == ("orderShipped", shipment["id"])
