import pytest

from tests.support.orders import submit_order
from tests.support.processes import approve_process, get_process, transfer_process
from tests.support.returns import (
    create_approved_return,
    reload_return,
    request_return,
    submit_return,
)
from tests.support.shipments import create_shipment


def list_return_ids(user, **params):
    return [record["id"] for record in user.list_items("/returns", **params)]


def test_dealer_lists_no_return_of_other_dealer(company, dealer, shipment):
    submit_return(dealer, shipment, 1)

    assert list_return_ids(company.create_dealer()) == []


@pytest.mark.parametrize(
    "path",
    [
        "/returns/{id}",
        "/returns?orderId={orderId}",
        "/returns?dealerId={dealerId}",
        "/returns/form?orderId={orderId}",
        "/returns/form?sourceProcessId={processId}",
    ],
)
def test_return_of_other_dealer_is_not_found(company, dealer, shipment, path):
    record = submit_return(dealer, shipment, 1)

    assert company.create_dealer().request("GET", path.format(**record)).status_code == 404


def test_dealer_cannot_return_goods_of_other_dealer(company, shipment):
    assert request_return(company.create_dealer(), shipment, 1).status_code == 404


def test_reviewer_outside_scope_sees_full_record(company, dealer, shipment):
    record = submit_return(dealer, shipment, 1)
    reviewer = company.create_user("salesperson")

    transfer_process(company.salesperson, record, reviewer)

    assert get_process(reviewer, record)["record"]["reason"] == "Arrived damaged"


def test_dealer_receives_nothing_from_review_that_sales_started(company, dealer, shipment):
    record = submit_return(company.salesperson, shipment, 1, reason="Goodwill, do not repeat")
    approve_process(company.manager, record, comment="Only this once")

    visible = reload_return(dealer, record)

    assert (visible["processId"], visible["reason"], visible["reviewerName"]) == (None, "", None)
    assert [(step["userName"], step["text"]) for step in visible["track"]] == [(None, "")] * 2


def test_list_filters_by_state(company, dealer, shipment):
    approved_return = create_approved_return(company, dealer, shipment, 1)
    submit_return(dealer, shipment, 1)

    assert list_return_ids(dealer, state="approved") == [approved_return["id"]]


def test_search_finds_product_name(company, dealer, shipment):
    panel_shipment = create_shipment(company, dealer, company.create_product(name="触摸屏"), 1)
    panel_return = submit_return(dealer, panel_shipment, 1)
    submit_return(dealer, shipment, 1)

    assert list_return_ids(dealer, search="触摸") == [panel_return["id"]]


def test_only_orders_with_returnable_goods_are_offered(company, dealer, product, shipment):
    submit_order(dealer, product, 1)
    submit_return(dealer, create_shipment(company, dealer, product, 1), 1)
    create_shipment(company, company.create_dealer(), product, 1)

    assert [order["id"] for order in dealer.list_items("/returns/orders")] == [shipment["orderId"]]
