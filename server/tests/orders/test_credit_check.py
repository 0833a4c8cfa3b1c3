from tests.support.api import describe_error, run_concurrently
from tests.support.orders import build_order_body, reload_order, submit_order
from tests.support.processes import (
    approve_process,
    get_process,
    list_process_ids,
    reject_process,
    request_decision,
    withdraw_process,
)


def test_order_within_limit_is_submitted_then_confirmed(dealer, product):
    order = submit_order(dealer, product, 30)

    assert [step["status"] for step in order["timeline"]] == ["submitted", "confirmed"]


def test_confirmed_order_raises_outstanding(company, dealer, product):
    submit_order(dealer, product, 30)

    assert company.get_outstanding(dealer) == "3000.00"


def test_unshipped_order_counts_against_limit(dealer, product):
    submit_order(dealer, product, 60)

    assert submit_order(dealer, product, 50)["status"] == "overLimitPending"


def test_order_that_reaches_limit_exactly_is_confirmed(dealer, product):
    submit_order(dealer, product, 60)

    assert submit_order(dealer, product, 40)["status"] == "confirmed"


def test_limit_of_zero_gives_no_credit(company, product):
    dealer = company.create_dealer(creditLimit="0")

    assert submit_order(dealer, product, 1)["status"] == "overLimitPending"


def test_prepayment_extends_credit(company, product):
    dealer = company.create_dealer(creditLimit="0", openingBalance="-500")

    assert submit_order(dealer, product, 5)["status"] == "confirmed"


def test_concurrent_orders_cannot_share_the_same_credit(dealer, product):
    orders = run_concurrently(*[lambda: submit_order(dealer, product, 60)] * 2)

    assert sorted(order["status"] for order in orders) == ["confirmed", "overLimitPending"]


def test_over_limit_order_waits_for_the_owner(company, product):
    dealer = company.create_dealer(openingBalance="8000")

    order = submit_order(dealer, product, 30)

    assert list_process_ids(company.salesperson, "pending") == [order["processId"]]


def test_over_limit_order_does_not_count_until_approved(company, dealer, product):
    submit_order(dealer, product, 120)

    assert company.get_outstanding(dealer) == "0.00"


def test_reviewer_sees_live_credit(company, dealer, product):
    order = submit_order(dealer, product, 120)
    submit_order(dealer, product, 10)

    credit = get_process(company.salesperson, order)["record"]["credit"]

    assert (credit["outstandingAfter"], credit["excess"]) == ("13000.00", "3000.00")


def test_approval_confirms_order_and_counts_it(company, dealer, product):
    order = submit_order(dealer, product, 120)

    approve_process(company.salesperson, order)

    assert reload_order(dealer, order)["status"] == "confirmed"
    assert company.get_outstanding(dealer) == "12000.00"


def test_rejection_returns_order_to_draft(company, dealer, product):
    order = submit_order(dealer, product, 120)

    reject_process(company.salesperson, order)

    assert reload_order(dealer, order)["status"] == "draft"


def test_withdrawal_returns_order_to_draft(dealer, product):
    order = submit_order(dealer, product, 120)

    withdraw_process(dealer, order)

    assert reload_order(dealer, order)["status"] == "draft"


def test_rejected_review_keeps_its_lines_after_the_draft_changes(company, dealer, product):
    order = submit_order(dealer, product, 120)
    reject_process(company.salesperson, order)

    dealer.post(f"/orders/{order['id']}/submit", build_order_body(product, 10))

    assert get_process(company.salesperson, order)["record"]["total"] == "12000.00"


def test_approval_is_refused_after_dealer_is_suspended(api, company, dealer, product):
    order = submit_order(dealer, product, 120)
    api.execute_sql("UPDATE dealer SET suspension_reason = 'Unpaid'")

    response = request_decision(company.salesperson, order, "approve")

    assert describe_error(response) == (409, "dealerSuspended")
    assert get_process(company.salesperson, order)["state"] == "pending"


def test_quote_names_shortfall_and_reviewer(company, dealer, product):
    quote = dealer.post("/orders/quote", build_order_body(product, 120))

    assert (quote["credit"]["excess"], quote["reviewer"]["id"]) == (
        "2000.00",
        company.salesperson.id,
    )
