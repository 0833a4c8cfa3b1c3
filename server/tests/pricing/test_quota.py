"""A special price of 70 with a quota of 200, against a list price of 100 and a limit of 10,000."""

import pytest

from tests.support.api import run_concurrently
from tests.support.orders import request_change, submit_order
from tests.support.prices import create_special_price, get_remaining_quota, reload_price
from tests.support.processes import approve_process, reject_process, withdraw_process

OVER_LIMIT_QTY = 150


@pytest.fixture
def special(company, dealer, product):
    return create_special_price(company, dealer, product, "70", quota=200)


def test_submission_reserves_quota(dealer, product, special):
    submit_order(dealer, product, 40)

    assert get_remaining_quota(dealer, special) == 160


def test_draft_reserves_nothing(dealer, product, special):
    submit_order(dealer, product, 40, isDraft=True)

    assert get_remaining_quota(dealer, special) == 200


def test_line_that_takes_all_that_is_left_uses_the_price_up(dealer, product, special):
    submit_order(dealer, product, 200)

    assert reload_price(dealer, special)["status"] == "usedUp"


def test_line_above_the_remaining_quota_takes_none_of_it(dealer, product, special):
    submit_order(dealer, product, 100)

    order = submit_order(dealer, product, 101)

    assert order["lines"][0]["unitPrice"] == "100.00"
    assert get_remaining_quota(dealer, special) == 100


def test_over_limit_order_reserves_quota_once(company, dealer, product, special):
    order = submit_order(dealer, product, OVER_LIMIT_QTY)
    assert get_remaining_quota(dealer, special) == 50

    approve_process(company.salesperson, order)
    assert get_remaining_quota(dealer, special) == 50


def test_rejection_releases_quota(company, dealer, product, special):
    reject_process(company.salesperson, submit_order(dealer, product, OVER_LIMIT_QTY))

    assert get_remaining_quota(dealer, special) == 200


def test_withdrawal_releases_quota(dealer, product, special):
    withdraw_process(dealer, submit_order(dealer, product, OVER_LIMIT_QTY))

    assert get_remaining_quota(dealer, special) == 200


def test_cancelling_a_withdrawn_order_releases_nothing_more(dealer, product, special):
    submit_order(dealer, product, 10)
    order = submit_order(dealer, product, OVER_LIMIT_QTY)
    withdraw_process(dealer, order)

    dealer.post(f"/orders/{order['id']}/cancel")

    assert get_remaining_quota(dealer, special) == 190


def test_cancellation_releases_quota(company, dealer, product, special):
    order = submit_order(dealer, product, 40)

    company.salesperson.post(f"/orders/{order['id']}/cancel", {"reason": "Entered twice"})

    assert get_remaining_quota(dealer, special) == 200


def test_closing_releases_only_what_was_not_shipped(company, dealer, product, special):
    order = submit_order(dealer, product, 40)
    lines = [{"productId": product["id"], "qty": 15}]
    shipment = {"orderId": order["id"], "carrier": "SF", "trackingNo": "SF1", "lines": lines}
    company.admin.post("/shipments", shipment)

    company.salesperson.post(f"/orders/{order['id']}/close", {"reason": "Out of stock"})

    assert get_remaining_quota(dealer, special) == 185


def test_increase_reserves_quota_at_the_request(dealer, product, special):
    request_change(dealer, submit_order(dealer, product, 40), (product, 60))

    assert get_remaining_quota(dealer, special) == 140


def test_increase_counts_the_orders_own_quota_as_available(dealer, product, special):
    change = request_change(dealer, submit_order(dealer, product, 120), (product, 200))

    assert change["newLines"][0]["unitPrice"] == "70.00"


def test_rejected_increase_releases_the_difference(company, dealer, product, special):
    change = request_change(dealer, submit_order(dealer, product, 40), (product, 60))

    reject_process(company.salesperson, change)

    assert get_remaining_quota(dealer, special) == 160


def test_withdrawn_increase_releases_the_difference(dealer, product, special):
    change = request_change(dealer, submit_order(dealer, product, 40), (product, 60))

    withdraw_process(dealer, change)

    assert get_remaining_quota(dealer, special) == 160


def test_reduction_releases_quota_only_on_approval(company, dealer, product, special):
    change = request_change(dealer, submit_order(dealer, product, 40), (product, 10))
    assert get_remaining_quota(dealer, special) == 160

    approve_process(company.salesperson, change)
    assert get_remaining_quota(dealer, special) == 190


def test_removed_line_releases_its_quota(company, dealer, product, special):
    order = submit_order(dealer, product, 40)
    change = request_change(dealer, order, (company.create_product(), 1))

    approve_process(company.salesperson, change)

    assert get_remaining_quota(dealer, special) == 200


def test_increase_past_the_quota_gives_it_all_back(company, dealer, product, special):
    change = request_change(dealer, submit_order(dealer, product, 40), (product, 201))

    approve_process(company.salesperson, change, acceptOverLimit=True)

    assert get_remaining_quota(dealer, special) == 200


def test_change_moves_a_line_between_quotas(company, dealer, product, special):
    order = submit_order(dealer, product, 40)
    lower_special = create_special_price(company, dealer, product, "60", quota=50)

    approve_process(company.salesperson, request_change(dealer, order, (product, 45)))

    assert get_remaining_quota(dealer, special) == 200
    assert get_remaining_quota(dealer, lower_special) == 5


def test_concurrent_orders_never_overdraw_the_quota(dealer, product, special):
    orders = run_concurrently(*[lambda: submit_order(dealer, product, 60)] * 8)

    sources = [order["lines"][0]["priceSource"] for order in orders]
    assert sources.count("special") == 3
    assert get_remaining_quota(dealer, special) == 20


def test_concurrent_order_and_increase_never_overdraw_the_quota(dealer, product, special):
    order = submit_order(dealer, product, 40)

    new_order, change = run_concurrently(
        lambda: submit_order(dealer, product, 100),
        lambda: request_change(dealer, order, (product, 140)),
    )

    sources = {new_order["lines"][0]["priceSource"], change["newLines"][0]["priceSource"]}
    assert sources == {"special", "list"}
    assert get_remaining_quota(dealer, special) == 60
