import pytest

from tests.support.api import set_clock
from tests.support.customers import create_customer
from tests.support.dealers import create_indebted_dealer, get_dealer, get_overview
from tests.support.orders import submit_order


@pytest.mark.parametrize(
    ("days_ago", "expected_from_days"),
    [(0, []), (1, [1]), (30, [1]), (31, [31]), (90, [61]), (91, [91]), (900, [91])],
)
def test_debt_falls_in_one_ageing_bucket(company, days_ago, expected_from_days):
    dealer = create_indebted_dealer(company, "500", days_ago)

    ageing = get_overview(company.salesperson, dealer)["ageing"]

    assert [row["fromDays"] for row in ageing if row["amount"] == "500.00"] == expected_from_days


def test_credit_separates_overdue_from_not_invoiced(company, product):
    dealer = create_indebted_dealer(company, "500", days_ago=9)
    submit_order(dealer, product, 3)

    credit = get_dealer(company.salesperson, dealer)["credit"]

    assert (credit["overdue"], credit["notInvoiced"]) == ("500.00", "300.00")


def test_order_counts_in_month_of_business_time_zone(company, dealer, product):
    set_clock("2030-01-31T16:30Z")
    submit_order(dealer, product, 3)

    months = get_overview(company.salesperson, dealer)["sales"]["months"]

    assert months[-2:] == [
        {"month": "2030-01", "total": "0.00", "orderCount": 0},
        {"month": "2030-02", "total": "300.00", "orderCount": 1},
    ]


def test_sales_cover_12_calendar_months(company, dealer, product):
    set_clock("2030-01-31T23:00+08:00")
    submit_order(dealer, product, 1)
    set_clock("2030-02-01T00:30+08:00")
    submit_order(dealer, product, 2)
    set_clock("2031-01-15T10:00+08:00")

    assert get_overview(company.salesperson, dealer)["sales"]["total"] == "200.00"


def test_sales_leave_out_drafts_pending_and_cancelled_orders(company, dealer, product):
    submit_order(dealer, product, 1, isDraft=True)
    submit_order(dealer, product, 500)
    order = submit_order(dealer, product, 1)
    company.salesperson.post(f"/orders/{order['id']}/cancel", {"reason": "Entered twice"})

    assert get_overview(company.salesperson, dealer)["sales"]["orderCount"] == 0


def test_top_products_are_ranked_by_amount(company, dealer, product):
    expensive = company.create_product("1000.00")
    submit_order(dealer, product, 4)
    submit_order(dealer, product, 5)
    submit_order(dealer, expensive, 1)

    top_products = get_overview(company.salesperson, dealer)["sales"]["topProducts"]

    assert [(row["id"], row["qty"]) for row in top_products] == [
        (expensive["id"], 1),
        (product["id"], 9),
    ]


def test_overview_lists_only_users_of_that_dealer(company, dealer):
    company.create_dealer()

    users = get_overview(company.salesperson, dealer)["users"]

    assert [user["id"] for user in users["items"]] == [dealer.id]


def test_overview_counts_all_customers_and_lists_newest_three(company, dealer):
    customer_ids = [create_customer(company, dealer)["id"] for _ in range(4)]

    customers = get_overview(company.salesperson, dealer)["customers"]

    assert customers["total"] == 4
    assert [customer["id"] for customer in customers["items"]] == customer_ids[:0:-1]


def test_sections_follow_permissions(company, dealer):
    overview = get_overview(company.create_user("finance", ["dealer.read"]), dealer)

    assert (overview["sales"], overview["customers"]) == (None, None)


def test_overview_of_another_dealer_is_not_found(company, dealer):
    other = company.create_dealer()

    assert dealer.request("GET", f"/dealers/{other.dealer_id}/overview").status_code == 404
