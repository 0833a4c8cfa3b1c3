"""The orders that the return form offers."""

from tests.support.orders import submit_order
from tests.support.processes import reject_process
from tests.support.returns import submit_return
from tests.support.shipments import create_shipment, void_shipment


def list_order_ids(dealer):
    return [order["id"] for order in dealer.list_items("/returns/orders")]


def test_unshipped_order_is_not_offered(dealer, product):
    submit_order(dealer, product, 5)

    assert list_order_ids(dealer) == []


def test_partly_returned_order_is_offered(company, dealer, product):
    shipment = create_shipment(company, dealer, product, 5)

    submit_return(dealer, shipment, 4)

    assert list_order_ids(dealer) == [shipment["orderId"]]


def test_fully_returned_order_is_not_offered(company, dealer, product):
    submit_return(dealer, create_shipment(company, dealer, product, 5), 5)

    assert list_order_ids(dealer) == []


def test_rejected_return_makes_the_order_returnable_again(company, dealer, product):
    shipment = create_shipment(company, dealer, product, 5)

    reject_process(company.salesperson, submit_return(dealer, shipment, 5))

    assert list_order_ids(dealer) == [shipment["orderId"]]


def test_order_whose_shipment_is_voided_is_not_offered(company, dealer, product):
    void_shipment(company.admin, create_shipment(company, dealer, product, 5))

    assert list_order_ids(dealer) == []
