import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently, set_clock
from tests.support.orders import reload_order
from tests.support.shipments import create_shipment, deliver_shipment, reload_shipment, ship_order


def request_event(user, shipment, **fields):
    body = {"place": "Suzhou", "text": "Out for delivery"} | fields
    return user.request("POST", f"/shipments/{shipment['id']}/events", body)


def request_delivery(user, shipment):
    return user.request("POST", f"/shipments/{shipment['id']}/deliver")


def test_timeline_runs_from_shipping_to_delivery(warehouse, dealer, order):
    shipment = ship_order(warehouse, order)
    request_event(warehouse, shipment)

    events = deliver_shipment(dealer, shipment)["events"]

    assert [(event["kind"], event["place"], event["text"]) for event in events] == [
        ("shipped", "", ""),
        ("update", "Suzhou", "Out for delivery"),
        ("delivered", "", ""),
    ]


def test_event_entered_late_is_sorted_by_its_time(company, warehouse, dealer, product):
    set_clock("2027-03-01T09:00+08:00")
    shipment = create_shipment(company, dealer, product, 1)
    set_clock("2027-03-03T09:00+08:00")
    request_event(warehouse, shipment, text="Out for delivery")

    response = request_event(warehouse, shipment, text="Picked up", time="2027-03-01T15:00+08:00")

    assert [event["text"] for event in response.json()["events"][1:]] == [
        "Picked up",
        "Out for delivery",
    ]


@pytest.mark.parametrize("time", ["0001-01-01T00:00+08:00", "9999-12-31T23:59-08:00"])
def test_event_outside_transit_period_is_refused(warehouse, order, time):
    response = request_event(warehouse, ship_order(warehouse, order), time=time)

    assert get_field_error_code(response, "time") == "eventTimeOutOfRange"


def test_delivered_shipment_takes_no_event(warehouse, order):
    shipment = deliver_shipment(warehouse, ship_order(warehouse, order))

    assert describe_error(request_event(warehouse, shipment)) == (409, "wrongState")


def test_delivering_everything_completes_order(warehouse, dealer, order):
    deliver_shipment(dealer, ship_order(warehouse, order))

    assert reload_order(dealer, order)["status"] == "completed"


def test_order_with_remainder_stays_shipped_after_delivery(warehouse, dealer, order, product):
    deliver_shipment(dealer, ship_order(warehouse, order, (product, 6)))

    assert reload_order(dealer, order)["status"] == "shipped"


def test_order_stays_shipped_while_one_shipment_is_in_transit(warehouse, dealer, order, product):
    first_shipment = ship_order(warehouse, order, (product, 6))
    ship_order(warehouse, order, (product, 4))

    deliver_shipment(dealer, first_shipment)

    assert reload_order(dealer, order)["status"] == "shipped"


def test_simultaneous_confirmations_deliver_once(warehouse, dealer, order, product):
    shipment = ship_order(warehouse, order, (product, 5))

    responses = run_concurrently(
        lambda: request_delivery(dealer, shipment), lambda: request_delivery(warehouse, shipment)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_salesperson_cannot_confirm_delivery(company, warehouse, order):
    assert request_delivery(company.salesperson, ship_order(warehouse, order)).status_code == 403


def test_dealer_cannot_confirm_delivery_of_other_dealer(company, warehouse, order):
    shipment = ship_order(warehouse, order)

    assert request_delivery(company.create_dealer(), shipment).status_code == 404


def test_allowed_actions_follow_role(company, warehouse, dealer, order):
    shipment = ship_order(warehouse, order)

    assert [
        reload_shipment(user, shipment)["allowedActions"]
        for user in (warehouse, dealer, company.salesperson)
    ] == [["deliver", "addEvent", "void"], ["deliver"], []]
