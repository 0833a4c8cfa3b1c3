from datetime import timedelta

import pytest

from dealerlane.core.clock import get_business_date
from tests.support.api import set_clock
from tests.support.orders import request_change, submit_order
from tests.support.shipments import close_order, create_shipment, deliver_shipment, ship_order


def list_ids(user, path, **params):
    return [item["id"] for item in user.list_items(path, **params)]


def test_dealer_lists_only_own_shipments(company, dealer, product):
    own_shipment = create_shipment(company, dealer, product, 1)
    create_shipment(company, company.create_dealer(), product, 1)

    assert list_ids(dealer, "/shipments") == [own_shipment["id"]]


@pytest.mark.parametrize("path", ["/shipments/{id}", "/shipments?orderId={orderId}"])
def test_shipment_outside_scope_is_not_found(company, dealer, product, path):
    shipment = create_shipment(company, dealer, product, 1)
    other_salesperson = company.create_user("salesperson")

    assert other_salesperson.request("GET", path.format(**shipment)).status_code == 404


def test_list_filters_by_order(company, warehouse, dealer, order, product):
    shipment = ship_order(warehouse, order)
    create_shipment(company, dealer, product, 1)

    assert list_ids(dealer, "/shipments", orderId=order["id"]) == [shipment["id"]]


def test_list_filters_by_status(warehouse, order, product):
    delivered = deliver_shipment(warehouse, ship_order(warehouse, order, (product, 1)))
    ship_order(warehouse, order, (product, 1))

    assert list_ids(warehouse, "/shipments", status="delivered") == [delivered["id"]]


def test_search_finds_tracking_number_as_typed(warehouse, order, product):
    shipment = ship_order(warehouse, order, (product, 1), trackingNo="DPK-300-17")
    ship_order(warehouse, order, (product, 1))

    assert list_ids(warehouse, "/shipments", search="dpk 30017") == [shipment["id"]]


def test_search_finds_dealer_by_two_chinese_characters(company, warehouse, dealer, product):
    shipment = create_shipment(company, company.create_dealer(name="苏州安盛自动化"), product, 1)
    create_shipment(company, dealer, product, 1)

    assert list_ids(warehouse, "/shipments", search="安盛") == [shipment["id"]]


def test_queue_puts_earliest_requested_date_first(warehouse, dealer, product):
    next_week = (get_business_date() + timedelta(days=7)).isoformat()
    later_order = submit_order(dealer, product, 1, requestedDate=next_week)
    urgent_order = submit_order(dealer, product, 1)

    assert list_ids(warehouse, "/shipments/queue") == [urgent_order["id"], later_order["id"]]


def test_queue_keeps_partly_shipped_order(warehouse, order, product):
    ship_order(warehouse, order, (product, 6))

    assert list_ids(warehouse, "/shipments/queue") == [order["id"]]


def test_queue_omits_orders_with_nothing_to_ship(company, warehouse, dealer, order, product):
    ship_order(warehouse, order, (product, 6))
    close_order(company.salesperson, order)
    create_shipment(company, dealer, product, 1)
    submit_order(dealer, product, 1, isDraft=True)

    assert list_ids(warehouse, "/shipments/queue") == []


def test_queue_shows_pending_change(warehouse, dealer, order, product):
    request_change(dealer, order, (product, 8))

    assert warehouse.list_items("/shipments/queue")[0]["status"] == "changePending"


@pytest.mark.parametrize(
    ("time", "is_late"), [("2027-03-01T23:59+08:00", False), ("2027-03-02T00:01+08:00", True)]
)
def test_order_is_late_after_requested_business_day(warehouse, dealer, product, time, is_late):
    set_clock("2027-03-01T09:00+08:00")
    submit_order(dealer, product, 1)

    set_clock(time)

    assert warehouse.list_items("/shipments/queue")[0]["isLate"] is is_late


def test_form_offers_what_remains(warehouse, order, product):
    ship_order(warehouse, order, (product, 6))

    assert warehouse.get("/shipments/form", orderId=order["id"])["lines"][0]["remainingQty"] == 4


def test_form_suggests_each_recent_carrier_once(warehouse, order, product):
    for carrier in ("Deppon", "SF Express", "Deppon"):
        ship_order(warehouse, order, (product, 1), carrier=carrier)

    form = warehouse.get("/shipments/form", orderId=order["id"])

    assert form["recentCarriers"] == ["Deppon", "SF Express"]
