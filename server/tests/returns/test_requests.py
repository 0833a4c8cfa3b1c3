from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.orders import submit_order
from tests.support.processes import get_process, reject_process, withdraw_process
from tests.support.returns import (
    create_approved_return,
    get_returnable_qty,
    receive_return,
    reload_return,
    request_return,
    submit_return,
)
from tests.support.shipments import ship_order


def test_return_past_returnable_quantity_is_refused_with_maximum(company, dealer, shipment):
    receive_return(company.admin, create_approved_return(company, dealer, shipment, 4))

    response = request_return(dealer, shipment, 7)

    assert response.json()["fieldErrors"] == {
        "qty": {"code": "exceedsReturnable", "params": {"max": 6}}
    }


def test_return_of_all_that_is_left_starts_track(company, dealer, shipment):
    receive_return(company.admin, create_approved_return(company, dealer, shipment, 4))

    assert [step["step"] for step in submit_return(dealer, shipment, 6)["track"]] == ["submitted"]


def test_pending_return_holds_its_quantity(company, dealer, shipment):
    receive_return(company.admin, create_approved_return(company, dealer, shipment, 4))
    submit_return(dealer, shipment, 6)

    assert describe_error(request_return(dealer, shipment, 1)) == (422, "exceedsReturnable")


def test_rejection_makes_quantity_returnable_again(company, dealer, shipment):
    receive_return(company.admin, create_approved_return(company, dealer, shipment, 4))

    reject_process(company.salesperson, submit_return(dealer, shipment, 6))

    assert get_returnable_qty(dealer, shipment) == 6


def test_withdrawal_makes_quantity_returnable_again(dealer, shipment):
    withdraw_process(dealer, submit_return(dealer, shipment, 6))

    assert get_returnable_qty(dealer, shipment) == 10


def test_unshipped_goods_cannot_be_returned(dealer, product):
    order = submit_order(dealer, product, 10)
    body = {"orderId": order["id"], "productId": product["id"], "qty": 1, "reason": "Damaged"}

    assert describe_error(dealer.request("POST", "/returns", body)) == (422, "exceedsReturnable")


def test_only_shipped_part_is_returnable(warehouse, dealer, product):
    shipment = ship_order(warehouse, submit_order(dealer, product, 10), (product, 3))

    assert get_returnable_qty(dealer, shipment) == 3


def test_product_outside_order_is_refused(company, dealer, shipment):
    response = request_return(dealer, shipment, 1, productId=company.create_product()["id"])

    assert get_field_error_code(response, "productId") == "productNotInOrder"


def test_simultaneous_returns_never_pass_shipped_quantity(company, dealer, shipment):
    responses = run_concurrently(
        *[lambda: request_return(dealer, shipment, 6)] * 2,
        *[lambda: request_return(company.salesperson, shipment, 6)] * 2,
    )

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422]


def test_suspended_dealer_can_return_goods(company, dealer, shipment):
    company.api.execute_sql("UPDATE dealer SET suspension_reason = 'Overdue'")

    assert submit_return(dealer, shipment, 1)["state"] == "pending"


def test_dealer_return_goes_to_owner(company, dealer, shipment):
    process = get_process(dealer, submit_return(dealer, shipment, 6))

    assert process["currentReviewerId"] == company.salesperson.id


def test_sales_return_goes_to_superior(company, shipment):
    process = get_process(company.salesperson, submit_return(company.salesperson, shipment, 6))

    assert process["currentReviewerId"] == company.manager.id


def test_process_row_shows_product_quantity_and_credit(dealer, shipment, product):
    process = get_process(dealer, submit_return(dealer, shipment, 6))

    assert process["summary"] == {"productName": product["name"], "qty": 6}
    assert process["amount"] == "600.00"


def test_rejection_ends_track_with_comment(company, dealer, shipment):
    record = submit_return(dealer, shipment, 6)

    reject_process(company.salesperson, record, "Past the warranty")

    last_step = reload_return(dealer, record)["track"][-1]
    assert (last_step["step"], last_step["text"]) == ("rejected", "Past the warranty")


def test_reopened_form_is_prefilled_from_withdrawn_request(dealer, shipment):
    record = submit_return(dealer, shipment, 6)
    withdraw_process(dealer, record)

    form = dealer.get("/returns/form", sourceProcessId=record["processId"])

    assert (form["order"]["id"], form["source"]["qty"]) == (shipment["orderId"], 6)


def test_form_omits_unshipped_line(dealer, product):
    order = submit_order(dealer, product, 10)

    assert dealer.get("/returns/form", orderId=order["id"])["lines"] == []


def test_form_needs_order_or_source(dealer):
    assert get_field_error_code(dealer.request("GET", "/returns/form"), "orderId") == "required"
