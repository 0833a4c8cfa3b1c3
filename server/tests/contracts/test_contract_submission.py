from tests.support.api import describe_error, get_field_error_code, run_concurrently
from tests.support.contracts import request_contract, submit_contract
from tests.support.orders import reload_order, submit_order
from tests.support.processes import get_process


def cancel_order(company, order):
    company.salesperson.post(f"/orders/{order['id']}/cancel", {"reason": "Entered twice"})


def test_contract_goes_to_the_superior(company, contract):
    process = get_process(company.manager, contract)

    assert (process["type"], process["currentReviewerId"]) == ("contract", company.manager.id)


def test_amount_defaults_to_the_sum_of_the_orders(company, dealer, product, order):
    contract = submit_contract(company.salesperson, order, submit_order(dealer, product, 25))

    assert (contract["amount"], contract["difference"]) == ("3500.00", "0.00")


def test_order_named_twice_counts_once(company, order):
    assert submit_contract(company.salesperson, order, order)["amount"] == "1000.00"


def test_order_links_to_its_contract(company, order, contract):
    assert reload_order(company.salesperson, order)["contractId"] == contract["id"]


def test_contract_needs_an_order(company):
    assert "orderIds" in request_contract(company.salesperson).json()["fieldErrors"]


def test_orders_of_two_dealers_are_refused(company, product, order):
    other_order = submit_order(company.create_dealer(), product, 1)

    response = request_contract(company.salesperson, order, other_order)

    assert get_field_error_code(response, "orderIds") == "ordersOfSeveralDealers"


def test_draft_order_is_refused(company, dealer, product):
    draft = submit_order(dealer, product, 1, isDraft=True)

    response = request_contract(company.admin, draft)

    assert describe_error(response) == (409, "orderNotLinkable")


def test_cancelled_order_is_refused(company, order):
    cancel_order(company, order)

    assert describe_error(request_contract(company.salesperson, order)) == (409, "orderNotLinkable")


def test_order_in_a_pending_contract_is_refused_by_number(company, order, contract):
    response = request_contract(company.salesperson, order, no="HT-2")

    assert describe_error(response) == (409, "orderAlreadyInContract")
    assert response.json()["params"] == {"orderNumber": order["no"]}


def test_concurrent_contracts_link_an_order_once(company, order):
    responses = run_concurrently(
        lambda: request_contract(company.salesperson, order, no="HT-1"),
        lambda: request_contract(company.salesperson, order, no="HT-2"),
    )

    assert sorted(map(describe_error, responses)) == [(201, None), (409, "orderAlreadyInContract")]


def test_number_typed_differently_is_taken(company, dealer, product, contract):
    other_order = submit_order(dealer, product, 1)

    response = request_contract(company.salesperson, other_order, no="ｈｔ 2027 001")

    assert get_field_error_code(response, "no") == "contractNumberTaken"


def test_order_outside_the_scope_is_not_found(company, product, order):
    foreign_order = submit_order(company.create_dealer(ownerId=company.manager.id), product, 1)

    response = request_contract(company.salesperson, order, foreign_order)

    assert describe_error(response) == (404, "notFound")


def test_linkable_orders_omit_drafts_cancellations_and_linked_orders(
    company, dealer, product, contract
):
    submit_order(dealer, product, 1, isDraft=True)
    cancel_order(company, submit_order(dealer, product, 2))
    expected = submit_order(dealer, product, 3)

    orders = company.salesperson.list_items("/contracts/linkable-orders", dealerId=dealer.dealer_id)

    assert [order["id"] for order in orders] == [expected["id"]]


def test_quote_gives_the_sum_and_the_difference(company, order):
    quote = company.salesperson.post(
        "/contracts/quote", {"orderIds": [order["id"]], "amount": "1,200.50"}
    )

    assert quote == {"amount": "1200.50", "ordersTotal": "1000.00", "difference": "200.50"}


def test_form_starts_from_an_order_and_its_dealer(company, dealer, order):
    form = company.salesperson.get("/contracts/form", orderId=order["id"])

    assert (form["dealer"]["id"], form["orders"][0]["id"]) == (dealer.dealer_id, order["id"])
