import pytest

from tests.support.api import describe_error
from tests.support.contracts import reload_contract, request_contract, submit_contract
from tests.support.orders import build_lines, reload_order, request_change, submit_order
from tests.support.processes import approve_process, get_process, reject_process, withdraw_process


def test_approved_contract_keeps_its_orders(company, order, contract):
    approve_process(company.manager, contract)

    assert reload_contract(company.salesperson, contract)["state"] == "approved"
    assert reload_order(company.salesperson, order)["contractId"] == contract["id"]


def test_rejection_frees_the_orders(company, order, contract):
    reject_process(company.manager, contract)

    assert reload_contract(company.salesperson, contract)["state"] == "rejected"
    assert reload_order(company.salesperson, order)["contractId"] is None


def test_withdrawal_frees_the_orders(company, order, contract):
    withdraw_process(company.salesperson, contract)

    assert reload_contract(company.salesperson, contract)["state"] == "withdrawn"
    assert reload_order(company.salesperson, order)["contractId"] is None


def test_rejected_contract_can_be_sent_again_with_its_number(company, order, contract):
    reject_process(company.manager, contract)

    assert request_contract(company.salesperson, order, no=contract["no"]).status_code == 201


def test_rejected_review_still_shows_its_orders(company, order, contract):
    reject_process(company.manager, contract)

    assert get_process(company.manager, contract)["record"]["orderIds"] == [order["id"]]


def test_reopened_form_names_orders_that_were_linked_meanwhile(company, dealer, product, order):
    free_order = submit_order(dealer, product, 5)
    contract = submit_contract(company.salesperson, order, free_order)
    reject_process(company.manager, contract)
    submit_contract(company.salesperson, order, no="HT-2")

    form = company.salesperson.get("/contracts/form", sourceProcessId=contract["processId"])

    assert [linkable["id"] for linkable in form["orders"]] == [free_order["id"]]
    assert form["unavailableOrderNumbers"] == [order["no"]]


def test_difference_follows_an_approved_order_change(company, dealer, product, order, contract):
    approve_process(company.salesperson, request_change(dealer, order, (product, 14)))

    contract = reload_contract(company.salesperson, contract)

    assert (contract["ordersTotal"], contract["difference"]) == ("1400.00", "-400.00")
    assert contract["orders"][0]["submittedValue"] == "1000.00"


def test_cancelled_order_no_longer_counts(company, order, contract):
    company.salesperson.post(f"/orders/{order['id']}/cancel", {"reason": "Entered twice"})

    (row,) = company.salesperson.list_items("/contracts")

    assert (row["ordersTotal"], row["difference"]) == ("0.00", "1000.00")


def test_closed_remainder_no_longer_counts(company, product, order, contract):
    lines = build_lines((product, 6))
    shipment = {"orderId": order["id"], "carrier": "SF", "trackingNo": "SF1", "lines": lines}
    company.admin.post("/shipments", shipment)

    company.salesperson.post(f"/orders/{order['id']}/close", {"reason": "Out of stock"})

    assert reload_contract(company.salesperson, contract)["difference"] == "400.00"


@pytest.mark.parametrize(("state", "expected_count"), [("pending", 1), ("approved", 0)])
def test_list_filters_by_state(company, contract, state, expected_count):
    assert len(company.salesperson.list_items("/contracts", state=state)) == expected_count


def test_contract_is_hidden_from_another_salesperson(company, contract):
    colleague = company.create_user("salesperson")

    assert colleague.list_items("/contracts") == []
    assert colleague.request("GET", f"/contracts/{contract['id']}").status_code == 404


def test_dealer_cannot_read_contracts(dealer, contract):
    assert describe_error(dealer.request("GET", "/contracts")) == (403, "noPermission")


def test_dealer_cannot_open_a_contract_review(dealer, contract):
    assert dealer.request("GET", f"/processes/{contract['processId']}").status_code == 404
