import pytest

from tests.support.api import set_clock
from tests.support.orders import submit_order


def list_order_ids(user, **query):
    return [order["id"] for order in user.list_items("/orders", **query)]


@pytest.fixture
def december_order(dealer, product):
    """The last order of December, which has an order of January after it."""
    set_clock("2030-12-31T23:59:00+08:00")
    order = submit_order(dealer, product, 1)
    set_clock("2031-01-01T00:00:00+08:00")
    submit_order(dealer, product, 1)
    return order


def test_month_filter_ends_at_business_midnight(dealer, december_order):
    assert list_order_ids(dealer, month="2030-12") == [december_order["id"]]


def test_search_finds_a_whole_number_in_lower_case(company, december_order):
    term = december_order["no"].lower()

    assert list_order_ids(company.salesperson, search=term) == [december_order["id"]]


@pytest.mark.parametrize("term", ["SO-2030", "SO-20301", "SO 203012", "203012"])
def test_search_finds_a_part_of_a_number(company, december_order, term):
    assert list_order_ids(company.salesperson, search=term) == [december_order["id"]]


def test_search_needs_more_than_the_end_of_a_whole_number_to_match(company, december_order):
    term = december_order["no"].replace("SO", "XX")

    assert list_order_ids(company.salesperson, search=term) == []


def test_staff_find_orders_by_the_dealers_name(company, dealer, product):
    submit_order(dealer, product, 1)
    order = submit_order(company.create_dealer(name="华东机电"), product, 1)

    assert list_order_ids(company.salesperson, search="华东") == [order["id"]]
