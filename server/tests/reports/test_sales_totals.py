"""The stored monthly totals follow each change to a committed order."""

import pytest

from tests.support.api import set_clock
from tests.support.dealers import get_overview
from tests.support.orders import request_change, submit_order
from tests.support.processes import approve_process, reject_process
from tests.support.shipments import close_order, ship_order, void_shipment


@pytest.fixture(autouse=True)
def start_in_march(api):
    set_clock("2027-03-10T10:00+08:00")


def get_monthly_sales(dealer):
    """Return (total, order count) by month, for the months that have either."""
    months = get_overview(dealer, dealer)["sales"]["months"]
    all_sales = {item["month"]: (item["total"], item["orderCount"]) for item in months}
    return {month: sales for month, sales in all_sales.items() if sales != ("0.00", 0)}


def get_product_quantities(dealer):
    products = get_overview(dealer, dealer)["sales"]["topProducts"]
    return {item["id"]: item["qty"] for item in products}


def test_orders_of_one_month_add_up(dealer, product):
    submit_order(dealer, product, 2)
    submit_order(dealer, product, 3)

    assert get_monthly_sales(dealer) == {"2027-03": ("500.00", 2)}


def test_over_limit_order_counts_in_the_month_of_its_approval(company, dealer, product):
    order = submit_order(dealer, product, 101)
    set_clock("2027-04-01T00:10+08:00")

    approve_process(company.salesperson, order)

    assert get_monthly_sales(dealer) == {"2027-04": ("10100.00", 1)}


def test_cancellation_lowers_the_month_of_the_confirmation(company, dealer, product):
    order = submit_order(dealer, product, 2)
    set_clock("2027-04-10T10:00+08:00")

    company.salesperson.post(f"/orders/{order['id']}/cancel", {"reason": "Ordered twice"})

    assert get_monthly_sales(dealer) == {}


def test_approved_change_replaces_the_products(company, dealer, product):
    other_product = company.create_product()
    change = request_change(dealer, submit_order(dealer, product, 2), (other_product, 7))

    approve_process(company.salesperson, change)

    assert get_product_quantities(dealer) == {other_product["id"]: 7}


def test_approved_change_counts_the_order_once(company, dealer, product):
    change = request_change(dealer, submit_order(dealer, product, 2), (product, 7))

    approve_process(company.salesperson, change)

    assert get_monthly_sales(dealer) == {"2027-03": ("700.00", 1)}


def test_rejected_change_leaves_the_total(company, dealer, product):
    change = request_change(dealer, submit_order(dealer, product, 2), (product, 7))

    reject_process(company.salesperson, change)

    assert get_monthly_sales(dealer) == {"2027-03": ("200.00", 1)}


def test_closed_remainder_is_left_out_of_the_workbench_total(company, dealer, product):
    order = submit_order(dealer, product, 10)
    ship_order(company.admin, order, (product, 6))

    close_order(company.salesperson, order)

    assert dealer.get("/workbench")["orderTotal"] == "600.00"


def test_order_that_is_closed_in_full_no_longer_counts(company, dealer, product):
    order = submit_order(dealer, product, 10)
    shipment = ship_order(company.admin, order, (product, 6))
    close_order(company.salesperson, order)
    void_shipment(company.admin, shipment)

    close_order(company.salesperson, order)

    assert get_monthly_sales(dealer) == {}
