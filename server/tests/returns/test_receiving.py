import pytest

from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.returns import (
    cancel_return,
    create_approved_return,
    get_returnable_qty,
    receive_return,
    reload_return,
    submit_return,
)


@pytest.fixture
def approved_return(company, dealer, shipment):
    """An approved return of 6 of the 10 that were shipped."""
    return create_approved_return(company, dealer, shipment, 6)


def request_receipt(user, record, **body):
    return user.request("POST", f"/returns/{record['id']}/receive", body)


def request_cancellation(user, record):
    return user.request("POST", f"/returns/{record['id']}/cancel", {"reason": "Repaired on site"})


def test_approval_alone_credits_nothing(company, dealer, approved_return):
    assert company.get_outstanding(dealer) == "1000.00"


def test_receiving_credits_all_by_default(company, warehouse, dealer, approved_return):
    warehouse.post(f"/returns/{approved_return['id']}/receive")

    assert company.get_outstanding(dealer) == "400.00"


def test_short_receipt_credits_only_what_arrived(company, warehouse, dealer, approved_return):
    record = receive_return(warehouse, approved_return, receivedQty=4)

    assert (record["amount"], company.get_outstanding(dealer)) == ("400.00", "600.00")


def test_short_receipt_makes_rest_returnable(warehouse, dealer, shipment, approved_return):
    receive_return(warehouse, approved_return, receivedQty=4)

    assert get_returnable_qty(dealer, shipment) == 6


def test_credit_uses_order_price_after_list_price_changes(company, warehouse, dealer, shipment):
    company.api.execute_sql("UPDATE product SET list_price = 150")
    record = create_approved_return(company, dealer, shipment, 2)

    assert receive_return(warehouse, record)["amount"] == "200.00"


def test_credit_is_ledger_entry_with_return_number(api, warehouse, approved_return):
    receive_return(warehouse, approved_return)

    entries = api.execute_sql("SELECT kind, amount, reference_number FROM ledger_entry")
    assert entries == [("returnCredit", -600, approved_return["no"])]


def test_receiving_more_than_approved_is_refused(warehouse, approved_return):
    response = request_receipt(warehouse, approved_return, receivedQty=7)

    assert get_field_error_code(response, "receivedQty") == "tooLarge"


def test_pending_return_cannot_be_received(warehouse, dealer, shipment):
    response = request_receipt(warehouse, submit_return(dealer, shipment, 1))

    assert describe_error(response) == (409, "wrongState")


def test_simultaneous_receipts_credit_once(company, warehouse, dealer, approved_return):
    run_concurrently(*[lambda: request_receipt(warehouse, approved_return)] * 3)

    assert company.get_outstanding(dealer) == "400.00"


def test_dealer_cannot_receive(dealer, approved_return):
    assert request_receipt(dealer, approved_return).status_code == 403


def test_track_runs_from_submission_to_credit(warehouse, approved_return):
    track = receive_return(warehouse, approved_return)["track"]

    assert [step["step"] for step in track] == ["submitted", "approved", "received", "credited"]


def test_dealer_gets_message_with_credit(warehouse, dealer, approved_return):
    receive_return(warehouse, approved_return)

    message = dealer.list_items("/messages")[0]
    assert (message["kind"], message["params"]["amount"]) == ("returnCredited", "600.00")


def test_dealer_cancellation_makes_quantity_returnable(dealer, shipment, approved_return):
    cancel_return(dealer, approved_return)

    assert get_returnable_qty(dealer, shipment) == 10


def test_salesperson_cancellation_ends_track_with_reason(company, approved_return):
    last_step = cancel_return(company.salesperson, approved_return)["track"][-1]

    assert (last_step["step"], last_step["text"]) == ("cancelled", "Repaired on site")


def test_simultaneous_receipt_and_cancellation_exclude_each_other(
    warehouse, dealer, approved_return
):
    responses = run_concurrently(
        lambda: request_receipt(warehouse, approved_return),
        lambda: request_cancellation(dealer, approved_return),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_allowed_actions_follow_role(warehouse, dealer, approved_return):
    assert [
        reload_return(user, approved_return)["allowedActions"] for user in (warehouse, dealer)
    ] == [["receive"], ["cancel"]]
