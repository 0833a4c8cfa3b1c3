import pytest

from tests.support.api import describe_error, get_field_error_code
from tests.support.dealers import suspend_dealer
from tests.support.orders import build_change_body, reload_order, request_change, submit_order
from tests.support.processes import (
    approve_process,
    get_process,
    reject_process,
    request_decision,
    withdraw_process,
)


@pytest.fixture
def order(dealer, product):
    return submit_order(dealer, product, 60)


def describe_order(user, order):
    current = reload_order(user, order)
    return current["status"], [line["qty"] for line in current["lines"]]


def test_request_holds_the_order_with_its_old_lines(dealer, product, order):
    request_change(dealer, order, (product, 90))

    assert describe_order(dealer, order) == ("changePending", [60])


def test_approval_applies_the_new_lines(company, dealer, product, order):
    change = request_change(dealer, order, (product, 50), (company.create_product(), 5))

    approve_process(company.salesperson, change)

    assert describe_order(dealer, order) == ("confirmed", [50, 5])


def test_approval_counts_only_the_difference(company, dealer, product, order):
    approve_process(company.salesperson, request_change(dealer, order, (product, 90)))

    assert company.get_outstanding(dealer) == "9000.00"


def test_rejection_restores_the_order(company, dealer, product, order):
    reject_process(company.salesperson, request_change(dealer, order, (product, 90)))

    assert describe_order(dealer, order) == ("confirmed", [60])


def test_withdrawal_restores_the_order(dealer, product, order):
    withdraw_process(dealer, request_change(dealer, order, (product, 90)))

    assert describe_order(dealer, order) == ("confirmed", [60])


def test_reviewer_sees_the_excess_of_an_increase(company, dealer, product, order):
    change = request_change(dealer, order, (product, 120))

    assert get_process(company.salesperson, change)["record"]["credit"]["excess"] == "2000.00"


def test_increase_past_the_limit_needs_acceptance(company, dealer, product, order):
    change = request_change(dealer, order, (product, 120))

    response = request_decision(company.salesperson, change, "approve")

    assert describe_error(response) == (409, "overLimitNotAccepted")


def test_accepted_excess_is_recorded_in_the_history(company, dealer, product, order):
    change = request_change(dealer, order, (product, 120))

    process = approve_process(company.salesperson, change, acceptOverLimit=True)

    assert process["history"][-1]["params"] == {"excess": "2000.00"}


def test_reduction_needs_no_acceptance_while_over_the_limit(company, dealer, product):
    large_order = submit_order(dealer, product, 150)
    approve_process(company.salesperson, large_order)

    approve_process(company.salesperson, request_change(dealer, large_order, (product, 140)))

    assert company.get_outstanding(dealer) == "14000.00"


@pytest.mark.parametrize(("qty", "expected_price"), [(59, "100.00"), (61, "110.00")])
def test_only_an_increased_line_takes_todays_price(
    company, dealer, product, order, qty, expected_price
):
    company.admin.patch(f"/products/{product['id']}", {"listPrice": "110"})

    change = request_change(dealer, order, (product, qty))

    assert change["newLines"][0]["unitPrice"] == expected_price


def test_archived_product_can_still_be_reduced(company, dealer, product, order):
    company.admin.patch(f"/products/{product['id']}", {"isArchived": True})

    assert request_change(dealer, order, (product, 10))["total"] == "1000.00"


def test_second_change_is_refused_while_one_is_pending(dealer, product, order):
    request_change(dealer, order, (product, 70))

    response = dealer.request("POST", "/order-changes", build_change_body(order, (product, 80)))

    assert describe_error(response) == (409, "wrongState")


def test_change_that_changes_nothing_is_refused(dealer, product, order):
    response = dealer.request("POST", "/order-changes", build_change_body(order, (product, 60)))

    assert get_field_error_code(response, "newLines") == "noChange"


def test_increase_cannot_be_approved_after_the_dealer_is_suspended(company, dealer, product, order):
    change = request_change(dealer, order, (product, 90))
    suspend_dealer(company.salesperson, dealer)

    response = request_decision(company.salesperson, change, "approve")

    assert describe_error(response) == (409, "dealerSuspended")


def test_reduction_can_be_approved_after_the_dealer_is_suspended(company, dealer, product, order):
    change = request_change(dealer, order, (product, 30))
    suspend_dealer(company.salesperson, dealer)

    approve_process(company.salesperson, change)

    assert describe_order(dealer, order) == ("confirmed", [30])
