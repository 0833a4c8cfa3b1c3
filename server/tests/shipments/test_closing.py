from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.orders import reload_order, submit_order
from tests.support.prices import create_special_price, get_remaining_quota
from tests.support.shipments import close_order, deliver_shipment, request_shipment, ship_order


def request_close(user, order, reason="No longer needed"):
    return user.request("POST", f"/orders/{order['id']}/close", {"reason": reason})


def test_closing_releases_credit_of_remainder(company, warehouse, dealer, order, product):
    ship_order(warehouse, order, (product, 6))

    close_order(company.salesperson, order)

    assert company.get_outstanding(dealer) == "600.00"


def test_closing_releases_quota_of_remainder(company, warehouse, dealer, product):
    special_price = create_special_price(company, dealer, product, "80.00", quota=12)
    order = submit_order(dealer, product, 10)
    ship_order(warehouse, order, (product, 6))

    close_order(company.salesperson, order)

    assert get_remaining_quota(dealer, special_price) == 6


def test_closing_after_delivery_completes_order(company, warehouse, order, product):
    deliver_shipment(warehouse, ship_order(warehouse, order, (product, 6)))

    assert close_order(company.salesperson, order)["status"] == "completed"


def test_closed_order_completes_on_last_delivery(company, warehouse, order, product):
    shipment = ship_order(warehouse, order, (product, 6))
    close_order(company.salesperson, order)

    deliver_shipment(warehouse, shipment)

    kinds = [step["kind"] for step in reload_order(warehouse, order)["timeline"]]
    assert kinds[-3:] == ["shipped", "remainderClosed", "completed"]


def test_closed_quantity_cannot_ship(company, warehouse, order, product):
    ship_order(warehouse, order, (product, 6))
    close_order(company.salesperson, order)

    response = request_shipment(warehouse, order, (product, 1))

    assert describe_error(response) == (422, "exceedsRemaining")


def test_order_without_shipment_cannot_be_closed(company, order):
    assert describe_error(request_close(company.salesperson, order)) == (409, "wrongState")


def test_fully_shipped_order_has_nothing_to_close(company, warehouse, order):
    ship_order(warehouse, order)

    assert describe_error(request_close(company.salesperson, order)) == (409, "nothingToClose")


def test_closing_needs_reason(company, warehouse, order, product):
    ship_order(warehouse, order, (product, 6))

    response = request_close(company.salesperson, order, reason="  ")

    assert get_field_error_code(response, "reason") == "tooShort"


def test_dealer_cannot_close(warehouse, dealer, order, product):
    ship_order(warehouse, order, (product, 6))

    assert request_close(dealer, order).status_code == 403


def test_simultaneous_closings_release_credit_once(company, warehouse, dealer, order, product):
    ship_order(warehouse, order, (product, 6))

    run_concurrently(*[lambda: request_close(company.salesperson, order)] * 3)

    assert company.get_outstanding(dealer) == "600.00"
