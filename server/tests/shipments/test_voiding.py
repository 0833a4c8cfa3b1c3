from tests.support.api import describe_error, run_concurrently
from tests.support.finance import record_invoice, void_invoice
from tests.support.orders import reload_order, request_change
from tests.support.processes import approve_process, reject_process
from tests.support.returns import request_return, submit_return
from tests.support.shipments import (
    close_order,
    deliver_shipment,
    reload_shipment,
    request_void,
    ship_order,
    void_shipment,
)


def test_voiding_only_shipment_returns_order_to_confirmed(warehouse, order, product):
    void_shipment(warehouse, ship_order(warehouse, order, (product, 6)))

    reloaded = reload_order(warehouse, order)
    assert (reloaded["status"], reloaded["isPartlyShipped"]) == ("confirmed", False)


def test_voiding_one_of_two_shipments_reopens_its_quantity(warehouse, order, product):
    ship_order(warehouse, order, (product, 6))
    void_shipment(warehouse, ship_order(warehouse, order, (product, 4)))

    reloaded = reload_order(warehouse, order)
    assert (reloaded["status"], reloaded["lines"][0]["remainingQty"]) == ("shipped", 4)


def test_order_with_closed_quantity_stays_shipped(company, warehouse, order, product):
    shipment = ship_order(warehouse, order, (product, 6))
    close_order(company.salesperson, order)

    void_shipment(warehouse, shipment)

    reloaded = reload_order(warehouse, order)
    assert (reloaded["status"], reloaded["lines"][0]["remainingQty"]) == ("shipped", 6)


def test_voided_shipment_records_reason(warehouse, order):
    last_event = void_shipment(warehouse, ship_order(warehouse, order))["events"][-1]

    assert (last_event["kind"], last_event["text"]) == ("voided", "Wrong order")


def test_voided_shipment_keeps_its_lines_after_order_change(
    company, warehouse, dealer, order, product
):
    shipment = void_shipment(warehouse, ship_order(warehouse, order))

    change = request_change(dealer, order, (company.create_product(), 1))
    approve_process(company.salesperson, change)

    assert reload_shipment(dealer, shipment)["lines"][0]["productId"] == product["id"]


def test_shipment_is_voided_once(warehouse, order, product):
    ship_order(warehouse, order, (product, 5))
    shipment = void_shipment(warehouse, ship_order(warehouse, order, (product, 5)))

    assert describe_error(request_void(warehouse, shipment)) == (409, "wrongState")


def test_delivered_shipment_cannot_be_voided(warehouse, order):
    shipment = deliver_shipment(warehouse, ship_order(warehouse, order))

    assert describe_error(request_void(warehouse, shipment)) == (409, "wrongState")


def test_invoiced_shipment_cannot_be_voided(company, warehouse, order):
    shipment = ship_order(warehouse, order)
    record_invoice(company.admin, shipment)

    assert describe_error(request_void(warehouse, shipment)) == (409, "shipmentInvoiced")


def test_shipment_of_voided_invoice_can_be_voided(company, warehouse, order):
    shipment = ship_order(warehouse, order)
    void_invoice(company.admin, record_invoice(company.admin, shipment))

    assert void_shipment(warehouse, shipment)["status"] == "voided"


def test_shipment_with_return_cannot_be_voided(warehouse, dealer, order):
    shipment = ship_order(warehouse, order)
    submit_return(dealer, shipment, 1)

    assert describe_error(request_void(warehouse, shipment)) == (409, "shipmentHasReturn")


def test_shipment_with_return_offers_no_void(warehouse, dealer, order):
    shipment = ship_order(warehouse, order)
    submit_return(dealer, shipment, 1)

    assert "void" not in reload_shipment(warehouse, shipment)["allowedActions"]


def test_rejected_return_does_not_prevent_voiding(company, warehouse, dealer, order):
    shipment = ship_order(warehouse, order)
    reject_process(company.salesperson, submit_return(dealer, shipment, 1))

    assert void_shipment(warehouse, shipment)["status"] == "voided"


def test_return_from_earlier_shipment_does_not_prevent_voiding(warehouse, dealer, order, product):
    submit_return(dealer, ship_order(warehouse, order, (product, 6)), 2)
    mistaken_shipment = ship_order(warehouse, order, (product, 4))

    assert void_shipment(warehouse, mistaken_shipment)["status"] == "voided"


def test_simultaneous_void_and_return_exclude_each_other(warehouse, dealer, order):
    shipment = ship_order(warehouse, order)

    responses = run_concurrently(
        lambda: request_void(warehouse, shipment), lambda: request_return(dealer, shipment, 1)
    )

    assert [response.status_code for response in responses] in ([200, 422], [409, 201])
