"""The price that a real order line takes. The product's list price is 100."""

import pytest

from tests.support.api import set_clock
from tests.support.orders import reload_order, request_change, submit_order
from tests.support.prices import (
    advance_days,
    create_special_price,
    create_standing_price,
    get_date_in,
    get_remaining_quota,
    request_price,
    revoke_price,
)
from tests.support.processes import approve_process, reject_process


def order_price(dealer, product, qty=1):
    (line,) = submit_order(dealer, product, qty)["lines"]
    return line["unitPrice"], line["priceSource"]


def test_approved_price_reaches_the_next_order(company, dealer, product):
    create_standing_price(company, dealer, product, "80")

    assert order_price(dealer, product) == ("80.00", "price")


def test_price_in_review_does_not_apply(dealer, product):
    request_price(dealer, dealer, product, "80")

    assert order_price(dealer, product) == ("100.00", "list")


def test_rejected_price_does_not_apply(company, dealer, product):
    reject_process(company.salesperson, request_price(dealer, dealer, product, "80"))

    assert order_price(dealer, product) == ("100.00", "list")


def test_price_of_another_dealer_does_not_apply(company, dealer, product):
    create_standing_price(company, company.create_dealer(), product, "80")

    assert order_price(dealer, product) == ("100.00", "list")


@pytest.mark.parametrize(
    ("order_time", "expected"),
    [
        ("2031-02-28T23:59+08:00", "100.00"),
        ("2031-03-01T00:30+08:00", "80.00"),
        ("2031-03-31T23:59+08:00", "80.00"),
        ("2031-04-01T00:30+08:00", "100.00"),
    ],
)
def test_validity_is_inclusive_in_the_business_zone(company, dealer, product, order_time, expected):
    set_clock("2031-02-20T10:00+08:00")
    dates = {"validFrom": "2031-03-01", "validTo": "2031-03-31"}
    create_standing_price(company, dealer, product, "80", **dates)
    set_clock(order_time)

    assert order_price(dealer, product)[0] == expected


@pytest.mark.parametrize(
    ("qty", "expected"), [(9, "100.00"), (10, "90.00"), (49, "90.00"), (50, "80.00")]
)
def test_line_takes_the_lowest_price_whose_minimum_it_meets(
    company, dealer, product, qty, expected
):
    create_standing_price(company, dealer, product, "80", qty=50)
    create_standing_price(company, dealer, product, "90", qty=10)

    assert order_price(dealer, product, qty)[0] == expected


def test_standing_price_above_list_has_no_effect(company, dealer, product):
    create_standing_price(company, dealer, product, "110")

    assert order_price(dealer, product) == ("100.00", "list")


def test_lower_list_price_wins_over_a_standing_price(company, dealer, product):
    create_standing_price(company, dealer, product, "80")
    company.admin.patch(f"/products/{product['id']}", {"listPrice": "75"})

    assert order_price(dealer, product) == ("75.00", "list")


def test_later_price_of_the_same_minimum_replaces_a_lower_one(company, dealer, product):
    create_standing_price(company, dealer, product, "80")
    create_standing_price(company, dealer, product, "90")

    assert order_price(dealer, product)[0] == "90.00"


def test_replacement_follows_the_order_of_approval(company, dealer, product):
    requested_first = request_price(dealer, dealer, product, "90")
    create_standing_price(company, dealer, product, "80")
    approve_process(company.salesperson, requested_first)

    assert order_price(dealer, product)[0] == "90.00"


def test_upcoming_price_replaces_nothing_yet(company, dealer, product):
    create_standing_price(company, dealer, product, "80")
    create_standing_price(company, dealer, product, "90", validFrom=get_date_in(10))

    assert order_price(dealer, product)[0] == "80.00"


def test_replaced_price_returns_when_its_replacement_expires(company, dealer, product):
    create_standing_price(company, dealer, product, "80")
    create_standing_price(company, dealer, product, "90", validTo=get_date_in(5))
    advance_days(6)

    assert order_price(dealer, product)[0] == "80.00"


def test_lowest_of_standing_and_special_prices_wins(company, dealer, product):
    create_standing_price(company, dealer, product, "80")
    create_special_price(company, dealer, product, "70", quota=10)
    create_special_price(company, dealer, product, "75", quota=10)

    assert order_price(dealer, product) == ("70.00", "special")


def test_equal_standing_price_saves_the_quota(company, dealer, product):
    special = create_special_price(company, dealer, product, "80", quota=10)
    create_standing_price(company, dealer, product, "80")

    submit_order(dealer, product, 5)

    assert get_remaining_quota(dealer, special) == 10


def test_revoked_price_does_not_reach_the_next_order(company, dealer, product):
    revoke_price(company.salesperson, create_standing_price(company, dealer, product, "80"))

    assert order_price(dealer, product) == ("100.00", "list")


def test_order_in_review_keeps_a_revoked_price(company, dealer, product):
    price = create_standing_price(company, dealer, product, "80")
    order = submit_order(dealer, product, 200)
    revoke_price(company.salesperson, price)

    approve_process(company.salesperson, order)

    assert reload_order(dealer, order)["total"] == "16000.00"


def test_draft_takes_the_price_of_its_submission(company, dealer, product):
    draft = submit_order(dealer, product, 10, isDraft=True)
    create_standing_price(company, dealer, product, "80")

    assert dealer.post(f"/orders/{draft['id']}/submit")["total"] == "800.00"


@pytest.mark.parametrize(("new_qty", "expected"), [(10, "80.00"), (9, "100.00"), (21, "100.00")])
def test_changed_line_keeps_a_revoked_price_only_when_reduced_within_its_minimum(
    company, dealer, product, new_qty, expected
):
    price = create_standing_price(company, dealer, product, "80", qty=10)
    order = submit_order(dealer, product, 20)
    revoke_price(company.salesperson, price)

    change = request_change(dealer, order, (product, new_qty))

    assert change["newLines"][0]["unitPrice"] == expected
